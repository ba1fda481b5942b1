import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { getToneFill, getToneOutline, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A status as an icon and a word. In a column, wrap it in `Inline` so that it does not stretch. */
export function Badge({ label, icon, tone = 'neutral' }: Props) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: getToneFill(theme, tone), borderColor: getToneOutline(theme, tone) },
      ]}
    >
      {icon && <Icon icon={icon} color={tone} size={sizes.iconSmall} />}
      <AppText variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: spacing.xs - 1,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
