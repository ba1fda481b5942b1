import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { PlottedSeries } from '../../../domain/turbineStatistics';
import { AppText } from '../../../components/ui/AppText';
import { spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import { calculateChartLayout } from '../readingChart';

const PLOT_HEIGHT = 88;
const POINT_RADIUS = 4;
const LINE_WIDTH = 2.5;
const LABEL_HEIGHT = typography.caption.lineHeight;
const HORIZONTAL_INSET_PERCENT = 5;

/** The insets keep the outermost points and limit labels inside the drawing. */
function toX(fraction: number): string {
  return `${HORIZONTAL_INSET_PERCENT + fraction * (100 - 2 * HORIZONTAL_INSET_PERCENT)}%`;
}

function toY(fraction: number): number {
  return LABEL_HEIGHT / 2 + fraction * (PLOT_HEIGHT - LABEL_HEIGHT);
}

interface Props {
  series: PlottedSeries;
  /** The first and the last date, or a single one when they are equal. */
  dateLabels: readonly string[];
}

export function ReadingPlot({ series, dateLabels }: Props) {
  const { colors } = useTheme();
  const { points, bandTop, bandBottom } = calculateChartLayout(series);
  const bandHeight = toY(bandBottom) - toY(bandTop);

  return (
    <View style={styles.chart}>
      <View
        style={[
          styles.limits,
          { marginTop: toY(bandTop) - LABEL_HEIGHT / 2, minHeight: bandHeight + LABEL_HEIGHT },
        ]}
      >
        <AppText variant="caption">{series.limits.maximum}</AppText>
        <AppText variant="caption">{series.limits.minimum}</AppText>
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Rect
            y={toY(bandTop)}
            width="100%"
            height={bandHeight}
            rx={spacing.sm}
            fill={colors.successFill}
          />
          {points.slice(1).map((point, previousIndex) => {
            const previous = points[previousIndex] ?? point;
            return (
              <Line
                key={previousIndex}
                x1={toX(previous.x)}
                y1={toY(previous.y)}
                x2={toX(point.x)}
                y2={toY(point.y)}
                stroke={colors.primary}
                strokeWidth={LINE_WIDTH}
              />
            );
          })}
          {points.map((point, index) => (
            <Circle
              key={index}
              cx={toX(point.x)}
              cy={toY(point.y)}
              r={POINT_RADIUS}
              fill={point.isWithinLimits ? colors.primary : colors.danger}
            />
          ))}
        </Svg>
        <View style={dateLabels.length > 1 ? styles.dateRange : styles.singleDate}>
          {dateLabels.map(label => (
            <AppText key={label} variant="caption">
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  limits: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  dateRange: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  singleDate: { alignItems: 'center' },
});
