import type { ReportFormValues } from '../../domain/reportValidation';
import { toMilliseconds } from '../../domain/siteTime';
import { truncateToMinute } from '../../domain/truncateToMinute';
import type { LocalTask } from '../../redux/records/types';

/** A task's report covers the time from the latest start of the work, pauses included, to now. */
export function createDefaultReportValues(
  nowMs: number,
  task: LocalTask | undefined,
  turbineId = '',
): ReportFormValues {
  const startEvent = task?.events
    .filter(event => event.from_status === 'accepted' && event.to_status === 'in_progress')
    .pop();

  return {
    turbine_id: task?.turbine_id ?? turbineId,
    error_codes: task?.error_codes ?? [],
    no_error_code: false,
    started_at: truncateToMinute(Math.min(nowMs, toMilliseconds(startEvent?.at ?? nowMs))),
    ended_at: truncateToMinute(nowMs),
    problem: task?.title ?? '',
    solution: '',
    parts: '',
  };
}
