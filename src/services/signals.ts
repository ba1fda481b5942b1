import type { NotificationContent, Signal } from '../api/generated';
import type { WebSocketClient } from './WebSocketClient';

/** Returns null for a WebSocket message that is not JSON. */
export function parseSignal(data: string): Signal | null {
  try {
    return JSON.parse(data) as Signal | null;
  } catch {
    return null;
  }
}

export function subscribeToNotifications(
  webSocketClient: WebSocketClient,
  listener: (notification: NotificationContent) => void,
): void {
  webSocketClient.subscribe(event => {
    const notification = event.type === 'message' && parseSignal(event.data)?.notification;
    if (notification) {
      listener(notification);
    }
  });
}
