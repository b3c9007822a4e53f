import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns `{ value, onChange, onBlur, error }` for a field, with the schema's message translated. */
export function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    error: message && t([message.key ?? message, 'validation.invalid'], { ...message.values }),
  };
}
