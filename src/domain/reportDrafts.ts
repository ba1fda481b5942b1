import type { Instant, Report } from '../api/generated';
import type { Unconfirmed } from './historyItems';
import { findChangedFields } from './reportRevisions';
import type { ReportFormValues } from './reportValidation';
import { toMilliseconds } from './siteTime';

export const REPORT_AUTOSAVE_PREFIX = 'report/';

/** The editor's input, kept on the device until it is saved as a record or discarded. */
export interface ReportAutosave {
  reportId: string;
  taskId?: string;
  /** The revision that the input is based on. Absent when there is no record yet. */
  baseRevision?: number;
  values: ReportFormValues;
  savedAt: Instant;
}

export interface UnfinishedReport extends ReportAutosave {
  /** `unsaved` and `amendment` exist only on this device. */
  kind: 'draft' | 'unsaved' | 'amendment';
}

export function getReportAutosaveKey(reportId: string): string {
  return REPORT_AUTOSAVE_PREFIX + reportId;
}

export function toReportFormValues(report: Unconfirmed<Report>): ReportFormValues {
  const { turbine_id, error_codes, no_error_code, started_at, ended_at, problem, solution } =
    report;
  const parts = report.parts ?? '';
  return { turbine_id, error_codes, no_error_code, started_at, ended_at, problem, solution, parts };
}

export function isReportUnchanged(
  report: Unconfirmed<Report> | undefined,
  values: ReportFormValues,
): boolean {
  return (
    report?.no_error_code === values.no_error_code && findChangedFields(report, values).length === 0
  );
}

/** Combines one author's drafts and autosaves into one entry per report, newest first. */
export function listUnfinishedReports(
  reports: readonly Unconfirmed<Report>[],
  autosaves: readonly ReportAutosave[],
): UnfinishedReport[] {
  const unfinishedById = new Map<string, UnfinishedReport>();
  for (const draft of reports.filter(report => report.status === 'draft')) {
    unfinishedById.set(draft.id, {
      kind: 'draft',
      reportId: draft.id,
      taskId: draft.task_id,
      baseRevision: draft.revision,
      values: toReportFormValues(draft),
      savedAt: draft.updated_at,
    });
  }
  for (const autosave of autosaves) {
    // An app kill between saving a report and clearing its autosave leaves a redundant copy.
    const report = reports.find(({ id }) => id === autosave.reportId);
    if (!isReportUnchanged(report, autosave.values)) {
      const isAmendment = Boolean(report?.revision ?? autosave.baseRevision);
      unfinishedById.set(autosave.reportId, {
        ...autosave,
        kind: isAmendment ? 'amendment' : 'unsaved',
      });
    }
  }
  return [...unfinishedById.values()].sort(
    (first, second) => toMilliseconds(second.savedAt) - toMilliseconds(first.savedAt),
  );
}
