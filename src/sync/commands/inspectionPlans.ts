import type { InspectionCreate, InspectionResultInput } from '../../api/generated';
import type { OutboxChange, OutboxItem, OutboxWrite } from '../../redux/outbox/types';
import { selectRecord } from '../../redux/records/selectors';
import { selectReferenceLookup } from '../../redux/referenceData/selectors';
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

type InspectionSave = OutboxItem<'createInspection' | 'updateInspection'>;

/** Bounds what one answer rewrites in storage, however long the checklist is. */
const MAX_MERGED_ANSWER_COUNT = 50;

function getTarget({ state }: PlanContext, inspection: InspectionCreate): WriteTarget {
  const { id, turbine_id, template_version_id, task_id } = inspection;
  return {
    id,
    site_id: requireRecord(state, 'turbine', turbine_id).site_id,
    turbine_id,
    template_version_id,
    reference_number: selectRecord(state, 'inspection', id)?.reference_number,
    summary: selectReferenceLookup(state).templates.get(template_version_id)?.name ?? '',
    prerequisiteId: task_id ?? undefined,
  };
}

/** Keeps each checklist item's last answer. */
function mergeAnswers(
  earlierAnswers: InspectionResultInput[],
  newAnswers: InspectionResultInput[],
): InspectionResultInput[] {
  const answersByKey = new Map(earlierAnswers.map(answer => [answer.item_key, answer]));
  for (const { id, item_key, result, note, reading } of newAnswers) {
    answersByKey.set(item_key, { id, item_key, result, note, reading });
  }
  return [...answersByKey.values()];
}

/** A refused save is always replaced. An unsent draft is replaced only while it has room. */
function listReplacedSaves(saves: InspectionSave[], input: InspectionCreate): InspectionSave[] {
  const supersededSaves = listSupersededSaves(saves);
  const [firstSave] = supersededSaves;
  const isFull =
    firstSave?.status === 'pending' &&
    mergeAnswers(firstSave.payload.results, input.results).length > MAX_MERGED_ANSWER_COUNT;
  return isFull ? [] : supersededSaves;
}

/** A second tap on Submit changes no answer. A save that changes one is always queued. */
function isRepeatedSubmission({ state }: PlanContext, input: InspectionCreate): boolean {
  const inspection = selectRecord(state, 'inspection', input.id);
  if (inspection?.status !== 'submitted') {
    return false;
  }
  const answers = mergeAnswers([], inspection.results);
  return JSON.stringify(mergeAnswers(answers, input.results)) === JSON.stringify(answers);
}

/** An open run keeps passing its `task_id`, also after a correction has dropped it. */
function isUnlinkedCreate(save: InspectionSave): boolean {
  return (
    save.operation === 'createInspection' && (!save.payload.task_id || isTaskLinkRefused(save))
  );
}

/** `input.results` needs only the answers that changed. */
export function planInspectionSave(context: PlanContext, input: InspectionCreate): OutboxChange {
  const { state } = context;
  const { id, turbine_id, template_version_id, started_at, status } = input;
  const saves = listItemsOf(state, id, ['createInspection', 'updateInspection']);
  const replacedItems = listReplacedSaves(saves, input);
  if (replacedItems.length === 0 && isRepeatedSubmission(context, input)) {
    return {};
  }

  const earlierAnswers = replacedItems.flatMap(item => item.payload.results);
  const results = mergeAnswers(earlierAnswers, input.results);
  const task_id = replacedItems.some(isUnlinkedCreate) ? undefined : input.task_id;
  const write: OutboxWrite = isCreated(state, 'inspection', id, replacedItems)
    ? { operation: 'updateInspection', payload: { status, results } }
    : {
        operation: 'createInspection',
        payload: { id, turbine_id, task_id, template_version_id, started_at, status, results },
      };
  return planReplacement(buildItem(context, getTarget(context, input), write), replacedItems);
}

export function planInspectionDeletion(context: PlanContext, inspectionId: string): OutboxChange {
  const inspection = requireRecord(context.state, 'inspection', inspectionId);
  return planDeletion(context, getTarget(context, inspection), 'deleteInspection');
}

export function planInspectionReview(context: PlanContext, inspectionId: string): OutboxChange {
  const target = getTarget(context, requireRecord(context.state, 'inspection', inspectionId));
  return planAppend(context, target, { operation: 'reviewInspection', payload: {} });
}
