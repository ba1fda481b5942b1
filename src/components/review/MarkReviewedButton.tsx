import { useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../sync/useErrorToast';
import { Button } from '../ui/Button';
import { useToast } from '../ui/useToast';

interface Props {
  /** Names the record in the confirmation: "RPT-871". */
  subject: string;
  onReview: () => Promise<void>;
}

/** Returns to the queue afterwards, if that is where the record was opened. */
export function MarkReviewedButton({ subject, onReview }: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isSaving, setIsSaving] = useState(false);

  async function markReviewed() {
    setIsSaving(true);
    try {
      await onReview();
      showToast(`${subject} reviewed`);
      if (navigation.isFocused() && navigation.getState().routes.at(-2)?.name === 'ReviewQueue') {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsSaving(false);
    }
  }

  return <Button label="Mark reviewed" disabled={isSaving} onPress={markReviewed} />;
}
