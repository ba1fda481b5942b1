import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../services/DateTimePicker';

/** A test picks a value with `fireEvent.changeText` on the label "<accessibilityLabel> picker". */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${props.accessibilityLabel} picker`}
      value={props.value}
      onChangeText={value => {
        props.onChange(value);
        props.onClose();
      }}
    />
  );
}
