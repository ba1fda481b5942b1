import type { DevAccount } from '../dev/accounts';
import type { Task } from '../src/api/generated';
import { HOUR_MS, MINUTE_MS } from '../src/domain/siteTime';
import { ACCOUNTS } from './support/accounts';
import { expect, test as base } from './support/fixtures';
import { goOfflineOnTask, submitTaskReport } from './support/offlineWork';
import type { Phone } from './support/Phone';
import { enterCredentials, enterTotpCode } from './support/signIn';
import { createTask, getTask, transitionTask } from './support/tasks';
import type { TestServer } from './support/TestServer';

const SOLUTION = 'Replaced the slip ring brushes';

const test = base.extend<{ task: Task; phone: Phone }>({
  task: async ({ server }, use) => {
    const task = await createTask(server, { error_codes: ['E-104'] });
    await use(await transitionTask(server, task, ['accepted', 'in_progress']));
  },
  phone: async ({ openPhone, task }, use) => {
    const phone = await openPhone(ACCOUNTS.technician);
    await goOfflineOnTask(phone, task);
    await use(phone);
  },
});

async function countReports(server: TestServer): Promise<number> {
  return (await server.query('SELECT FROM reports WHERE solution = $1', [SOLUTION])).length;
}

async function signIn(phone: Phone, account: DevAccount): Promise<void> {
  await enterCredentials(phone, account);
  await enterTotpCode(phone, account.totp_secret ?? '');
}

test('a task reassigned during its offline completion shows the conflict, and the report arrives', async ({
  phone,
  server,
  task,
}) => {
  await submitTaskReport(phone, task, SOLUTION);
  await phone.tap('Complete');
  const assignee_id = server.getUser(ACCOUNTS.secondTechnician).id;
  await server
    .getClient(ACCOUNTS.supervisor)
    .call('assignTask', { id: task.id, taskAssignment: { assignee_id, version: task.version } });

  await phone.setOnline(true);

  await expect(phone.getByText('Task changed by someone else')).toBeVisible();
  expect(await countReports(server)).toBe(1);
  expect(await getTask(server, task.id)).toMatchObject({ status: 'assigned', assignee_id });
});

test('a report refused because the clock ran fast is corrected from the Sync screen', async ({
  phone,
  server,
  task,
}) => {
  await phone.page.clock.setSystemTime(Date.now() + 62 * MINUTE_MS);
  await submitTaskReport(phone, task, SOLUTION);
  await phone.tap('Back');
  await phone.setOnline(true);
  await phone.tap('1 not sent');
  await expect(phone.getByText('End: This cannot be in the future.')).toBeVisible();

  await phone.tap('Edit');
  await phone.tap(/^End: /);
  await phone.tap('1 hour earlier');
  await phone.tap('Done');
  await phone.tap('Send again');

  await expect(phone.getByText('Everything is synced')).toBeVisible();
  expect(await countReports(server)).toBe(1);
});

test('work from an expired session waits through a second user for its author’s sign-in', async ({
  phone,
  server,
  task,
}) => {
  await submitTaskReport(phone, task, SOLUTION);
  await phone.page.clock.setSystemTime(Date.now() + 14 * HOUR_MS);
  await phone.restart();
  await expect(phone.getField('Email')).toBeVisible();
  await phone.setOnline(true);

  await signIn(phone, ACCOUNTS.secondTechnician);
  await phone.tap('More');
  await phone.tap(/^Sync/);
  await expect(phone.getByText('Last synced just now')).toBeVisible();
  await expect(phone.getByText('Everything is synced')).toBeVisible();
  expect(await countReports(server)).toBe(0);
  await phone.navigate('Profile');
  await phone.tap('Sign out');
  await phone.tap('Sign out now');
  await signIn(phone, ACCOUNTS.technician);

  await expect.poll(() => countReports(server)).toBe(1);
});
