import { useServicePlanPagesInfiniteQuery } from '../../api/servicePlanPages';
import { useAllPages } from '../../hooks/useAllPages';

/** Loads every page, because the API has no operation that reads one plan. */
export function useServicePlans() {
  const query = useServicePlanPagesInfiniteQuery();
  const plans = useAllPages(query);
  return {
    plans,
    isComplete: plans !== undefined && !query.hasNextPage,
    error: query.error,
    refetch: query.refetch,
  };
}
