import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../DateTimePicker';
import { buildPickerOptions, formatPickedValue } from './pickerOptions';

/** Opens the dialog once. The library's component would reset it on each render of the form. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, onChange, onClose } = props;
  const getOptions = useEffectEvent(() => buildPickerOptions(props));
  const finishPicking = useEffectEvent((picked?: Date) => {
    if (picked) {
      onChange(formatPickedValue(mode, picked));
    }
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: (_event, picked) => finishPicking(picked),
      onDismiss: () => finishPicking(),
      onError: () => finishPicking(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
