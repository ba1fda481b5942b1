import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useErrorToast } from '../../components/sync/useErrorToast';
import type { ChecklistTemplate } from '../../api/generated';
import { useToast } from '../../components/ui/useToast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRefresh } from '../../hooks/useRefresh';
import { useSaveTemplate } from './useSaveTemplate';
import type { TemplateEdits } from './useTemplateEdits';

/** `import` saves a draft and opens the importer, which adds items to a version on the server. */
export type SaveIntent = 'draft' | 'publish' | 'import';

/** Saves the editor's content and leaves the editor. A failure keeps the editor and its edits. */
export function useEditorActions(
  edits: TemplateEdits,
  latestVersion: ChecklistTemplate | undefined,
) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { refresh } = useRefresh();
  const saveTemplate = useSaveTemplate(latestVersion?.template_id, edits);
  const [activeIntent, setActiveIntent] = useState<SaveIntent>();

  async function saveAndLeave(intent: SaveIntent) {
    Keyboard.dismiss();
    setActiveIntent(intent);
    try {
      const { name, sections } = edits.content;
      const version = await saveTemplate({
        name: name.trim(),
        // A draft keeps its empty sections; in a run they would be headings without items.
        sections: sections.filter(section => intent !== 'publish' || section.items.length > 0),
        published: intent === 'publish',
      });
      void edits.clearEdits();
      void refresh();
      showToast(version.published ? `Version ${version.version} published` : 'Draft saved');
      if (!navigation.isFocused()) {
        return;
      }
      if (intent === 'import') {
        navigation.replace('Import', { kind: 'checklistItems', templateVersionId: version.id });
      } else {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
      setActiveIntent(undefined);
    }
  }

  return { activeIntent, saveAndLeave };
}
