import { OPERATIONS, type OutboxItem } from './types';

export type VersionedItem = OutboxItem<'updateTask' | 'assignTask' | 'transitionTask'>;

/** Whether the write increments its task's `version`. */
export function isVersioned(item: OutboxItem): item is VersionedItem {
  return ['updateTask', 'assignTask', 'transitionTask'].includes(item.operation);
}

export function isCreate(item: OutboxItem): boolean {
  return OPERATIONS[item.operation].op === 'create';
}

export function isSubmission({ payload }: OutboxItem): boolean {
  return 'status' in payload && payload.status === 'submitted';
}

/** A correction keeps its queue index, so the create that it references can come after it. */
function isPrerequisite(candidate: OutboxItem, item: OutboxItem): boolean {
  return (
    candidate.recordId === item.prerequisiteId &&
    (isCreate(candidate) || (isSubmission(candidate) && candidate.queueIndex < item.queueIndex))
  );
}

function isEarlierWrite(candidate: OutboxItem, item: OutboxItem): boolean {
  return candidate.recordId === item.recordId && candidate.queueIndex < item.queueIndex;
}

/** Returns the first item of `queue` that the server must confirm before `item` is sent. */
export function findBlockingItem(queue: OutboxItem[], item: OutboxItem): OutboxItem | undefined {
  return queue.find(
    candidate =>
      candidate.status !== 'conflict' &&
      (isEarlierWrite(candidate, item) || isPrerequisite(candidate, item)),
  );
}

export function findSendableItem(queue: OutboxItem[]): OutboxItem | undefined {
  return queue.find(item => item.status === 'pending' && !findBlockingItem(queue, item));
}

/** Whether `item` was built on `base`, and would be wrong or refused without it. */
function isBuiltOn(item: OutboxItem, base: OutboxItem): boolean {
  if (!isEarlierWrite(base, item)) {
    return item.status !== 'conflict' && isPrerequisite(base, item);
  }
  if (isVersioned(base)) {
    return isVersioned(item) && (base.status === 'conflict') === (item.status === 'conflict');
  }
  return isCreate(base) || ['updateReport', 'updateInspection'].includes(base.operation);
}

/** Lists the items that must be discarded with `item`, in queue order. */
export function listDependents(queue: OutboxItem[], item: OutboxItem): OutboxItem[] {
  const discardedItems = new Set([item]);
  // Iteration also visits the items that it adds.
  for (const base of discardedItems) {
    queue.filter(other => isBuiltOn(other, base)).forEach(other => discardedItems.add(other));
  }
  return queue.filter(other => other.id !== item.id && discardedItems.has(other));
}
