import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Props {
  /** The user's choice in Profile. */
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
