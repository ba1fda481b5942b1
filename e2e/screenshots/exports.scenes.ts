import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createReport } from '../support/reports';

test('exports', async ({ openPhone, server, capture }) => {
  const report = await createReport(server);
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);

  await phone.tap('History');
  await phone.tap('Export history');
  await capture(phone, 'history');
  await phone.tap('Dismiss');

  await phone.navigate('ReportDetail', { reportId: report.id });
  await phone.delayRequests(`/reports/${report.id}/pdf`);
  await phone.tap('Share PDF');
  await capture(phone, 'preparing-pdf');

  await phone.navigate('HoursExport');
  await phone.tap(/^Site/);
  await phone.tap('Harrow Fell');
  await expect(phone.getByText('Travel')).toBeVisible();
  await capture(phone, 'hours', { fullHeight: true });
  await phone.setOnline(false);
  await phone.tap('Last month');
  await capture(phone, 'hours-offline');
});
