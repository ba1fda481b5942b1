import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { ReadingPoint, ReadingSeries, Timezone } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { formatReading, isOutOfRange } from '../../../domain/readings';
import { formatShortDate, getSiteDate } from '../../../domain/siteTime';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { spacing } from '../../../theme/metrics';
import { isLatestWithinLimits } from '../readingChart';
import { ReadingPlot } from './ReadingPlot';

const ANNOUNCED_POINT_COUNT = 5;

interface Props {
  series: ReadingSeries;
  timezone: Timezone;
}

/** One reading over time. Pressing it opens the latest inspection. */
export function ReadingCard({ series, timezone }: Props) {
  const openRecord = useOpenRecord();
  const { points, limits, text } = series;
  const [firstPoint] = points;
  const latestPoint = points.at(-1);

  if (!firstPoint || !latestPoint) {
    return null;
  }

  const isAcceptable = isLatestWithinLimits(series);
  const formatDate = (point: ReadingPoint) =>
    formatShortDate(getSiteDate(point.recorded_at, timezone));
  const formatValue = (point: ReadingPoint) => formatReading(point.value, limits.unit);
  const describePoint = (point: ReadingPoint) =>
    `${formatValue(point)} on ${formatDate(point)}${isOutOfRange(point.value, limits) ? ', outside limits' : ''}`;

  return (
    <Card
      accessibilityLabel={`${text}: ${points.slice(-ANNOUNCED_POINT_COUNT).map(describePoint).join('; ')}`}
      onPress={() => openRecord({ type: 'inspection', id: latestPoint.inspection_id })}
    >
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
          {text}
        </AppText>
        <AppText variant="cardTitle" color={isAcceptable ? 'text' : 'danger'}>
          {formatValue(latestPoint)}
        </AppText>
      </View>
      {!isAcceptable && (
        <Inline>
          <Badge icon={TriangleAlert} tone="danger" label="Outside limits" />
        </Inline>
      )}
      <ReadingPlot
        series={series}
        dateLabels={[...new Set([firstPoint, latestPoint].map(formatDate))]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
