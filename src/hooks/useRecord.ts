import { useCallback, useEffect, useState } from 'react';
import { toApiError, type ApiError } from '../api/apiError';
import type { RecordType } from '../api/generated';
import type { LocalRecords } from '../redux/records/types';
import { useCachedRecord } from './useRecords';
import { useWorkspace } from './useRuntime';
import { useIsOnline } from './useSyncStatus';

export type RecordStatus = 'ready' | 'loading' | 'not_found' | 'offline' | 'error';

export interface RecordResult<TRecord> {
  record: TRecord | undefined;
  status: RecordStatus;
  error: ApiError | undefined;
  retry: () => void;
}

interface LookupOutcome {
  lookupKey: string;
  error?: ApiError;
}

/** Returns one record from the cache, or from the server when it is not cached. */
export function useRecord<TType extends RecordType>(
  type: TType,
  id?: string | null,
): RecordResult<LocalRecords[TType]> {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const record = useCachedRecord(type, id);
  const [latestOutcome, setLatestOutcome] = useState<LookupOutcome>();

  // A change of connectivity makes the previous outcome obsolete.
  const lookupKey = `${type}/${id}/${isOnline}`;
  const outcome = latestOutcome?.lookupKey === lookupKey ? latestOutcome : undefined;
  const isLookupNeeded = !record && !outcome;

  useEffect(() => {
    if (!id || !isLookupNeeded) {
      return undefined;
    }
    let isCurrent = true;
    const finishLookup = (error?: ApiError) => isCurrent && setLatestOutcome({ lookupKey, error });
    workspace.loadRecord({ type, id }).then(
      () => finishLookup(),
      error => finishLookup(toApiError(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [workspace, type, id, lookupKey, isLookupNeeded]);

  const retry = useCallback(() => setLatestOutcome(undefined), []);

  // If the cache drops the record later, as in a reload, it must be looked up again.
  const isCached = record !== undefined;
  useEffect(() => {
    if (isCached) {
      setLatestOutcome(undefined);
    }
  }, [isCached]);

  function getStatus(): RecordStatus {
    if (record) {
      return 'ready';
    }
    if (!id) {
      return 'not_found';
    }
    if (!outcome) {
      return 'loading';
    }
    if (outcome.error) {
      return 'error';
    }
    return isOnline ? 'not_found' : 'offline';
  }

  return { record, status: getStatus(), error: record ? undefined : outcome?.error, retry };
}
