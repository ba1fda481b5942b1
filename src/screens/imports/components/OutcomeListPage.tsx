import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { ListPage } from '../../../components/ui/ListPage';
import { formatCount } from '../../../domain/formatCount';
import { spacing } from '../../../theme/metrics';
import { countOutcomes, listOutcomeRows, type Outcome } from '../outcomeRows';
import { OutcomeCard } from './OutcomeCard';

interface Props {
  header: ReactNode;
  footer: ReactNode;
  result: ImportResult;
  /** Lists only the rows with this outcome. */
  outcome?: Outcome;
  /** The content above the rows. */
  children: ReactNode;
}

export function OutcomeListPage({ header, footer, result, outcome, children }: Props) {
  const rows = useMemo(
    () => listOutcomeRows(result).filter(row => !outcome || row.outcome === outcome),
    [result, outcome],
  );
  const counts = countOutcomes(result);
  const totalCount = outcome ? counts[outcome] : counts.create + counts.update + counts.reject;
  const unlistedCount = totalCount - rows.length;

  return (
    <ListPage
      header={header}
      footer={footer}
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <OutcomeCard row={item} />}
      ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <AppText variant="secondary" align="center" style={styles.listFooter}>
            And {formatCount(unlistedCount, 'more row')}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listFooter: { paddingTop: spacing.lg },
});
