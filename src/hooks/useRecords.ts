import { useCallback, useMemo } from 'react';
import type { RecordType } from '../api/generated';
import {
  selectAllRecords,
  selectCurrentRecords,
  selectHistoryRecords,
  selectRecord,
} from '../redux/records/selectors';
import type { LocalRecords } from '../redux/records/types';
import { useAppSelector } from './useRuntime';

/**
 * The small, unsorted set that is there at launch: turbines, unfinished tasks, drafts, reports
 * with changes requested, uncleared notices, unread notifications, unsynced records and those of
 * the last 48 hours.
 */
export function useCurrentRecords<TType extends RecordType>(type: TType): LocalRecords[TType][] {
  return useAppSelector(state => selectCurrentRecords(state, type));
}

/** The current records and the cached history, which loads after launch. Unsorted. */
export function useAllRecords<TType extends RecordType>(type: TType): LocalRecords[TType][] {
  return useAppSelector(state => selectAllRecords(state, type));
}

/**
 * Filters `useAllRecords` without scanning the history again after each save, provided that
 * `isMatch` keeps its identity between renders.
 */
export function useMatchingRecords<TType extends RecordType>(
  type: TType,
  isMatch: (record: LocalRecords[TType]) => boolean,
): LocalRecords[TType][] {
  const currentRecords = useCurrentRecords(type);
  const historyRecords = useAppSelector(state => selectHistoryRecords(state, type));
  const historyMatches = useMemo(() => historyRecords.filter(isMatch), [historyRecords, isMatch]);
  return useMemo(
    () => currentRecords.filter(isMatch).concat(historyMatches),
    [currentRecords, historyMatches, isMatch],
  );
}

export function useIsHistoryLoaded(): boolean {
  return useAppSelector(state => state.records.isHistoryLoaded);
}

/** Never asks the server. A screen that shows one record uses `useRecord`. */
export function useCachedRecord<TType extends RecordType>(
  type: TType,
  id?: string | null,
): LocalRecords[TType] | undefined {
  return useAppSelector(state => (id ? selectRecord(state, type, id) : undefined));
}

/** The cached reports and inspections that are linked to a task, drafts included. */
export function useTaskRecords(taskId: string) {
  const isLinked = useCallback(({ task_id }: { task_id?: string }) => task_id === taskId, [taskId]);
  const reports = useMatchingRecords('report', isLinked);
  const inspections = useMatchingRecords('inspection', isLinked);
  return useMemo(() => ({ reports, inspections }), [reports, inspections]);
}
