/** Computes a turbine's statistics from cached records, for when the server cannot be reached. */
import type {
  ChecklistTemplate,
  ErrorCodeCount,
  Inspection,
  LatestReading,
  ReadingPoint,
  ReadingSeries,
  Report,
} from '../api/generated';
import { listChecklistItems } from './checklists';
import type { Unconfirmed } from './historyItems';
import { toMilliseconds } from './siteTime';

const MAX_CODE_COUNT = 5;

/** Returns the most reported codes. A code without a description takes its newest problem. */
export function countErrorCodes(
  reports: readonly Unconfirmed<Report>[],
  descriptionsByCode: ReadonlyMap<string, string>,
): ErrorCodeCount[] {
  const counts = new Map<string, ErrorCodeCount>();
  const submittedReports = reports
    .filter(report => report.status === 'submitted')
    .sort((first, second) => toMilliseconds(first.started_at) - toMilliseconds(second.started_at));
  for (const report of submittedReports) {
    for (const code of report.error_codes) {
      counts.set(code, {
        code,
        description: descriptionsByCode.get(code) ?? report.problem,
        report_count: (counts.get(code)?.report_count ?? 0) + 1,
      });
    }
  }
  return [...counts.values()]
    .sort((first, second) => second.report_count - first.report_count)
    .slice(0, MAX_CODE_COUNT);
}

/** A series whose points may come from inspections that are no longer cached. */
export interface PlottedSeries extends Omit<ReadingSeries, 'points'> {
  points: (Omit<ReadingPoint, 'inspection_id'> & { inspection_id?: string })[];
}

type Reading = LatestReading & { inspection_id?: string };

function listReadings(inspection: Unconfirmed<Inspection>, template: ChecklistTemplate): Reading[] {
  const values = new Map(inspection.results.map(result => [result.item_key, result.reading]));
  const origin = {
    template_id: template.template_id,
    inspection_id: inspection.id,
    recorded_at: inspection.started_at,
  };
  return listChecklistItems(template.sections).flatMap(({ key, reading }) => {
    const value = values.get(key);
    return reading && value !== undefined
      ? { ...origin, item_key: key, unit: reading.unit, value }
      : [];
  });
}

/**
 * Returns one series per checklist item and unit, with the limits of the newest template version.
 * An item without a cached inspection has its entry of `latestReadings` as its only point.
 */
export function collectReadingSeries(
  inspections: readonly Unconfirmed<Inspection>[],
  latestReadings: readonly LatestReading[],
  templates: readonly ChecklistTemplate[],
): PlottedSeries[] {
  const cachedReadings = templates
    .flatMap(template =>
      inspections
        .filter(
          ({ status, template_version_id }) =>
            status === 'submitted' && template_version_id === template.id,
        )
        .flatMap(inspection => listReadings(inspection, template)),
    )
    .sort(
      (first, second) => toMilliseconds(first.recorded_at) - toMilliseconds(second.recorded_at),
    );

  const seriesByKey = new Map<string, PlottedSeries>();
  for (const template of [...templates].sort((first, second) => first.version - second.version)) {
    const { template_id } = template;
    for (const { key, text, reading: limits } of listChecklistItems(template.sections)) {
      if (!limits) {
        continue;
      }
      const isOfItem = (reading: Reading) =>
        reading.item_key === key &&
        reading.template_id === template_id &&
        reading.unit === limits.unit;
      const points = (cachedReadings.some(isOfItem) ? cachedReadings : latestReadings).filter(
        isOfItem,
      );
      if (points.length > 0) {
        const series = { template_id, item_key: key, text, limits, points };
        seriesByKey.set(getSeriesKey(series), series);
      }
    }
  }
  return [...seriesByKey.values()];
}

export function getSeriesKey({ template_id, item_key, limits }: PlottedSeries): string {
  return [template_id, item_key, limits.unit].join();
}
