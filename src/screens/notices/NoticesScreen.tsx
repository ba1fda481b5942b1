import { StyleSheet } from 'react-native';

import { InitialLoadState } from '../../components/InitialLoadState';
import { NoticeRow } from '../../components/notices/NoticeRow';
import { useNewNoticeActions } from '../../components/notices/useNewNoticeActions';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { SyncBadge } from '../../components/SyncBadge';
import { AddMenuButton } from '../../components/ui/AddMenuButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListPage } from '../../components/ui/ListPage';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { compareNotices } from '../../domain/notices';
import { useAllRecords, useIsHistoryLoaded } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { LocalNotice } from '../../redux/records/types';
import { noticeKindAppearances } from '../../theme/appearances';
import { spacing } from '../../theme/metrics';

/** A section's title, or a notice. */
type NoticeListItem = string | LocalNotice;

function buildSection(title: string, notices: LocalNotice[]): NoticeListItem[] {
  return notices.length > 0 ? [title, ...notices.sort(compareNotices)] : [];
}

export function NoticesScreen() {
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const notices = useAllRecords('notice');
  const isHistoryLoaded = useIsHistoryLoaded();
  const { isInitialLoad } = useSyncStatus();
  const { refresh } = useRefresh();
  const newNoticeActions = useNewNoticeActions();

  function renderPlaceholder() {
    if (isInitialLoad) {
      return <InitialLoadState subject="Notices" />;
    }
    if (!isHistoryLoaded) {
      return <ListSkeleton />;
    }
    return (
      <EmptyState
        icon={noticeKindAppearances.update.icon}
        title="No notices"
        message={
          isSupervisor
            ? 'Use the add button to post an update or call a weather hold.'
            : 'Updates and weather holds from your supervisor appear here.'
        }
      />
    );
  }

  return (
    <ListPage
      header={
        <BarHeader title="Site notices">
          <SyncBadge />
        </BarHeader>
      }
      data={[
        ...buildSection(
          'In force',
          notices.filter(notice => !notice.cleared_at),
        ),
        ...buildSection(
          'Earlier',
          notices.filter(notice => notice.cleared_at),
        ),
      ]}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeading title={item} /> : <NoticeRow notice={item} />
      }
      ListHeaderComponent={<StaleDataBanner style={styles.banner} />}
      ListEmptyComponent={renderPlaceholder()}
      onRefresh={refresh}
      addButton={isSupervisor && <AddMenuButton title="Post a notice" actions={newNoticeActions} />}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.md },
});
