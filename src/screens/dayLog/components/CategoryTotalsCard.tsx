import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { sumDurationsMs, type CategoryTotal } from '../../../domain/dayLog';
import { formatDuration } from '../../../domain/siteTime';
import { dayLogCategoryAppearances } from '../../../theme/appearances';
import { radii, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  totals: readonly CategoryTotal[];
}

export function CategoryTotalsCard({ totals }: Props) {
  const { colors } = useTheme();
  const segments = totals.map(total => ({
    ...total,
    ...dayLogCategoryAppearances[total.category],
  }));

  return (
    <Card accessibilityLabel="Totals">
      <Inline style={styles.total}>
        <AppText variant="heading">{formatDuration(sumDurationsMs(totals))}</AppText>
        <AppText variant="secondary">logged</AppText>
      </Inline>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ category, durationMs, tone }) => (
          <View
            key={category}
            style={[styles.segment, { flexGrow: durationMs, backgroundColor: colors[tone] }]}
          />
        ))}
      </View>
      <Inline>
        {segments.map(({ category, durationMs, label, icon, tone }) => (
          <Badge
            key={category}
            icon={icon}
            tone={tone}
            label={`${label} ${formatDuration(durationMs)}`}
          />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { minWidth: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
