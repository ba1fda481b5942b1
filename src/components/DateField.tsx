import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '../api/generated';
import { formatRelativeDate } from '../domain/siteTime';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';
import { Button } from './ui/Button';
import { PickerField, type PickerFieldProps } from './ui/PickerField';

interface Props extends PickerFieldProps {
  value: CalendarDate | undefined;
  onChange: (date: CalendarDate) => void;
  /** The site's current date. */
  today: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Give it the full width of its card or sheet: iOS draws the calendar below it. */
export function DateField({
  value,
  onChange,
  today,
  minimumDate,
  maximumDate,
  ...fieldProps
}: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon={Calendar}
        valueText={value && formatRelativeDate(value, today)}
        onPress={() => setIsOpen(!isOpen)}
        {...fieldProps}
      />
      {isOpen && (
        <ThemedDateTimePicker
          mode="date"
          accessibilityLabel={fieldProps.label}
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* The iOS calendar opens on today, and reports no tap on the day that is already selected. */}
      {isOpen && !value && Platform.OS === 'ios' && (
        <Button
          compact
          variant="secondary"
          label="Use today"
          onPress={() => {
            onChange(today);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
