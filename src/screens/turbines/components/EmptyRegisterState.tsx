import { describeError } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { OfflineState } from '../../../components/ui/OfflineState';
import { useRefresh } from '../../../hooks/useRefresh';
import { useIsOnline, useSyncStatus } from '../../../hooks/useSyncStatus';

interface Props {
  /** Absent for a user who may not import. */
  onImport?: () => void;
}

/** Tells a register without turbines apart from one that has not been downloaded yet. */
export function EmptyRegisterState({ onImport }: Props) {
  const isOnline = useIsOnline();
  const { isInitialLoad, lastError } = useSyncStatus();
  const { refresh } = useRefresh();

  if (!isInitialLoad) {
    return (
      <EmptyState
        title="No turbines yet"
        message={
          onImport
            ? 'Import your register from a spreadsheet, or add turbines one by one.'
            : 'Ask your supervisor to add your site’s turbines.'
        }
        action={onImport && { label: 'Import a register', onPress: onImport }}
      />
    );
  }
  if (!isOnline) {
    return <OfflineState message="Turbines download when you have signal." />;
  }
  return lastError ? (
    <ErrorState message={describeError(lastError)} onRetry={refresh} />
  ) : (
    <ListSkeleton />
  );
}
