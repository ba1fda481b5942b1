import type { Signal } from '../api/generated';

/** Returns null for a WebSocket message that is not JSON. */
export function parseSignal(data: string): Signal | null {
  try {
    return JSON.parse(data) as Signal | null;
  } catch {
    return null;
  }
}
