import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createLongTask, deleteAllTasks } from '../support/tasks';

test('the board and its filters', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await expect(phone.getByText('Needs attention')).toBeVisible();
  await capture(phone, 'board');

  await phone.tap(/^In progress: /);
  await expect(phone.getControl('Status: In progress')).toBeVisible();
  await capture(phone, 'count-selected');

  for (const filterName of ['Status', 'Assignee', 'Date']) {
    await phone.tap(new RegExp(`^${filterName}`));
    await capture(phone, `${filterName.toLowerCase()}-filter`);
    await phone.tap('Dismiss');
  }

  await phone.tap('Search');
  await phone.fill('Search tasks', 'transformer');
  await expect(phone.getByText('No matches')).toBeVisible();
  await capture(phone, 'no-matches');
});

test('two sites, offline', async ({ openPhone, capture, server }) => {
  await createLongTask(server);
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);
  await phone.tap(/Aviation light out/);
  await phone.setOnline(false);
  await phone.tap('Assign');
  await phone.tap('Amara Okafor');
  await phone.tap('Back');
  await expect(phone.getControl(/1 to sync/)).toBeVisible();
  await capture(phone, 'offline');
});

test('no tasks', async ({ openPhone, capture, server }) => {
  await deleteAllTasks(server);
  const phone = await openPhone(ACCOUNTS.supervisor);
  await expect(phone.getByText('No open tasks')).toBeVisible();
  await capture(phone, 'empty');
});
