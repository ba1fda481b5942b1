import { EventEmitter } from './EventEmitter';
import type { WebSocketClient, WebSocketEvent } from './WebSocketClient';

export const ABNORMAL_CLOSE_CODE = 1006;

/** A `WebSocketClient` on the global `WebSocket`. */
export class StandardWebSocketClient
  extends EventEmitter<WebSocketEvent>
  implements WebSocketClient
{
  private socket: WebSocket | null = null;

  open(url: string): void {
    this.close();
    const socket = new WebSocket(url);
    socket.onopen = () => this.emit({ type: 'open' });
    socket.onmessage = event => this.emit({ type: 'message', data: String(event.data) });
    // A close event follows every error event, so errors need no handler.
    socket.onclose = event => {
      this.socket = null;
      this.emit({ type: 'close', code: event.code ?? ABNORMAL_CLOSE_CODE });
    };
    this.socket = socket;
  }

  send(data: string): void {
    this.socket?.send(data);
  }

  close(): void {
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
