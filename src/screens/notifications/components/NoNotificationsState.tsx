import Bell from 'lucide-react-native/icons/bell';
import { InitialLoadState } from '../../../components/InitialLoadState';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** An empty list means "no notifications" only once the first download has finished. */
export function NoNotificationsState() {
  const { isInitialLoad } = useSyncStatus();
  if (isInitialLoad) {
    return <InitialLoadState subject="Notifications" />;
  }
  return (
    <EmptyState
      icon={Bell}
      title="No notifications"
      message="Assignments and changes to your tasks appear here."
    />
  );
}
