import type { Signal, Tombstone } from '../../api/generated';
import {
  createTestChangePage,
  createTestNotification,
  createTestReferenceData,
  createTestReport,
  createTestTask,
  createTestUser,
  TEST_SITE_ID,
} from '../../testing/factories';
import { createProblemResponse, type FakeRequest } from '../../testing/FakeApiServer';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { createReportInput, SyncTestApp } from '../../testing/SyncTestApp';
import { POLL_INTERVAL_MS } from '../SyncEngine';

const listCursors = ({ server }: SyncTestApp) =>
  server.listRequests('GET /sync/changes').map(request => request.params.cursor);

function emitSignal({ services }: SyncTestApp, signal: Signal): void {
  services.webSocketClient.emit({ type: 'message', data: JSON.stringify(signal) });
}

test.each<[string, (app: SyncTestApp) => unknown]>([
  ['the poll', app => app.advanceTime(POLL_INTERVAL_MS)],
  ['a change signal', app => emitSignal(app, { type: 'site_changed', site_id: TEST_SITE_ID })],
  ['a new WebSocket connection', app => emitSignal(app, { type: 'ready' })],
  ['a return to the app', app => [false, true].map(app.services.appLifecycle.setForeground)],
  ['a reconnect', app => [false, true].map(app.services.connectivity.setOnline)],
  ['a background refresh', app => app.services.appLifecycle.runBackgroundRefresh()],
])('%s pulls from the stored cursor', async (_name, triggerPull) => {
  const app = await SyncTestApp.start();

  await triggerPull(app);
  await app.waitUntilBlocked();

  expect(listCursors(app)).toEqual(['1']);
});

test('follows the cursor until the last page', async () => {
  const app = await SyncTestApp.start();
  app.server.respond('GET /sync/changes', ({ params }: FakeRequest) => {
    const position = Number(params.cursor) + 1;
    const page = { cursor: String(position), has_more: position < 4, tasks: [createTestTask()] };
    return createTestChangePage(page);
  });

  await app.workspace.engine.synchronizeRecords();

  expect(listCursors(app)).toEqual(['1', '2', '3']);
  expect(app.listRecords('task')).toHaveLength(3);
});

test('keeps the old cursor when a page cannot be stored', async () => {
  const app = await SyncTestApp.start();
  const report = createTestReport({ updated_at: '2026-02-01T08:00:00Z' });
  app.services.historyStore.writeError = new Error('disk full');

  await app.pullChanges({ reports: [report], cursor: '2' });
  await app.restart();

  expect(listCursors(app)).toEqual(['1', '1']);
  expect(app.listRecords('report')).toEqual([report]);
});

test('a tombstone removes its record from storage', async () => {
  const draft = createTestReport({ status: 'draft' });
  const app = await SyncTestApp.start({ records: { report: [draft] } });
  const tombstone: Tombstone = { ...draft, record_type: 'report', change_number: 2 };

  await app.pullChanges({ tombstones: [tombstone] });
  await app.setOnline(false);
  await app.restart();

  expect(app.listRecords('report')).toEqual([]);
});

test('a 410 replaces the site’s records, even with lower change numbers', async () => {
  const task = createTestTask({ change_number: 50 });
  const restoredTask = { ...task, title: 'As in the backup', change_number: 3 };
  const app = await SyncTestApp.start({ records: { task: [task, createTestTask()] } });
  app.server.respond('GET /sync/changes', ({ params }: FakeRequest) =>
    params.cursor
      ? createProblemResponse({ status: 410, code: 'cursor_expired' })
      : createTestChangePage({ tasks: [restoredTask] }),
  );

  await app.workspace.engine.synchronizeRecords();

  expect(app.listRecords('task')).toEqual([restoredTask]);
});

test('keeps the reference data when the server answers 304 to its ETag', async () => {
  const app = await SyncTestApp.start();
  const referenceData = createTestReferenceData({ templates: [] });
  app.server.respond('GET /reference-data', ({ headers }: FakeRequest) =>
    headers['If-None-Match']
      ? new Response(null, { status: 304 })
      : new Response(JSON.stringify(referenceData), { headers: { ETag: '"v2"' } }),
  );
  await app.workspace.engine.synchronizeRecords();

  await app.restart();

  expect(app.server.listRequests('GET /reference-data').at(-1)?.headers['If-None-Match']).toBe(
    '"v2"',
  );
  expect(app.state.referenceData).toEqual(referenceData);
  expect(app.state.syncStatus.lastError).toBeUndefined();
});

describe('losing access to a site', () => {
  async function loseSite(): Promise<SyncTestApp> {
    const oldReport = createTestReport({ updated_at: '2026-02-01T08:00:00Z' });
    const app = await SyncTestApp.start({ records: { report: [oldReport, createTestReport()] } });
    await app.commands.saveReport(createReportInput());
    const user = createTestUser({ site_ids: ['other-site'] });
    app.server.respond(
      'GET /reference-data',
      createTestReferenceData({ user, sites: [], people: [] }),
    );
    await app.restart();
    return app;
  }

  test('removes its records and cursor from storage', async () => {
    const app = await loseSite();

    const { keyValueStore, historyStore } = app.services;
    const cacheEntries = [...keyValueStore.entries, ...historyStore.entries].filter(([key]) =>
      key.startsWith('cache/'),
    );
    expect(JSON.stringify(cacheEntries)).not.toContain(TEST_SITE_ID);
    expect(app.listRecords('report')).toEqual([]);
  });

  test('keeps unsynced work and its labels', async () => {
    const app = await loseSite();

    expect(app.state.outbox).toMatchObject([{ label: { turbineTag: 'T-07' } }]);
  });
});

test('fetches an evicted task that a new draft links to', async () => {
  const oldTask = createTestTask({ status: 'completed', updated_at: '2025-01-01T08:00:00Z' });
  const app = await SyncTestApp.start();
  app.server.respond(`GET /tasks/${oldTask.id}`, oldTask);

  await app.pullChanges({ reports: [createTestReport({ status: 'draft', task_id: oldTask.id })] });
  await app.workspace.cache.evictOldRecords();

  expect(app.listRecords('task')).toEqual([oldTask]);
});

test('announces a missed notification, but none from the first download', async () => {
  const services = createFakeServices();
  const handleMessage = jest.fn();
  services.pushChannel.onMessage(handleMessage);
  const records = { notification: [createTestNotification()] };
  const app = await SyncTestApp.start({ services, records });
  const missedNotification = createTestNotification();

  await app.pullChanges({ notifications: [missedNotification] });

  expect(handleMessage.mock.calls).toEqual([[missedNotification]]);
});
