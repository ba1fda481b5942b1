/** What happens to a phone and to the server, whatever the user intends. */
import { randomUUID } from 'node:crypto';

import type { DevAccount } from '../../dev/accounts';
import { HOUR_MS } from '../../src/domain/siteTime';
import { isFinalStatus } from '../../src/domain/taskTransitions';
import { ACCOUNTS } from '../support/accounts';
import type { Schedule, Step } from './Schedule';
import type { NetworkFault } from './SimulatedNetwork';
import { waitUntilBlocked, type SimulatedPhone } from './SimulatedPhone';
import { buildTaskFields, pickAssigneeId } from './userSteps';

const FAULTS: NetworkFault[] = [
  'dropped request',
  'lost response',
  'server error',
  'gateway error after commit',
  'login page',
];

export async function signIn(schedule: Schedule, phone: SimulatedPhone, account: DevAccount) {
  const session = await schedule.backend.getSession(phone.name, account);
  await phone.run(phone.runtime.sessions.startSession(session));
}

export async function deliverNext(
  { trace }: Schedule,
  phone: SimulatedPhone,
  fault?: NetworkFault,
) {
  const line = await phone.process.network.deliverNext(fault);
  trace.push(...(line ? [`  ${line}`] : []));
  await waitUntilBlocked();
}

export function dispatchNewTask(schedule: Schedule): Promise<unknown> {
  const fields = buildTaskFields(schedule, 'Dispatched task');
  return schedule.backend.dispatcher.send('createTask', {
    taskCreate: { ...fields, id: randomUUID(), assignee_id: pickAssigneeId(schedule) },
  });
}

const deliverTraffic: Step = async (schedule, phone) => {
  const { random } = schedule;
  for (let count = 1 + random.pickInteger(10); count > 0; count -= 1) {
    await deliverNext(
      schedule,
      phone,
      random.pickBoolean(25) ? random.pickElement(FAULTS) : undefined,
    );
  }
};

/** Long enough for an item to use all of its attempts. */
const simulateOutage: Step = async (schedule, phone) => {
  for (let attemptCount = 0; attemptCount < 7; attemptCount += 1) {
    await deliverNext(schedule, phone, schedule.random.pickElement(FAULTS));
    await deliverNext(schedule, phone, schedule.random.pickElement(FAULTS));
    phone.process.services.clock.advanceBy(16_000);
    await waitUntilBlocked();
  }
};

/** Passes a backoff delay, a request timeout or a poll interval. */
const advanceClock: Step = ({ random }, phone) =>
  phone.process.services.clock.advanceBy(random.pickElement([2_000, 5_000, 31_000, 61_000]) ?? 0);

const changeConnectivity: Step = ({ random }, phone) =>
  phone.process.services.connectivity.setOnline(random.pickBoolean(70));

const receiveSignal: Step = ({ siteId }, phone) =>
  phone.process.services.webSocketClient.emit({
    type: 'message',
    data: JSON.stringify({ type: 'site_changed', site_id: siteId }),
  });

const restartApp: Step = (_schedule, phone) => phone.restart();

const crashBetweenWrites: Step = ({ random }, phone) =>
  (phone.process.writeBudget.remainingCount = random.pickInteger(6));

const expireSession: Step = (_schedule, phone) => {
  const { clock } = phone.process.services;
  clock.setTime(clock.now() + 13 * HOUR_MS);
  clock.advanceBy(60_000);
};

const revokeSession: Step = ({ backend }, phone) =>
  backend.revokeSession(phone.state.session.token ?? '');

const signOut: Step = (_schedule, phone) => phone.run(phone.runtime.sessionActions.signOut());

/** The server may refuse an assignment, because the assignee can have lost the site. */
const editAsDispatcher: Step = async schedule => {
  const { dispatcher } = schedule.backend;
  const { items } = await dispatcher.call('listTasks', { siteId: schedule.siteId });
  const task = schedule.random.pickElement(items.filter(({ status }) => !isFinalStatus(status)));
  if (!task) {
    return dispatchNewTask(schedule);
  }
  const { id, version } = task;
  return schedule.random.pickBoolean()
    ? dispatcher.call('updateTask', {
        id,
        taskUpdate: { ...buildTaskFields(schedule, 'Edited task'), version },
      })
    : dispatcher.send('assignTask', {
        id,
        taskAssignment: { assignee_id: pickAssigneeId(schedule), version },
      });
};

const changeSiteAccess: Step = ({ backend, random, siteId }) =>
  backend.setSiteAccess(ACCOUNTS.secondTechnician, siteId, random.pickBoolean());

/** Each step with its weight. None of them justifies a refusal. */
export const FAULT_STEPS: [number, Step][] = [
  [90, deliverTraffic],
  [24, advanceClock],
  [12, receiveSignal],
  [12, changeConnectivity],
  [4, simulateOutage],
  [5, restartApp],
  [5, crashBetweenWrites],
  [1, expireSession],
  [1, revokeSession],
  [1, signOut],
];

export const CONTENTION_STEPS: [number, Step][] = [
  [7, editAsDispatcher],
  [1, changeSiteAccess],
];
