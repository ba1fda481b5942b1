import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createTask, transitionTask } from '../support/tasks';

test('notifications', async ({ openPhone, server, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getByText('Replace yaw brake pads')).toBeVisible();
  const task = await createTask(server, {
    priority: 'urgent',
    title: 'Slip ring overheating after the second brush replacement this month',
  });
  await expect(phone.getControl('Dismiss notification')).toBeVisible();
  await capture(phone, 'banner');

  await phone.setSwitch('foreground', false);
  await transitionTask(server, task, ['cancelled'], {
    account: ACCOUNTS.supervisor,
    note: 'Reset remotely',
  });
  await phone.navigate('Notifications');
  await expect(phone.getControl('Dismiss notification')).toBeHidden({ timeout: 15_000 });
  await capture(phone, 'list');

  await phone.tap('Mark all as read');
  await phone.setOnline(false);
  await capture(phone, 'read-offline');

  await phone.setSwitch('notificationPermission', false);
  await phone.navigate('Profile');
  await capture(phone, 'permission-denied');
});

test('without notifications', async ({ openPhone, server, capture }) => {
  await server.query('DELETE FROM notifications');
  const interceptions = {
    empty: () => Promise.resolve(),
    loading: (phone: Phone) => phone.delayRequests('/sync/changes'),
    error: (phone: Phone) => phone.failRequests('/sync/changes'),
  };
  for (const [sceneName, beforeLaunch] of Object.entries(interceptions)) {
    const phone = await openPhone(ACCOUNTS.technician, { beforeLaunch });
    await phone.navigate('Notifications');
    await capture(phone, sceneName);
  }
});
