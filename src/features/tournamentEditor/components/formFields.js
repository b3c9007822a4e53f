import { MAX_LENGTHS } from '@rebond/functions/domain/tournaments/constants';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField } from '../../../components';
import { useFormField } from '../../../utils/useFormField';

/** Returns `setFields(values)`. A field that shows an error is validated again. */
export function useSetFields() {
  const { setValue, getFieldState, trigger } = useFormContext();
  return function setFields(values) {
    Object.entries(values).forEach(([name, value]) => setValue(name, value, { shouldDirty: true }));
    trigger(Object.keys(values).filter((name) => getFieldState(name).invalid));
  };
}

/** Returns `{ label, value, error, onChange, onBlur }` for the field `name` of the editor's form. */
export function useEditorField(name) {
  const { t } = useTranslation();
  const field = useFormField(useFormContext().control, name);
  const setFields = useSetFields();
  return {
    ...field,
    label: t(`tournamentEditor.fields.${name}`),
    onChange: (value) => setFields({ [name]: value }),
  };
}

export function EditorTextField({ name, ...inputProps }) {
  const { onChange, ...field } = useEditorField(name);
  return (
    <TextField {...field} maxLength={MAX_LENGTHS[name]} onChangeText={onChange} {...inputProps} />
  );
}

/** Each of `values` is labelled by its translation under `labelKey`, or as written without one. */
export function EditorChips({ name, values, labelKey, ...groupProps }) {
  const { t } = useTranslation();
  const options = values.map((value) => ({
    value,
    label: labelKey ? t(`${labelKey}.${value}`) : value,
  }));
  return <ChipGroup {...useEditorField(name)} options={options} {...groupProps} />;
}
