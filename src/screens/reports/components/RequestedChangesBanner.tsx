import type { Review } from '../../../api/generated';
import { Banner } from '../../../components/ui/Banner';
import { usePerson } from '../../../hooks/useReferenceData';
import { reviewDecisionAppearances } from '../../../theme/appearances';

interface Props {
  review: Review | undefined;
}

export function RequestedChangesBanner({ review }: Props) {
  const reviewerName = usePerson(review?.by_user)?.display_name ?? 'A supervisor';
  const { icon, tone } = reviewDecisionAppearances.changes_requested;

  if (review?.decision !== 'changes_requested') {
    return null;
  }
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={`${reviewerName} asked for changes`}
      message={review.note}
    />
  );
}
