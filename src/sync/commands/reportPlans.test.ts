import { createTestReport } from '../../testing/factories';
import { confirmReport, createReportInput, SyncTestApp } from '../../testing/SyncTestApp';

test('a draft save replaces the never-attempted one', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  const draft = createReportInput({ status: 'draft' });
  await app.commands.saveReport(draft);

  await app.commands.saveReport({ ...draft, solution: 'Second' });
  await app.restart();

  expect(app.state.outbox).toMatchObject([
    { operation: 'createReport', payload: { solution: 'Second' } },
  ]);
});

test('an offline amendment shows as revision 2 and keeps revision 1', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  const input = createReportInput({ solution: 'First' });
  await app.commands.saveReport(input);

  await app.commands.saveReport({ ...input, revision: 1, solution: 'Second' });

  expect(app.getRecord('report', input.id)).toMatchObject({
    revision: 2,
    solution: 'Second',
    revisions: [{ revision: 1, snapshot: { solution: 'First' } }],
  });
});

test('a second tap on Submit queues nothing', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  const input = createReportInput();

  await Promise.all([app.commands.saveReport(input), app.commands.saveReport(input)]);

  expect(app.state.outbox).toHaveLength(1);
});

test('a correction replaces the refused item at its queue index, under a new key', async () => {
  const app = await SyncTestApp.start();
  app.server.refuse('POST /reports', { status: 422 });
  const input = createReportInput();
  await app.commands.saveReport(input);
  await app.waitUntilBlocked();
  await app.setOnline(false);
  await app.commands.saveReport(createReportInput({ solution: 'Another report' }));
  const refusedKey = app.getItemId(0);

  await app.commands.saveReport({ ...input, revision: 1, solution: 'Corrected' });

  expect(app.state.outbox).toMatchObject([
    { operation: 'createReport', status: 'pending', payload: { solution: 'Corrected' } },
    { payload: { solution: 'Another report' } },
  ]);
  expect(app.getItemId(0)).not.toBe(refusedKey);
});

describe('after a stale revision', () => {
  const report = createTestReport();
  const amendment = createReportInput({ id: report.id, revision: 1, solution: 'Mine' });

  async function startWithStaleAmendment(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start({ records: { report: [report] } });
    app.server.refuse('PUT /reports/*', { status: 409, code: 'stale_revision' });
    await app.commands.saveReport(amendment);
    await app.pullChanges({ reports: [{ ...report, revision: 3, change_number: 5 }] });
    await app.setOnline(false);
    return app;
  }

  test('the author’s text is kept', async () => {
    const app = await startWithStaleAmendment();

    expect(app.getRecord('report', report.id)).toMatchObject({
      solution: 'Mine',
      syncState: 'failed',
    });
  });

  test('saving again builds on the server’s revision', async () => {
    const app = await startWithStaleAmendment();

    await app.commands.saveReport({ ...amendment, revision: 2 });

    expect(app.state.outbox).toMatchObject([{ status: 'pending', payload: { revision: 3 } }]);
  });
});

test('deleting a draft that was never sent leaves nothing to send', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  const draft = createReportInput({ status: 'draft' });
  await app.commands.saveReport(draft);

  await app.commands.deleteReport(draft.id);

  expect(app.state.outbox).toEqual([]);
});

test('deleting a draft that the server may have queues a delete behind its create', async () => {
  const app = await SyncTestApp.start();
  const draft = createReportInput({ status: 'draft' });
  await app.commands.saveReport(draft);
  await app.waitUntilBlocked();

  await app.commands.deleteReport(draft.id);

  expect(app.state.outbox.map(item => item.operation)).toEqual(['createReport', 'deleteReport']);
  expect(app.listRecords('report')).toEqual([]);
});

describe('saving a report that ran out of attempts', () => {
  const input = createReportInput();

  async function startWithFailedSubmission(): Promise<SyncTestApp> {
    const app = await SyncTestApp.start();
    await app.commands.saveReport(input);
    await app.exhaustAttempts();
    app.server.respond('* /reports*', confirmReport);
    app.server.requests.length = 0;
    return app;
  }

  test('sends it again, without an amendment, when nothing changed', async () => {
    const app = await startWithFailedSubmission();

    await app.commands.saveReport({ ...input, revision: 1 });
    await app.waitUntilBlocked();

    expect(app.listWrites()).toMatchObject([{ method: 'POST' }]);
  });

  test('sends it again before the change', async () => {
    const app = await startWithFailedSubmission();

    await app.commands.saveReport({ ...input, revision: 1, solution: 'Second' });
    await app.waitUntilBlocked();

    expect(app.listWrites()).toMatchObject([{ method: 'POST' }, { body: { solution: 'Second' } }]);
  });
});

test('a correction drops the link to a task that the server does not have', async () => {
  const app = await SyncTestApp.start();
  app.server.refuse('POST /reports', {
    status: 422,
    errors: [{ field: 'task_id', code: 'unavailable' }],
  });
  const input = createReportInput({ task_id: 'lost-in-restore' });
  await app.commands.saveReport(input);
  await app.waitUntilBlocked();

  await app.commands.saveReport(input);
  await app.waitUntilBlocked();

  expect(app.listWrites()[1]?.body).not.toHaveProperty('task_id');
});

test('an amendment replaces the refused deletion that would block it', async () => {
  const report = createTestReport();
  const app = await SyncTestApp.start({ records: { report: [report] } });
  app.server.refuse('DELETE /reports/*', { status: 409, code: 'already_submitted' });
  await app.commands.deleteReport(report.id);
  await app.waitUntilBlocked();

  await app.commands.saveReport({ ...report, solution: 'Second' });

  expect(app.state.outbox).toMatchObject([{ operation: 'updateReport', status: 'pending' }]);
});
