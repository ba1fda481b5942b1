import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { BAR_OVERLAP, useBottomInset } from './pageInsets';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The rounded surface under the tab bar and the action bar. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = isKeyboardVisible ? spacing.md : Math.max(bottomInset, spacing.md);
  return <View style={[styles.bar, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    marginTop: -BAR_OVERLAP,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
