import { useState } from 'react';

import { Chip } from './ui/Chip';
import type { Option } from './ui/option';
import { OptionSheet } from './ui/OptionSheet';

interface Props<Value extends string> {
  label: string;
  /** The option that clears the filter, such as "All turbines". */
  clearLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Replaces the selected option's label on the chip. */
  valueText?: string;
  onChange: (value: Value | undefined) => void;
}

/** A chip that filters a list by one option, chosen in a sheet. */
export function FilterChip<Value extends string>({
  label,
  clearLabel,
  options,
  value,
  valueText = options.find(option => option.value === value)?.label,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        dropdown
        label={valueText ?? label}
        accessibilityLabel={valueText ? `${label}: ${valueText}` : label}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | ''>
        visible={isOpen}
        title={label}
        options={[{ value: '', label: clearLabel }, ...options]}
        value={value ?? ''}
        onSelect={selectedValue => onChange(selectedValue || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
