import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { IsInActionBarContext } from './ActionBar';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'text' | 'onHero';

const VARIANT_COLORS: Record<Variant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onSolid' },
  secondary: { background: 'primaryFill', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onSolid' },
  dangerSecondary: { background: 'dangerFill', foreground: 'danger' },
  text: { foreground: 'primary' },
  onHero: { background: 'onHero', foreground: 'heroButtonText' },
};

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  icon?: LucideIcon;
  /** 48 points high instead of 56, for actions inside cards. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors, shadows } = useTheme();
  const isInActionBar = useContext(IsInActionBarContext);
  const { background, foreground } = VARIANT_COLORS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        isPrimary && !compact && { boxShadow: shadows.raised },
        isInActionBar && (isPrimary ? styles.mainAction : styles.otherAction),
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {!loading && icon && (
        <Icon icon={icon} color={foreground} size={compact ? sizes.iconMedium : sizes.icon} />
      )}
      <AppText
        variant={compact ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainAction,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.iconButton },
  mainAction: { flexGrow: 3 },
  otherAction: { flexGrow: 2 },
  label: { flexShrink: 1 },
});
