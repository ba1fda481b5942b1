import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseTurbine } from '../support/reports';

test('history', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.tap('History');
  await expect(phone.getControl(/^T-\d/).first()).toBeVisible();
  await capture(phone, 'list');

  await phone.tap('Dates');
  await capture(phone, 'dates');
  await phone.tap('Last 12 months');
  await phone.tap('Code');
  await capture(phone, 'code');
  await phone.tap('Dismiss');
  await chooseTurbine(phone, 'T-07');
  await phone.fill('Search history', 'oil presure');
  await capture(phone, 'search');

  await phone.setOnline(false);
  await phone.fill('Search history', 'oil');
  await expect(phone.getByText(/^Offline. Showing/)).toBeVisible();
  await capture(phone, 'offline');
  const restoreFailedRequests = await phone.failRequests('/history');
  await phone.setOnline(true);
  await expect(phone.getControl('Try again')).toBeVisible();
  await capture(phone, 'error');
  await restoreFailedRequests();

  const restoreDelayedRequests = await phone.delayRequests('/history');
  await phone.fill('Search history', 'zzyzx');
  await expect(phone.getControl(/^T-07/)).toHaveCount(0);
  await capture(phone, 'loading');
  await restoreDelayedRequests();
  await expect(phone.getByText('No matches')).toBeVisible();
  await capture(phone, 'no-matches');
});
