import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: Tone | 'onHero';
}

export function ProgressBar({ fraction, label, tone = 'primary' }: Props) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[
        styles.bar,
        { backgroundColor: tone === 'onHero' ? colors.heroTrack : colors.divider },
      ]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
