import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportResult } from '../../../api/generated';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { CountButton } from '../../../components/ui/CountButton';
import { formatCount } from '../../../domain/formatCount';
import { spacing } from '../../../theme/metrics';
import type { Importer } from '../importers';
import { describePreview } from '../importMessages';
import { outcomeAppearances } from '../outcomeAppearances';
import { countOutcomes, OUTCOMES, type Outcome } from '../outcomeRows';
import { OutcomeListPage } from './OutcomeListPage';
import { StepIndicator } from './StepIndicator';

interface Props {
  header: ReactNode;
  importer: Importer;
  /** The result of the dry run. */
  result: ImportResult;
  /** A rejection is shown, and leaves the preview open for another attempt. */
  onConfirm: () => Promise<void>;
  onBack: () => void;
}

export function PreviewStep({ header, importer, result, onConfirm, onBack }: Props) {
  const showError = useErrorToast();
  const [filter, setFilter] = useState<Outcome>();
  const [isImporting, setIsImporting] = useState(false);
  const counts = countOutcomes(result);
  const changeCount = counts.create + counts.update;

  async function confirmImport() {
    setIsImporting(true);
    await onConfirm().catch(showError);
    setIsImporting(false);
  }

  return (
    <OutcomeListPage
      result={result}
      outcome={filter}
      header={header}
      footer={
        <ActionBar>
          {changeCount > 0 ? (
            <Button
              label={`Import ${formatCount(changeCount, importer.rowNoun)}`}
              loading={isImporting}
              onPress={() => void confirmImport()}
            />
          ) : (
            <Button variant="secondary" label="Back to columns" onPress={onBack} />
          )}
        </ActionBar>
      }
    >
      <StepIndicator step="Preview" />
      <Card style={styles.counts}>
        {OUTCOMES.map(outcome => (
          <CountButton
            key={outcome}
            label={outcomeAppearances[outcome].label}
            color={outcomeAppearances[outcome].tone}
            count={counts[outcome]}
            isSelected={outcome === filter}
            onPress={() => setFilter(outcome === filter ? undefined : outcome)}
          />
        ))}
      </Card>
      <AppText color="textSecondary">{describePreview(result, importer.rowNoun)}</AppText>
    </OutcomeListPage>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
});
