import type { ScreenProps } from '../../navigation/routes';
import { ChecklistImport } from './components/ChecklistImport';
import { ImportFlow } from './components/ImportFlow';
import { TurbineImport } from './components/TurbineImport';
import { IMPORTERS } from './importers';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>) {
  switch (params.kind) {
    case 'turbines':
      return <TurbineImport initialSiteId={params.siteId} />;
    case 'checklistItems':
      return <ChecklistImport versionId={params.templateVersionId} />;
    case 'errorCodes':
      return (
        <ImportFlow
          importer={IMPORTERS.errorCodes}
          destination={{ field: 'model', value: params.model }}
          destinationName={params.model}
        />
      );
  }
}
