import { EventEmitter } from '../../services/EventEmitter';
import type { WebSocketClient, WebSocketEvent } from '../../services/WebSocketClient';

/** A test acts as the server by calling `emit`. */
export class FakeWebSocketClient extends EventEmitter<WebSocketEvent> implements WebSocketClient {
  /** The URL of the current connection. */
  url: string | null = null;
  readonly sentMessages: string[] = [];

  open(url: string): void {
    this.url = url;
  }

  send(data: string): void {
    this.sentMessages.push(data);
  }

  close(): void {
    this.url = null;
  }

  override emit(event: WebSocketEvent): void {
    if (event.type === 'close') {
      this.url = null;
    }
    super.emit(event);
  }
}
