import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { Timezone } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { formatLimits, formatReading, isOutOfRange } from '../../../domain/readings';
import { formatShortDate, getSiteDate } from '../../../domain/siteTime';
import type { PlottedSeries } from '../../../domain/turbineStatistics';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { spacing } from '../../../theme/metrics';
import { isLatestWithinLimits } from '../readingChart';
import { ReadingPlot } from './ReadingPlot';

const ANNOUNCED_POINT_COUNT = 5;

interface Props {
  series: PlottedSeries;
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
  const inspectionId = latestPoint.inspection_id;
  const limitsText = formatLimits(limits);
  const formatDate = (point: typeof latestPoint) =>
    formatShortDate(getSiteDate(point.recorded_at, timezone));
  const formatValue = (point: typeof latestPoint) => formatReading(point.value, limits.unit);
  const describePoint = (point: typeof latestPoint) =>
    `${formatValue(point)} on ${formatDate(point)}${isOutOfRange(point.value, limits) ? ', outside limits' : ''}`;

  return (
    <Card
      accessibilityLabel={`${text}: ${points.slice(-ANNOUNCED_POINT_COUNT).map(describePoint).join('; ')}`}
      onPress={
        inspectionId ? () => openRecord({ type: 'inspection', id: inspectionId }) : undefined
      }
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText variant="cardTitle">{text}</AppText>
          {limitsText && (
            <AppText variant="secondary">
              Expect {limitsText} {limits.unit}
            </AppText>
          )}
        </View>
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
