import { useErrorToast } from '../../../components/sync/useErrorToast';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useToast } from '../../../components/ui/useToast';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardAttachments } from '../../../hooks/useAttachments';
import { useFieldCommands } from '../../../hooks/useFieldCommands';

interface Props {
  inspectionId: string;
  visible: boolean;
  onClose: () => void;
}

export function DeleteDraftSheet({ inspectionId, visible, onClose }: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { deleteInspection } = useFieldCommands();
  const discardAttachments = useDiscardAttachments();

  async function deleteDraft() {
    try {
      await deleteInspection(inspectionId);
      navigation.goBack();
      showToast('Draft deleted');
      await discardAttachments(inspectionId);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Delete this draft?"
      message="Its answers, notes and photos are removed. This can’t be undone."
      confirmLabel="Delete draft"
      destructive
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}
