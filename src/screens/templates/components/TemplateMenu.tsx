import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import {
  useCreateTemplateMutation,
  useDeleteTemplateMutation,
  useSetTemplateArchivedMutation,
  type ChecklistTemplate,
} from '../../../api/generated';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { MenuButton } from '../../../components/ui/MenuButton';
import { useToast } from '../../../components/ui/useToast';
import { createId } from '../../../domain/createId';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefresh } from '../../../hooks/useRefresh';
import { MAX_NAME_LENGTH } from '../templateValidation';

interface Props {
  version: ChecklistTemplate;
  /** Deleting the only version leaves the screen. */
  isOnlyVersion: boolean;
}

/** Duplicate, archive, restore, and delete a draft. */
export function TemplateMenu({ version, isOnlyVersion }: Props) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { refresh } = useRefresh();
  const [createTemplate] = useCreateTemplateMutation();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const [setTemplateArchived] = useSetTemplateArchivedMutation();
  const [confirmation, setConfirmation] = useState<'archive' | 'delete'>();

  async function duplicateVersion() {
    const name = `Copy of ${version.name}`.slice(0, MAX_NAME_LENGTH);
    const copy = await createTemplate({
      templateCreate: { id: createId(), name, sections: version.sections, published: false },
    }).unwrap();
    showToast('Copied as a draft');
    navigation.replace('TemplateDetail', { templateId: copy.template_id });
  }

  async function changeArchived(archived: boolean) {
    await setTemplateArchived({ id: version.id, templateArchiveInput: { archived } }).unwrap();
    showToast(archived ? 'Template archived' : 'Template restored');
    await refresh();
  }

  async function deleteDraft() {
    await deleteTemplate({ id: version.id }).unwrap();
    showToast('Draft deleted');
    if (isOnlyVersion) {
      navigation.goBack();
    }
  }

  const actions: MenuAction[] = [
    { label: 'Duplicate', icon: Copy, onPress: () => duplicateVersion().catch(showError) },
    version.archived
      ? {
          label: 'Restore',
          icon: ArchiveRestore,
          onPress: () => changeArchived(false).catch(showError),
        }
      : { label: 'Archive', icon: Archive, onPress: () => setConfirmation('archive') },
  ];
  if (!version.published) {
    actions.push({
      label: 'Delete draft',
      icon: Trash,
      tone: 'danger',
      onPress: () => setConfirmation('delete'),
    });
  }

  return (
    <>
      <MenuButton title={version.name} actions={actions} />
      <ConfirmSheet
        visible={confirmation === 'archive'}
        title="Archive this template?"
        message="It can’t be chosen for new work. Tasks and inspections that already use it keep it."
        confirmLabel="Archive template"
        onConfirm={() => changeArchived(true).catch(showError)}
        onClose={() => setConfirmation(undefined)}
      />
      <ConfirmSheet
        visible={confirmation === 'delete'}
        title="Delete this draft?"
        message="This can’t be undone. Published versions stay."
        confirmLabel="Delete"
        destructive
        onConfirm={() => deleteDraft().catch(showError)}
        onClose={() => setConfirmation(undefined)}
      />
    </>
  );
}
