import { subscribeToNotifications } from '../../src/services/signals';
import type { WebSocketClient } from '../../src/services/WebSocketClient';
import { FakePushChannel } from '../../src/testing/fakes/FakePushChannel';
import type { PhoneSwitch } from './phoneSwitches';

/** Relays the server's notification signals. `emitMessage` emits one on demand. */
export class PreviewPushChannel extends FakePushChannel {
  constructor(webSocketClient: WebSocketClient, permissionSwitch: PhoneSwitch) {
    super();
    this.setPermission(permissionSwitch.getValue());
    permissionSwitch.subscribe(isGranted => this.setPermission(isGranted));
    subscribeToNotifications(webSocketClient, message => this.emitMessage(message));
  }

  private setPermission(isGranted: boolean): void {
    this.permissionStatus = isGranted ? 'granted' : 'denied';
  }
}
