import { getProblem } from '../../api/apiError';
import type { RecordType } from '../../api/generated';
import { sendRequest, type ApiConnection } from '../../api/sendRequest';
import type { CacheEntry, ConfirmedRecord, RecordKey } from '../../redux/records/types';
import { createEntries } from '../cache/cacheEntries';

export const COLLECTION_PATHS: Record<RecordType, string> = {
  turbine: '/turbines',
  task: '/tasks',
  report: '/reports',
  inspection: '/inspections',
  day_log: '/day-logs',
  notice: '/notices',
  notification: '/notifications',
};

/** Notices and notifications arrive only through the change pull. */
export function isFetchable(type: RecordType): boolean {
  return type !== 'notice' && type !== 'notification';
}

/** Resolves to the record's entry, or to none when the user can read no such record. */
export async function fetchRecord(
  connection: ApiConnection,
  { type, id }: RecordKey,
  signal?: AbortSignal,
): Promise<CacheEntry[]> {
  try {
    const { body } = await sendRequest<ConfirmedRecord>(connection, {
      url: `${COLLECTION_PATHS[type]}/${id}`,
      requiredField: 'change_number',
      signal,
    });
    return createEntries(type, [body]);
  } catch (error) {
    if (getProblem(error)?.status === 404) {
      return [];
    }
    throw error;
  }
}
