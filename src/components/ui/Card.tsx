import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { getToneFill, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

interface Props {
  /** Tints the card. */
  tone?: Tone;
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** Defaults to the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded surface that stacks its children with gaps. */
export function Card({ tone, onPress, accessibilityLabel, style, children }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, tone && { backgroundColor: getToneFill(theme, tone) }, style];
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
