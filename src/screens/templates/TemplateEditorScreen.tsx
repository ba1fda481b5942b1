import { BarHeader } from '../../components/ui/BarHeader';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import type { ScreenProps } from '../../navigation/routes';
import { MissingTemplatePage } from './components/MissingTemplatePage';
import { TemplateEditor } from './components/TemplateEditor';
import { useTemplateEdits } from './useTemplateEdits';
import { useTemplateVersions } from './useTemplateVersions';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const templateId = route.params?.templateId;
  const { versions, isLoading } = useTemplateVersions();
  const latestVersion = versions.find(version => version.template_id === templateId);
  const edits = useTemplateEdits(templateId, latestVersion);

  if (!edits.isLoaded || (templateId && isLoading)) {
    return (
      <ScrollPage header={<BarHeader leading="close" title="Template" />}>
        <DetailSkeleton />
      </ScrollPage>
    );
  }
  if (templateId && !latestVersion) {
    return <MissingTemplatePage />;
  }
  return <TemplateEditor edits={edits} latestVersion={latestVersion} />;
}
