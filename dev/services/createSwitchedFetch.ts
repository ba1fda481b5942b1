import type { PhoneSwitch } from './phoneSwitches';

/** A `fetch` that fails while the phone is offline, including the requests in flight. */
export function createSwitchedFetch(online: PhoneSwitch) {
  let disconnection = new AbortController();
  online.subscribe(() => {
    disconnection.abort(new TypeError('Network request failed'));
    disconnection = new AbortController();
  });

  return async (input: RequestInfo, init?: RequestInit): Promise<Response> => {
    if (!online.getValue()) {
      throw new TypeError('Network request failed');
    }
    const request = new Request(input, init);
    return fetch(request, { signal: AbortSignal.any([request.signal, disconnection.signal]) });
  };
}
