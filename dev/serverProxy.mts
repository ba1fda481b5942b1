import type { ProxyOptions } from 'vite';

export const PREVIEW_BASE_PATH = '/preview/';

/**
 * Forwards every path outside the preview to `serverUrl`, WebSocket upgrades included. The app
 * and the API then share an origin, so the server needs no CORS settings for the preview.
 */
export function createServerProxy(serverUrl: string): Record<string, ProxyOptions> {
  return { [`^(?!${PREVIEW_BASE_PATH}|/$)`]: { target: serverUrl, ws: true } };
}
