/**
 * Predicts what the server will make of the outbox's items. A pull can deliver a write whose
 * response was lost, so applying an item to a record that already has it must change nothing.
 */
import type { RecordType } from '../../api/generated';
import type {
  LocalDayLogEntry,
  LocalNotice,
  LocalNotification,
  LocalRecords,
  LocalTurbine,
  SyncState,
} from '../records/types';
import { applyInspectionItem } from './inspectionOverlay';
import { applyReportItem } from './reportOverlay';
import { applyTaskItem } from './taskOverlay';
import { OPERATIONS, type OutboxItem } from './types';

type ItemApplier<TRecord> = (record: TRecord | undefined, item: OutboxItem) => TRecord | undefined;

const applyTurbineItem: ItemApplier<LocalTurbine> = (turbine, item) =>
  turbine && item.operation === 'setTurbineStatus'
    ? { ...turbine, status: item.payload.status }
    : turbine;

const applyDayLogItem: ItemApplier<LocalDayLogEntry> = (entry, item) => {
  if (item.operation !== 'createDayLogEntry' && item.operation !== 'updateDayLogEntry') {
    return entry;
  }
  const { date, time, end_time, turbine_id, category, note } = item.payload;
  return {
    id: item.recordId,
    site_id: item.siteId,
    user_id: item.userId,
    created_at: item.occurredAt,
    received_at: item.occurredAt,
    attachments: [],
    change_number: 0,
    ...entry,
    date,
    time,
    end_time,
    turbine_id,
    category,
    note,
  };
};

const applyNoticeItem: ItemApplier<LocalNotice> = (notice, item) => {
  const { userId, occurredAt } = item;
  if (item.operation === 'createNotice') {
    const origin = { created_by: userId, created_at: occurredAt, change_number: 0 };
    return notice ?? { ...item.payload, ...origin, acknowledgements: [] };
  }
  if (item.operation === 'clearNotice') {
    return notice && { cleared_by: userId, cleared_at: occurredAt, ...notice };
  }
  if (!notice || notice.acknowledgements.some(({ user_id }) => user_id === userId)) {
    return notice;
  }
  const acknowledgement = { user_id: userId, at: occurredAt };
  return { ...notice, acknowledgements: [...notice.acknowledgements, acknowledgement] };
};

const applyNotificationItem: ItemApplier<LocalNotification> = (notification, item) =>
  notification && { read_at: item.occurredAt, ...notification };

const APPLIERS: { [TType in RecordType]: ItemApplier<LocalRecords[TType]> } = {
  turbine: applyTurbineItem,
  task: applyTaskItem,
  report: applyReportItem,
  inspection: applyInspectionItem,
  day_log: applyDayLogItem,
  notice: applyNoticeItem,
  notification: applyNotificationItem,
};

function getSyncState(items: OutboxItem[]): SyncState {
  if (items.some(({ status }) => status === 'failed' || status === 'refused')) {
    return 'failed';
  }
  return items.some(({ status }) => status === 'conflict') ? 'conflict' : 'pending';
}

/** Applies one record's items in order. Returns undefined when they leave no record. */
export function applyOutboxItems<TType extends RecordType>(
  type: TType,
  confirmedRecord: LocalRecords[TType] | undefined,
  items: OutboxItem[],
): LocalRecords[TType] | undefined {
  if (items.some(item => OPERATIONS[item.operation].op === 'delete' && item.status !== 'refused')) {
    return undefined;
  }
  const record = items
    .filter(({ status }) => status !== 'conflict')
    .reduce(APPLIERS[type], confirmedRecord);
  return record && { ...record, syncState: getSyncState(items) };
}
