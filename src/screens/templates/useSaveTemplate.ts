import {
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  type ChecklistTemplate,
  type TemplateFields,
} from '../../api/generated';
import { listLatestVersions } from '../../domain/checklists';
import { createId } from '../../domain/createId';
import type { TemplateEdits } from './useTemplateEdits';
import { useTemplateVersions } from './useTemplateVersions';

const CONTENT_KEYS = [
  'name',
  'published',
  'sections',
  'title',
  'items',
  'key',
  'text',
  'required',
  'reading',
  'unit',
  'minimum',
  'maximum',
];

/** Lists the keys in a fixed order, which the server's JSON does not share with the editor's. */
function serializeContent(fields: TemplateFields): string {
  return JSON.stringify(fields, CONTENT_KEYS);
}

/** Returns the function that updates the template's draft, or else creates its next version. */
export function useSaveTemplate(
  templateId: string | undefined,
  { newVersionId, baseUpdatedAt }: TemplateEdits,
) {
  const { refetch } = useTemplateVersions();
  const [createTemplate] = useCreateTemplateMutation();
  const [updateTemplate] = useUpdateTemplateMutation();

  return async function saveTemplate(templateFields: TemplateFields): Promise<ChecklistTemplate> {
    // Another supervisor, or an attempt whose response was lost, may have created a version.
    const versions = await refetch().unwrap();
    const earlierAttempt = versions.find(version => version.id === newVersionId);
    const targetTemplateId = templateId ?? earlierAttempt?.template_id;
    const draft = versions.find(
      version => version.template_id === targetTemplateId && !version.published,
    );
    if (draft) {
      return updateTemplate({ id: draft.id, templateFields }).unwrap();
    }
    const latestVersion = listLatestVersions(versions).find(
      version => version.template_id === targetTemplateId,
    );
    if (
      latestVersion &&
      latestVersion.updated_at !== baseUpdatedAt &&
      serializeContent(latestVersion) === serializeContent(templateFields)
    ) {
      return latestVersion;
    }
    const id = earlierAttempt ? createId() : newVersionId;
    return createTemplate({
      templateCreate: { ...templateFields, id, template_id: targetTemplateId },
    }).unwrap();
  };
}
