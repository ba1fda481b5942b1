import { parseSignal } from '../../src/services/parseSignal';
import type { WebSocketClient } from '../../src/services/WebSocketClient';
import { FakePushChannel } from '../../src/testing/fakes/FakePushChannel';
import type { PhoneSwitch } from './phoneSwitches';

/** Relays the server's notification signals. `emitMessage` emits one on demand. */
export class PreviewPushChannel extends FakePushChannel {
  constructor(webSocketClient: WebSocketClient, permissionSwitch: PhoneSwitch) {
    super();
    this.setPermission(permissionSwitch.getValue());
    permissionSwitch.subscribe(isGranted => this.setPermission(isGranted));
    webSocketClient.subscribe(event => {
      const notification = event.type === 'message' && parseSignal(event.data)?.notification;
      if (notification) {
        this.emitMessage(notification);
      }
    });
  }

  private setPermission(isGranted: boolean): void {
    this.permissionStatus = isGranted ? 'granted' : 'denied';
  }
}
