import { useState } from 'react';
import { BarHeader } from '../../components/ui/BarHeader';
import { NotFoundState } from '../../components/ui/NotFoundState';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useErrorCodeDefinitions } from '../../hooks/useReferenceData';
import type { ScreenProps } from '../../navigation/routes';
import { DefinitionForm } from './components/DefinitionForm';

export function ErrorCodeEditorScreen({ route }: ScreenProps<'ErrorCodeEditor'>) {
  const { model, definitionId } = route.params;
  const definitions = useErrorCodeDefinitions();
  // Read once, so that deleting the code does not replace the form while the screen closes.
  const [definition] = useState(() => definitions.find(({ id }) => id === definitionId));

  if (definitionId && !definition) {
    return (
      <ScrollPage header={<BarHeader title="Error code" subtitle={model} />}>
        <NotFoundState subject="Error code" />
      </ScrollPage>
    );
  }
  return <DefinitionForm model={model} definition={definition} />;
}
