import { DAY_MS } from '../../domain/siteTime';
import { createTestDayLogEntry, TEST_DATE } from '../../testing/factories';
import { SyncTestApp } from '../../testing/SyncTestApp';

test('an edit that is corrected the next day keeps the time of the refused one', async () => {
  const entry = createTestDayLogEntry();
  const app = await SyncTestApp.start({ records: { day_log: [entry] } });
  app.server.refuse('PUT /day-logs/*', { status: 422 });
  await app.commands.saveDayLogEntry({ ...entry, note: 'Refused' });
  await app.pullChanges({});
  await app.restart(DAY_MS);
  await app.signIn();

  await app.commands.saveDayLogEntry({ ...entry, note: 'Corrected' });

  expect(app.state.outbox).toMatchObject([
    { occurredAt: `${TEST_DATE}T09:00:00.000Z`, payload: { note: 'Corrected' } },
  ]);
});
