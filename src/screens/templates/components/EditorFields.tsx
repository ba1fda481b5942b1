import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { TextField } from '../../../components/ui/TextField';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { MAX_NAME_LENGTH, type TemplateErrors } from '../templateValidation';
import type { TemplateEdits } from '../useTemplateEdits';

interface Props {
  edits: TemplateEdits;
  errors: TemplateErrors;
}

/** The template's name, and every message about the edits as a whole. */
export function EditorFields({ edits, errors }: Props) {
  const isOnline = useIsOnline();
  return (
    <>
      {edits.storageError ? <AutosaveFailureGuard /> : null}
      {!isOnline && (
        <Banner
          tone="warning"
          message="You’re offline. Keep editing, and save when you have signal."
        />
      )}
      {edits.isOutdated && (
        <Banner
          tone="warning"
          title="This template changed after you started"
          message="Saving puts your version in its place. To start from the newer one, discard your changes from the menu."
        />
      )}
      <Card>
        <TextField
          label="Name"
          placeholder="Such as Annual service"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          value={edits.content.name}
          error={errors.name}
          onChangeText={name => edits.changeContent({ name })}
        />
      </Card>
      {errors.sections ? <Banner tone="danger" message={errors.sections} /> : null}
    </>
  );
}
