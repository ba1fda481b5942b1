import type { ReportCreate, ReportReviewInput } from '../../api/generated';
import { pickReportContent } from '../../redux/outbox/reportOverlay';
import type { OutboxChange, OutboxWrite } from '../../redux/outbox/types';
import { selectConfirmedRecord, selectRecord } from '../../redux/records/selectors';
import type { LocalReport } from '../../redux/records/types';
import { resetAttempts } from '../outbox/failurePlans';
import {
  buildItem,
  isCreated,
  isTaskLinkRefused,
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

/** A second tap on Submit, or "Send again" without a change, must not become an amendment. */
function isRepeatedSubmission(report: LocalReport | undefined, input: ReportInput): boolean {
  return (
    report?.status === 'submitted' &&
    JSON.stringify(pickReportContent(report)) === JSON.stringify(pickReportContent(input))
  );
}

export function planReportSave(context: PlanContext, input: ReportInput): OutboxChange {
  const { state } = context;
  const { id } = input;
  const report = selectRecord(state, 'report', id);
  const writes = listItemsOf(state, id, ['createReport', 'updateReport', 'deleteReport']);
  const replacedItems = listSupersededSaves(writes);
  const requeuedItems = writes.filter(item => item.status === 'failed').map(resetAttempts);
  const isCorrection = replacedItems[0]?.status === 'refused';
  if (!isCorrection && isRepeatedSubmission(report, input)) {
    return { storedItems: requeuedItems };
  }

  // The author has seen the refusal, so a correction builds on what the server has now.
  const revision = isCorrection
    ? (selectConfirmedRecord(state, 'report', id)?.revision ?? 0)
    : (input.revision ?? report?.revision ?? 0);
  const task_id = replacedItems.some(isTaskLinkRefused) ? undefined : input.task_id;
  const fields = { ...pickReportContent({ ...input, task_id }), status: input.status };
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
  const change = planReplacement(buildItem(context, target, write), replacedItems);
  return { ...change, storedItems: [...requeuedItems, ...change.storedItems] };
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
