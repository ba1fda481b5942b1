import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';

import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { HeroCard } from '../../../components/ui/HeroCard';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import type { Importer } from '../importers';
import { ExampleTable } from './ExampleTable';
import { StepIndicator } from './StepIndicator';

interface Props {
  header: ReactNode;
  importer: Importer;
  hasDestination: boolean;
  renderDestinationField?: (isMissing: boolean) => ReactNode;
  onPickFile: () => unknown;
}

export function FileStep({
  header,
  importer,
  hasDestination,
  renderDestinationField,
  onPickFile,
}: Props) {
  const isOnline = useIsOnline();
  const [submitCount, setSubmitCount] = useState(0);

  return (
    <ScrollPage
      header={header}
      submitCount={submitCount}
      footer={
        <ActionBar>
          <Button
            icon={FileUp}
            label="Choose file"
            onPress={hasDestination ? onPickFile : () => setSubmitCount(submitCount + 1)}
          />
        </ActionBar>
      }
    >
      <StepIndicator step="File" />
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} message="Importing needs a connection." />
      )}
      <HeroCard illustration="solid">
        <AppText variant="barTitle" color="onHero">
          {importer.headline}
        </AppText>
        <AppText color="onHero">You check the changes before anything is saved.</AppText>
      </HeroCard>
      {renderDestinationField?.(submitCount > 0 && !hasDestination)}
      <Card>
        <AppText variant="cardTitle">A CSV or Excel file, one {importer.rowNoun} a row</AppText>
        <ExampleTable rows={importer.exampleRows} />
        <AppText color="textSecondary">
          Columns can have any name and order. {importer.matchingRule}
        </AppText>
      </Card>
    </ScrollPage>
  );
}
