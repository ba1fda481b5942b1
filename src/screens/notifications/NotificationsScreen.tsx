import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState } from 'react';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { BarHeader } from '../../components/ui/BarHeader';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListPage } from '../../components/ui/ListPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useNow } from '../../hooks/useClock';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useGetTimezone } from '../../hooks/useGetTimezone';
import { useAllRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { NoNotificationsState } from './components/NoNotificationsState';
import { NotificationRow } from './components/NotificationRow';
import { OfflineNote } from './components/OfflineNote';
import { listNotificationRows, type NotificationListRow } from './notificationRows';

function renderRow({ item: row }: { item: NotificationListRow }) {
  return row.type === 'heading' ? (
    <SectionHeading title={row.title} />
  ) : (
    <NotificationRow notification={row.notification} />
  );
}

export function NotificationsScreen() {
  const notifications = useAllRecords('notification');
  const { markNotificationRead } = useFieldCommands();
  const { refresh } = useRefresh();
  const showError = useErrorToast();
  const nowMs = useNow();
  const getTimezone = useGetTimezone();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const unreadNotifications = useMemo(
    () => notifications.filter(({ read_at }) => !read_at),
    [notifications],
  );
  const listedNotifications = isUnreadOnly ? unreadNotifications : notifications;
  const rows = useMemo(
    () => listNotificationRows(listedNotifications, getTimezone, nowMs),
    [listedNotifications, getTimezone, nowMs],
  );

  const markAllRead = () =>
    Promise.all(unreadNotifications.map(({ id }) => markNotificationRead(id))).catch(showError);

  const hasNotifications = notifications.length > 0;
  const hasUnread = unreadNotifications.length > 0;
  return (
    <ListPage
      header={
        <>
          <BarHeader
            title="Notifications"
            subtitle={hasUnread ? `${unreadNotifications.length} unread` : undefined}
          >
            {hasUnread && (
              <IconButton icon={CheckCheck} label="Mark all as read" onPress={markAllRead} />
            )}
          </BarHeader>
          {hasNotifications && (
            <ChipRow>
              <Chip label="All" selected={!isUnreadOnly} onPress={() => setIsUnreadOnly(false)} />
              <Chip
                label="Unread only"
                selected={isUnreadOnly}
                onPress={() => setIsUnreadOnly(true)}
              />
            </ChipRow>
          )}
        </>
      }
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={OfflineNote}
      ListEmptyComponent={
        hasNotifications ? (
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="Nothing unread"
            message="You have seen every notification."
          />
        ) : (
          <NoNotificationsState />
        )
      }
      onRefresh={refresh}
    />
  );
}
