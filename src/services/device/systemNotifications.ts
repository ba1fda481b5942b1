import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import type { NotificationContent } from '../../api/generated';

const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: 'Assignments and updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const IN_APP_CHANNEL: AndroidChannel = {
  id: 'in-app-alerts',
  name: 'Updates while Uptower is open',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};
const CONNECTION_CHANNEL: AndroidChannel = {
  id: 'connection',
  name: 'Connection to your site',
  importance: AndroidImportance.LOW,
  badge: false,
};

const ANDROID_OPTIONS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };

/** On Android the library parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** In the foreground the app draws its own banner, so the system only sounds and lists it. */
export async function displayMessage(
  message: NotificationContent,
  isForeground: boolean,
): Promise<void> {
  const channel = isForeground ? IN_APP_CHANNEL : ALERT_CHANNEL;
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: { message: JSON.stringify(message) },
    android: { ...ANDROID_OPTIONS, channelId: channel.id, showTimestamp: true },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { alert: false, banner: false, list: true, sound: true },
    },
  });
}

/** Returns null for a notification that `displayMessage` did not create. */
export function readMessage(notification: Notification | undefined): NotificationContent | null {
  const message = notification?.data?.message;
  return typeof message === 'string' ? (JSON.parse(message) as NotificationContent) : null;
}

/** Starts the Android foreground service, whose type is declared in AndroidManifest.xml. */
export async function displayConnectionNotification(): Promise<void> {
  await notifee.createChannel(CONNECTION_CHANNEL);
  await notifee.displayNotification({
    id: CONNECTION_CHANNEL.id,
    title: 'Ready for assignments',
    body: 'Uptower stays connected so that new work reaches you at once.',
    android: { ...ANDROID_OPTIONS, channelId: CONNECTION_CHANNEL.id, asForegroundService: true },
  });
}
