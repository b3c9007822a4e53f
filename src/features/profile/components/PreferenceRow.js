import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, useToast } from '../../../components';
import { usePreferences } from '../../../preferences/PreferencesProvider';

/** `name` is 'appearance' or 'language'. */
export function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { [name]: selectedValue, updatePreferences } = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`profile.settings.${name}.title`);
  const getLabel = (value) => t(`profile.settings.${name}.${value}`);

  async function selectValue(value) {
    try {
      await updatePreferences({ [name]: value });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        value={selectedValue}
        onSelect={selectValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
