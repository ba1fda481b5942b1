import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { findTurbine } from './support/tasks';

const TURBINE_COUNT = 100;

test('one form plans a service for 100 turbines and notifies each assignee once', async ({
  openPhone,
  server,
}) => {
  const client = server.getClient(ACCOUNTS.supervisor);
  const { site_id, model } = await findTurbine(server, 'T-04');
  const { items: seededTurbines } = await client.call('listTurbines', { limit: TURBINE_COUNT });
  for (let index = seededTurbines.length + 1; index <= TURBINE_COUNT; index += 1) {
    await client.call('createTurbine', {
      turbineCreate: {
        id: randomUUID(),
        site_id,
        model,
        tag: `T-${index}`,
        serial: '',
        status: 'operating',
      },
    });
  }
  const technician = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);

  await supervisor.tap('Team');
  await supervisor.tap('Add');
  await supervisor.tap('Plan a service');
  await supervisor.fill('Title', 'Annual lift inspection');
  await supervisor.tap(/^Turbines/);
  await supervisor.tap('Select all');
  await supervisor.tap('Done');
  await supervisor.tap(/^Assign to/);
  await supervisor.tap(/^North crew/);
  await supervisor.tap('Months');
  await supervisor.fill('Repeat every', '12');
  await expect(supervisor.getByText('Creates 100 tasks now')).toBeVisible();
  await supervisor.tap('Plan service');

  await expect(supervisor.page.getByText('100 tasks created')).toBeVisible();
  await expect(technician.page.getByRole('alert')).toContainText('Service planned · 100 tasks');
  expect(
    await server.query(
      `SELECT count(*)::int AS task_count, count(DISTINCT turbine_id)::int AS turbine_count FROM tasks WHERE title = 'Annual lift inspection'`,
    ),
  ).toEqual([{ task_count: TURBINE_COUNT, turbine_count: TURBINE_COUNT }]);
  const crewMembers = await server.query(
    'SELECT id AS user_id FROM users WHERE crew_id = $1 ORDER BY id',
    [server.getUser(ACCOUNTS.technician).crew_id],
  );
  expect(crewMembers.length).toBeGreaterThan(1);
  expect(
    await server.query(
      `SELECT user_id FROM notifications WHERE body LIKE '%Annual lift inspection%' ORDER BY user_id`,
    ),
  ).toEqual(crewMembers);

  await supervisor.tap('More');
  await supervisor.tap(/^Planning/);
  await expect(
    supervisor.getControl(/Annual lift inspection.*100 turbines.*Every 12 months/),
  ).toBeVisible();
});
