import { AttachmentField } from '../../../components/attachments/AttachmentField';
import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { DeleteButton } from '../../../components/DeleteButton';
import { SyncFailureBanner } from '../../../components/SyncFailureBanner';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FormChoiceGroup } from '../../../components/ui/FormChoiceGroup';
import { FormTextField } from '../../../components/ui/FormTextField';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useDiscardAttachments } from '../../../hooks/useAttachments';
import { useFieldCommands } from '../../../hooks/useFieldCommands';
import { dayLogCategoryAppearances, listAppearanceOptions } from '../../../theme/appearances';
import { getAttachmentOwner } from '../getAttachmentOwner';
import { useDayLogForm, type DayLogFormOptions } from '../useDayLogForm';
import { EntryLocationFields } from './EntryLocationFields';
import { EntryTimeFields } from './EntryTimeFields';

const CATEGORY_OPTIONS = listAppearanceOptions(dayLogCategoryAppearances);

export function DayLogForm(options: DayLogFormOptions) {
  const { autosave } = options;
  const { deleteDayLogEntry } = useFieldCommands();
  const discardAttachments = useDiscardAttachments();
  const { form, entryId, hasInput, submit } = useDayLogForm(options);
  const { isSubmitting, submitCount } = form.formState;
  const isNew = !options.existingEntryId;

  async function deleteEntry() {
    if (!isNew) {
      await deleteDayLogEntry(entryId);
    }
    await discardAttachments(entryId);
    await autosave.clear();
  }

  return (
    <ScrollPage
      submitCount={submitCount}
      header={
        <BarHeader leading="close" title={isNew ? 'New entry' : 'Edit entry'} subtitle="Day log">
          {(!isNew || hasInput) && (
            <DeleteButton
              label="Delete entry"
              question="Delete this entry?"
              consequence="It is removed with its attachments. This can’t be undone."
              confirmation="Entry deleted"
              onDelete={deleteEntry}
            />
          )}
        </BarHeader>
      }
      footer={
        <ActionBar>
          <Button label="Save entry" loading={isSubmitting} onPress={submit} />
        </ActionBar>
      }
    >
      {autosave.error && !isSubmitting && <AutosaveFailureGuard />}
      <SyncFailureBanner recordId={entryId} />
      {autosave.savedValue && (
        <Banner message="This is what you left unsaved. Check its date and time." />
      )}
      <Card>
        <FormChoiceGroup
          control={form.control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
          columnCount={2}
        />
        <FormTextField
          multiline
          optional
          autoFocus={isNew}
          control={form.control}
          name="note"
          label="Note"
          placeholder="What did you do?"
        />
      </Card>
      <Card>
        <EntryLocationFields form={form} canChangeSite={isNew} />
        <EntryTimeFields control={form.control} entryId={entryId} />
      </Card>
      <Card>
        <AttachmentField
          owner={getAttachmentOwner(entryId)}
          canRemoveUploaded
          label="Attachments"
        />
      </Card>
    </ScrollPage>
  );
}
