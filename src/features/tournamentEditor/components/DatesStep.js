import { DEFAULT_START_TIME } from '@rebond/functions/domain/tournaments/constants';
import { addCalendarDays, countDaysBetween } from '@rebond/functions/domain/tournaments/dates';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateTimeField } from '../../../components';
import { CalendarDateField } from '../../tournaments/components/CalendarDateField';
import { useToday } from '../../tournaments/hooks/useToday';
import { useEditorField, useSetFields } from './formFields';

// The time picker takes a Date. On this day no time zone changes its clock.
const TIME_PICKER_DATE = '2001-01-15';

function StartTimeField() {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useEditorField('startTime');
  return (
    <>
      <DateTimeField
        {...field}
        mode="time"
        placeholder={t('tournamentEditor.placeholders.startTime')}
        hint={!value && t('tournamentEditor.startTimeHint', { time: DEFAULT_START_TIME })}
        value={value && parseISO(`${TIME_PICKER_DATE}T${value}`)}
        onChange={(date) => onChange(lightFormat(date, 'HH:mm'))}
      />
      {Boolean(value) && (
        <Button
          label={t('tournamentEditor.clearStartTime')}
          variant="ghost"
          size="small"
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

export function DatesStep() {
  const setFields = useSetFields();
  const today = useToday(useWatch({ name: 'region' }));
  const startField = useEditorField('startDate');
  const endField = useEditorField('endDate');

  /** Moving the start keeps the duration. */
  function changeStartDate(startDate) {
    const dayCount = countDaysBetween(startField.value, endField.value);
    setFields({ startDate, endDate: addCalendarDays(startDate, dayCount > 0 ? dayCount : 0) });
  }

  return (
    <>
      <CalendarDateField {...startField} minimumDate={today} onChange={changeStartDate} />
      <CalendarDateField
        {...endField}
        minimumDate={startField.value > today ? startField.value : today}
      />
      <StartTimeField />
    </>
  );
}
