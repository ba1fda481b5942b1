import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createNotice } from '../support/notices';
import { createLongTask, deleteAllTasks, transitionTask } from '../support/tasks';

test('crews and activity', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap('Team');
  await expect(phone.getByText('Updated just now')).toBeVisible();
  await capture(phone, 'crews');
  await phone.tap('Activity');
  await capture(phone, 'activity');
  await phone.tap('Add');
  await capture(phone, 'add-sheet');
});

test('two sites with a hold, and a technician offline', async ({ openPhone, capture, server }) => {
  await transitionTask(server, await createLongTask(server), ['accepted', 'in_progress']);
  await createNotice(server, 'weather_hold', 'Lightning within 30 km. Leave the towers.');
  const supervisor = await openPhone(ACCOUNTS.bothSitesSupervisor);
  await supervisor.tap('Team');
  await supervisor.tap('Harrow Fell');
  await capture(supervisor, 'hold', { fullHeight: true });

  const technician = await openPhone(ACCOUNTS.technician);
  await technician.tap('More');
  await technician.tap(/^Team/);
  await expect(technician.getByText('Updated just now')).toBeVisible();
  await technician.setOnline(false);
  await capture(technician, 'offline');
});

test('loading, error and empty', async ({ openPhone, capture, server }) => {
  await deleteAllTasks(server);
  await server.query(`UPDATE users SET active = false WHERE role = 'technician'`);
  const loadingPhone = await openPhone(ACCOUNTS.supervisor, {
    beforeLaunch: phone => phone.delayRequests('/sync/changes'),
  });
  await loadingPhone.tap('Team');
  await capture(loadingPhone, 'loading');

  const failedPhone = await openPhone(ACCOUNTS.supervisor, {
    beforeLaunch: phone => phone.failRequests('/sync/changes'),
  });
  await failedPhone.tap('Team');
  await expect(failedPhone.getByText('The team didn’t load')).toBeVisible();
  await capture(failedPhone, 'error');

  const emptyPhone = await openPhone(ACCOUNTS.supervisor);
  await emptyPhone.tap('Team');
  await expect(emptyPhone.getByText('No technicians yet')).toBeVisible();
  await capture(emptyPhone, 'no-technicians', { fullHeight: true });
  await emptyPhone.tap('Activity');
  await capture(emptyPhone, 'no-activity', { fullHeight: true });
});
