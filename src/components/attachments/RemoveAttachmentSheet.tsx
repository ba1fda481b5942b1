import { describeError } from '../../api/errorMessages';
import { useWorkspace } from '../../hooks/useRuntime';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useToast } from '../ui/useToast';

interface Props {
  /** The sheet is open while this is set. */
  item: AttachmentItem | undefined;
  onClose: () => void;
}

export function RemoveAttachmentSheet({ item, onClose }: Props) {
  const { uploads } = useWorkspace();
  const showToast = useToast();

  async function removeAttachment(id: string) {
    try {
      await uploads.discard(id);
    } catch (error) {
      showToast(describeError(error), { tone: 'danger' });
    }
  }

  return (
    <ConfirmSheet
      visible={item !== undefined}
      title="Remove this attachment?"
      message="It will be deleted from this record. You cannot undo this."
      confirmLabel="Remove attachment"
      destructive
      onConfirm={() => item && removeAttachment(item.id)}
      onClose={onClose}
    />
  );
}
