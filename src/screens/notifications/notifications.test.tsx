import { act, screen } from '@testing-library/react-native';
import type { UserNotification } from '../../api/generated';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import {
  BANNER_DURATION_MS,
  NotificationHost,
} from '../../components/notifications/NotificationHost';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { DAY_MS, toInstant } from '../../domain/siteTime';
import { noticeScreens } from '../../navigation/groups/notices';
import { notificationScreens } from '../../navigation/groups/notifications';
import { navigationRef } from '../../navigation/navigationRef';
import { RootStack } from '../../navigation/RootStack';
import {
  createTestChangePage,
  createTestNotice,
  createTestNotification,
} from '../../testing/factories';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { renderWithServices } from '../../testing/renderWithServices';
import { pressControl } from '../../testing/userActions';

const ASSIGNMENT = createTestNotification({ title: 'New task', body: 'T-07', task_id: 'task-id' });
const NOTICE = createTestNotice();
const TASK_ROUTE = { name: 'TaskDetail', params: { taskId: 'task-id' } };

function renderNotifications(
  notifications: UserNotification[] = [],
  services = createFakeServices(),
) {
  return renderWithServices(
    <>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs">
          {() => (
            <>
              <NotificationBell />
              <NotificationSettings />
            </>
          )}
        </RootStack.Screen>
        <RootStack.Screen name="TaskDetail">{() => null}</RootStack.Screen>
        {notificationScreens}
        {noticeScreens}
      </RootStack.Navigator>
      <NotificationHost />
    </>,
    { records: { notification: notifications, notice: [NOTICE] }, isOnline: false, services },
  );
}

describe('the list', () => {
  it('opens the task of a notification and marks it read', async () => {
    await renderNotifications([ASSIGNMENT]);
    await pressControl('Notifications, 1 unread');

    await pressControl(/New task/);
    expect(navigationRef.getCurrentRoute()).toMatchObject(TASK_ROUTE);
    await act(async () => navigationRef.goBack());

    expect(screen.queryByText('Unread')).toBeNull();
  });

  it('opens the notice of a notification', async () => {
    await renderNotifications([
      createTestNotification({ title: 'Road update', notice_id: NOTICE.id }),
    ]);
    await pressControl('Notifications, 1 unread');

    await pressControl(/Road update/);

    expect(screen.getByText(NOTICE.text)).toBeOnTheScreen();
  });

  it('marks all as read without a connection', async () => {
    await renderNotifications([ASSIGNMENT, createTestNotification()]);
    await pressControl('Notifications, 2 unread');

    await pressControl('Mark all as read');

    expect(screen.queryAllByText('Unread')).toEqual([]);
  });

  it('groups notifications by day, newest first', async () => {
    const services = createFakeServices();
    const notifications = [DAY_MS, 0, 0].map(ageMs =>
      createTestNotification({ created_at: toInstant(services.clock.now() - ageMs) }),
    );
    await renderNotifications(notifications, services);

    await pressControl('Notifications, 3 unread');

    const [, firstHeading, secondHeading] = screen.getAllByRole('heading');
    expect(firstHeading).toHaveTextContent('Today');
    expect(secondHeading).toHaveTextContent('Yesterday');
  });

  it('narrows to the unread notifications', async () => {
    const readNotification = createTestNotification({
      title: 'Cancelled',
      read_at: ASSIGNMENT.created_at,
    });
    await renderNotifications([ASSIGNMENT, readNotification]);
    await pressControl('Notifications, 1 unread');

    await pressControl('Unread only');

    expect(screen.getByText('New task')).toBeOnTheScreen();
    expect(screen.queryByText('Cancelled')).toBeNull();
  });

  it('gains a notification that was sent while the phone was offline', async () => {
    const { server, services } = await renderNotifications();
    server.respond('GET /sync/changes', createTestChangePage({ notifications: [ASSIGNMENT] }));

    await act(async () => services.connectivity.setOnline(true));

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('opens the task', async () => {
    const { services } = await renderNotifications();
    await act(() => services.pushChannel.deliverMessage(ASSIGNMENT));

    await pressControl('New task. T-07');

    expect(navigationRef.getCurrentRoute()).toMatchObject(TASK_ROUTE);
  });

  it('hides itself', async () => {
    const { services } = await renderNotifications();
    await act(() => services.pushChannel.deliverMessage(ASSIGNMENT));

    await act(async () => services.clock.advanceBy(BANNER_DURATION_MS));

    expect(screen.queryByText('New task')).toBeNull();
  });

  it('does not appear while notifications are off', async () => {
    const { services } = await renderNotifications();
    await pressControl('Notifications', 'switch');

    await act(() => services.pushChannel.deliverMessage(ASSIGNMENT));

    expect(screen.queryByText('New task')).toBeNull();
  });
});

describe('the settings', () => {
  it.each([
    [{ backgroundDelivery: 'periodic' }, /at once only while Uptower is open/],
    [{ backgroundDelivery: 'batteryRestricted' }, /Open battery settings/],
    [{ permissionStatus: 'denied' }, /Notifications are blocked/],
  ])('explain %j', async (channelState, expectedText) => {
    const services = createFakeServices();
    Object.assign(services.pushChannel, channelState);

    await renderNotifications([], services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
