import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo } from 'react';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { BarHeader } from '../../components/ui/BarHeader';
import { IconButton } from '../../components/ui/IconButton';
import { ListPage } from '../../components/ui/ListPage';
import { toMilliseconds } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useAllRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { NoNotificationsState } from './components/NoNotificationsState';
import { NotificationRow } from './components/NotificationRow';
import { OfflineNote } from './components/OfflineNote';

export function NotificationsScreen() {
  const notifications = useAllRecords('notification');
  const { markNotificationRead } = useFieldCommands();
  const { refresh } = useRefresh();
  const showError = useErrorToast();
  const nowMs = useNow();
  const newestFirst = useMemo(
    () =>
      [...notifications].sort(
        (first, second) => toMilliseconds(second.created_at) - toMilliseconds(first.created_at),
      ),
    [notifications],
  );
  const unreadIds = notifications.filter(({ read_at }) => !read_at).map(({ id }) => id);

  const markAllRead = () =>
    Promise.all(unreadIds.map(id => markNotificationRead(id))).catch(showError);

  const hasUnread = unreadIds.length > 0;
  return (
    <ListPage
      header={
        <BarHeader
          title="Notifications"
          subtitle={hasUnread ? `${unreadIds.length} unread` : undefined}
        >
          {hasUnread && (
            <IconButton icon={CheckCheck} label="Mark all as read" onPress={markAllRead} />
          )}
        </BarHeader>
      }
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NotificationRow notification={item} nowMs={nowMs} />}
      ListHeaderComponent={OfflineNote}
      ListEmptyComponent={NoNotificationsState}
      onRefresh={refresh}
    />
  );
}
