import type { AppServices } from '../services/AppServices';
import { ApiException, parseErrorResponse, parseJsonObject, type ApiError } from './apiError';

export const DEFAULT_TIMEOUT_MS = 30_000;

/** What a request needs from the phone and the session. It is the thunk extra argument. */
export interface ApiConnection extends Pick<AppServices, 'fetch' | 'clock'> {
  getServerUrl(): string;
  getToken(): string | undefined;
  /** Receives the rejected token, because a newer session may have replaced it. */
  handleUnauthorized(token: string): void;
}

export interface ApiRequest {
  /** The path below the server URL. */
  url: string;
  method?: string;
  params?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
  /** Replaces the session token, and null sends none. A 401 then leaves the session alone. */
  token?: string | null;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** A field that our API's response always has. Without it the reply is a network error. */
  requiredField?: string;
}

export interface ApiResponse<TBody> {
  status: number;
  headers: Headers;
  /** Undefined for 204 and 304. */
  body: TBody;
}

const BODILESS_STATUSES = [204, 304];

function listDefinedEntries(values: ApiRequest['params'] = {}): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

export function buildUrl(serverUrl: string, request: Pick<ApiRequest, 'url' | 'params'>): string {
  const query = listDefinedEntries(request.params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${serverUrl}${request.url}${query && `?${query}`}`;
}

function createException(request: ApiRequest, error: ApiError): ApiException {
  const { method = 'GET', url } = request;
  return new ApiException(error, `${method} ${url} failed: ${JSON.stringify(error)}`);
}

/** The timeout covers the body too, since a weak link can stall after the headers. */
async function fetchText(connection: ApiConnection, request: ApiRequest, token?: string | null) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimeout = connection.clock.setTimeout(
    abortRequest,
    request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
  );
  request.signal?.addEventListener('abort', abortRequest);
  try {
    const { fetch } = connection;
    const response = await fetch(buildUrl(connection.getServerUrl(), request), {
      method: request.method ?? 'GET',
      headers: Object.fromEntries(
        listDefinedEntries({
          ...request.headers,
          Authorization: token ? `Bearer ${token}` : undefined,
          'Content-Type': request.body === undefined ? undefined : 'application/json',
        }),
      ),
      body: JSON.stringify(request.body),
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch {
    const cause = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw createException(request, { kind: 'network', cause });
  } finally {
    cancelTimeout();
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

/** Sends one JSON request. Every failure rejects with an `ApiException`. */
export async function sendRequest<TBody>(
  connection: ApiConnection,
  request: ApiRequest,
): Promise<ApiResponse<TBody>> {
  if (request.signal?.aborted) {
    throw createException(request, { kind: 'network' });
  }
  const sessionToken = request.token === undefined ? connection.getToken() : undefined;
  const { response, text } = await fetchText(connection, request, sessionToken ?? request.token);
  const { status, headers } = response;

  if (status >= 400) {
    const error = parseErrorResponse(status, text);
    if (status === 401 && error.kind === 'problem' && sessionToken) {
      connection.handleUnauthorized(sessionToken);
    }
    throw createException(request, error);
  }

  const body = parseJsonObject(text);
  const isExpectedResponse = request.requiredField
    ? status === 304 || body?.[request.requiredField] !== undefined
    : BODILESS_STATUSES.includes(status) || body !== undefined;
  if (!isExpectedResponse) {
    throw createException(request, { kind: 'network', cause: 'unexpected_response' });
  }
  return { status, headers, body: body as TBody };
}
