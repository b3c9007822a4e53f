import { Field } from './Field';
import { InputBox } from './InputBox';

export function TextField({ label, value, error, hint, style, ...inputProps }) {
  const { multiline, maxLength } = inputProps;
  const text = value ?? '';
  const counterText = multiline && maxLength ? `${text.length}/${maxLength}` : null;
  return (
    <Field label={label} error={error} hint={hint} counterText={counterText} style={style}>
      <InputBox aria-label={label} value={text} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
