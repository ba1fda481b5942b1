import type { Signal, SignalAuthentication } from '../api/generated';
import type { AppServices } from './AppServices';
import type { CancelTimer } from './Clock';
import { EventEmitter, type Unsubscribe } from './EventEmitter';
import { parseSignal } from './signals';
import type { WebSocketEvent } from './WebSocketClient';

const SESSION_ENDED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type SignalServices = Pick<
  AppServices,
  'webSocketClient' | 'clock' | 'connectivity' | 'appLifecycle'
>;

interface SignalEndpoint {
  /** The ws:// or wss:// URL of `/sync/signals`. */
  url: string;
  token: string;
}

/** Keeps the app's WebSocket authenticated and connected between `connect` and `disconnect`. */
export class SignalConnection {
  private readonly signals = new EventEmitter<Signal>();
  private readonly sessionEnds = new EventEmitter<void>();
  private endpoint: SignalEndpoint | null = null;
  private subscriptions: Unsubscribe[] = [];
  private reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  private cancelReconnect: CancelTimer | null = null;

  constructor(private readonly services: SignalServices) {}

  connect(endpoint: SignalEndpoint): void {
    const { webSocketClient, connectivity, appLifecycle } = this.services;
    this.disconnect();
    this.endpoint = endpoint;
    this.subscriptions = [
      webSocketClient.subscribe(event => this.handleEvent(event, endpoint.token)),
      connectivity.subscribe(() => this.reopenSocket()),
      // A socket that died while the app was suspended emits no close event.
      appLifecycle.subscribe(isForeground => isForeground && this.reopenSocket()),
    ];
    this.reopenSocket();
  }

  disconnect(): void {
    this.endpoint = null;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.closeSocket();
  }

  onSignal(listener: (signal: Signal) => void): Unsubscribe {
    return this.signals.subscribe(listener);
  }

  /** Reports that the server ended the session, after which the connection stays closed. */
  onUnauthorized(listener: () => void): Unsubscribe {
    return this.sessionEnds.subscribe(listener);
  }

  private closeSocket(): void {
    this.cancelReconnect?.();
    this.services.webSocketClient.close();
  }

  private reopenSocket(): void {
    this.closeSocket();
    if (this.endpoint && this.services.connectivity.isOnline()) {
      this.services.webSocketClient.open(this.endpoint.url);
    }
  }

  private handleEvent(event: WebSocketEvent, token: string): void {
    if (event.type === 'open') {
      const authentication: SignalAuthentication = { token };
      this.services.webSocketClient.send(JSON.stringify(authentication));
    } else if (event.type === 'message') {
      const signal = parseSignal(event.data);
      if (signal) {
        this.reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
        this.signals.emit(signal);
      }
    } else if (event.code === SESSION_ENDED_CLOSE_CODE) {
      this.disconnect();
      this.sessionEnds.emit();
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    // The jitter keeps every phone from reconnecting at once after a server restart.
    const delayMs = this.reconnectDelayMs * (0.5 + Math.random() / 2);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    this.cancelReconnect = this.services.clock.setTimeout(() => this.reopenSocket(), delayMs);
  }
}
