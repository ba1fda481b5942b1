import {
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  type ChecklistTemplate,
  type TemplateFields,
} from '../../api/generated';
import { createId } from '../../domain/createId';
import { useTemplateVersions } from './useTemplateVersions';

/** Returns the function that updates the template's draft, or else creates its next version. */
export function useSaveTemplate(templateId: string | undefined, newVersionId: string) {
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
    const id = earlierAttempt ? createId() : newVersionId;
    return createTemplate({
      templateCreate: { ...templateFields, id, template_id: targetTemplateId },
    }).unwrap();
  };
}
