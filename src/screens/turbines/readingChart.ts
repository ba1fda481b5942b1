import type { PlottedSeries } from '../../domain/turbineStatistics';
import { isOutOfRange } from '../../domain/readings';
import { toMilliseconds } from '../../domain/siteTime';

/** The share of the value range that is added on a side without a limit. */
const OPEN_SIDE_MARGIN = 0.2;

export interface ChartPoint {
  x: number;
  y: number;
  isWithinLimits: boolean;
}

/** Coordinates are fractions of the plot area, from its top left corner. */
export interface ChartLayout {
  points: ChartPoint[];
  /** The band of values within the limits. */
  bandTop: number;
  bandBottom: number;
}

function calculateFraction(value: number, start: number, end: number): number {
  return start === end ? 0.5 : (value - start) / (end - start);
}

/** Scales the plot so that every reading and both limits are in view. */
export function calculateChartLayout({ points, limits }: PlottedSeries): ChartLayout {
  const { minimum, maximum } = limits;
  const values = [...points.map(point => point.value), minimum, maximum].filter(
    value => value !== undefined,
  );
  const margin = (Math.max(...values) - Math.min(...values)) * OPEN_SIDE_MARGIN;
  const topValue = Math.max(...values) + (maximum === undefined ? margin : 0);
  const bottomValue = Math.min(...values) - (minimum === undefined ? margin : 0);
  const timesMs = points.map(point => toMilliseconds(point.recorded_at));
  const [startMs, endMs] = [Math.min(...timesMs), Math.max(...timesMs)];
  const calculateY = (value: number) => 1 - calculateFraction(value, bottomValue, topValue);

  return {
    points: points.map(point => ({
      x: calculateFraction(toMilliseconds(point.recorded_at), startMs, endMs),
      y: calculateY(point.value),
      isWithinLimits: !isOutOfRange(point.value, limits),
    })),
    bandTop: maximum === undefined ? 0 : calculateY(maximum),
    bandBottom: minimum === undefined ? 1 : calculateY(minimum),
  };
}

export function isLatestWithinLimits({ points, limits }: PlottedSeries): boolean {
  return points.slice(-1).every(point => !isOutOfRange(point.value, limits));
}

/** The change from the first to the latest reading, as a share of the plot. It needs a limit. */
function calculateDrift(series: PlottedSeries): number {
  const { minimum, maximum } = series.limits;
  const { points } = calculateChartLayout(series);
  const hasLimit = minimum !== undefined || maximum !== undefined;
  return hasLimit ? Math.abs((points.at(-1)?.y ?? 0) - (points[0]?.y ?? 0)) : 0;
}

/** Readings that are outside their limits come first, then those that drifted most. */
export function sortByRelevance(series: readonly PlottedSeries[]): PlottedSeries[] {
  return [...series].sort(
    (first, second) =>
      Number(isLatestWithinLimits(first)) - Number(isLatestWithinLimits(second)) ||
      calculateDrift(second) - calculateDrift(first),
  );
}
