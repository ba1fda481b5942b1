import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createReport } from './support/reports';

test('an amendment returns a report to the queue, and a review removes it', async ({
  openPhone,
  server,
}) => {
  const report = await createReport(server, { problem: 'Hub hatch rattles' });
  const queueRow = /Hub hatch rattles.*Callum Murray/;
  const technician = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);

  await supervisor.tap(/^To review: [1-9]/);
  await supervisor.tap(queueRow);
  await supervisor.tap('Ask for changes');
  await supervisor.fill('What needs changing?', 'Which latch was it?');
  await supervisor.tap('Send request');
  await supervisor.tap('Back');
  await expect(supervisor.getByText(/^\d+ waiting$/)).toBeVisible();
  await expect(supervisor.getControl(queueRow)).toBeHidden();

  await technician.tap(/Changes requested.*Which latch was it/);
  await technician.tap('Amend report');
  await technician.fill('Solution applied', 'Replaced the upper latch');
  await technician.tap('Save amendment');

  await expect(supervisor.getControl(queueRow)).toContainText('Revision 2');
  await supervisor.tap(queueRow);
  await supervisor.tap('Mark reviewed');
  await expect(supervisor.getByText(/^\d+ waiting$/)).toBeVisible();
  await expect(supervisor.getControl(queueRow)).toBeHidden();
  await expect
    .poll(() => server.getClient(ACCOUNTS.supervisor).call('getReport', { id: report.id }))
    .toMatchObject({ status: 'submitted', revision: 2, review: { decision: 'reviewed' } });
});
