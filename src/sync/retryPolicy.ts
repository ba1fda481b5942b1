import type { ApiError } from '../api/apiError';

export const MAX_ATTEMPT_COUNT = 5;

const FIRST_RETRY_DELAY_MS = 2_000;
/** The server answers with these 4xx codes when the link stalls or cuts a request body. */
const INTERRUPTED_REQUEST_CODES = ['request_timeout', 'incomplete_body'];

/** The delay after `attemptCount` failed attempts: 2, 4, 8 and 16 seconds. */
export function calculateRetryDelayMs(attemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
}

/** Whether the same request may succeed later. Only our API's own 4xx is final. */
export function isTransientError(error: ApiError): boolean {
  return (
    error.kind !== 'problem' ||
    error.problem.status >= 500 ||
    INTERRUPTED_REQUEST_CODES.includes(error.problem.code)
  );
}
