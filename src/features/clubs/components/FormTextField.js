import { TextField } from '../../../components';
import { useFormField } from '../../../utils/useFormField';

export function FormTextField({ control, name, ...fieldProps }) {
  const { onChange, ...field } = useFormField(control, name);
  return <TextField onChangeText={onChange} {...field} {...fieldProps} />;
}
