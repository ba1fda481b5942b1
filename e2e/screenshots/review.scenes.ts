import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';
import { deleteAllTasks } from '../support/tasks';

test('the queue and its actions', async ({ openPhone, capture, server }) => {
  const report = await createReport(server);
  await server.query(
    `UPDATE inspections SET review = NULL WHERE submitted_at > now() - interval '30 days'`,
  );
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap(/^To review: [1-9]/);
  await capture(phone, 'queue');

  await phone.navigate('ReportDetail', { reportId: report.id });
  await capture(phone, 'report');
  await phone.tap('Ask for changes');
  await capture(phone, 'ask-for-changes');
  await phone.tap('Dismiss');
  await phone.tap('Back');

  await phone.tap('Inspections');
  await phone.getControl(/INS-/).first().click();
  await capture(phone, 'inspection');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.setOnline(false);
  await phone.navigate('ReportDetail', { reportId: report.id });
  await phone.tap('Mark reviewed');
  await capture(phone, 'reviewed-offline');
  await phone.navigate('ReviewQueue');
  await capture(phone, 'queue-offline');
});

test('empty and denied', async ({ openPhone, capture, server }) => {
  await deleteAllTasks(server);
  const supervisor = await openPhone(ACCOUNTS.supervisor);
  // TRUNCATE fires no row trigger, so the server's search table still lists the deleted records.
  await supervisor.stubRequests('/history');
  await supervisor.tap('To review: 0');
  await expect(supervisor.getByText('All caught up')).toBeVisible();
  await capture(supervisor, 'empty');

  const technician = await openPhone(ACCOUNTS.technician);
  await technician.navigate('ReviewQueue');
  await capture(technician, 'denied');
});
