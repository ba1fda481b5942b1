import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryType } from '../../api/generated';
import { FilterChip } from '../../components/FilterChip';
import { HistoryCoverageBanner } from '../../components/HistoryCoverageBanner';
import { HistoryListFooter } from '../../components/HistoryListFooter';
import { HistoryRow } from '../../components/HistoryRow';
import { SyncBadge } from '../../components/SyncBadge';
import { BarHeader } from '../../components/ui/BarHeader';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListPage } from '../../components/ui/ListPage';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import type { ScreenProps } from '../../navigation/routes';
import { reviewDecisionAppearances } from '../../theme/appearances';
import { spacing } from '../../theme/metrics';
import { useReviewQueue } from './useReviewQueue';

const TYPE_FILTERS: { label: string; value?: HistoryType }[] = [
  { label: 'All' },
  { label: 'Reports', value: 'report' },
  { label: 'Inspections', value: 'inspection' },
];

export function ReviewQueueScreen({ route }: ScreenProps<'ReviewQueue'>) {
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const [type, setType] = useState<HistoryType>();
  const { siteOptions, onlySiteId } = useSiteOptions();
  const queue = useReviewQueue(siteId, type);
  const itemCount = queue.items.length;

  function clearFilters() {
    setSiteId(undefined);
    setType(undefined);
  }

  const emptyState =
    type || (siteId && !onlySiteId) ? (
      <NoMatchesState
        message="Nothing that matches is waiting for review."
        onClear={clearFilters}
      />
    ) : (
      <EmptyState
        icon={reviewDecisionAppearances.reviewed.icon}
        tone="success"
        title="All caught up"
        message="Reports and inspections appear here when they’re submitted."
      />
    );

  return (
    <ListPage
      header={
        <>
          <BarHeader
            title="To review"
            subtitle={
              itemCount > 0 ? `${itemCount}${queue.hasNextPage ? '+' : ''} waiting` : undefined
            }
          >
            <SyncBadge />
          </BarHeader>
          <ChipRow>
            {!onlySiteId && (
              <FilterChip
                label="Site"
                clearLabel="All sites"
                options={siteOptions}
                value={siteId}
                onChange={setSiteId}
              />
            )}
            {TYPE_FILTERS.map(({ label, value }) => (
              <Chip
                key={label}
                label={label}
                selected={type === value}
                onPress={() => setType(value)}
              />
            ))}
          </ChipRow>
        </>
      }
      data={queue.items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <HistoryRow showsAuthor item={item} />}
      onEndReached={queue.loadNextPage}
      onRefresh={queue.refresh}
      ListHeaderComponent={
        queue.isCacheOnly && queue.status !== 'loading' ? (
          <View style={styles.banner}>
            <HistoryCoverageBanner history={queue} />
          </View>
        ) : null
      }
      ListEmptyComponent={queue.status === 'loading' ? null : emptyState}
      ListFooterComponent={<HistoryListFooter history={queue} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
});
