import type { Problem } from './generated';

/** `unexpected_response` is a reply from something other than our API, such as a Wi-Fi login page. */
export type NetworkErrorCause = 'unreachable' | 'timeout' | 'unexpected_response';

/** A failure as plain data, so that Redux and device storage can hold it. */
export type ApiError =
  | { kind: 'network'; cause?: NetworkErrorCause }
  | { kind: 'problem'; problem: Problem }
  | { kind: 'storage' }
  | { kind: 'unknown' };

const ERROR_KINDS: readonly unknown[] = ['network', 'problem', 'storage', 'unknown'];

/** The throwable form of an `ApiError`. */
export class ApiException extends Error {
  constructor(
    readonly apiError: ApiError,
    message: string,
  ) {
    super(message);
    this.name = 'ApiException';
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns undefined unless `text` is a JSON object. */
export function parseJsonObject(text: string): Record<string, unknown> | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Only a problem document comes from our API. Any other error body is a proxy's or a portal's. */
export function parseErrorResponse(status: number, bodyText: string): ApiError {
  const body = parseJsonObject(bodyText);
  return typeof body?.code === 'string' && body.status === status
    ? { kind: 'problem', problem: body as Problem }
    : { kind: 'network', cause: 'unexpected_response' };
}

/** Accepts a thrown value or the `error` of a generated hook. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiException) {
    return error.apiError;
  }
  return isObject(error) && ERROR_KINDS.includes(error.kind)
    ? (error as ApiError)
    : { kind: 'unknown' };
}

export function getProblem(error: unknown): Problem | undefined {
  const apiError = toApiError(error);
  return apiError.kind === 'problem' ? apiError.problem : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return toApiError(error).kind === 'network';
}
