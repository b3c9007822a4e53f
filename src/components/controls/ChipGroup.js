import { Field } from '../forms/Field';
import { Row } from '../layout/Row';
import { Chip } from './Chip';

export function ChipGroup({ label, options, value, onChange, isMultiple, error }) {
  const selectedValues = isMultiple ? (value ?? []) : [value];

  function selectValue(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
    } else if (selectedValues.includes(optionValue)) {
      onChange(selectedValues.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...selectedValues, optionValue]);
    }
  }

  return (
    <Field label={label} error={error}>
      <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
