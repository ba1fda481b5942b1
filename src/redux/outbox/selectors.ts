import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import type { OutboxItem } from './types';

/** A read receipt is bookkeeping, so it is neither counted nor listed. */
export function isUserWork(item: OutboxItem): boolean {
  return item.operation !== 'markNotificationRead';
}

export const selectUnsyncedItems = createSelector([(state: RootState) => state.outbox], items =>
  items.filter(isUserWork),
);

export function selectUnsyncedCount(state: RootState): number {
  return selectUnsyncedItems(state).length;
}

export function selectFailedCount(state: RootState): number {
  return selectUnsyncedItems(state).filter(({ status }) => status !== 'pending').length;
}

export function selectRecordItems(state: RootState, recordId: string): OutboxItem[] {
  return state.outbox.filter(item => item.recordId === recordId);
}
