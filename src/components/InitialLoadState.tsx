import { describeError } from '../api/errorMessages';
import { useRefresh } from '../hooks/useRefresh';
import { useIsOnline, useSyncStatus } from '../hooks/useSyncStatus';
import { ErrorState } from './ui/ErrorState';
import { ListSkeleton } from './ui/ListSkeleton';
import { OfflineState } from './ui/OfflineState';

interface Props {
  /** What the screen lists, capitalised: "Tasks". */
  subject: string;
}

/** Replaces a list of cached records until the first download has finished. */
export function InitialLoadState({ subject }: Props) {
  const { lastError } = useSyncStatus();
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();

  if (!isOnline) {
    return <OfflineState message={`${subject} will download as soon as you have signal.`} />;
  }
  if (lastError) {
    return (
      <ErrorState
        title={`${subject} didn’t load`}
        message={describeError(lastError)}
        onRetry={refresh}
      />
    );
  }
  return <ListSkeleton />;
}
