import { useState } from 'react';
import { OptionSheet } from '../overlays/OptionSheet';
import { PickerField } from './PickerField';

export function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
