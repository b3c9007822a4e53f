import { useTranslation } from 'react-i18next';
import { EditorTextField } from './formFields';

export function RegistrationStep() {
  const { t } = useTranslation();
  return (
    <>
      <EditorTextField name="federation" autoCapitalize="characters" autoCorrect={false} />
      <EditorTextField
        name="registrationInfo"
        multiline
        placeholder={t('tournamentEditor.placeholders.registrationInfo')}
      />
      <EditorTextField
        name="registrationUrl"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={t('tournamentEditor.placeholders.registrationUrl')}
      />
    </>
  );
}
