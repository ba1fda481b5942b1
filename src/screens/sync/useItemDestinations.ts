import type { RecordType, Site, User } from '../../api/generated';
import { isEntryEditable } from '../../domain/dayLog';
import { canManageTask } from '../../domain/taskTransitions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useClock';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSite } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import { OPERATIONS, type Operation, type OutboxItem } from '../../redux/outbox/types';
import type { LocalRecords } from '../../redux/records/types';

interface ItemDestinations {
  openRecord?: () => void;
  editRecord?: () => void;
}

function isRecordEditable(
  record: LocalRecords[RecordType],
  user: User,
  site: Site,
  nowMs: number,
): boolean {
  if ('results' in record) {
    return record.status === 'draft';
  }
  if ('category' in record) {
    return isEntryEditable(record, site.timezone, nowMs);
  }
  return 'version' in record ? canManageTask(record, user) : true;
}

/** Where an item leads. It leads nowhere once its record is deleted or its site is lost. */
export function useItemDestinations(item: OutboxItem): ItemDestinations {
  const navigation = useAppNavigation();
  const { recordId, operation } = item;
  const { entity } = OPERATIONS[operation];
  const record = useCachedRecord(entity, recordId);
  const site = useSite(item.siteId);
  const user = useCurrentUser();
  const nowMs = useNow();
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
  const canEdit = item.status === 'refused' || isRecordEditable(record, user, site, nowMs);
  return { openRecord: openers[entity], editRecord: canEdit ? editors[operation] : undefined };
}
