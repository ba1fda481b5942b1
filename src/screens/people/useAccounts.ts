import { useEffect, useMemo } from 'react';

import { useAccountPagesInfiniteQuery } from '../../api/accountPages';

/** Loads every page, because the list is searched on the device. */
export function useAccounts() {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useAccountPagesInfiniteQuery();

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);

  const accounts = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return { accounts, error, refetch };
}
