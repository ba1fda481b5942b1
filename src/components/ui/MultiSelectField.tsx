import { useState } from 'react';
import { MultiOptionSheet } from './MultiOptionSheet';
import type { Option } from './option';
import { PickerField, type PickerFieldProps } from './PickerField';

const MAX_LISTED_LABELS = 3;

export interface MultiSelectFieldProps<Value extends string> extends PickerFieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  values,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    values.length > MAX_LISTED_LABELS
      ? `${values.length} selected`
      : options
          .filter(option => values.includes(option.value))
          .map(option => option.label)
          .join(', ');
  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      <MultiOptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        values={values}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
