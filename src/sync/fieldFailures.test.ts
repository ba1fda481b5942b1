import type { Report, ReportCreate } from '../api/generated';
import { DEFAULT_TIMEOUT_MS } from '../api/sendRequest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../domain/siteTime';
import { selectUnsyncedCount } from '../redux/outbox/selectors';
import {
  createTestReferenceData,
  createTestReport,
  createTestTask,
  createTestUser,
  TEST_DATE,
} from '../testing/factories';
import { createProblemResponse, waitForAbort, type FakeRequest } from '../testing/FakeApiServer';
import { confirmReport, createReportInput, SyncTestApp } from '../testing/SyncTestApp';
import { getCorrectedTime } from './correctedClock';
import { POLL_INTERVAL_MS } from './SyncEngine';
import { HISTORY_LOAD_DELAY_MS } from './Workspace';

/** Stores reports as the server does, but loses the first response. Returns them by ID. */
function loseFirstResponse({ server }: SyncTestApp): Map<string, Report> {
  const reports = new Map<string, Report>();
  const responsesByKey = new Map<string | undefined, Report>();
  const writeReport = (request: FakeRequest) => {
    const key = request.headers['Idempotency-Key'];
    if (responsesByKey.has(key)) {
      return responsesByKey.get(key);
    }
    const report = confirmReport(request);
    if (request.method === 'POST' && reports.has(report.id)) {
      return createProblemResponse({ status: 409, code: 'duplicate_id' });
    }
    reports.set(report.id, report);
    responsesByKey.set(key, report);
    return responsesByKey.size === 1 ? Promise.reject(new Error('response lost')) : report;
  };
  server.respond('POST /reports', writeReport);
  server.respond('PUT /reports/*', writeReport);
  server.respond('GET /reports/*', ({ path }: FakeRequest) =>
    reports.get(path.split('/')[2] ?? ''),
  );
  return reports;
}

test('a lost response and a retry leave one report', async () => {
  const app = await SyncTestApp.start();
  const serverReports = loseFirstResponse(app);

  await app.commands.saveReport(createReportInput());
  await app.exhaustAttempts();

  expect(app.listWrites()).toHaveLength(2);
  expect(app.listRecords('report')).toEqual([...serverReports.values()]);
  expect(app.state.outbox).toEqual([]);
});

test('an edit between a lost response and its retry leaves one report with the edit', async () => {
  const app = await SyncTestApp.start();
  const serverReports = loseFirstResponse(app);
  const draft = createReportInput({ status: 'draft' });
  await app.commands.saveReport(draft);
  await app.waitUntilBlocked();

  await app.commands.saveReport({ ...draft, solution: 'Replaced the fuse' });
  await app.exhaustAttempts();

  expect([...serverReports.values()]).toMatchObject([{ solution: 'Replaced the fuse' }]);
  expect(app.state.outbox).toEqual([]);
});

test('work saved while every request times out syncs once the server answers', async () => {
  const app = await SyncTestApp.start();
  let isLinkDead = true;
  app.services.fetch = (input, init) =>
    isLinkDead
      ? waitForAbort({ signal: init?.signal ?? undefined })
      : app.server.fetch(input, init);
  app.server.respond('POST /reports', confirmReport);
  const input = createReportInput();

  await app.commands.saveReport(input);
  for (let elapsedMs = 0; elapsedMs < 10 * MINUTE_MS; elapsedMs += DEFAULT_TIMEOUT_MS) {
    await app.advanceTime(DEFAULT_TIMEOUT_MS);
  }
  expect(app.state.outbox).toMatchObject([{ status: 'failed', lastError: { cause: 'timeout' } }]);
  isLinkDead = false;
  await app.advanceTime(POLL_INTERVAL_MS);

  expect(app.getRecord('report', input.id)?.reference_number).toBe('RPT-871');
  expect(app.state.outbox).toEqual([]);
});

test.each([
  ['HTML', () => new Response('<html>Sign in to the Wi-Fi</html>')],
  ['its own JSON', () => ({ captive: true })],
  ['no content', () => undefined],
])('a Wi-Fi login page that answers with %s is a network failure', async (_name, respond) => {
  const app = await SyncTestApp.start();
  app.server.respond('POST /reports', respond);

  await app.commands.saveReport(createReportInput());
  await app.waitUntilBlocked();

  expect(app.state.outbox).toMatchObject([
    { status: 'pending', lastError: { kind: 'network', cause: 'unexpected_response' } },
  ]);
});

