import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import type { ChecklistItem } from '../../../api/generated';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/useToast';
import { formatCount } from '../../../domain/formatCount';
import { SummarySheet } from './SummarySheet';
import { useRunValue, type RunProps } from './useRunValue';

interface Props extends RunProps {
  /** Scrolls the checklist to `item`. */
  onRevealItem: (item: ChecklistItem) => void;
}

export function RunActions({ store, onRevealItem }: Props) {
  const showToast = useToast();
  const showError = useErrorToast();
  const isComplete = useRunValue(store, () => store.countAnswered() === store.items.length);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  function revealItem(item: ChecklistItem | undefined) {
    Keyboard.dismiss();
    if (item) {
      onRevealItem(item);
      AccessibilityInfo.announceForAccessibility(`Still to complete: ${item.text}`);
    }
  }

  function finishInspection() {
    const invalidItems = store.rejectInvalidItems();
    revealItem(invalidItems[0]);
    setIsSummaryOpen(invalidItems.length === 0);
    if (invalidItems.length > 1) {
      showToast(`${formatCount(invalidItems.length, 'item')} need attention`, { tone: 'warning' });
    }
  }

  async function submitInspection() {
    try {
      await store.submitInspection();
      showToast('Inspection submitted');
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <ActionBar>
        <Button
          variant={isComplete ? 'primary' : 'secondary'}
          label="Finish"
          onPress={finishInspection}
        />
        {!isComplete && (
          <Button
            icon={ArrowDown}
            label="Next unanswered"
            onPress={() => revealItem(store.targetNextUnanswered())}
          />
        )}
      </ActionBar>
      <SummarySheet
        store={store}
        visible={isSummaryOpen}
        onSubmit={submitInspection}
        onClose={() => setIsSummaryOpen(false)}
      />
    </>
  );
}
