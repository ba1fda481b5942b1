import DateTimePicker from '@react-native-community/datetimepicker';
import type { DateTimePickerProps } from '../DateTimePicker';
import { buildPickerOptions, formatPickedValue } from './pickerOptions';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, accessibilityLabel, colorScheme, onChange, onClose } = props;
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      accessibilityLabel={accessibilityLabel}
      display={mode === 'date' ? 'inline' : 'spinner'}
      // The app writes times in 24 hours, and on iOS only the locale selects that.
      locale="en-GB"
      themeVariant={colorScheme}
      onValueChange={(_event, picked) => {
        onChange(formatPickedValue(mode, picked));
        if (mode === 'date') {
          onClose();
        }
      }}
    />
  );
}
