import type { RecordType } from '../../api/generated';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSite } from '../../hooks/useReferenceData';
import { OPERATIONS, type Operation, type OutboxItem } from '../../redux/outbox/types';

interface ItemDestinations {
  openRecord?: () => void;
  editRecord?: () => void;
}

/** Where an item leads. It leads nowhere once its record is deleted or its site is lost. */
export function useItemDestinations(item: OutboxItem): ItemDestinations {
  const navigation = useAppNavigation();
  const { recordId, operation } = item;
  const { entity } = OPERATIONS[operation];
  const record = useCachedRecord(entity, recordId);
  const site = useSite(item.siteId);
  if (!record || !site) {
    return {};
  }

  const openers: Partial<Record<RecordType, () => void>> = {
    turbine: () => navigation.push('TurbineDetail', { turbineId: recordId }),
    task: () => navigation.push('TaskDetail', { taskId: recordId }),
    report: () => navigation.push('ReportDetail', { reportId: recordId }),
    inspection: () => navigation.push('InspectionDetail', { inspectionId: recordId }),
    day_log: () => navigation.push('DayLogDetail', { entryId: recordId }),
  };
  const editTask = () => navigation.push('TaskEditor', { taskId: recordId });
  const editReport = () => navigation.push('ReportEditor', { reportId: recordId });
  const editInspection = () => navigation.push('InspectionRun', { inspectionId: recordId });
  const editDayLogEntry = () => navigation.push('DayLogEditor', { entryId: recordId });
  const editors: Partial<Record<Operation, () => void>> = {
    createTask: editTask,
    updateTask: editTask,
    assignTask: editTask,
    createReport: editReport,
    updateReport: editReport,
    createInspection: editInspection,
    updateInspection: editInspection,
    createDayLogEntry: editDayLogEntry,
    updateDayLogEntry: editDayLogEntry,
  };
  const isImmutable = 'results' in record && record.status === 'submitted';
  return { openRecord: openers[entity], editRecord: isImmutable ? undefined : editors[operation] };
}
