import { getProblem } from '../../api/apiError';
import type { Instant, RecordType } from '../../api/generated';
import { createId } from '../../domain/createId';
import { isCreate } from '../../redux/outbox/dependencies';
import { selectRecordItems } from '../../redux/outbox/selectors';
import {
  OPERATIONS,
  type Operation,
  type OutboxChange,
  type OutboxItem,
  type OutboxWrite,
} from '../../redux/outbox/types';
import { selectConfirmedRecord, selectRecord } from '../../redux/records/selectors';
import type { LocalRecords } from '../../redux/records/types';
import { selectCurrentUser } from '../../redux/session/selectors';
import type { RootState } from '../../redux/store';

const MAX_SUMMARY_LENGTH = 200;

/** A plan is a pure function from this context to a change of the outbox. */
export interface PlanContext {
  state: RootState;
  /** When the user acted, by the corrected clock. */
  occurredAt: Instant;
}

/** The record that a write addresses. */
export interface WriteTarget {
  id: string;
  site_id: string;
  turbine_id?: string;
  reference_number?: string;
  template_version_id?: string;
  summary: string;
  prerequisiteId?: string;
}

export function requireRecord<TType extends RecordType>(
  state: RootState,
  type: TType,
  id: string,
): LocalRecords[TType] {
  const record = selectRecord(state, type, id);
  if (!record) {
    throw new Error(`${type} ${id} is not in the device cache`);
  }
  return record;
}

/** Builds an item for the end of the queue. */
export function buildItem(
  { state, occurredAt }: PlanContext,
  target: WriteTarget,
  write: OutboxWrite,
): OutboxItem {
  return {
    ...write,
    id: createId(),
    queueIndex: (state.outbox.at(-1)?.queueIndex ?? 0) + 1,
    recordId: target.id,
    siteId: target.site_id,
    userId: selectCurrentUser(state).id,
    occurredAt,
    prerequisiteId: target.prerequisiteId,
    label: {
      summary: [...target.summary].slice(0, MAX_SUMMARY_LENGTH).join(''),
      turbineTag: target.turbine_id && selectRecord(state, 'turbine', target.turbine_id)?.tag,
      referenceNumber: target.reference_number,
      templateVersionId: target.template_version_id,
    },
    status: 'pending',
    wasSent: false,
    attempts: 0,
  };
}

export function planAppend(
  context: PlanContext,
  target: WriteTarget,
  write: OutboxWrite,
): OutboxChange {
  return { storedItems: [buildItem(context, target, write)] };
}

/** Puts `item` at the queue index of the first of `replacedItems`, under its own new key. */
export function planReplacement(
  item: OutboxItem,
  replacedItems: OutboxItem[],
): Required<OutboxChange> {
  const queueIndex = replacedItems[0]?.queueIndex ?? item.queueIndex;
  return { storedItems: [{ ...item, queueIndex }], removedItems: replacedItems };
}

export function listItemsOf<TOperation extends Operation>(
  state: RootState,
  recordId: string,
  operations: TOperation[],
): OutboxItem<TOperation>[] {
  return selectRecordItems(state, recordId).filter(
    (item): item is OutboxItem & OutboxItem<TOperation> =>
      operations.some(operation => operation === item.operation),
  );
}

function isUnsentDraft({ wasSent, payload }: OutboxItem): boolean {
  return !wasSent && 'status' in payload && payload.status === 'draft';
}

/**
 * Lists the saves of one record that a new save supersedes: a refused one or a never-attempted
 * draft, and those queued behind it. The server has none of them.
 */
export function listSupersededSaves<TItem extends OutboxItem>(saves: TItem[]): TItem[] {
  const firstIndex = saves.findIndex(item => item.status === 'refused');
  return firstIndex >= 0 ? saves.slice(firstIndex) : saves.slice(-1).filter(isUnsentDraft);
}

/** A database restore can remove a task. The work is then sent without its link. */
export function isTaskLinkRefused({ lastError }: OutboxItem): boolean {
  return getProblem(lastError)?.errors?.some(({ field }) => field === 'task_id') ?? false;
}

/** Whether the server has the record, or will have it once the items that remain are sent. */
export function isCreated(
  state: RootState,
  type: RecordType,
  recordId: string,
  removedItems: OutboxItem[],
): boolean {
  const provesExistence = (item: OutboxItem) =>
    isCreate(item) ? !removedItems.includes(item) : getProblem(item.lastError)?.status !== 404;
  const [firstItem] = selectRecordItems(state, recordId);
  return (
    selectConfirmedRecord(state, type, recordId) !== undefined ||
    (firstItem !== undefined && provesExistence(firstItem))
  );
}

/** Deletes a record. One that the server never received just leaves the queue. */
export function planDeletion(
  context: PlanContext,
  target: WriteTarget,
  operation: 'deleteReport' | 'deleteInspection' | 'deleteDayLogEntry',
): OutboxChange {
  const { state } = context;
  const removedItems = selectRecordItems(state, target.id).filter(
    item => !item.wasSent || item.status === 'refused',
  );
  return isCreated(state, OPERATIONS[operation].entity, target.id, removedItems)
    ? { ...planAppend(context, target, { operation, payload: {} }), removedItems }
    : { removedItems };
}
