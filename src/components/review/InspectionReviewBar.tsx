import { useFieldCommands } from '../../hooks/useFieldCommands';
import type { LocalInspection } from '../../redux/records/types';
import { ActionBar } from '../ui/ActionBar';
import { MarkReviewedButton } from './MarkReviewedButton';

interface Props {
  /** A submitted inspection without a review. */
  inspection: LocalInspection;
}

export function InspectionReviewBar({ inspection }: Props) {
  const { reviewInspection } = useFieldCommands();
  return (
    <ActionBar>
      <MarkReviewedButton
        subject={inspection.reference_number ?? 'Inspection'}
        onReview={() => reviewInspection(inspection.id)}
      />
    </ActionBar>
  );
}
