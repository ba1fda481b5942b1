import { api, useGetTemplateQuery } from '../../../api/generated';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { IMPORTERS } from '../importers';
import { ImportFlow } from './ImportFlow';

interface Props {
  /** The unpublished template version that receives the items. */
  versionId: string;
}

export function ChecklistImport({ versionId }: Props) {
  const navigation = useAppNavigation();
  const { store } = useRuntime();
  const { data: version } = useGetTemplateQuery({ id: versionId });

  return (
    <ImportFlow
      importer={IMPORTERS.checklistItems}
      destination={{ field: 'template_version_id', value: versionId }}
      destinationName={version?.name}
      onImported={() => store.dispatch(api.util.invalidateTags(['templates']))}
      finalAction={
        version && {
          label: 'Review and publish',
          onPress: () => navigation.replace('TemplateEditor', { templateId: version.template_id }),
        }
      }
    />
  );
}
