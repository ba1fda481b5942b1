import type { Instant, RecordType } from '../../api/generated';
import { DAY_MS, toMilliseconds } from '../../domain/siteTime';
import { isFinalStatus } from '../../domain/taskTransitions';
import { OPERATIONS, type OutboxItem } from '../../redux/outbox/types';
import type { CacheEntry, CacheTier, RecordKey } from '../../redux/records/types';

export const CACHED_DAY_COUNT = 90;

/** The extra day covers the whole of the first cached date in every timezone. */
const MAX_CACHED_AGE_MS = (CACHED_DAY_COUNT + 1) * DAY_MS;
const MAX_CURRENT_AGE_MS = 2 * DAY_MS;

function getActivityTime({ type, record }: CacheEntry): Instant | undefined {
  switch (type) {
    case 'turbine':
      return undefined;
    case 'task':
      return isFinalStatus(record.status) ? record.updated_at : undefined;
    case 'report':
    case 'inspection':
      return record.status === 'submitted' ? record.updated_at : undefined;
    case 'day_log':
      return `${record.date}T23:59:59Z`;
    case 'notice':
      return record.cleared_at;
    case 'notification':
      return record.created_at;
  }
}

/** Turbines, unfinished tasks, drafts and uncleared notices never age. */
export function isOpen(entry: CacheEntry): boolean {
  return getActivityTime(entry) === undefined;
}

function getAgeMs(entry: CacheEntry, nowMs: number): number {
  return nowMs - toMilliseconds(getActivityTime(entry) ?? nowMs);
}

function isAwaitingUser({ type, record }: CacheEntry): boolean {
  return (
    (type === 'report' && record.review?.decision === 'changes_requested') ||
    (type === 'notification' && record.read_at === undefined)
  );
}

export function getCacheTier(entry: CacheEntry, nowMs: number): CacheTier {
  const isCurrent = isAwaitingUser(entry) || getAgeMs(entry, nowMs) <= MAX_CURRENT_AGE_MS;
  return isCurrent ? 'current' : 'history';
}

/** Lists the records that a record or a request body links to. Turbines are always cached. */
export function listLinks(fields: object): RecordKey[] {
  const createLink = (type: RecordType, id: unknown) =>
    typeof id === 'string' ? [{ type, id }] : [];
  return [
    ...createLink('task', 'task_id' in fields && fields.task_id),
    ...createLink('inspection', 'source_inspection_id' in fields && fields.source_inspection_id),
  ];
}

/** Lists the records that unsynced work changes or links to. */
export function listOutboxRecordKeys(items: OutboxItem[]): RecordKey[] {
  return items.flatMap(item => [
    { type: OPERATIONS[item.operation].entity, id: item.recordId },
    ...listLinks(item.payload),
  ]);
}

/** Lists the entries past the cached period that no open record and no unsynced work needs. */
export function listExpiredEntries(
  entries: CacheEntry[],
  outboxItems: OutboxItem[],
  nowMs: number,
): CacheEntry[] {
  const openRecords = entries.filter(isOpen).map(entry => entry.record);
  const openIds = new Set(openRecords.map(record => record.id));
  const neededIds = new Set(
    [...openRecords.flatMap(listLinks), ...listOutboxRecordKeys(outboxItems)].map(key => key.id),
  );
  const openTaskCodes = new Set(
    entries.flatMap(entry =>
      entry.type === 'task' && isOpen(entry) ? entry.record.error_codes : [],
    ),
  );
  const isPastFix = ({ type, record }: CacheEntry) =>
    type === 'report' && record.error_codes.some(code => openTaskCodes.has(code));
  return entries.filter(
    entry =>
      getAgeMs(entry, nowMs) > MAX_CACHED_AGE_MS &&
      !(entry.type === 'report' && isAwaitingUser(entry)) &&
      !isPastFix(entry) &&
      !neededIds.has(entry.record.id) &&
      !listLinks(entry.record).some(link => openIds.has(link.id)),
  );
}
