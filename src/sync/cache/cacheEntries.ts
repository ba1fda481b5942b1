import type { RecordType } from '../../api/generated';
import type {
  CacheEntry,
  ConfirmedRecord,
  ConfirmedRecords,
  RecordKey,
  RecordTables,
} from '../../redux/records/types';

export function createEntries<TType extends RecordType>(
  type: TType,
  records: ConfirmedRecords[TType][],
): CacheEntry[] {
  return records.map(record => ({ type, record }) as CacheEntry);
}

export function listEntries(tables: RecordTables): CacheEntry[] {
  const types = Object.keys(tables) as RecordType[];
  return types.flatMap(type => createEntries(type, Object.values<ConfirmedRecord>(tables[type])));
}

export function getRecordKey({ type, record }: CacheEntry): RecordKey {
  return { type, id: record.id };
}
