import type { ChangePage, RecordType, Report, ReportCreate, User } from '../api/generated';
import { createId } from '../domain/createId';
import { toInstant } from '../domain/siteTime';
import { selectAllRecords, selectRecord } from '../redux/records/selectors';
import { selectSession } from '../redux/session/selectors';
import type { ReportInput } from '../sync/commands/reportPlans';
import { calculateRetryDelayMs, MAX_ATTEMPT_COUNT } from '../sync/retryPolicy';
import { getRuntime } from '../sync/runtime';
import { createTestChangePage, createTestReport, createTestUser } from './factories';
import type { FakeApiServer, FakeRequest } from './FakeApiServer';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { flushPromises } from './flushPromises';
import { createTestSession, startTestApp, type TestAppOptions } from './startTestApp';

export function createReportInput(overrides: Partial<ReportInput> = {}): ReportInput {
  const { turbine_id, error_codes, started_at, ended_at, problem, solution } = createTestReport();
  const content = { turbine_id, error_codes, started_at, ended_at, problem, solution };
  return { id: createId(), ...content, status: 'submitted', ...overrides };
}

/** A responder that confirms a report write as it was sent. */
export function confirmReport({ body, path, method }: FakeRequest): Report {
  const fields = body as Partial<Report> & Partial<ReportCreate>;
  const change_number = method === 'POST' ? 10 : 20;
  return createTestReport({ id: path.split('/')[2], ...fields, change_number });
}

/** Drives the runtime without screens. Each method resolves once the app has to wait again. */
export class SyncTestApp {
  private constructor(
    public services: FakeServices,
    readonly server: FakeApiServer,
  ) {}

  static async start(options?: TestAppOptions): Promise<SyncTestApp> {
    const { services, server } = await startTestApp(options);
    return new SyncTestApp(services, server);
  }

  get runtime() {
    return getRuntime(this.services);
  }

  get workspace() {
    return this.runtime.sessions.getWorkspace();
  }

  get commands() {
    return this.workspace.commands;
  }

  get state() {
    return this.runtime.store.getState();
  }

  get session() {
    return selectSession(this.state);
  }

  getRecord<TType extends RecordType>(type: TType, id: string) {
    return selectRecord(this.state, type, id);
  }

  listRecords<TType extends RecordType>(type: TType) {
    return selectAllRecords(this.state, type);
  }

  getItemId(index: number): string {
    return this.state.outbox[index]?.id ?? '';
  }

  /** The requests that the outbox has sent. */
  listWrites(): FakeRequest[] {
    return this.server.requests.filter(request => 'Idempotency-Key' in request.headers);
  }

  /** The fakes use only microtasks, so one macrotask lets the app run until it must wait. */
  waitUntilBlocked(): Promise<void> {
    return flushPromises();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.connectivity.setOnline(isOnline);
    await this.waitUntilBlocked();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.waitUntilBlocked();
    this.services.clock.advanceBy(durationMs);
    await this.waitUntilBlocked();
  }

  /** Passes every backoff delay of one item. */
  async exhaustAttempts(): Promise<void> {
    for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await this.advanceTime(calculateRetryDelayMs(attemptCount));
    }
  }

  /** Makes the server answer every pull with `changes`, and pulls. */
  async pullChanges(changes: Partial<ChangePage>): Promise<void> {
    this.server.respond('GET /sync/changes', () =>
      createTestChangePage({ server_time: toInstant(this.services.clock.now()), ...changes }),
    );
    await this.workspace.engine.synchronizeRecords();
  }

  async signIn(user: User = createTestUser()): Promise<void> {
    const { signIn, verifyTotp } = this.runtime.sessionActions;
    this.server.respond('POST /auth/login', { token: 'password-token', mfa_enrolled: true });
    this.server.respond(
      'POST /auth/2fa/verify',
      createTestSession(user, this.services.clock.now()),
    );
    await signIn(user.email, 'password');
    await verifyTotp('123456');
    await this.waitUntilBlocked();
  }

  /** Kills the app, and launches it `elapsedMs` later with only what it had stored. */
  async restart(elapsedMs = 0): Promise<void> {
    const previous = this.services;
    const services = createFakeServices(this.server.fetch);
    for (const storeName of ['keyValueStore', 'historyStore'] as const) {
      await services[storeName].setMany(Object.fromEntries(previous[storeName].entries));
    }
    services.credentialStore.secret = previous.credentialStore.secret;
    services.biometrics.isUnlockEnabled = previous.biometrics.isUnlockEnabled;
    services.connectivity.setOnline(previous.connectivity.isOnline());
    services.clock.setTime(previous.clock.now() + elapsedMs);
    this.services = services;
    await this.runtime.ready;
    await this.waitUntilBlocked();
  }
}
