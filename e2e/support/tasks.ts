/** Arranges tasks at Harrow Fell through the API. */
import { randomUUID } from 'node:crypto';

import type { DevAccount } from '../../dev/accounts';
import type { Task, TaskCreate, TaskStatus, Turbine } from '../../src/api/generated';
import { addDays, getSiteDate } from '../../src/domain/siteTime';
import { ACCOUNTS } from './accounts';
import type { TestServer } from './TestServer';

export const SITE_TIMEZONE = 'Europe/London';

export async function findTurbine(server: TestServer, tag: string): Promise<Turbine> {
  const { items } = await server
    .getClient(ACCOUNTS.supervisor)
    .call('listTurbines', { limit: 200 });
  const turbine = items.find(candidate => candidate.tag === tag);
  if (!turbine) {
    throw new Error(`Harrow Fell has no turbine with tag "${tag}"`);
  }
  return turbine;
}

/** By default, the task is on T-04, due today and assigned to `ACCOUNTS.technician`. */
export async function createTask(
  server: TestServer,
  overrides: Partial<TaskCreate> = {},
): Promise<Task> {
  const taskCreate: TaskCreate = {
    id: randomUUID(),
    turbine_id: (await findTurbine(server, 'T-04')).id,
    title: 'Slip ring overheating',
    description: 'Two alarms since midnight. Check the brushes and the cooling fan.',
    priority: 'normal',
    due_date: getSiteDate(Date.now(), SITE_TIMEZONE),
    assignee_id: server.getUser(ACCOUNTS.technician).id,
    ...overrides,
  };
  return server.getClient(ACCOUNTS.supervisor).call('createTask', { taskCreate });
}

/** Moves `task` through each of `statuses` in order, and returns its last version. */
export async function transitionTask(
  server: TestServer,
  task: Task,
  statuses: TaskStatus[],
  { account = ACCOUNTS.technician, note }: { account?: DevAccount; note?: string } = {},
): Promise<Task> {
  let currentTask = task;
  for (const status of statuses) {
    currentTask = await server.getClient(account).call('transitionTask', {
      id: task.id,
      taskTransition: { to_status: status, version: currentTask.version, note },
    });
  }
  return currentTask;
}

export function getTask(server: TestServer, id: string): Promise<Task> {
  return server.getClient(ACCOUNTS.supervisor).call('getTask', { id });
}

/** For empty states. Call it before opening a phone, because it sends no change to one. */
export async function deleteAllTasks(server: TestServer): Promise<void> {
  await server.query('TRUNCATE tasks CASCADE');
}

/** An overdue urgent task with the longest content that a site would use. */
export async function createLongTask(server: TestServer): Promise<Task> {
  const turbine = await server.getClient(ACCOUNTS.supervisor).call('createTurbine', {
    turbineCreate: {
      id: randomUUID(),
      site_id: (await findTurbine(server, 'T-04')).site_id,
      tag: 'Penmanshiel 01',
      model: 'Senvion MM82 Evolution 2050 kW',
      serial: '1000082-93420-NB',
      status: 'maintenance',
    },
  });
  return createTask(server, {
    turbine_id: turbine.id,
    title:
      'Investigate intermittent generator bearing overtemperature after the lubrication system retrofit',
    description:
      'The drive-end bearing passed 95 °C four times this week, always above 1.8 MW.\n\nTake the endoscope, two grease cartridges and the spare PT100. Call the control room before the restart.',
    priority: 'urgent',
    due_date: addDays(getSiteDate(Date.now(), SITE_TIMEZONE), -12),
    error_codes: ['100070', 'GEN_BEARING_TEMP_HI2'],
  });
}
