import { useMemo } from 'react';

import type { HistoryType, Id, Review } from '../../api/generated';
import { useHistory, type HistoryResult } from '../../hooks/useHistory';
import { useMatchingRecords } from '../../hooks/useRecords';

const hasReview = (record: { review?: Review }) => record.review !== undefined;

/** The submitted reports and inspections that have no review, newest first. */
export function useReviewQueue(siteId?: Id, type?: HistoryType): HistoryResult {
  const history = useHistory(
    useMemo(() => ({ siteId, type, awaitingReview: true }), [siteId, type]),
  );
  const reviewedReports = useMatchingRecords('report', hasReview);
  const reviewedInspections = useMatchingRecords('inspection', hasReview);

  // A loaded page still lists the records that have been reviewed since its request.
  const items = useMemo(() => {
    const reviewedIds = new Set([...reviewedReports, ...reviewedInspections].map(({ id }) => id));
    return history.items.filter(({ id }) => !reviewedIds.has(id));
  }, [history.items, reviewedReports, reviewedInspections]);

  return { ...history, items };
}
