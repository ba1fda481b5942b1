import { DeleteButton } from '../../../components/DeleteButton';
import { useDiscardAttachments } from '../../../hooks/useAttachments';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import type { ReportSource } from '../useReportSource';

interface Props {
  source: ReportSource;
  clearAutosave: () => Promise<void>;
}

/** Deletes a draft. For a submitted report it discards only the unsaved changes. */
export function DiscardReportButton({ source: { mode, reportId }, clearAutosave }: Props) {
  const { deleteReport } = useFieldCommands();
  const discardAttachments = useDiscardAttachments();

  async function deleteDraft() {
    if (mode === 'draft') {
      await deleteReport(reportId);
    }
    await discardAttachments(reportId);
    await clearAutosave();
  }

  if (mode === 'amendment' || mode === 'correction') {
    return (
      <DeleteButton
        label="Discard changes"
        question="Discard your changes?"
        consequence="The text stays as it was last saved. Files you added stay attached."
        confirmLabel="Discard"
        confirmation="Changes discarded"
        onDelete={clearAutosave}
      />
    );
  }
  return (
    <DeleteButton
      label="Delete draft"
      question="Delete this draft?"
      consequence="What you wrote and attached is removed. This can’t be undone."
      confirmation="Draft deleted"
      onDelete={deleteDraft}
    />
  );
}
