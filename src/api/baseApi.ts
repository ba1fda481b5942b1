import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from './apiError';
import { sendRequest, type ApiConnection, type ApiRequest } from './sendRequest';

/** A self-hosted language model can take far longer than any other request. */
const TIMEOUTS_MS_BY_ENDPOINT: Record<string, number> = { askAssistant: 90_000 };

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  try {
    const response = await sendRequest(queryApi.extra as ApiConnection, {
      ...request,
      signal: queryApi.signal,
      timeoutMs: TIMEOUTS_MS_BY_ENDPOINT[queryApi.endpoint],
    });
    // RTK Query rejects a result whose `data` is undefined.
    return { data: response.body ?? null };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
