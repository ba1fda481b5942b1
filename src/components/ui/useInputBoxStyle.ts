import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** Returns the style of the bordered row that every input shares. */
export function useInputBoxStyle({ isFocused, isInvalid }: InputState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 1px ${colors.danger}` },
}));
