import { useMemo } from 'react';

import { useListDayLogEntriesQuery, type CalendarDate } from '../../api/generated';
import { sortEntriesByTime } from '../../domain/dayLog';
import { useCacheStartDate } from '../../hooks/useCacheStartDate';
import { useAllRecords, useIsHistoryLoaded } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useIsOnline, useSyncStatus } from '../../hooks/useSyncStatus';
import type { LocalDayLogEntry } from '../../redux/records/types';

const MAX_PAGE_SIZE = 200;

export interface DayEntries {
  entries: LocalDayLogEntry[];
  /** Whether `entries` is known to be complete, or why it is not. */
  status: 'ready' | 'loading' | 'offline' | 'error';
  error: unknown;
  retry: () => unknown;
}

/** One person's entries of one date, in time order. Only a date before the cache needs the server. */
export function useDayEntries(userId: string, date: CalendarDate): DayEntries {
  const isOnline = useIsOnline();
  const isCacheLoaded = useIsHistoryLoaded();
  const { isInitialLoad, lastError } = useSyncStatus();
  const { refresh } = useRefresh();
  const cachedEntries = useAllRecords('day_log');
  const isCached = date >= useCacheStartDate();
  const query = useListDayLogEntriesQuery(
    { userId, date, limit: MAX_PAGE_SIZE },
    { skip: isCached || !isOnline },
  );
  const serverEntries = query.currentData?.items;

  const entries = useMemo(() => {
    const entriesById = new Map(serverEntries?.map(entry => [entry.id, entry]));
    cachedEntries
      .filter(entry => entry.user_id === userId && entry.date === date)
      .forEach(entry => entriesById.set(entry.id, entry));
    return sortEntriesByTime([...entriesById.values()]);
  }, [serverEntries, cachedEntries, userId, date]);

  const isDownloaded = isCached ? !isInitialLoad : serverEntries !== undefined;
  const error = isCached ? lastError : query.error;

  function getStatus(): DayEntries['status'] {
    if (isDownloaded) {
      return isCacheLoaded ? 'ready' : 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    return error && !query.isFetching ? 'error' : 'loading';
  }

  return { entries, status: getStatus(), error, retry: isCached ? refresh : query.refetch };
}
