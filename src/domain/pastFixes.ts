import type { ErrorCode, Report, Turbine } from '../api/generated';
import { toMilliseconds } from './siteTime';

const MAX_PAST_FIX_COUNT = 5;

type FixReport = Pick<Report, 'turbine_id' | 'status' | 'error_codes' | 'started_at'>;

/**
 * Lists the submitted reports with `errorCode`: those on `turbine`, then those on other turbines
 * of its model, each newest first.
 */
export function listPastFixes<TReport extends FixReport>(
  reports: TReport[],
  errorCode: ErrorCode,
  turbine: Turbine,
  turbinesById: ReadonlyMap<string, Turbine>,
): TReport[] {
  const model = turbine.model.toLowerCase();
  const isOnTurbine = (report: TReport) => report.turbine_id === turbine.id;
  const isOnModel = (report: TReport) =>
    model !== '' && turbinesById.get(report.turbine_id)?.model.toLowerCase() === model;

  return reports
    .filter(report => report.status === 'submitted' && report.error_codes.includes(errorCode))
    .filter(report => isOnTurbine(report) || isOnModel(report))
    .map(report => ({ report, startedAtMs: toMilliseconds(report.started_at) }))
    .sort(
      (first, second) =>
        Number(isOnTurbine(second.report)) - Number(isOnTurbine(first.report)) ||
        second.startedAtMs - first.startedAtMs,
    )
    .slice(0, MAX_PAST_FIX_COUNT)
    .map(({ report }) => report);
}
