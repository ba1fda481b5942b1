import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ui/ActionBar';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListPage } from '../../components/ui/ListPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useUnsyncedItems } from '../../hooks/useOutbox';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useRuntime';
import { useIsOnline, useIsServerReachable } from '../../hooks/useSyncStatus';
import { selectUploads } from '../../redux/uploads/slice';
import { spacing } from '../../theme/metrics';
import { ConnectionCard } from './components/ConnectionCard';
import { OutboxItemCard } from './components/OutboxItemCard';
import { UploadCard } from './components/UploadCard';
import { buildSyncRows, type SyncRow } from './syncRows';

// The keys stop a recycled row from passing an open Discard sheet to another item.
function renderRow({ item: row }: { item: SyncRow }) {
  switch (row.kind) {
    case 'heading':
      return <SectionHeading title={row.title} count={row.count} />;
    case 'item':
      return <OutboxItemCard key={row.id} item={row.item} />;
    case 'upload':
      return <UploadCard key={row.id} upload={row.upload} />;
  }
}

export function SyncScreen() {
  const items = useUnsyncedItems();
  const uploads = useAppSelector(selectUploads);
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const { isRefreshing, refresh } = useRefresh();
  const rows = useMemo(() => buildSyncRows(items, uploads), [items, uploads]);

  return (
    <ListPage
      header={<BarHeader title="Sync" />}
      footer={
        isOnline && (
          <ActionBar>
            <Button label="Sync now" icon={RefreshCw} loading={isRefreshing} onPress={refresh} />
          </ActionBar>
        )
      }
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.kind}
      renderItem={renderRow}
      onRefresh={refresh}
      ListHeaderComponent={ConnectionCard}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={
        <EmptyState
          title={isServerReachable ? 'Everything is synced' : 'Nothing waiting to be sent'}
          message="Work that you save without signal waits here until it is sent."
          icon={CloudCheck}
          tone="success"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.md },
});