test('the report of a task that was reassigned during offline work still arrives', async () => {
  const task = createTestTask({ status: 'accepted' });
  const app = await SyncTestApp.start({ records: { task: [task] }, isOnline: false });
  const input = createReportInput({ task_id: task.id });
  await app.commands.transitionTask(task, 'in_progress');
  await app.commands.saveReport(input);
  await app.commands.transitionTask({ ...task, version: 2 }, 'completed');
  app.server.refuse('POST /tasks/*/events', { status: 409, code: 'stale_version' });
  app.server.respond('POST /reports', confirmReport);

  await app.setOnline(true);

  expect(app.getRecord('task', task.id)?.syncState).toBe('conflict');
  expect(app.getRecord('report', input.id)).toMatchObject({ reference_number: 'RPT-871' });
});

describe('a second user on a phone with pending work', () => {
  async function switchToSecondUser(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start({ isOnline: false });
    await app.commands.saveReport(createReportInput());
    await app.workspace.autosaves.write('report/new', { problem: 'Half typed' });
    await app.runtime.sessionActions.signOut();
    const user = createTestUser({ id: 'second-user', email: 'amara@example.com' });
    app.server.respond('GET /reference-data', createTestReferenceData({ user }));
    app.server.respond('POST /reports', confirmReport);
    await app.setOnline(true);
    await app.signIn(user);
    return app;
  }

  test('neither sees nor sends it', async () => {
    const app = await switchToSecondUser();

    expect(selectUnsyncedCount(app.state)).toBe(0);
    expect(app.listRecords('report')).toEqual([]);
    expect(await app.workspace.autosaves.read('report/new')).toBeUndefined();
    expect(app.listWrites()).toEqual([]);
  });

  test('leaves it to be sent with the first user’s next token', async () => {
    const app = await switchToSecondUser();
    await app.runtime.sessionActions.signOut();
    app.server.respond('GET /reference-data', createTestReferenceData());

    await app.signIn();

    expect(app.listWrites()).toMatchObject([
      { headers: { Authorization: `Bearer ${app.session.token}` } },
    ]);
  });
});

test('a phone that reconnects after 14 hours sends everything once, after a sign-in', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  const inputs = [createReportInput(), createReportInput()];
  await Promise.all(inputs.map(input => app.commands.saveReport(input)));
  app.server.respond('POST /reports', confirmReport);

  await app.restart(14 * HOUR_MS);
  await app.setOnline(true);
  expect(app.session.status).toBe('signed_out');
  await app.signIn();

  const sentIds = app.listWrites().map(request => (request.body as ReportCreate).id);
  expect(sentIds).toEqual(inputs.map(input => input.id));
  expect(app.state.outbox).toEqual([]);
});

test('a restart loses nothing of 90 days on storage that refuses values over 2 MB', async () => {
  const reports = Array.from({ length: 450 }, (_, index) =>
    createTestReport({
      problem: 'x'.repeat(8_000),
      updated_at: toInstant(Date.parse(TEST_DATE) - (index % 90) * DAY_MS),
    }),
  );
  const error_codes = Array.from({ length: 5_000 }, (_, index) => ({
    id: String(index),
    model: 'MM92',
    code: `E-${index}`,
    description: 'y'.repeat(500),
  }));
  const app = await SyncTestApp.start({
    records: { report: reports },
    referenceData: { error_codes },
    isOnline: false,
  });

  await app.restart();
  await app.advanceTime(HISTORY_LOAD_DELAY_MS);

  expect(app.listRecords('report')).toHaveLength(450);
  expect(app.state.referenceData.error_codes).toEqual(error_codes);
});

test('a phone whose clock is 20 minutes fast uses the server’s time, also after a restart', async () => {
  const app = await SyncTestApp.start();
  const serverTimeMs = app.services.clock.now() - 20 * MINUTE_MS;
  await app.pullChanges({ server_time: toInstant(serverTimeMs) });
  app.services.appLifecycle.setForeground(false);
  await app.setOnline(false);
  await app.restart();

  await app.commands.saveReport(createReportInput());

  expect(getCorrectedTime(app.runtime)).toBe(serverTimeMs);
  expect(app.state.outbox).toMatchObject([{ occurredAt: toInstant(serverTimeMs) }]);
});
