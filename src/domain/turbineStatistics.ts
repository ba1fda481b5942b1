/** Computes a turbine's statistics from cached records, for when the server cannot be reached. */
import type {
  ChecklistTemplate,
  ErrorCodeCount,
  Inspection,
  ReadingSeries,
  Report,
} from '../api/generated';
import type { Unconfirmed } from './historyItems';
import { toMilliseconds } from './siteTime';

const MAX_CODE_COUNT = 5;

function listSubmittedOldestFirst<Submission extends Pick<Report, 'status' | 'started_at'>>(
  records: readonly Submission[],
): Submission[] {
  return records
    .filter(record => record.status === 'submitted')
    .sort((first, second) => toMilliseconds(first.started_at) - toMilliseconds(second.started_at));
}

/** Returns the most reported codes. A code without a description takes its newest problem. */
export function countErrorCodes(
  reports: readonly Unconfirmed<Report>[],
  descriptionsByCode: ReadonlyMap<string, string>,
): ErrorCodeCount[] {
  const counts = new Map<string, ErrorCodeCount>();
  for (const report of listSubmittedOldestFirst(reports)) {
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

/** Returns one series per checklist item and unit, with the limits of its newest reading. */
export function collectReadingSeries(
  inspections: readonly Unconfirmed<Inspection>[],
  templatesById: ReadonlyMap<string, ChecklistTemplate>,
): ReadingSeries[] {
  const seriesByKey = new Map<string, ReadingSeries>();
  for (const inspection of listSubmittedOldestFirst(inspections)) {
    const template = templatesById.get(inspection.template_version_id);
    if (!template) {
      continue;
    }
    const readings = new Map(inspection.results.map(result => [result.item_key, result.reading]));
    for (const item of template.sections.flatMap(section => section.items)) {
      const value = readings.get(item.key);
      if (!item.reading || value === undefined) {
        continue;
      }
      const seriesKey = [template.template_id, item.key, item.reading.unit].join();
      const point = { inspection_id: inspection.id, value, recorded_at: inspection.started_at };
      seriesByKey.set(seriesKey, {
        template_id: template.template_id,
        item_key: item.key,
        text: item.text,
        limits: item.reading,
        points: [...(seriesByKey.get(seriesKey)?.points ?? []), point],
      });
    }
  }
  return [...seriesByKey.values()];
}
