import { HOUR_MS, MINUTE_MS } from '../../domain/siteTime';
import {
  createTestReferenceData,
  createTestReport,
  createTestTask,
  createTestUser,
  TEST_USER_ID,
} from '../../testing/factories';
import { createReportInput, SyncTestApp } from '../../testing/SyncTestApp';
import { HISTORY_LOAD_DELAY_MS } from '../Workspace';

const task = createTestTask();
const records = {
  task: [task],
  report: [createTestReport({ updated_at: '2026-02-01T08:00:00Z' })],
};

function listCacheKeys({ services }: SyncTestApp): string[] {
  const keys = [...services.keyValueStore.entries.keys(), ...services.historyStore.entries.keys()];
  return keys.filter(key => key.startsWith('cache/'));
}

async function setClockBack(app: SyncTestApp, durationMs: number): Promise<void> {
  const { clock, appLifecycle } = app.services;
  appLifecycle.setForeground(false);
  clock.setTime(clock.now() - durationMs);
  appLifecycle.setForeground(true);
  await app.waitUntilBlocked();
}

test('reopens without a connection within 12 hours', async () => {
  const app = await SyncTestApp.start({ records, isOnline: false });

  await app.restart(12 * HOUR_MS - 1);

  expect(app.session.status).toBe('signed_in');
  expect(app.listRecords('task')).toEqual([task]);
});

test('tolerates a clock set back by an hour', async () => {
  const app = await SyncTestApp.start({ isOnline: false });

  await setClockBack(app, HOUR_MS);

  expect(app.session.status).toBe('signed_in');
});

describe.each<[string, string | undefined, (app: SyncTestApp) => unknown]>([
  ['12 hours with the app open', 'expired', app => app.advanceTime(12 * HOUR_MS)],
  ['12 hours with the app closed', 'expired', app => app.restart(12 * HOUR_MS)],
  ['a clock set back with the app open', 'clock_changed', app => setClockBack(app, HOUR_MS + 1)],
  ['a clock set back with the app closed', 'clock_changed', app => app.restart(-HOUR_MS - 1)],
  [
    'a clock set back in two small steps',
    'clock_changed',
    app => setClockBack(app, 40 * MINUTE_MS).then(() => app.restart(-40 * MINUTE_MS)),
  ],
  [
    'a revocation',
    'revoked',
    app => app.services.webSocketClient.emit({ type: 'close', code: 4401 }),
  ],
  ['a sign-out', undefined, app => app.runtime.sessionActions.signOut()],
])('%s', (_name, expectedEndReason, endSession) => {
  test('ends the session, deletes its token and stops notifications', async () => {
    const app = await SyncTestApp.start({ isOnline: false });

    await endSession(app);
    await app.waitUntilBlocked();

    expect(app.session).toMatchObject({ status: 'signed_out', endReason: expectedEndReason });
    expect(app.services.credentialStore.secret).toBeNull();
    expect(app.services.pushChannel.isRegistered).toBe(false);
  });

  test('keeps the outbox and autosaved input for the same user', async () => {
    const app = await SyncTestApp.start({ isOnline: false });
    await app.commands.saveReport(createReportInput());
    await app.workspace.autosaves.write('report/new', 'Half typed');

    await endSession(app);
    await app.restart();
    await app.signIn();

    expect(app.state.outbox).toHaveLength(1);
    expect(await app.workspace.autosaves.read('report/new')).toBe('Half typed');
  });
});

describe('sign-out', () => {
  test('clears the cache', async () => {
    const app = await SyncTestApp.start({ records });

    await app.runtime.sessionActions.signOut();

    expect(listCacheKeys(app)).toEqual([]);
    expect(app.listRecords('task')).toEqual([]);
  });

  test('ends the server’s session and closes the WebSocket', async () => {
    const app = await SyncTestApp.start();
    const headers = { Authorization: `Bearer ${app.session.token}` };

    await app.runtime.sessionActions.signOut();

    expect(app.server.requests).toMatchObject([{ route: 'POST /auth/logout', headers }]);
    expect(app.services.webSocketClient.url).toBeNull();
  });
});

test('a second user’s sign-in deletes the cache that an expired session left', async () => {
  const app = await SyncTestApp.start({ records });
  await app.restart(13 * HOUR_MS);
  const user = createTestUser({ id: 'second-user' });
  app.server.respond('GET /reference-data', createTestReferenceData({ user }));

  await app.signIn(user);
  await app.advanceTime(HISTORY_LOAD_DELAY_MS);

  expect(listCacheKeys(app).filter(key => key.includes(TEST_USER_ID))).toEqual([]);
});

describe('"Sign in again"', () => {
  test('keeps the session after a wrong password', async () => {
    const app = await SyncTestApp.start();
    const { beginReauthentication, signIn, cancelSignIn } = app.runtime.sessionActions;
    app.server.refuse('POST /auth/login', { status: 401, code: 'invalid_credentials' });

    beginReauthentication();
    await expect(signIn('callum@example.com', 'wrong')).rejects.toThrow('invalid_credentials');
    cancelSignIn();

    expect(app.session.status).toBe('signed_in');
  });

  test('starts a new 12 hours', async () => {
    const app = await SyncTestApp.start();
    await app.restart(11 * HOUR_MS);

    await app.signIn();
    await app.restart(11 * HOUR_MS);

    expect(app.session.status).toBe('signed_in');
  });

  test('is not undone by a late 401 for the old token', async () => {
    const app = await SyncTestApp.start();
    const oldToken = app.session.token ?? '';
    await app.signIn();

    app.runtime.connection.handleUnauthorized(oldToken);

    expect(app.session.status).toBe('signed_in');
  });
});

test('the password step alone reaches no data and is not stored', async () => {
  const app = await SyncTestApp.start({ isSignedIn: false });
  app.server.respond('GET /healthz', { service: 'uptower' });
  app.server.respond('POST /auth/login', { token: 'password-token', mfa_enrolled: false });
  await app.runtime.sessionActions.setServerUrl('https://uptower.test');

  await app.runtime.sessionActions.signIn('callum@example.com', 'password');
  expect(app.session.status).toBe('needs_enrolment');
  await app.restart();

  expect(app.session.status).toBe('signed_out');
  expect(app.server.requests.map(request => request.path)).toEqual(['/healthz', '/auth/login']);
});

describe('the server address', () => {
  test('is refused when something other than Uptower answers', async () => {
    const app = await SyncTestApp.start({ isSignedIn: false });
    app.server.respond('GET /healthz', { status: 'ok' });

    const change = app.runtime.sessionActions.setServerUrl('https://other.test');

    await expect(change).rejects.toThrow('unexpected_response');
    expect(app.session.status).toBe('needs_server');
  });

  test('separates one server’s outbox from another’s', async () => {
    const app = await SyncTestApp.start({ isOnline: false });
    await app.commands.saveReport(createReportInput());
    app.server.respond('GET /healthz', { service: 'uptower' });

    await app.runtime.sessionActions.setServerUrl('https://other.test');
    await app.signIn();

    expect(app.state.outbox).toEqual([]);
  });
});
