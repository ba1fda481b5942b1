import { toApiError } from '../../api/apiError';
import { HOUR_MS, toInstant } from '../../domain/siteTime';
import { createTestNotification, createTestReport, createTestTask } from '../../testing/factories';
import { waitForAbort, type FakeRequest } from '../../testing/FakeApiServer';
import { confirmReport, createReportInput, SyncTestApp } from '../../testing/SyncTestApp';

const listRoutes = (app: SyncTestApp) => app.listWrites().map(request => request.route);

describe('saving', () => {
  test('survives a restart', async () => {
    const app = await SyncTestApp.start({ isOnline: false });
    const input = createReportInput();

    await app.commands.saveReport(input);
    await app.restart();

    expect(app.listRecords('report')).toMatchObject([{ id: input.id, syncState: 'pending' }]);
  });

  test('rejects and queues nothing when storage fails', async () => {
    const app = await SyncTestApp.start();
    app.services.keyValueStore.writeError = new Error('disk full');

    const error = await app.commands.saveReport(createReportInput()).catch(toApiError);

    expect(error).toEqual({ kind: 'storage' });
    expect(app.state.outbox).toEqual([]);
  });

  test('sends the time of the action, not of the request', async () => {
    const app = await SyncTestApp.start({ isOnline: false });
    const occurred_at = toInstant(app.services.clock.now());
    await app.commands.saveReport(createReportInput());

    await app.advanceTime(HOUR_MS);
    await app.setOnline(true);

    expect(app.listWrites()).toMatchObject([{ body: { occurred_at } }]);
  });
});

describe('retries', () => {
  async function startWithServerError(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start();
    app.server.refuse('POST /reports', { status: 503 });
    await app.commands.saveReport(createReportInput());
    return app;
  }

  test('wait for the backoff delay', async () => {
    const app = await startWithServerError();

    await app.advanceTime(1_999);
    expect(app.listWrites()).toHaveLength(1);
    await app.advanceTime(1);
    expect(app.listWrites()).toHaveLength(2);
  });

  test('stop after 5 attempts', async () => {
    const app = await startWithServerError();

    await app.exhaustAttempts();
    await app.advanceTime(HOUR_MS);

    expect(app.listWrites()).toHaveLength(5);
    expect(app.state.outbox).toMatchObject([{ status: 'failed', attempts: 5 }]);
  });

  test('start again after a reconnect', async () => {
    const app = await startWithServerError();
    await app.exhaustAttempts();

    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.state.outbox).toMatchObject([{ status: 'pending', attempts: 1 }]);
  });

  test('repeat the same request after a restart', async () => {
    const app = await startWithServerError();
    await app.waitUntilBlocked();

    await app.restart(HOUR_MS);

    const [first, second] = app
      .listWrites()
      .map(({ headers, body }) => JSON.stringify([headers, body]));
    expect(second).toBe(first);
  });

  test('use no attempt when the phone goes offline during a request', async () => {
    const app = await SyncTestApp.start();
    app.server.respond('POST /reports', waitForAbort);
    await app.commands.saveReport(createReportInput());
    await app.waitUntilBlocked();

    await app.setOnline(false);
    await app.advanceTime(HOUR_MS);

    expect(app.state.outbox).toMatchObject([{ status: 'pending', attempts: 0, wasSent: true }]);
  });

  test('keep an item whose response could not be stored', async () => {
    const app = await SyncTestApp.start();
    app.server.respond('POST /reports', (request: FakeRequest) => {
      app.services.keyValueStore.writeError = new Error('disk full');
      return confirmReport(request);
    });

    await app.commands.saveReport(createReportInput());
    await app.waitUntilBlocked();

    expect(app.state.outbox).toMatchObject([{ status: 'pending' }]);
    expect(app.state.syncStatus.lastError).toEqual({ kind: 'storage' });
  });
});

describe('an error response', () => {
  test.each([
    [422, 'validation_failed', { status: 'refused' }],
    [403, 'forbidden', { status: 'refused' }],
    [408, 'request_timeout', { status: 'pending', attempts: 1 }],
    [401, 'unauthorized', { status: 'pending', attempts: 0 }],
  ])('%i %s leaves the item as %j', async (status, code, expectedItem) => {
    const app = await SyncTestApp.start();
    app.server.refuse('POST /reports', { status, code });

    await app.commands.saveReport(createReportInput());
    await app.waitUntilBlocked();

    expect(app.state.outbox).toMatchObject([expectedItem]);
  });

  test('of 404 completes a delete', async () => {
    const draft = createTestReport({ status: 'draft' });
    const app = await SyncTestApp.start({ records: { report: [draft] } });
    app.server.refuse('DELETE /reports/*', { status: 404 });

    await app.commands.deleteReport(draft.id);
    await app.waitUntilBlocked();

    expect(app.state.outbox).toEqual([]);
  });

  test('to a read receipt is not shown to the user', async () => {
    const notification = createTestNotification();
    const app = await SyncTestApp.start({ records: { notification: [notification] } });
    app.server.refuse('PUT /notifications/*/read', { status: 404 });

    await app.commands.markNotificationRead(notification.id);
    await app.waitUntilBlocked();

    expect(app.state.outbox).toEqual([]);
  });
});

describe('a refused item', () => {
  const task = createTestTask({ status: 'in_progress' });

  async function startWithRefusedReport(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start({ records: { task: [task] } });
    app.server.refuse('POST /reports', { status: 422 });
    await app.commands.saveReport(createReportInput({ task_id: task.id }));
    await app.waitUntilBlocked();
    return app;
  }

  test('does not block an independent item', async () => {
    const app = await startWithRefusedReport();

    await app.commands.transitionTask(task, 'paused');
    await app.waitUntilBlocked();

    expect(listRoutes(app)).toEqual(['POST /reports', `POST /tasks/${task.id}/events`]);
  });

  test('blocks the completion that needs it, until a retry succeeds', async () => {
    const app = await startWithRefusedReport();
    await app.commands.transitionTask(task, 'completed');
    await app.waitUntilBlocked();
    app.server.respond('POST /reports', confirmReport);

    await app.commands.retryItem(app.getItemId(0));
    await app.waitUntilBlocked();

    expect(listRoutes(app)).toEqual([
      'POST /reports',
      'POST /reports',
      `POST /tasks/${task.id}/events`,
    ]);
  });

  test('is not sent again after a reconnect', async () => {
    const app = await startWithRefusedReport();

    await app.restart();

    expect(listRoutes(app)).toEqual(['POST /reports']);
  });
});

describe('a replayed response', () => {
  test('does not overwrite a newer record', async () => {
    const app = await SyncTestApp.start();
    const input = createReportInput();
    await app.commands.saveReport(input);
    const newerReport = createTestReport({ id: input.id, solution: 'Newer', change_number: 99 });
    await app.pullChanges({ reports: [newerReport] });
    app.server.respond('POST /reports', confirmReport);

    await app.exhaustAttempts();

    expect(app.listRecords('report')).toEqual([newerReport]);
  });

  test('does not restore a draft that another phone has deleted', async () => {
    const app = await SyncTestApp.start();
    await app.commands.saveReport(createReportInput({ status: 'draft' }));
    await app.waitUntilBlocked();
    app.server.respond('POST /reports', confirmReport);
    app.server.refuse('GET /reports/*', { status: 404 });

    await app.exhaustAttempts();

    expect(app.listRecords('report')).toEqual([]);
  });
});
