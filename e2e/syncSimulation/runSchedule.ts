import type { DevAccount } from '../../dev/accounts';
import { selectRecord } from '../../src/redux/records/selectors';
import { selectCurrentUser } from '../../src/redux/session/selectors';
import { POLL_INTERVAL_MS } from '../../src/sync/SyncEngine';
import { ACCOUNTS } from '../support/accounts';
import {
  CONTENTION_STEPS,
  deliverNext,
  dispatchNewTask,
  FAULT_STEPS,
  signIn,
} from './environmentSteps';
import {
  checkCache,
  checkEdits,
  checkOrder,
  checkOutboxes,
  countApplications,
  isListed,
  type Outboxes,
} from './invariants';
import { getOutboxName } from './savedEdits';
import type { Schedule } from './Schedule';
import { SeededRandom } from './SeededRandom';
import { SimulatedPhone, waitUntilBlocked } from './SimulatedPhone';
import type { SimulationServer } from './SimulationServer';
import { USER_STEPS_BY_ROLE } from './userSteps';

const STEP_COUNT_PER_PHONE = 50;
const INITIAL_TASK_COUNT = 2;
const MAX_RECOVERY_DELIVERY_COUNT = 2_000;

const ACCOUNTS_BY_PHONE_NAME: Record<string, DevAccount[]> = {
  phone: [ACCOUNTS.technician],
  'shared tablet': [ACCOUNTS.technician, ACCOUNTS.secondTechnician],
  'supervisor phone': [ACCOUNTS.supervisor],
};

export interface ScheduleOptions {
  seed: number;
  /** Sends every write without its `Idempotency-Key`, to show that the invariants notice. */
  removesIdempotencyKeys?: boolean;
}

async function deliverAllTraffic(schedule: Schedule, phone: SimulatedPhone): Promise<void> {
  await waitUntilBlocked();
  for (let count = 0; !phone.process.network.isIdle; count += 1) {
    if (count === MAX_RECOVERY_DELIVERY_COUNT) {
      throw new Error(`${phone.name} never stops sending requests`);
    }
    await deliverNext(schedule, phone);
  }
}

async function createSchedule(
  backend: SimulationServer,
  options: ScheduleOptions,
): Promise<Schedule> {
  const random = new SeededRandom(options.seed);
  const isUncontended = random.pickBoolean(25);
  const phones = Object.entries(ACCOUNTS_BY_PHONE_NAME)
    .slice(0, isUncontended ? 1 : undefined)
    .map(
      ([name, accounts]) =>
        new SimulatedPhone(name, accounts, options.removesIdempotencyKeys ?? false),
    );
  const site = await backend.createIsolatedSite();
  const schedule = { ...site, random, backend, isUncontended, phones, edits: [], trace: [] };

  for (let count = 0; count < INITIAL_TASK_COUNT; count += 1) {
    await dispatchNewTask(schedule);
  }
  for (const phone of phones) {
    await phone.runtime.ready;
    await phone.runtime.sessions.changeServer(backend.server.url);
    await runStep(schedule, phone);
    await deliverAllTraffic(schedule, phone);
  }
  return schedule;
}

async function runStep(schedule: Schedule, phone: SimulatedPhone): Promise<void> {
  const { random, trace, turbineId, isUncontended } = schedule;
  const account = random.pickElement(phone.accounts);
  if (phone.hasCrashed) {
    trace.push(`${phone.name}: launch after a crash`);
    await phone.restart();
  } else if (!phone.isSignedIn && account) {
    trace.push(`${phone.name}: sign in as ${account.email}`);
    await signIn(schedule, phone, account);
  } else {
    const canWork = selectRecord(phone.state, 'turbine', turbineId) !== undefined;
    const step = random.pickWeighted(
      canWork && random.pickBoolean(45)
        ? USER_STEPS_BY_ROLE[selectCurrentUser(phone.state).role]
        : [...FAULT_STEPS, ...(isUncontended ? [] : CONTENTION_STEPS)],
    );
    trace.push(`${phone.name}: ${step?.name}`);
    await step?.(schedule, phone);
  }
  await waitUntilBlocked();
}

/** The connection returns and the user signs in if they must. They tap neither Retry nor Sync. */
async function recoverPhone(schedule: Schedule, phone: SimulatedPhone, account: DevAccount) {
  schedule.trace.push(`${phone.name}: recover ${account.email}`);
  if (phone.hasCrashed) {
    await phone.restart();
  }
  const { services, writeBudget } = phone.process;
  writeBudget.remainingCount = Infinity;
  services.connectivity.setOnline(false);
  services.connectivity.setOnline(true);
  await deliverAllTraffic(schedule, phone);
  if (!phone.isSignedIn || selectCurrentUser(phone.state).email !== account.email) {
    await signIn(schedule, phone, account);
    await deliverAllTraffic(schedule, phone);
  }
}

/** Runs one random schedule, lets every phone recover, and checks the invariants. */
export async function runSchedule(backend: SimulationServer, options: ScheduleOptions) {
  const schedule = await createSchedule(backend, options);
  const { phones, random, edits } = schedule;
  for (let count = 0; count < STEP_COUNT_PER_PHONE * phones.length; count += 1) {
    const phone = random.pickElement(phones);
    await (phone && runStep(schedule, phone));
  }

  await backend.setSiteAccess(ACCOUNTS.secondTechnician, schedule.siteId, true);
  const signIns = phones.flatMap(phone => phone.accounts.map(account => ({ phone, account })));
  const outboxes: Outboxes = new Map();
  for (const { phone, account } of signIns) {
    await recoverPhone(schedule, phone, account);
    outboxes.set(getOutboxName(phone), phone.state.outbox);
  }

  const appliedEdits = await backend.listAppliedEdits();
  const violations = [
    ...checkEdits(edits, appliedEdits, outboxes),
    ...checkOutboxes(schedule, outboxes),
    ...(schedule.isUncontended ? checkOrder(edits, appliedEdits) : []),
  ];
  for (const phone of phones) {
    phone.process.services.clock.advanceBy(POLL_INTERVAL_MS);
    await deliverAllTraffic(schedule, phone);
    // The restart makes the check read what is stored, not only what is in memory.
    await phone.restart();
    await phone.workspace.cache.loadHistory();
    violations.push(...(await checkCache(schedule, phone)));
  }
  return {
    violations,
    trace: schedule.trace,
    savedCount: edits.length,
    appliedCount: edits.filter(edit => countApplications(edit, appliedEdits) > 0).length,
    refusedCount: edits.filter(edit => isListed(edit, outboxes)).length,
  };
}
