import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createReport } from './support/reports';

test('another site’s turbine has no history results and cannot be opened', async ({
  openPhone,
  server,
}) => {
  const report = await createReport(server);
  const phone = await openPhone(ACCOUNTS.otherSiteTechnician);

  await phone.tap('History');
  await phone.fill('Search history', 'T-04');

  await expect(phone.getByText('No matches')).toBeVisible();
  await phone.tap('Turbine');
  await expect(phone.getControl(/^CB-04 ·/)).toBeVisible();
  await expect(phone.getControl(/^T-04 ·/)).toBeHidden();
  await phone.tap('Dismiss');
  await phone.navigate('TurbineDetail', { turbineId: report.turbine_id });
  await expect(phone.getByText('Turbine not found')).toBeVisible();
  await phone.navigate('ReportDetail', { reportId: report.id });
  await expect(phone.getByText('Report not found')).toBeVisible();
});
