import type { ReportCreate, ReportReviewInput } from '../../api/generated';
import { pickReportContent } from '../../redux/outbox/reportOverlay';
import type { OutboxChange, OutboxWrite } from '../../redux/outbox/types';
import { selectConfirmedRecord, selectRecord } from '../../redux/records/selectors';
import type { LocalReport } from '../../redux/records/types';
import {
  buildItem,
  isCreated,
  listItemsOf,
  listSupersededSaves,
  planAppend,
  planDeletion,
  planReplacement,
  requireRecord,
  type PlanContext,
  type WriteTarget,
} from './itemBuilder';

export interface ReportInput extends ReportCreate {
  /** The revision that the editor opened. It defaults to the cached one. */
  revision?: number;
}

function getTarget({ state }: PlanContext, reportId: string): WriteTarget {
  const report = requireRecord(state, 'report', reportId);
  return { ...report, summary: report.problem };
}

/** A second tap on Submit must not become an amendment. */
function isRepeatedSubmission(report: LocalReport | undefined, input: ReportInput): boolean {
  return (
    report?.status === 'submitted' &&
    (input.revision ?? 0) < report.revision &&
    JSON.stringify(pickReportContent(report)) === JSON.stringify(pickReportContent(input))
  );
}

export function planReportSave(context: PlanContext, input: ReportInput): OutboxChange {
  const { state } = context;
  const { id } = input;
  const report = selectRecord(state, 'report', id);
  const replacedItems = listSupersededSaves(
    listItemsOf(state, id, ['createReport', 'updateReport']),
  );
  const isCorrection = replacedItems[0]?.status === 'refused';
  if (!isCorrection && isRepeatedSubmission(report, input)) {
    return {};
  }

  // The author has seen the refusal, so a correction builds on what the server has now.
  const revision = isCorrection
    ? (selectConfirmedRecord(state, 'report', id)?.revision ?? 0)
    : (input.revision ?? report?.revision ?? 0);
  const fields = { ...pickReportContent(input), status: input.status };
  const write: OutboxWrite = isCreated(state, 'report', id, replacedItems)
    ? { operation: 'updateReport', payload: { ...fields, revision } }
    : { operation: 'createReport', payload: { ...fields, id } };
  const target: WriteTarget = {
    id,
    site_id: requireRecord(state, 'turbine', input.turbine_id).site_id,
    turbine_id: input.turbine_id,
    reference_number: report?.reference_number,
    summary: input.problem || input.solution,
    prerequisiteId: fields.task_id,
  };
  return planReplacement(buildItem(context, target, write), replacedItems);
}

export function planReportDeletion(context: PlanContext, reportId: string): OutboxChange {
  return planDeletion(context, getTarget(context, reportId), 'deleteReport');
}

export function planReportReview(
  context: PlanContext,
  reportId: string,
  payload: ReportReviewInput,
): OutboxChange {
  return planAppend(context, getTarget(context, reportId), { operation: 'reviewReport', payload });
}
