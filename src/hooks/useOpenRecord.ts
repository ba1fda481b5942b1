import type { HistoryItem, HistoryType } from '../api/generated';
import { useAppNavigation } from './useAppNavigation';

/** Returns the function that opens a history item's read-only view. */
export function useOpenRecord(): (item: Pick<HistoryItem, 'id' | 'type'>) => void {
  const navigation = useAppNavigation();
  const openers: Record<HistoryType, (id: string) => void> = {
    report: reportId => navigation.push('ReportDetail', { reportId }),
    inspection: inspectionId => navigation.push('InspectionDetail', { inspectionId }),
    task: taskId => navigation.push('TaskDetail', { taskId }),
    day_log: entryId => navigation.push('DayLogDetail', { entryId }),
  };
  return ({ id, type }) => openers[type](id);
}
