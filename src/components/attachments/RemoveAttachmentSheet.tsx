import { useWorkspace } from '../../hooks/useRuntime';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { useErrorToast } from '../sync/useErrorToast';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  /** The sheet is open while this is set. */
  item: AttachmentItem | undefined;
  onClose: () => void;
}

export function RemoveAttachmentSheet({ item, onClose }: Props) {
  const { uploads } = useWorkspace();
  const showError = useErrorToast();

  return (
    <ConfirmSheet
      visible={item !== undefined}
      title="Remove this attachment?"
      message="It will be deleted from this record. This can’t be undone."
      confirmLabel="Remove attachment"
      destructive
      onConfirm={() => item && uploads.discardUpload(item.id).catch(showError)}
      onClose={onClose}
    />
  );
}
