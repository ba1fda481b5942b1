import type { FlashListRef } from '@shopify/flash-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo from 'lucide-react-native/icons/undo';
import { useRef, useState } from 'react';
import type { ChecklistTemplate } from '../../../api/generated';
import { ActionBar } from '../../../components/ui/ActionBar';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { MenuButton } from '../../../components/ui/MenuButton';
import type { TemplateRow } from '../templateRows';
import { validateTemplate } from '../templateValidation';
import { useEditorActions, type SaveIntent } from '../useEditorActions';
import type { TemplateEdits } from '../useTemplateEdits';
import { EditorFields } from './EditorFields';
import { SectionListEditor } from './SectionListEditor';

interface Props {
  edits: TemplateEdits;
  /** Absent for a new template. */
  latestVersion?: ChecklistTemplate;
}

function getEditedVersionNumber(latestVersion?: ChecklistTemplate): number {
  if (!latestVersion) {
    return 1;
  }
  return latestVersion.published ? latestVersion.version + 1 : latestVersion.version;
}

export function TemplateEditor({ edits, latestVersion }: Props) {
  const listRef = useRef<FlashListRef<TemplateRow>>(null);
  const { activeIntent, saveAndLeave } = useEditorActions(edits, latestVersion);
  const [attemptedIntent, setAttemptedIntent] = useState<SaveIntent>();
  const [confirmation, setConfirmation] = useState<'publish' | 'discard'>();
  const versionNumber = getEditedVersionNumber(latestVersion);
  const isSaving = activeIntent !== undefined;

  function validateContent(intent: SaveIntent) {
    return validateTemplate({ ...edits.content, published: intent === 'publish' });
  }

  function requestSave(intent: SaveIntent) {
    setAttemptedIntent(intent);
    if (Object.values(validateContent(intent)).some(Boolean)) {
      listRef.current?.scrollToTop({ animated: true });
    } else if (intent === 'publish') {
      setConfirmation('publish');
    } else {
      void saveAndLeave(intent);
    }
  }

  const menuActions: MenuAction[] = [
    {
      label: 'Import items',
      description: 'Saves the draft, then adds items from a CSV or Excel file',
      icon: FileUp,
      disabled: isSaving,
      onPress: () => requestSave('import'),
    },
    {
      label: 'Discard changes',
      icon: Undo,
      tone: 'danger',
      disabled: !edits.hasUnsavedEdits,
      onPress: () => setConfirmation('discard'),
    },
  ];

  return (
    <>
      <SectionListEditor
        listRef={listRef}
        disabled={isSaving}
        sections={edits.content.sections}
        onChange={sections => edits.changeContent({ sections })}
        header={
          <BarHeader
            leading="close"
            title={latestVersion ? 'Edit template' : 'New template'}
            subtitle={
              edits.hasUnsavedEdits && !edits.storageError
                ? 'Changes kept on this phone'
                : `Version ${versionNumber}`
            }
          >
            <MenuButton title="Template" actions={menuActions} />
          </BarHeader>
        }
        footer={
          <ActionBar>
            <Button
              variant="secondary"
              label="Save draft"
              disabled={isSaving}
              loading={isSaving && activeIntent !== 'publish'}
              onPress={() => requestSave('draft')}
            />
            <Button
              label="Publish"
              disabled={isSaving}
              loading={activeIntent === 'publish'}
              onPress={() => requestSave('publish')}
            />
          </ActionBar>
        }
      >
        <EditorFields
          edits={edits}
          errors={attemptedIntent ? validateContent(attemptedIntent) : {}}
        />
      </SectionListEditor>
      <ConfirmSheet
        visible={confirmation === 'publish'}
        title={`Publish version ${versionNumber}?`}
        message="New work will use it, and it can’t be changed afterwards. Tasks and inspections that use an earlier version keep theirs."
        confirmLabel="Publish now"
        onConfirm={() => saveAndLeave('publish')}
        onClose={() => setConfirmation(undefined)}
      />
      <ConfirmSheet
        visible={confirmation === 'discard'}
        title="Discard your changes?"
        message="Everything since the last save is removed from this phone."
        confirmLabel="Discard"
        destructive
        onConfirm={edits.clearEdits}
        onClose={() => setConfirmation(undefined)}
      />
    </>
  );
}
