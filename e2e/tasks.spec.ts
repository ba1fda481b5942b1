import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createTask, getTask, transitionTask } from './support/tasks';

const TASK_ROW = /^T-\d+ Slip ring overheating/;

/** FlashList recycles rows out of document order, so the heading is found by position. */
function findSectionTitle(phone: Phone, rowName: RegExp): Promise<string | undefined> {
  return phone.getControl(rowName).evaluate(row => {
    const getTop = (element: Element) => element.getBoundingClientRect().top;
    return [...document.querySelectorAll<HTMLElement>('h1')]
      .filter(heading => getTop(heading) < getTop(row))
      .sort((first, second) => getTop(second) - getTop(first))[0]?.innerText;
  });
}

test('acceptance 2: an assignment made in 7 taps reaches the technician', async ({ openPhone }) => {
  const technician = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);
  await expect(technician.getByText('Assigned')).toBeVisible();

  await supervisor.tap('New task');
  await expect(supervisor.getField('Title')).toBeFocused();
  await supervisor.page.keyboard.insertText('Slip ring overheating');
  await supervisor.tap(/^Turbine/);
  await supervisor.tap(/^T-04/);
  await supervisor.tap('Urgent');
  await supervisor.tap(/^Assign to/);
  await supervisor.tap('Callum Murray');
  await supervisor.tap('Dispatch task');

  await expect(technician.page.getByRole('alert')).toContainText('Slip ring overheating', {
    timeout: 10_000,
  });
  await expect(technician.getControl(TASK_ROW)).toBeVisible();
  expect(await findSectionTitle(technician, TASK_ROW)).toBe('Assigned');
  expect(supervisor.tapCount).toBeLessThanOrEqual(7);
});

test('acceptance 3: completion is blocked until a report is submitted', async ({
  openPhone,
  server,
}) => {
  const task = await createTask(server, { error_codes: ['E-104'] });
  await transitionTask(server, task, ['accepted', 'in_progress']);
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap(/Slip ring overheating/);

  await phone.tap('Complete');
  await expect(phone.getByText('Record the work first')).toBeVisible();
  expect(await getTask(server, task.id)).toMatchObject({ status: 'in_progress' });

  await phone.tap('Write report');
  await phone.fill('Solution applied', 'Replaced the worn brushes.');
  await phone.tap('Submit report');
  await phone.tap('Complete');
  await expect.poll(() => getTask(server, task.id)).toMatchObject({ status: 'completed' });
});

test('completes an assigned fault with its report in 8 taps from Today', async ({
  openPhone,
  server,
}) => {
  const task = await createTask(server, { error_codes: ['E-104'] });
  const phone = await openPhone(ACCOUNTS.technician);

  await phone.tap(TASK_ROW);
  await phone.tap('Accept');
  await phone.tap('Start');
  await phone.tap('Write report');
  await phone.fill('Solution applied', 'Replaced the worn brushes.');
  await phone.tap('Submit report');
  await phone.tap('Complete');

  await expect.poll(() => getTask(server, task.id)).toMatchObject({ status: 'completed' });
  expect(
    await server.query('SELECT status, error_codes, solution FROM reports WHERE task_id = $1', [
      task.id,
    ]),
  ).toEqual([
    { status: 'submitted', error_codes: ['E-104'], solution: 'Replaced the worn brushes.' },
  ]);
  expect(phone.tapCount).toBeLessThanOrEqual(8);
});

test('delivers a comment written offline to the people on the task', async ({
  openPhone,
  server,
}) => {
  const task = await createTask(server);
  const technician = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);
  await supervisor.navigate('TaskDetail', { taskId: task.id });
  await technician.tap(TASK_ROW);
  await technician.setOnline(false);

  await technician.tap('Comment');
  await technician.fill('Comment', 'Bring the long ladder');
  await technician.tap('Post comment');
  await expect(technician.getByText(/^Callum Murray · /)).toBeVisible();
  await technician.setOnline(true);

  await expect(supervisor.page.getByRole('alert')).toContainText('Bring the long ladder');
  await expect(supervisor.getByText(/^Callum Murray · /)).toBeVisible();
});

test('tells the supervisor about urgent work assigned while the app is closed', async ({
  openPhone,
  server,
}) => {
  const task = await createTask(server, { priority: 'urgent' });

  await server.query(
    `UPDATE task_events SET at = at - interval '11 minutes', received_at = received_at - interval '11 minutes' WHERE task_id = $1`,
    [task.id],
  );
  await server.query('UPDATE tasks SET escalation_due_at = now() WHERE id = $1', [task.id]);
  // The escalation job runs every 10 seconds.
  await expect
    .poll(() => getTask(server, task.id), { timeout: 30_000 })
    .toHaveProperty('escalated_at');

  const supervisor = await openPhone(ACCOUNTS.supervisor);
  await expect(supervisor.getControl(TASK_ROW)).toContainText(/Not accepted, 1\d min/);
  expect(await findSectionTitle(supervisor, TASK_ROW)).toBe('Needs attention');
  await supervisor.tap(/^Notifications/);
  await expect(supervisor.getControl(/not accepted.*Slip ring overheating/i)).toBeVisible();
  const technician = await openPhone(ACCOUNTS.technician);
  await expect(technician.getControl(TASK_ROW)).toContainText('Urgent');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`does not shift a due date on a phone in ${timezoneId}`, async ({ openPhone, server }) => {
    await createTask(server, { priority: 'urgent', due_date: '2099-03-01' });

    const phone = await openPhone(ACCOUNTS.technician, { timezoneId });

    await expect(phone.getControl(TASK_ROW)).toContainText('Due 1 Mar 2099');
  });
}
