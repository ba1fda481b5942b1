import { useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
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

  // Native views, such as Android's date dialog and the share sheet, follow only this setting.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
