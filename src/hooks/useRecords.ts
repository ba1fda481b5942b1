import { useMemo } from 'react';
import type { RecordType } from '../api/generated';
import { selectAllRecords, selectCurrentRecords, selectRecord } from '../redux/records/selectors';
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
  const reports = useAllRecords('report');
  const inspections = useAllRecords('inspection');
  return useMemo(
    () => ({
      reports: reports.filter(report => report.task_id === taskId),
      inspections: inspections.filter(inspection => inspection.task_id === taskId),
    }),
    [reports, inspections, taskId],
  );
}
