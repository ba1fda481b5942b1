import { RequestErrorState } from '../../../components/RequestErrorState';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';

interface Props {
  /** Undefined while the request is in flight. */
  error: unknown;
  onRetry: () => unknown;
}

export function PlansPlaceholder({ error, onRetry }: Props) {
  return error ? (
    <RequestErrorState
      subject="Service"
      error={error}
      offlineMessage="Planning needs a connection. Tasks that are already planned are on Dispatch."
      onRetry={onRetry}
    />
  ) : (
    <ListSkeleton />
  );
}
