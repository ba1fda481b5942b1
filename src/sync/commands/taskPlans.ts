import type { TaskCreate, TaskFields, TaskStatus } from '../../api/generated';
import { createId } from '../../domain/createId';
import type { VersionedItem } from '../../redux/outbox/dependencies';
import { selectRecordItems } from '../../redux/outbox/selectors';
import { pickTaskFields, type Assignment } from '../../redux/outbox/taskOverlay';
import type { OutboxChange, OutboxItem, OutboxWrite } from '../../redux/outbox/types';
import {
  selectAllRecords,
  selectConfirmedRecord,
  selectRecord,
} from '../../redux/records/selectors';
import type { LocalTask } from '../../redux/records/types';
import type { RootState } from '../../redux/store';
import { resetAttempts } from '../outbox/failurePlans';
import { buildItem, planAppend, requireRecord, type PlanContext } from './itemBuilder';

type VersionedWrite = OutboxWrite<VersionedItem['operation']>;

interface TaskEdit {
  fields?: TaskFields;
  assignment?: Assignment;
}

/** Returns the unsent report or inspection that a completion must wait for, if it needs one. */
function findCompletionPrerequisite(state: RootState, task: LocalTask): string | undefined {
  const submissions = (['report', 'inspection'] as const).flatMap(type =>
    selectAllRecords(state, type)
      .filter(({ task_id, status }) => task_id === task.id && status === 'submitted')
      .filter(({ turbine_id }) => turbine_id === task.turbine_id)
      .map(({ id, syncState }) => ({
        id,
        syncState,
        isConfirmed: selectConfirmedRecord(state, type, id)?.status === 'submitted',
      })),
  );
  if (submissions.some(submission => submission.isConfirmed)) {
    return undefined;
  }
  return (submissions.find(({ syncState }) => syncState === 'pending') ?? submissions[0])?.id;
}

/** Builds consecutive items for the end of the queue. */
export function buildTaskItems(
  context: PlanContext,
  task: LocalTask,
  writes: VersionedWrite[],
): OutboxItem[] {
  return writes.map((write, index) => {
    const isCompletion = 'to_status' in write.payload && write.payload.to_status === 'completed';
    const prerequisiteId = isCompletion
      ? findCompletionPrerequisite(context.state, task)
      : undefined;
    const item = buildItem(context, { ...task, summary: task.title, prerequisiteId }, write);
    return { ...item, queueIndex: item.queueIndex + index };
  });
}

/** `task` is the task as the user saw it. If it has changed since, that is already a conflict. */
function planVersionedWrites(
  context: PlanContext,
  task: LocalTask,
  writes: VersionedWrite[],
): OutboxChange {
  const { state } = context;
  const items = buildTaskItems(context, task, writes);
  const currentVersion = selectRecord(state, 'task', task.id)?.version ?? task.version;
  if (currentVersion === task.version) {
    return { storedItems: items };
  }
  const isRepeatedTap = selectRecordItems(state, task.id).some(
    item => JSON.stringify(item.payload) === JSON.stringify(writes[0]?.payload),
  );
  return isRepeatedTap ? {} : { storedItems: items.map(item => ({ ...item, status: 'conflict' })) };
}

/** Returns undefined when `edit` replaces nothing in `item`. */
function correctItem(item: OutboxItem, { fields, assignment }: TaskEdit): OutboxItem | undefined {
  switch (item.operation) {
    case 'createTask':
      return { ...item, payload: { ...item.payload, ...fields, ...assignment } };
    case 'updateTask':
      return fields && { ...item, payload: { ...item.payload, ...fields } };
    case 'assignTask':
      return assignment && { ...item, payload: { ...item.payload, ...assignment } };
    default:
      return undefined;
  }
}

/**
 * Rewrites the refused item and those behind it that would undo the correction. Each keeps its
 * queue index and version, so the chain stays valid.
 */
function planCorrection(state: RootState, taskId: string, edit: TaskEdit) {
  const items = selectRecordItems(state, taskId).filter(item => item.status !== 'conflict');
  const change: Required<OutboxChange> = { storedItems: [], removedItems: [] };
  if (items[0]?.status !== 'refused' || !correctItem(items[0], edit)) {
    return change;
  }
  for (const item of items) {
    const correctedItem = correctItem(item, edit);
    if (correctedItem) {
      change.removedItems.push(item);
      change.storedItems.push({
        ...resetAttempts(correctedItem),
        id: createId(),
        label: { ...item.label, summary: edit.fields?.title ?? item.label.summary },
        wasSent: false,
      });
    }
  }
  return change;
}

function planEdit(context: PlanContext, task: LocalTask, input: TaskEdit): OutboxChange {
  const fields = input.fields && pickTaskFields(input.fields);
  const assignment = input.assignment && {
    assignee_id: input.assignment.assignee_id,
    crew_id: input.assignment.crew_id,
  };
  const correction = planCorrection(context.state, task.id, { fields, assignment });
  const isCorrected = (operation: VersionedWrite['operation']) =>
    correction.storedItems.some(item => [operation, 'createTask'].includes(item.operation));

  const writes: VersionedWrite[] = [];
  if (fields && !isCorrected('updateTask')) {
    writes.push({ operation: 'updateTask', payload: { ...fields, version: task.version } });
  }
  if (assignment && !isCorrected('assignTask')) {
    const version = task.version + writes.length;
    writes.push({ operation: 'assignTask', payload: { ...assignment, version } });
  }
  const { storedItems = [] } = planVersionedWrites(context, task, writes);
  return { ...correction, storedItems: [...correction.storedItems, ...storedItems] };
}

export function planTaskCreation(context: PlanContext, payload: TaskCreate): OutboxChange {
  const { state } = context;
  if (selectRecord(state, 'task', payload.id)) {
    const assignment = { assignee_id: payload.assignee_id ?? undefined, crew_id: payload.crew_id };
    return planCorrection(state, payload.id, { fields: pickTaskFields(payload), assignment });
  }
  const target = {
    ...payload,
    site_id: requireRecord(state, 'turbine', payload.turbine_id).site_id,
    summary: payload.title,
    prerequisiteId: payload.source_inspection_id,
  };
  return planAppend(context, target, { operation: 'createTask', payload });
}

export function planTaskUpdate(
  context: PlanContext,
  task: LocalTask,
  fields: TaskFields,
  assignment?: Assignment,
): OutboxChange {
  return planEdit(context, task, { fields, assignment });
}

export function planTaskAssignment(
  context: PlanContext,
  task: LocalTask,
  assignment: Assignment,
): OutboxChange {
  return planEdit(context, task, { assignment });
}

export function planTaskTransition(
  context: PlanContext,
  task: LocalTask,
  toStatus: TaskStatus,
  note?: string,
): OutboxChange {
  // A second tap on a closing sheet already sees the task in its new status.
  if (task.status === toStatus) {
    return {};
  }
  const payload = { to_status: toStatus, version: task.version, note };
  return planVersionedWrites(context, task, [{ operation: 'transitionTask', payload }]);
}

export function planTaskComment(context: PlanContext, taskId: string, text: string): OutboxChange {
  const task = requireRecord(context.state, 'task', taskId);
  const payload = { id: createId(), text };
  const target = { ...task, summary: task.title };
  return planAppend(context, target, { operation: 'createTaskComment', payload });
}
