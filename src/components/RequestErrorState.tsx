import { getProblem } from '../api/apiError';
import { describeError } from '../api/errorMessages';
import { useIsOnline } from '../hooks/useSyncStatus';
import { AccessDeniedState } from './ui/AccessDeniedState';
import { ErrorState } from './ui/ErrorState';
import { NotFoundState } from './ui/NotFoundState';
import { OfflineState } from './ui/OfflineState';

interface Props {
  /** What a 404 means is missing, capitalised: "Account". */
  subject: string;
  /** The `error` of a generated hook. */
  error: unknown;
  offlineMessage: string;
  onRetry: () => unknown;
}

/** Replaces the content of an online-only screen whose request failed. */
export function RequestErrorState({ subject, error, offlineMessage, onRetry }: Props) {
  const isOnline = useIsOnline();
  const status = getProblem(error)?.status;

  if (status === 404) {
    return <NotFoundState subject={subject} />;
  }
  if (status === 403) {
    return <AccessDeniedState />;
  }
  return isOnline ? (
    <ErrorState message={describeError(error)} onRetry={onRetry} />
  ) : (
    <OfflineState message={offlineMessage} onRetry={onRetry} />
  );
}
