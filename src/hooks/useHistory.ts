import { useEffect, useMemo } from 'react';

import type { HistoryItem } from '../api/generated';
import { useHistoryPagesInfiniteQuery } from '../api/historyPages';
import { mergeHistory, searchCachedHistory, type HistoryFilters } from '../domain/historySearch';
import { selectUnsyncedItems } from '../redux/outbox/selectors';
import { useAllRecords, useIsHistoryLoaded } from './useRecords';
import { useReferenceLookup } from './useReferenceData';
import { useRefresh } from './useRefresh';
import { useAppSelector } from './useRuntime';
import { useIsOnline } from './useSyncStatus';

export interface HistoryResult {
  items: HistoryItem[];
  /** The server's part of the result. Cached items are listed in every state. */
  status: 'ready' | 'loading' | 'offline' | 'error';
  /** No page has arrived, so `items` reach only as far back as the cache. */
  isCacheOnly: boolean;
  hasNextPage: boolean;
  error: unknown;
  loadNextPage: () => void;
  /** Repeats the request that failed. */
  retry: () => void;
  refresh: () => Promise<unknown>;
}

function useCachedHistory(filters: HistoryFilters): HistoryItem[] {
  const reports = useAllRecords('report');
  const inspections = useAllRecords('inspection');
  const tasks = useAllRecords('task');
  const dayLogEntries = useAllRecords('day_log');
  const lookup = useReferenceLookup();

  return useMemo(
    () => searchCachedHistory({ ...lookup, reports, inspections, tasks, dayLogEntries }, filters),
    [lookup, reports, inspections, tasks, dayLogEntries, filters],
  );
}

/** Searches the cache at once and adds the server's pages as they arrive. Memoize `filters`. */
export function useHistory(filters: HistoryFilters): HistoryResult {
  const isOnline = useIsOnline();
  const isCacheLoaded = useIsHistoryLoaded();
  const { refresh: pullChanges } = useRefresh();
  const unsyncedItems = useAppSelector(selectUnsyncedItems);
  const cachedItems = useCachedHistory(filters);
  // Not skipped offline, because that would drop the loaded pages whenever the signal does.
  const query = useHistoryPagesInfiniteQuery(filters);
  const { currentData, hasNextPage, fetchNextPage } = query;
  const isRanked = Boolean(filters.searchText);

  const items = useMemo(() => {
    if (!currentData) {
      return cachedItems;
    }
    const serverItems = currentData.pages.flatMap(page => page.items);
    const unsyncedIds = new Set(unsyncedItems.map(item => item.recordId));
    return mergeHistory({ items: serverItems, hasNextPage, isRanked }, cachedItems, unsyncedIds);
  }, [currentData, hasNextPage, isRanked, cachedItems, unsyncedItems]);

  function getStatus(): HistoryResult['status'] {
    if (!isOnline) {
      return isCacheLoaded ? 'offline' : 'loading';
    }
    if (query.isFetching) {
      return 'loading';
    }
    return query.isError ? 'error' : 'ready';
  }

  const status = getStatus();
  const canLoadNextPage = status === 'ready' && hasNextPage;
  const lastPage = currentData?.pages.at(-1);

  // A text search can return a page without items, which gives the list no reason to ask again.
  useEffect(() => {
    if (canLoadNextPage && lastPage?.items.length === 0) {
      void fetchNextPage();
    }
  }, [canLoadNextPage, lastPage, fetchNextPage]);

  return {
    items,
    status,
    isCacheOnly: !currentData,
    hasNextPage,
    error: query.error,
    loadNextPage() {
      if (canLoadNextPage) {
        void fetchNextPage();
      }
    },
    retry: () => void (query.isFetchNextPageError ? fetchNextPage() : query.refetch()),
    refresh: () => Promise.all([pullChanges(), query.refetch()]),
  };
}
