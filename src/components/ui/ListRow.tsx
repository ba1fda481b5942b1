import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile of `tone`. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A setting's current value, before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
}

/** A row inside a `RowGroup` or a sheet: a destination, a setting or a list entry. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  disabled,
  ...accessibilityProps
}: Props) {
  const chevron = onPress && (
    <Icon icon={ChevronRight} color="textSecondary" size={sizes.iconMedium} />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.titles}>
        <AppText variant="cardTitle">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <AppText variant="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '40%' },
});
