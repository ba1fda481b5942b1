import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectUploads } from '../uploads/slice';
import type { OutboxItem } from './types';

/** A read receipt is bookkeeping, so it is neither counted nor listed. */
export function isUserWork(item: OutboxItem): boolean {
  return item.operation !== 'markNotificationRead';
}

function isLaterConflict(item: OutboxItem, queue: OutboxItem[]): boolean {
  const isTaskConflict = (other: OutboxItem) =>
    other.status === 'conflict' && other.recordId === item.recordId;
  return isTaskConflict(item) && queue.find(isTaskConflict) !== item;
}

/** What the user sees as unsynced. A task's first conflicting item represents its whole chain. */
export const selectUnsyncedItems = createSelector([(state: RootState) => state.outbox], items =>
  items.filter(item => isUserWork(item) && !isLaterConflict(item, items)),
);

export function selectUnsyncedCount(state: RootState): number {
  return selectUnsyncedItems(state).length + selectUploads(state).length;
}

export function selectFailedCount(state: RootState): number {
  return [...selectUnsyncedItems(state), ...selectUploads(state)].filter(
    ({ status }) => status !== 'pending',
  ).length;
}

export function selectRecordItems(state: RootState, recordId: string): OutboxItem[] {
  return state.outbox.filter(item => item.recordId === recordId);
}
