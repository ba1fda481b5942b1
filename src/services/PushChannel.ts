import type { NotificationContent } from '../api/generated';
import type { Unsubscribe } from './EventEmitter';
import type { PermissionStatus } from './PermissionStatus';

/**
 * How notifications arrive while the app is not open: at once, at once unless Android's battery
 * optimisation suspends the connection, or whenever iOS grants a background fetch.
 */
export type BackgroundDelivery = 'immediate' | 'batteryRestricted' | 'periodic';

export interface PushChannel {
  /** Asks for permission if needed and, once granted, starts raising system notifications. */
  register(): Promise<PermissionStatus>;
  /** Stops raising system notifications and removes those on display. */
  unregister(): Promise<void>;
  /** Reports each notification once, with or without permission. */
  onMessage(listener: (message: NotificationContent) => void): Unsubscribe;
  permission(): Promise<PermissionStatus>;
  /** Reports a tap on a system notification. A tap with no listener is kept for the next one. */
  onOpen(listener: (message: NotificationContent) => void): Unsubscribe;
  /** Delivers a notification that a change pull found. An ID seen before is ignored. */
  deliverMessage(message: NotificationContent): Promise<void>;
  getBackgroundDelivery(): Promise<BackgroundDelivery>;
  /** Opens the Android screen that lifts `batteryRestricted`. */
  openBatterySettings(): Promise<void>;
}
