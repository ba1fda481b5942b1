import { useState } from 'react';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface SelectFieldProps<Value extends string> extends PickerFieldProps {
  /** For "none", include an option whose value is the empty string. */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
