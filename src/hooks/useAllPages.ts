import { useEffect, useMemo } from 'react';

interface PagedQuery<Item> {
  data?: { pages: { items: Item[] }[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** Loads every page of an infinite query, and returns the items so far. */
export function useAllPages<Item>({
  data,
  error,
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagedQuery<Item>): Item[] | undefined {
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);

  return useMemo(() => data?.pages.flatMap(page => page.items), [data]);
}
