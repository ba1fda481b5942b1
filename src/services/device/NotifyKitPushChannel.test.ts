import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { NotificationContent } from '../../api/generated';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { flushPromises } from '../../testing/flushPromises';
import { NotifyKitPushChannel } from './NotifyKitPushChannel';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const ASSIGNMENT: NotificationContent = {
  id: 'notification-id',
  kind: 'task_assigned',
  title: 'New task',
  body: 'T-07 · Yaw brake',
  task_id: 'task-id',
};

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  library.requestPermission.mockResolvedValue(settings);
  library.getNotificationSettings.mockResolvedValue(settings);
}

function createChannel(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const { webSocketClient, appLifecycle } = createFakeServices();
  const channel = new NotifyKitPushChannel(webSocketClient, appLifecycle);
  async function signalAssignment() {
    const data = JSON.stringify({ type: 'notification', notification: ASSIGNMENT });
    webSocketClient.emit({ type: 'message', data });
    await flushPromises();
  }
  return { channel, appLifecycle, signalAssignment };
}

const listDisplayed = () =>
  library.displayNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorization(AuthorizationStatus.AUTHORIZED);
});

it('displays a notification that arrives by both the socket and a pull once', async () => {
  const { channel, signalAssignment } = createChannel('ios');
  await channel.register();

  await signalAssignment();
  await channel.deliverMessage(ASSIGNMENT);

  expect(listDisplayed()).toMatchObject([{ title: 'New task', body: 'T-07 · Yaw brake' }]);
});

it.each([
  ['ios', 'Oil <min & falling'],
  ['android', 'Oil &lt;min &amp; falling'],
] as const)('passes text to %s so that it is shown as typed', async (platform, expectedBody) => {
  const { channel } = createChannel(platform);
  await channel.register();

  await channel.deliverMessage({ ...ASSIGNMENT, body: 'Oil <min & falling' });

  expect(listDisplayed().at(-1)?.body).toBe(expectedBody);
});

it('reports the message but displays nothing when permission is denied', async () => {
  setAuthorization(AuthorizationStatus.DENIED);
  const { channel, signalAssignment } = createChannel('android');
  const listener = jest.fn();
  channel.onMessage(listener);

  expect(await channel.register()).toBe('denied');
  await signalAssignment();

  expect(listener).toHaveBeenCalledWith(ASSIGNMENT);
  expect(listDisplayed()).toEqual([]);
});

it('reports the message even when displaying it fails', async () => {
  const { channel, signalAssignment } = createChannel('ios');
  const logWarning = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const listener = jest.fn();
  channel.onMessage(listener);
  await channel.register();
  library.displayNotification.mockRejectedValueOnce(new Error('native failure'));

  await signalAssignment();

  expect(listener).toHaveBeenCalledWith(ASSIGNMENT);
  expect(logWarning).toHaveBeenCalledTimes(1);
});

it('displays nothing after unregistering', async () => {
  const { channel, signalAssignment } = createChannel('ios');
  await channel.register();

  await channel.unregister();
  await signalAssignment();

  expect(listDisplayed()).toEqual([]);
});

it('does not open a dismissed notification', async () => {
  const { channel, signalAssignment } = createChannel('ios');
  const listener = jest.fn();
  channel.onOpen(listener);
  await channel.register();
  await signalAssignment();

  const detail = { notification: listDisplayed()[0] };
  library.onForegroundEvent.mock.lastCall?.[0]({ type: EventType.DISMISSED, detail });

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the tap that launched the Android app for the first listener only', async () => {
  const notification = { data: { message: JSON.stringify(ASSIGNMENT) } };
  library.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: 'default' },
  });
  const { channel } = createChannel('android');
  await flushPromises();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  channel.onOpen(firstListener);
  channel.onOpen(secondListener);

  expect(firstListener).toHaveBeenCalledWith(ASSIGNMENT);
  expect(secondListener).not.toHaveBeenCalled();
});

it('opens a launch tap once when Android also reports it as an event', async () => {
  const notification = { data: { message: JSON.stringify(ASSIGNMENT) } };
  const detail = { notification, pressAction: { id: 'default' } };
  library.getInitialNotification.mockResolvedValueOnce(detail);
  const listener = jest.fn();
  createChannel('android').channel.onOpen(listener);

  library.onForegroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail });
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('runs the Android foreground service from registering to unregistering', async () => {
  const { channel } = createChannel('android');

  await channel.register();
  const serviceTask = library.registerForegroundService.mock.lastCall?.[0]({});
  await channel.unregister();

  expect(listDisplayed()).toMatchObject([{ android: { asForegroundService: true } }]);
  await expect(serviceTask).resolves.toBeUndefined();
  expect(library.stopForegroundService).toHaveBeenCalled();
});

it('does not stop an Android service that it never started', async () => {
  const { channel } = createChannel('android');

  await channel.unregister();

  expect(library.stopForegroundService).not.toHaveBeenCalled();
});

it('waits for the foreground to start the Android service', async () => {
  const { channel, appLifecycle } = createChannel('android');
  appLifecycle.setForeground(false);

  await channel.register();
  expect(listDisplayed()).toEqual([]);
  appLifecycle.setForeground(true);
  await flushPromises();

  expect(listDisplayed()).toHaveLength(1);
});

it.each([
  ['ios', false, 'periodic'],
  ['android', false, 'immediate'],
  ['android', true, 'batteryRestricted'],
] as const)(
  'on %s with battery optimisation %s, delivery is %s',
  async (platform, isOptimized, expectedDelivery) => {
    library.isBatteryOptimizationEnabled.mockResolvedValue(isOptimized);

    expect(await createChannel(platform).channel.getBackgroundDelivery()).toBe(expectedDelivery);
  },
);
