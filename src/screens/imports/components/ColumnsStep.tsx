import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { describeError } from '../../../api/errorMessages';
import { ActionBar } from '../../../components/ui/ActionBar';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { CardRow } from '../../../components/ui/CardRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import type { Importer } from '../importers';
import { describeFileError } from '../importMessages';
import type { ImportChoices } from '../importRequest';
import type { DryRun } from '../useDryRun';
import { MappingFields } from './MappingFields';
import { MappingSkeleton } from './MappingSkeleton';
import { StepIndicator } from './StepIndicator';

interface Props {
  header: ReactNode;
  importer: Importer;
  choices: ImportChoices;
  dryRun: DryRun;
  destinationField?: ReactNode;
  /** Any new `choices` object repeats the dry run. */
  onChange: (choices: ImportChoices) => void;
  onPickFile: () => unknown;
  /** Called only when `dryRun.result` is current and has no missing field. */
  onContinue: () => void;
}

export function ColumnsStep({
  header,
  importer,
  choices,
  dryRun: { result, error, isLoading },
  destinationField,
  onChange,
  onPickFile,
  onContinue,
}: Props) {
  const [submitCount, setSubmitCount] = useState(0);
  const fileError = describeFileError(error);

  function getMainAction() {
    if (fileError) {
      return { label: 'Choose another file', onPress: onPickFile };
    }
    if (error) {
      return { label: 'Try again', onPress: () => onChange({ ...choices }) };
    }
    const isComplete = result?.missing_fields.length === 0;
    return {
      label: 'Preview changes',
      onPress: isComplete ? onContinue : () => setSubmitCount(submitCount + 1),
    };
  }

  return (
    <ScrollPage
      header={header}
      submitCount={submitCount}
      footer={
        <ActionBar>
          <Button {...getMainAction()} loading={isLoading} />
        </ActionBar>
      }
    >
      <StepIndicator step="Columns" />
      <CardRow
        leading={<IconTile large icon={FileSpreadsheet} tone={fileError ? 'danger' : 'success'} />}
        title={choices.file.name}
        subtitle="Change file"
        accessibilityLabel={`Change file: ${choices.file.name}`}
        onPress={onPickFile}
      />
      {fileError ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="This file can’t be read"
          message={fileError}
        />
      ) : (
        error !== undefined && <Banner tone="danger" message={describeError(error)} />
      )}
      {isLoading && !result && <MappingSkeleton fields={importer.fields} />}
      {result && destinationField}
      {result && (
        <MappingFields
          fields={importer.fields}
          result={result}
          choices={choices}
          showsErrors={submitCount > 0}
          onChange={onChange}
        />
      )}
    </ScrollPage>
  );
}
