import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { NotificationContent } from '../../api/generated';
import type { AppLifecycle } from '../AppLifecycle';
import { subscribeToNotifications } from '../signals';
import type { PermissionStatus } from '../PermissionStatus';
import type { BackgroundDelivery, PushChannel } from '../PushChannel';
import { PushEvents } from '../PushEvents';
import type { WebSocketClient } from '../WebSocketClient';
import { displayConnectionNotification, displayMessage, readMessage } from './systemNotifications';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
};

/** A notification that fails to display is still in the app's own list. */
function logFailure(error: unknown): void {
  console.warn('system notification failed', error);
}

/**
 * Push without a vendor: a signal on the app's WebSocket becomes a local notification. Create it
 * while the bundle loads, because a tap can start the app with no component mounted.
 */
export class NotifyKitPushChannel extends PushEvents implements PushChannel {
  private isRegistered = false;
  private isServiceStarted = false;
  private lastTappedId: string | null = null;
  private finishServiceTask: (() => void) | null = null;

  constructor(
    webSocketClient: WebSocketClient,
    private readonly appLifecycle: AppLifecycle,
  ) {
    super();
    subscribeToNotifications(webSocketClient, message => {
      this.deliverMessage(message).catch(logFailure);
    });
    // The user may have granted permission in Settings meanwhile.
    appLifecycle.subscribe(() => {
      this.startForegroundService().catch(logFailure);
    });

    // Android runs JavaScript timers in the background only while this task is unfinished.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          this.finishServiceTask = resolve;
        }),
    );
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event => Promise.resolve(this.handleEvent(event)));
    // iOS reports the tap that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => this.handleTap(initial?.notification), logFailure);
    }
  }

  async register(): Promise<PermissionStatus> {
    this.isRegistered = true;
    const { authorizationStatus } = await notifee.requestPermission();
    await this.startForegroundService();
    return PERMISSION_STATUSES[authorizationStatus];
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    await this.stopForegroundService();
    await notifee.cancelDisplayedNotifications();
  }

  async permission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return PERMISSION_STATUSES[authorizationStatus];
  }

  async deliverMessage(message: NotificationContent): Promise<void> {
    if (this.emitMessage(message) && (await this.canDisplayNotifications())) {
      await displayMessage(message, this.appLifecycle.isForeground());
    }
  }

  async getBackgroundDelivery(): Promise<BackgroundDelivery> {
    if (Platform.OS === 'ios') {
      return 'periodic';
    }
    return (await notifee.isBatteryOptimizationEnabled()) ? 'batteryRestricted' : 'immediate';
  }

  openBatterySettings(): Promise<void> {
    return notifee.openBatteryOptimizationSettings();
  }

  private async canDisplayNotifications(): Promise<boolean> {
    return (await this.permission()) === 'granted' && this.isRegistered;
  }

  /** Android 12 and later refuse to start a foreground service from the background. */
  private async startForegroundService(): Promise<void> {
    if (
      Platform.OS === 'android' &&
      (await this.canDisplayNotifications()) &&
      this.appLifecycle.isForeground()
    ) {
      this.isServiceStarted = true;
      await displayConnectionNotification();
    }
  }

  /** The library starts a stopped service in order to stop it, which crashes in the background. */
  private async stopForegroundService(): Promise<void> {
    if (this.isServiceStarted) {
      this.isServiceStarted = false;
      this.finishServiceTask?.();
      await notifee.stopForegroundService();
    }
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.handleTap(detail.notification);
    }
  }

  private handleTap(notification: Notification | undefined): void {
    const message = readMessage(notification);
    // On Android the tap that launches the app is both an event and the initial notification.
    if (message && message.id !== this.lastTappedId) {
      this.lastTappedId = message.id;
      this.emitOpen(message);
    }
  }
}
