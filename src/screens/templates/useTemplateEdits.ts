import { useState } from 'react';
import type { ChecklistTemplate, TemplateFields } from '../../api/generated';
import { createId } from '../../domain/createId';
import { useAutosave } from '../../hooks/useAutosave';

export type TemplateContent = Pick<TemplateFields, 'name' | 'sections'>;

interface UnsavedEdits {
  content: TemplateContent;
  /** The ID for a version that saving creates. A retry reuses it. */
  newVersionId: string;
  /** The `updated_at` of the version that the edits began from. */
  baseUpdatedAt?: string;
}

export type TemplateEdits = ReturnType<typeof useTemplateEdits>;

/**
 * Holds the editor's content. It follows `latestVersion` until the first change; from then on it
 * is stored on the phone, under the template rather than a version, until saved or discarded.
 */
export function useTemplateEdits(
  templateId: string | undefined,
  latestVersion: ChecklistTemplate | undefined,
) {
  const autosave = useAutosave<UnsavedEdits>(`template:${templateId ?? 'new'}`);
  const [initialVersionId] = useState(createId);
  // Undefined until this visit changes something, and null once the edits are cleared.
  const [visitEdits, setVisitEdits] = useState<UnsavedEdits | null>();
  const unsavedEdits = visitEdits === undefined ? autosave.savedValue : visitEdits;
  const edits = unsavedEdits ?? {
    content: {
      name: latestVersion?.name ?? '',
      sections: latestVersion?.sections ?? [{ title: 'General', items: [] }],
    },
    newVersionId: initialVersionId,
    baseUpdatedAt: latestVersion?.updated_at,
  };

  function changeContent(changes: Partial<TemplateContent>) {
    const changedEdits = { ...edits, content: { ...edits.content, ...changes } };
    setVisitEdits(changedEdits);
    void autosave.save(changedEdits);
  }

  function clearEdits() {
    setVisitEdits(null);
    return autosave.clear();
  }

  return {
    isLoaded: autosave.isLoaded,
    content: edits.content,
    newVersionId: edits.newVersionId,
    baseUpdatedAt: edits.baseUpdatedAt,
    hasUnsavedEdits: Boolean(unsavedEdits),
    /** Whether the server has a newer version than the one that the edits began from. */
    isOutdated: edits.baseUpdatedAt !== latestVersion?.updated_at,
    storageError: autosave.error,
    changeContent,
    clearEdits,
  };
}
