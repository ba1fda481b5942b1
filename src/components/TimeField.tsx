import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import type { TimeOfDay } from '../api/generated';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';
import { PickerField, type PickerFieldProps } from './ui/PickerField';

interface Props extends PickerFieldProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** Give it the full width of its card or sheet: iOS draws the time wheel below it. */
export function TimeField({ value, onChange, ...fieldProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon={Clock}
        valueText={value}
        onPress={() => setIsOpen(!isOpen)}
        {...fieldProps}
      />
      {isOpen && (
        <ThemedDateTimePicker
          mode="time"
          accessibilityLabel={fieldProps.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
