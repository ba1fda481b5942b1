import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { ImportResult } from '../../../api/generated';
import { BarHeader } from '../../../components/ui/BarHeader';
import type { LabelledAction } from '../../../components/ui/TextLink';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefresh } from '../../../hooks/useRefresh';
import type { Importer } from '../importers';
import type { ImportChoices, ImportDestination } from '../importRequest';
import { useDryRun } from '../useDryRun';
import { usePickSpreadsheet } from '../usePickSpreadsheet';
import { useSendImport } from '../useSendImport';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { SummaryStep } from './SummaryStep';

interface Props {
  importer: Importer;
  destination: ImportDestination;
  destinationName?: string;
  /** Lets the user choose the destination. `isMissing` means that they went on without one. */
  renderDestinationField?: (isMissing: boolean) => ReactNode;
  onImported?: () => void;
  /** Replaces "Done" on the last step. */
  finalAction?: LabelledAction;
}

/** The steps of every import: file, columns, preview and summary. */
export function ImportFlow({
  importer,
  destination,
  destinationName,
  renderDestinationField,
  onImported,
  finalAction,
}: Props) {
  const navigation = useAppNavigation();
  const { refresh } = useRefresh();
  const [choices, setChoices] = useState<ImportChoices>();
  const [preview, setPreview] = useState<ImportResult>();
  const [summary, setSummary] = useState<ImportResult>();
  const sendImport = useSendImport(importer.path, destination);
  const dryRun = useDryRun(sendImport, choices);
  const pickFile = usePickSpreadsheet(file => setChoices({ file }));
  const header = <BarHeader title={importer.title} subtitle={destinationName} />;

  // Back, by button or gesture, returns from the preview to the columns.
  usePreventRemove(Boolean(preview && !summary), () => setPreview(undefined));

  async function confirmImport(confirmedChoices: ImportChoices) {
    setSummary(await sendImport(confirmedChoices, { isDryRun: false }));
    onImported?.();
    void refresh();
  }

  if (summary) {
    const action = finalAction ?? { label: 'Done', onPress: () => navigation.goBack() };
    return <SummaryStep header={header} result={summary} action={action} />;
  }
  if (!choices) {
    return (
      <FileStep
        header={header}
        importer={importer}
        hasDestination={destination.value !== ''}
        renderDestinationField={renderDestinationField}
        onPickFile={pickFile}
      />
    );
  }
  if (preview) {
    return (
      <PreviewStep
        header={header}
        importer={importer}
        result={preview}
        onConfirm={() => confirmImport(choices)}
        onBack={() => setPreview(undefined)}
      />
    );
  }
  return (
    <ColumnsStep
      header={header}
      importer={importer}
      choices={choices}
      dryRun={dryRun}
      destinationField={renderDestinationField?.(false)}
      onChange={setChoices}
      onContinue={() => setPreview(dryRun.result)}
      onPickFile={pickFile}
    />
  );
}
