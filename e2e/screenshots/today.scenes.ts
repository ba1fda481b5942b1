import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createLongTask, deleteAllTasks, transitionTask } from '../support/tasks';

test('a working day', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getControl('Continue checklist')).toBeVisible();
  await capture(phone, 'in-progress');

  await phone.tap('Add');
  await expect(phone.getControl('Log entry')).toBeVisible();
  await capture(phone, 'add-sheet');
  await phone.tap('Dismiss');

  await phone.setOnline(false);
  await phone.tap(/Pitch battery fault/);
  await phone.tap('Accept');
  await phone.tap('Back');
  await expect(phone.getControl(/1 to sync/)).toBeVisible();
  await capture(phone, 'offline');
});

test('from no work to long content', async ({ openPhone, capture, server }) => {
  await deleteAllTasks(server);
  const phone = await openPhone(ACCOUNTS.technician);
  await expect(phone.getByText('No tasks for you')).toBeVisible();
  await capture(phone, 'empty');

  const task = await createLongTask(server);
  const laterPhone = await openPhone(ACCOUNTS.technician);
  await expect(laterPhone.getControl('Open next task')).toBeVisible();
  await capture(laterPhone, 'nothing-in-progress');

  await transitionTask(server, task, ['accepted', 'in_progress']);
  await expect(laterPhone.getControl('Write report')).toBeVisible();
  await capture(laterPhone, 'long-content');
});

test('the first download', async ({ openPhone, capture }) => {
  const loadingPhone = await openPhone(ACCOUNTS.technician, {
    beforeLaunch: phone => phone.delayRequests('/sync/changes'),
  });
  await capture(loadingPhone, 'loading');

  const failedPhone = await openPhone(ACCOUNTS.technician, {
    beforeLaunch: phone => phone.failRequests('/sync/changes'),
  });
  await expect(failedPhone.getByText('Tasks didn’t load')).toBeVisible();
  await capture(failedPhone, 'error');
});
