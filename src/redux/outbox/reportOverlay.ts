import type { ReportContent, ReportFields, ReportRevision } from '../../api/generated';
import type { LocalReport } from '../records/types';
import type { OutboxItem } from './types';

type ReportSave = OutboxItem<'createReport' | 'updateReport'>;

/** Copies exactly the fields that the author writes, as the server stores them. */
export function pickReportContent(fields: ReportFields): Omit<ReportContent, 'updated_at'> {
  return {
    turbine_id: fields.turbine_id,
    task_id: fields.task_id ?? undefined,
    error_codes: fields.error_codes.map(code => code.toUpperCase()),
    no_error_code: fields.no_error_code ?? false,
    started_at: fields.started_at,
    ended_at: fields.ended_at,
    problem: fields.problem,
    solution: fields.solution,
    parts: fields.parts || undefined,
  };
}

function buildDraft(item: ReportSave): LocalReport {
  return {
    ...pickReportContent(item.payload),
    id: item.recordId,
    site_id: item.siteId,
    author_id: item.userId,
    status: 'draft',
    revision: 0,
    created_at: item.occurredAt,
    updated_at: item.occurredAt,
    revisions: [],
    attachments: [],
    change_number: 0,
  };
}

function buildRevision(report: LocalReport, item: ReportSave): ReportRevision {
  return {
    id: item.id,
    report_id: report.id,
    revision: report.revision,
    snapshot: { ...pickReportContent(report), updated_at: report.updated_at },
    by_user: item.userId,
    at: item.occurredAt,
  };
}

/** The content applies even over a newer revision, so that the author's text stays in view. */
function applySave(report: LocalReport, item: ReportSave): LocalReport {
  const savedReport = {
    ...report,
    ...pickReportContent(item.payload),
    updated_at: item.occurredAt,
  };
  if (item.payload.status === 'draft') {
    return savedReport;
  }
  const baseRevision = item.operation === 'updateReport' ? item.payload.revision : 0;
  const isAmendment = baseRevision > 0 && baseRevision === report.revision;
  return {
    ...savedReport,
    status: 'submitted',
    submitted_at: report.submitted_at ?? item.occurredAt,
    revision: baseRevision + 1,
    review: isAmendment ? undefined : report.review,
    revisions: isAmendment
      ? [...report.revisions, buildRevision(report, item)]
      : report.revisions.filter(({ revision }) => revision <= baseRevision),
  };
}

export function applyReportItem(
  report: LocalReport | undefined,
  item: OutboxItem,
): LocalReport | undefined {
  if (item.operation === 'createReport' || item.operation === 'updateReport') {
    return applySave(report ?? buildDraft(item), item);
  }
  if (item.operation === 'reviewReport' && item.payload.revision === report?.revision) {
    const { decision, note } = item.payload;
    return { ...report, review: { decision, note, by_user: item.userId, at: item.occurredAt } };
  }
  return report;
}
