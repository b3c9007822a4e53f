import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/ServicesProvider';
import { useTheme } from '../../theme';
import { PickerField } from './PickerField';

const MODES = {
  date: { icon: 'calendar-blank-outline', format: 'weekdayDate' },
  time: { icon: 'clock-outline', format: 'time' },
};

export function DateTimeField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormat();
  const { isDark } = useTheme();
  const { DateTimePicker } = useServices().views;
  // Null while the picker is closed.
  const [initialDate, setInitialDate] = useState(null);

  function openPicker() {
    const time = Math.max(value ?? Date.now(), minimumDate ?? -Infinity);
    setInitialDate(new Date(Math.min(time, maximumDate ?? Infinity)));
  }

  function confirmDate(date) {
    setInitialDate(null);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={MODES[mode].icon}
        valueText={value && formatDate(value.getTime(), MODES[mode].format)}
        onPress={openPicker}
        {...fieldProps}
      />
      {initialDate && (
        <DateTimePicker
          mode={mode}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          isDark={isDark}
          confirmLabel={t('ui.confirm')}
          cancelLabel={t('ui.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </>
  );
}
