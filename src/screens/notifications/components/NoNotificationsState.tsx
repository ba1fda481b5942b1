import Bell from 'lucide-react-native/icons/bell';
import { describeError } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { useRefresh } from '../../../hooks/useRefresh';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** An empty list means "no notifications" only once the first download has finished. */
export function NoNotificationsState() {
  const { isInitialLoad, lastError } = useSyncStatus();
  const { refresh } = useRefresh();
  if (isInitialLoad) {
    return lastError ? (
      <ErrorState message={describeError(lastError)} onRetry={refresh} />
    ) : (
      <ListSkeleton />
    );
  }
  return (
    <EmptyState
      icon={Bell}
      title="No notifications"
      message="Assignments and changes to your tasks appear here."
    />
  );
}
