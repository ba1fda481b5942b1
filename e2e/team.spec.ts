import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createReport } from './support/reports';
import { createTask, transitionTask } from './support/tasks';

test('Team follows a task from its start to the feed, and gives its age offline', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap('Team');
  await expect(phone.getControl(/Callum Murray.*6-month service/)).toContainText('T-07');

  const task = await transitionTask(server, await createTask(server), ['accepted', 'in_progress']);
  await expect(phone.getControl(/Callum Murray.*Slip ring overheating/)).toContainText('T-04');
  await expect(phone.getByText('Updated just now')).toBeVisible();

  const report = await createReport(server, { task_id: task.id });
  await transitionTask(server, task, ['completed']);
  await phone.tap('Activity');
  await expect(phone.getControl(/Slip ring overheating.*Callum Murray.*Completed/)).toBeVisible();
  await expect(phone.getControl(new RegExp(`${report.problem}.*Report`))).toBeVisible();
  await expect(phone.getControl(/Slip ring overheating.*To Callum Murray/)).toBeVisible();

  await phone.setOnline(false);
  await expect(phone.getByText('No connection, so this may be out of date.')).toBeVisible();
});

test('one tap offline acknowledges a weather hold, pauses the task and logs the hold', async ({
  openPhone,
  server,
}) => {
  const technicianId = server.getUser(ACCOUNTS.technician).id;
  const listServiceStatuses = () =>
    server.query(
      `SELECT status FROM tasks WHERE assignee_id = $1 AND title = '6-month service' AND status IN ('in_progress', 'paused')`,
      [technicianId],
    );
  const listHoldEntries = () =>
    server.query(
      `SELECT category, end_time IS NOT NULL AS has_end_time FROM day_log_entries WHERE user_id = $1 AND note LIKE 'Lightning nearby%'`,
      [technicianId],
    );
  const technician = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);

  await supervisor.tap('Team');
  await supervisor.tap('Add');
  await supervisor.tap('Weather hold');
  await supervisor.tap('Lightning');
  await supervisor.tap('Start weather hold');
  await expect(supervisor.getByText(/^0 of \d acknowledged$/)).toBeVisible();
  await expect(supervisor.getByText('Still working on T-07')).toBeVisible();

  await expect(technician.getByText('This doesn’t replace the radio.')).toBeVisible();
  await technician.setOnline(false);
  await technician.tap('Acknowledge and pause');
  await expect(technician.getByText(/^Acknowledged on this phone/)).toBeVisible();
  await technician.restart();
  await expect(technician.getByText(/^Acknowledged on this phone/)).toBeVisible();
  await technician.setOnline(true);

  await expect(supervisor.getByText(/^1 of \d acknowledged/)).toBeVisible();
  await expect(supervisor.getByText('Still working on T-07')).toBeHidden();
  await expect.poll(listServiceStatuses).toEqual([{ status: 'paused' }]);
  await expect.poll(listHoldEntries).toEqual([{ category: 'weather_hold', has_end_time: false }]);

  await supervisor.tap('Give the all-clear');
  await expect(supervisor.getByText('Is it safe to go back to work?')).toBeVisible();
  await supervisor.tap('Give the all-clear');
  await technician.tap('Resume T-07');

  await expect.poll(listServiceStatuses).toEqual([{ status: 'in_progress' }]);
  await expect.poll(listHoldEntries).toEqual([{ category: 'weather_hold', has_end_time: true }]);
});
