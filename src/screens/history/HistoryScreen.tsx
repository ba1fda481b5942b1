import type { FlashListRef } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryItem } from '../../api/generated';
import { ExportHistoryButton } from '../../components/exports/ExportHistoryButton';
import { HistoryCoverageBanner } from '../../components/HistoryCoverageBanner';
import { HistoryListFooter } from '../../components/HistoryListFooter';
import { HistoryRow } from '../../components/HistoryRow';
import { SyncBadge } from '../../components/SyncBadge';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListPage } from '../../components/ui/ListPage';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { HeaderSearchField } from '../../components/ui/HeaderSearchField';
import { TabHeader } from '../../components/ui/TabHeader';
import type { HistoryFilters } from '../../domain/historySearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useHistory } from '../../hooks/useHistory';
import { spacing } from '../../theme/metrics';
import { HistoryFilterChips } from './components/HistoryFilterChips';

export const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_TEXT_LENGTH = 200;

export function HistoryScreen() {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [chipFilters, setChipFilters] = useState<HistoryFilters>({});
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS) || undefined;
  const filters = useMemo(() => ({ ...chipFilters, searchText }), [chipFilters, searchText]);
  const history = useHistory(filters);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function clearFilters() {
    setChipFilters({});
    setTypedText('');
  }

  const emptyState = Object.values(filters).some(Boolean) ? (
    <NoMatchesState onClear={clearFilters} />
  ) : (
    <EmptyState
      icon={History}
      title="No history yet"
      message="Tasks, reports and inspections from your sites appear here."
    />
  );

  return (
    <ListPage
      listRef={listRef}
      header={
        <>
          <TabHeader title="History">
            <SyncBadge />
            <ExportHistoryButton filters={filters} />
          </TabHeader>
          <HeaderSearchField
            label="Search history"
            placeholder="Symptom, fix, part or reference"
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            value={typedText}
            onChangeText={setTypedText}
          />
          <HistoryFilterChips filters={chipFilters} onChange={setChipFilters} />
        </>
      }
      data={history.items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      onEndReached={history.loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={history.refresh}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <HistoryCoverageBanner history={history} />
          <View />
        </View>
      }
      ListEmptyComponent={history.status === 'loading' ? null : emptyState}
      ListFooterComponent={<HistoryListFooter history={history} />}
    />
  );
}

function renderRow({ item }: { item: HistoryItem }) {
  return <HistoryRow item={item} />;
}

const styles = StyleSheet.create({
  // The gap before the empty view exists only while the banner renders.
  listHeader: { gap: spacing.md },
});
