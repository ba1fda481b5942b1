/** Arranges tasks at Harrow Fell through the API. */
import { randomUUID } from 'node:crypto';

import type { DevAccount } from '../../dev/accounts';
import type { Task, TaskCreate, TaskStatus, Turbine } from '../../src/api/generated';
import { getSiteDate } from '../../src/domain/siteTime';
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
