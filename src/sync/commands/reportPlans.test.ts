import { createTestReport } from '../../testing/factories';
import { createReportInput, SyncTestApp } from '../../testing/SyncTestApp';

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
