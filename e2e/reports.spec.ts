import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { chooseTurbine, createReport, moveEndBeforeStart } from './support/reports';
import type { TestServer } from './support/TestServer';

const PROBLEM = 'Hub hatch rattles in gusts';

async function fillNewReport(phone: Phone): Promise<void> {
  await phone.navigate('ReportEditor');
  await chooseTurbine(phone, 'T-04');
  await phone.fill('Error codes', 'e-104');
  await phone.fill('Problem', PROBLEM);
  await phone.fill('Solution applied', 'Replaced the latch');
}

function listStoredReports(server: TestServer) {
  return server.query('SELECT error_codes, status FROM reports WHERE problem = $1', [PROBLEM]);
}

test('an end before the start is shown at its field and nothing is saved', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await fillNewReport(phone);
  await moveEndBeforeStart(phone);

  await phone.tap('Submit report');

  await expect(phone.getControl(/^End: /).locator('..')).toContainText('End is before start');
  await phone.tap('Close');
  await expect(phone.getControl('History')).toBeVisible();
  await expect(phone.getControl(/to sync|not sent/)).toBeHidden();
  expect(await listStoredReports(server)).toEqual([]);
});

test('a report survives an app kill, and shows "e-104" as "E-104" once submitted', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await fillNewReport(phone);
  await expect(phone.getByText('Autosaved')).toBeVisible();

  await phone.restart();
  await phone.tap('More');
  await phone.tap(/^Drafts/);
  await phone.tap(new RegExp(PROBLEM));
  await phone.tap('Submit report');
  await phone.tap('Back');
  await phone.tap('History');
  await phone.tap(new RegExp(PROBLEM));

  await expect(phone.getByText('E-104')).toBeVisible();
  await expect
    .poll(() => listStoredReports(server))
    .toEqual([{ error_codes: ['E-104'], status: 'submitted' }]);
});

test('a report and a day log entry written offline reach the server', async ({
  openPhone,
  server,
}) => {
  const note = 'Waited for the crane';
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.page.getByRole('tab', { name: 'Day log' }).click();
  await expect(phone.getByText('Entries')).toBeVisible();
  await phone.setOnline(false);
  await fillNewReport(phone);
  await phone.tap('Submit report');
  await phone.tap('Add entry');
  await expect(phone.getField('Note')).toBeFocused();
  await phone.page.keyboard.insertText(note);
  await phone.tap('Standby');
  await phone.tap('Save entry');
  await expect(phone.getByText('2 to sync')).toBeVisible();

  await phone.setOnline(true);

  await expect(phone.getByText(/^\d+ (to sync|not sent)$/)).toBeHidden();
  expect(await listStoredReports(server)).toHaveLength(1);
  expect(
    await server.query('SELECT category FROM day_log_entries WHERE note = $1', [note]),
  ).toEqual([{ category: 'standby' }]);
});

test('an amendment is revision 2 in History, and revision 1 stays viewable', async ({
  openPhone,
  server,
}) => {
  const report = await createReport(server, { problem: PROBLEM });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap('History');
  await phone.fill('Search history', 'hub hatch ratles');
  await phone.tap(new RegExp(PROBLEM));

  await phone.tap('Amend report');
  await phone.fill('Solution applied', 'Replaced the latch');
  await phone.tap('Save amendment');

  await expect
    .poll(() => server.getClient(ACCOUNTS.supervisor).call('getReport', { id: report.id }))
    .toMatchObject({ revision: 2, solution: 'Replaced the latch' });
  await phone.tap('Back');
  await phone.tap(new RegExp(`${PROBLEM}.*Revision 2`));
  await phone.tap(/^Revision 1/);
  await expect(phone.getByText(report.solution)).toBeVisible();
});
