import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/useTheme';

/** The platform's picker in the app's theme. It dismisses the keyboard, which would cover it. */
export function ThemedDateTimePicker(props: Omit<DateTimePickerProps, 'colorScheme'>) {
  const { DateTimePicker } = useServices();
  const { isDark } = useTheme();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return <DateTimePicker colorScheme={isDark ? 'dark' : 'light'} {...props} />;
}
