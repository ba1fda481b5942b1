import { useAccountPagesInfiniteQuery } from '../../api/accountPages';
import { useAllPages } from '../../hooks/useAllPages';

/** Loads every page, because the list is searched on the device. */
export function useAccounts() {
  const query = useAccountPagesInfiniteQuery();
  return { accounts: useAllPages(query), error: query.error, refetch: query.refetch };
}
