import type { Id, Review } from '../../api/generated';
import { formatEventTime } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { usePerson, useSiteTimezone } from '../../hooks/useReferenceData';
import { reviewDecisionAppearances } from '../../theme/appearances';
import { Banner } from '../ui/Banner';

interface Props {
  record: { site_id: Id; review?: Review };
}

/** Says who marked `record` reviewed, and when. Renders nothing otherwise. */
export function ReviewedBanner({ record: { site_id, review } }: Props) {
  const nowMs = useNow();
  const timezone = useSiteTimezone(site_id);
  const reviewerName = usePerson(review?.by_user)?.display_name ?? 'a supervisor';
  const { icon, tone } = reviewDecisionAppearances.reviewed;

  if (review?.decision !== 'reviewed') {
    return null;
  }
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={`Reviewed by ${reviewerName} · ${formatEventTime(review.at, timezone, nowMs)}`}
    />
  );
}
