import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_DISPLAYED_COUNT = 99;
const ICON_COLORS = { surface: 'text', plain: 'textSecondary', primary: 'onSolid' } as const;

interface Props {
  icon: LucideIcon;
  /** The accessible name. Include `count` in it when there is one. */
  label: string;
  onPress: () => unknown;
  /** `surface` is for headers, `plain` for cards and inputs, `primary` for a main action. */
  variant?: 'surface' | 'plain' | 'primary';
  /** Shown on the corner when above zero. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  count = 0,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
      {count > 0 && (
        <View style={styles.count}>
          <AppText variant="caption" color="onSolid" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconButton,
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  primary: { backgroundColor: colors.primary },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
