import { shallowEqual } from 'react-redux';
import { findBlockingItem, isCreate, listDependents } from '../redux/outbox/dependencies';
import { selectUnsyncedItems } from '../redux/outbox/selectors';
import type { OutboxItem } from '../redux/outbox/types';
import { selectUploads } from '../redux/uploads/slice';
import { listConflicts, listReapplicableItems } from '../sync/commands/recoveryPlans';
import { useAppSelector } from './useRuntime';

/** In queue order. */
export function useUnsyncedItems(): OutboxItem[] {
  return useAppSelector(selectUnsyncedItems);
}

/** The items that a discard of `item` also removes. */
export function useDependentItems(item: OutboxItem): OutboxItem[] {
  return useAppSelector(state => listDependents(state.outbox, item), shallowEqual);
}

/** Counts the queued files of the records that `items` create. */
export function useDependentFileCount(items: OutboxItem[]): number {
  const recordIds = items.filter(isCreate).map(item => item.recordId);
  return useAppSelector(
    state => selectUploads(state).filter(({ owner }) => recordIds.includes(owner.recordId)).length,
  );
}

/** The failed item that keeps `item` from being sent, directly or through others. */
export function useFailedBlocker(item: OutboxItem): OutboxItem | undefined {
  return useAppSelector(({ outbox }) => {
    let blocker = findBlockingItem(outbox, item);
    while (blocker?.status === 'pending') {
      blocker = findBlockingItem(outbox, blocker);
    }
    return blocker;
  });
}

/** A task's conflicting changes, and the IDs of those that "Apply again" would queue. */
export function useTaskConflict(taskId: string) {
  return {
    items: useAppSelector(state => listConflicts(state, taskId), shallowEqual),
    reapplicableIds: useAppSelector(
      state => listReapplicableItems(state, taskId).map(item => item.id),
      shallowEqual,
    ),
  };
}
