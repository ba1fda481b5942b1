import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/useTheme';

/** Returns React Navigation's theme, whose background shows during screen transitions. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [isDark, colors],
  );
}
