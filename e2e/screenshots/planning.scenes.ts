import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('repeating services', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  const stopFailing = await phone.failRequests('/service-plans');
  const stopDelaying = await phone.delayRequests('/service-plans');
  await phone.navigate('ServicePlans');
  await capture(phone, 'loading');
  await stopDelaying();
  await expect(phone.getControl('Try again')).toBeVisible();
  await capture(phone, 'error');
  await stopFailing();
  await phone.tap('Try again');
  await expect(phone.getControl(/6-month service/)).toBeVisible();
  await capture(phone, 'list');

  await phone.tap(/6-month service/);
  await capture(phone, 'detail');
  await phone.tap('Edit service');
  await capture(phone, 'editor', { fullHeight: true });
  await phone.tap('Close');
  await phone.tap('Stop repeating');
  await phone.tap('Stop service');
  await expect(phone.getByText('No repeating services')).toBeVisible();
  await capture(phone, 'empty');
});

test('a new plan, offline', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);
  await expect(phone.getByText('Needs attention')).toBeVisible();
  await phone.setOnline(false);
  await phone.navigate('ServicePlans');
  await capture(phone, 'offline');
  await phone.navigate('ServicePlanEditor', {});
  await phone.tap('Plan service');
  await capture(phone, 'editor-errors');
});
