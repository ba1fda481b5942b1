import { useState } from 'react';

import { useErrorToast } from '../../../components/sync/useErrorToast';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useToast } from '../../../components/ui/useToast';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import { useIsServerReachable } from '../../../hooks/useSyncStatus';
import type { LocalNotice } from '../../../redux/records/types';
import { useOtherActiveHold } from '../useOtherActiveHold';

interface Props {
  /** An uncleared notice. */
  notice: LocalNotice;
}

const UPDATE_LABELS = {
  action: 'Take down',
  question: 'Take this update down?',
  consequence: 'It leaves everyone’s Today and stays under Site notices.',
};
const LAST_HOLD_LABELS = {
  action: 'Give the all-clear',
  question: 'Is it safe to go back to work?',
  consequence: 'Everyone on site is told that the hold is over. Call it on the radio too.',
};
const OVERLAPPING_HOLD_LABELS = {
  action: 'Lift this hold',
  question: 'Lift this hold?',
  consequence: 'Another hold is still in force, so nobody gets an all-clear yet.',
};

export function ClearanceBar({ notice }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isServerReachable = useIsServerReachable();
  const showToast = useToast();
  const showError = useErrorToast();
  const { clearNotice } = useFieldCommands();
  const holdLabels = useOtherActiveHold(notice) ? OVERLAPPING_HOLD_LABELS : LAST_HOLD_LABELS;
  const isHold = notice.kind === 'weather_hold';
  const labels = isHold ? holdLabels : UPDATE_LABELS;

  async function submitClearance() {
    await clearNotice(notice.id);
    if (!isServerReachable) {
      showToast('Crews won’t see this until you have signal.', { tone: 'warning' });
    }
  }

  return (
    <>
      <ActionBar>
        <Button
          variant={isHold ? 'primary' : 'secondary'}
          label={labels.action}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      <ConfirmSheet
        visible={isConfirming}
        title={labels.question}
        message={labels.consequence}
        confirmLabel={labels.action}
        onConfirm={() => submitClearance().catch(showError)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
