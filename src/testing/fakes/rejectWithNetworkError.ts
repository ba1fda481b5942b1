/** Rejects as React Native's `fetch` does when the server is unreachable. */
export function rejectWithNetworkError(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}
