import { getProblem, toApiError, type NetworkErrorCause } from './apiError';
import { describeFieldError, getFieldLabel } from './fieldErrorMessages';
import type { Problem } from './generated';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';
const SERVER_ERROR_MESSAGE = 'The server has a problem. Try again in a moment.';
const STORAGE_ERROR_MESSAGE = 'Could not save on this phone. Free some storage and try again.';

const NETWORK_MESSAGES: Record<NetworkErrorCause, string> = {
  unreachable: 'Could not reach the server. Check your connection.',
  timeout: 'The server took too long to answer. Check your signal.',
  unexpected_response: 'The reply did not come from Uptower. This Wi-Fi may need a sign-in.',
};

const MESSAGES_BY_CODE: Record<string, string> = {
  invalid_credentials: 'Email or password incorrect',
  invalid_code: 'That code is wrong or already used. Enter the next one.',
  request_timeout: 'The connection dropped while sending.',
  incomplete_body: 'The connection dropped while sending.',
  stale_version: 'Task changed by someone else',
  stale_revision: 'This report was changed after you opened it.',
  already_submitted: 'This was already submitted from another phone.',
  duplicate_id: 'The server already has this record.',
  template_published: 'This version is published and can no longer be changed.',
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'Your session has ended. Sign in again.',
  403: 'Your account is not allowed to do this.',
  404: 'This no longer exists, or you no longer have access to its site.',
  409: 'Someone else changed this first.',
  413: 'This is too large to send.',
  422: 'The server did not accept these details.',
  423: 'Too many failed attempts. This account is locked for 15 minutes.',
  429: 'Too many requests. Try again later.',
};

function describeProblem({ status, code, errors }: Problem): string {
  const [fieldError] = errors ?? [];
  if (fieldError) {
    const label = getFieldLabel(fieldError.field);
    const message = describeFieldError(fieldError);
    return label ? `${label}: ${message}` : message;
  }
  if (status >= 500) {
    return MESSAGES_BY_CODE[code] ?? SERVER_ERROR_MESSAGE;
  }
  return MESSAGES_BY_CODE[code] ?? MESSAGES_BY_STATUS[status] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Words any thrown value, or the `error` of a generated hook, for users. */
export function describeError(error: unknown): string {
  const apiError = toApiError(error);
  switch (apiError.kind) {
    case 'network':
      return NETWORK_MESSAGES[apiError.cause ?? 'unreachable'];
    case 'problem':
      return describeProblem(apiError.problem);
    case 'storage':
      return STORAGE_ERROR_MESSAGE;
    case 'unknown':
      return UNKNOWN_ERROR_MESSAGE;
  }
}

/** Returns a message for each field that a 422 names, and none for any other error. */
export function describeFieldErrors(error: unknown): Record<string, string> {
  const fieldErrors = getProblem(error)?.errors ?? [];
  return Object.fromEntries(
    fieldErrors.map(fieldError => [fieldError.field, describeFieldError(fieldError)]),
  );
}
