import {
  ABNORMAL_CLOSE_CODE,
  StandardWebSocketClient,
} from '../../src/services/StandardWebSocketClient';
import type { PhoneSwitch } from './phoneSwitches';

/** A WebSocket that drops when the phone goes offline and cannot open until it is back. */
export class SwitchedWebSocketClient extends StandardWebSocketClient {
  constructor(private readonly online: PhoneSwitch) {
    super();
    online.subscribe(isOnline => {
      if (!isOnline) {
        this.dropConnection();
      }
    });
  }

  override open(url: string): void {
    if (this.online.getValue()) {
      super.open(url);
    } else {
      this.dropConnection();
    }
  }

  private dropConnection(): void {
    this.close();
    this.emit({ type: 'close', code: ABNORMAL_CLOSE_CODE });
  }
}
