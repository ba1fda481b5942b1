import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { useErrorToast } from './sync/useErrorToast';
import { ConfirmSheet } from './ui/ConfirmSheet';
import { IconButton } from './ui/IconButton';
import { useToast } from './ui/useToast';

interface Props {
  /** The button's accessible name. */
  label: string;
  question: string;
  consequence: string;
  confirmLabel?: string;
  /** The toast after `onDelete` resolves. */
  confirmation: string;
  onDelete: () => Promise<unknown>;
}

/** A header button that confirms, deletes what the screen shows, and then leaves the screen. */
export function DeleteButton({
  label,
  question,
  consequence,
  confirmLabel = 'Delete',
  confirmation,
  onDelete,
}: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndLeave() {
    try {
      await onDelete();
      showToast(confirmation);
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={question}
        message={consequence}
        confirmLabel={confirmLabel}
        cancelLabel="Keep"
        onConfirm={deleteAndLeave}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
