import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  icon?: LucideIcon;
  /** Highlights an active filter. */
  selected?: boolean;
  /** Adds the chevron of a filter that opens a sheet. */
  dropdown?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, as in "Site: Harrow Fell". */
  accessibilityLabel?: string;
}

/** A filter, a suggestion or a small action. */
export function Chip({
  label,
  onPress,
  icon,
  selected,
  dropdown,
  disabled,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.iconMedium} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {dropdown && <Icon icon={ChevronDown} color={color} size={sizes.iconSmall} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
}));
