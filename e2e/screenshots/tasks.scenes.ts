import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';
import { createLongTask, createTask, transitionTask } from '../support/tasks';

test("the assignee's steps", async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap(/Pitch battery fault/);
  await capture(phone, 'assigned', { fullHeight: true });

  await phone.tap('Decline');
  await phone.tap('Decline task');
  await expect(phone.getByText('Give a reason')).toBeVisible();
  await capture(phone, 'decline');
  await phone.tap('Dismiss');

  await phone.tap('Accept');
  await phone.tap('Start');
  await expect(phone.getControl('Pause')).toBeVisible();
  await capture(phone, 'in-progress');

  await phone.tap('Complete');
  await capture(phone, 'completion-blocked');
  await phone.tap('Not now');

  await phone.setOnline(false);
  await phone.tap('Pause');
  await phone.tap('Waiting for parts');
  await phone.tap('Pause task');
  await expect(phone.getControl('Resume')).toBeVisible();
  await capture(phone, 'paused-offline');
});

test('a completed task with long content', async ({ openPhone, capture, server }) => {
  const task = await createLongTask(server);
  await createReport(server, { task_id: task.id, turbine_id: task.turbine_id });
  await transitionTask(server, task, ['accepted', 'in_progress', 'completed']);
  const phone = await openPhone(ACCOUNTS.technician, { timezoneId: 'Europe/Oslo' });
  await phone.navigate('TaskDetail', { taskId: task.id });
  await expect(phone.getControl('Update turbine status')).toBeVisible();
  await capture(phone, 'completed', { fullHeight: true });
});

test('a conflict and a denied editor', async ({ openPhone, capture, server }) => {
  const task = await createTask(server);
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap(new RegExp(task.title));
  await phone.setOnline(false);
  await phone.tap('Accept');
  await server
    .getClient(ACCOUNTS.supervisor)
    .call('updateTask', { id: task.id, taskUpdate: { ...task, priority: 'high' } });
  await phone.setOnline(true);
  await expect(phone.getControl(/^Apply again/)).toBeVisible();
  await capture(phone, 'conflict');

  await phone.navigate('TaskEditor');
  await expect(phone.getByText('No access')).toBeVisible();
  await capture(phone, 'editor-denied');
});

test("the supervisor's tools", async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap(/Declined/);
  await capture(phone, 'declined');
  await phone.tap('More actions');
  await capture(phone, 'menu');
  await phone.tap('Edit task');
  await expect(phone.getField('Title')).toBeVisible();
  await capture(phone, 'editor', { fullHeight: true });
  await phone.tap('Close');
  await phone.tap('Back');

  await phone.tap('New task');
  await phone.tap('Create task');
  await expect(phone.getByText('Say what needs doing')).toBeVisible();
  await capture(phone, 'editor-errors');
});
