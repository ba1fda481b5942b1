import type { NotificationContent } from '../../api/generated';
import type { PermissionStatus } from '../../services/PermissionStatus';
import type { BackgroundDelivery, PushChannel } from '../../services/PushChannel';
import { PushEvents } from '../../services/PushEvents';

/** Emits on demand: `emitMessage` for an arrival and `emitOpen` for a tap. */
export class FakePushChannel extends PushEvents implements PushChannel {
  permissionStatus: PermissionStatus = 'granted';
  backgroundDelivery: BackgroundDelivery = 'immediate';
  isRegistered = false;

  async register(): Promise<PermissionStatus> {
    this.isRegistered = this.permissionStatus === 'granted';
    return this.permissionStatus;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  async permission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async deliverMessage(message: NotificationContent): Promise<void> {
    this.emitMessage(message);
  }

  async getBackgroundDelivery(): Promise<BackgroundDelivery> {
    return this.backgroundDelivery;
  }

  async openBatterySettings(): Promise<void> {
    this.backgroundDelivery = 'immediate';
  }
}
