/** The whole app on the real push channel, with only the notification library mocked. */

import { act, renderAsync, screen } from '@testing-library/react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { navigationRef } from '../../navigation/navigationRef';
import {
  createTestChangePage,
  createTestNotification,
  createTestTask,
} from '../../testing/factories';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { startTestApp } from '../../testing/startTestApp';
import { pressControl } from '../../testing/userActions';
import { NotifyKitPushChannel } from './NotifyKitPushChannel';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual<object>('react-native-notify-kit/jest-mock'),
);

const library = jest.mocked(notifee);
const TASK = createTestTask({ title: 'Replace yaw brake pads' });
const ASSIGNMENT = createTestNotification({ title: 'New task', body: 'T-07', task_id: TASK.id });
const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function startPhone(authorizationStatus: AuthorizationStatus) {
  library.displayNotification.mockClear();
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as NotificationSettings);
  const services = createFakeServices();
  const pushChannel = new NotifyKitPushChannel(services.webSocketClient, services.appLifecycle);
  Object.assign(services, { pushChannel });
  const { server } = await startTestApp({ services });
  const assignTask = () =>
    server.respond(
      'GET /sync/changes',
      createTestChangePage({ tasks: [TASK], notifications: [ASSIGNMENT] }),
    );
  const data = JSON.stringify({ type: 'notification', notification: ASSIGNMENT });
  return {
    assignTask,
    advanceClock: (durationMs: number) => act(async () => services.clock.advanceBy(durationMs)),
    signalAssignment: () =>
      act(async () => {
        assignTask();
        services.webSocketClient.emit({ type: 'message', data });
      }),
    mountApp: () =>
      renderAsync(
        <SafeAreaProvider initialMetrics={METRICS}>
          <App services={services} />
        </SafeAreaProvider>,
      ),
  };
}

function tapDisplayedNotification() {
  const detail = { notification: library.displayNotification.mock.lastCall?.[0] };
  return act(async () =>
    library.onBackgroundEvent.mock.lastCall?.[0]({ type: EventType.PRESS, detail }),
  );
}

function expectTaskToBeOpen() {
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TaskDetail',
    params: { taskId: TASK.id },
  });
}

it('displays an assignment from the WebSocket, and its tap opens the task', async () => {
  const phone = await startPhone(AuthorizationStatus.AUTHORIZED);
  await phone.mountApp();

  await phone.signalAssignment();
  await tapDisplayedNotification();

  expectTaskToBeOpen();
});

it('opens the task for a tap that came before the first screen', async () => {
  const phone = await startPhone(AuthorizationStatus.AUTHORIZED);
  await phone.signalAssignment();
  await tapDisplayedNotification();

  await phone.mountApp();

  expectTaskToBeOpen();
});

it('shows an assignment on Today by the 60 s poll when permission is denied', async () => {
  const phone = await startPhone(AuthorizationStatus.DENIED);
  await phone.mountApp();
  phone.assignTask();

  await phone.advanceClock(59_999);
  expect(screen.queryByText(TASK.title)).toBeNull();
  await phone.advanceClock(1);

  expect(screen.getByText(TASK.title)).toBeOnTheScreen();
  expect(library.displayNotification).not.toHaveBeenCalled();
});

it('shows an assignment on switching to Today when permission is denied', async () => {
  const phone = await startPhone(AuthorizationStatus.DENIED);
  await phone.mountApp();
  await pressControl('More', 'tab');
  phone.assignTask();

  await pressControl('Today', 'tab');

  expect(await screen.findByText(TASK.title)).toBeOnTheScreen();
});
