import type { Id } from '../../api/generated';
import { isAwaitingReview } from '../../domain/review';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMatchingRecords } from '../../hooks/useRecords';
import { CountButton } from '../ui/CountButton';

interface Props {
  /** Without it the count covers all of the user's sites. */
  siteId?: Id;
}

/** Counts the cached records that await review, and opens the queue. */
export function ReviewCountButton({ siteId }: Props) {
  const navigation = useAppNavigation();
  const reports = useMatchingRecords('report', isAwaitingReview);
  const inspections = useMatchingRecords('inspection', isAwaitingReview);
  const count = [...reports, ...inspections].filter(
    record => !siteId || record.site_id === siteId,
  ).length;

  return (
    <CountButton
      label="To review"
      color="text"
      count={count}
      onPress={() => navigation.navigate('ReviewQueue', { siteId })}
    />
  );
}
