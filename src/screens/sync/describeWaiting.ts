import type { ApiError } from '../../api/apiError';
import { describeError } from '../../api/errorMessages';
import { MAX_ATTEMPT_COUNT } from '../../sync/retryPolicy';

/** Why a pending change or file that nothing blocks has not arrived yet. */
export function describeWaiting(isOnline: boolean, attemptCount: number, lastError?: ApiError) {
  if (!isOnline) {
    return 'Waiting for a connection';
  }
  return lastError
    ? `Attempt ${attemptCount + 1} of ${MAX_ATTEMPT_COUNT}. ${describeError(lastError)}`
    : 'Waiting to be sent';
}
