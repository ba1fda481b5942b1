import { randomUUID } from 'node:crypto';

import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findTurbine } from '../support/tasks';

test('turbine detail', async ({ openPhone, server, capture }) => {
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('TurbineDetail', { turbineId: (await findTurbine(server, 'T-07')).id });
  await expect(phone.getByText('12 months')).toBeVisible();
  await capture(phone, 'detail');
  await capture(phone, 'detail-full', { fullHeight: true });
  await phone.tap(/^Status: /);
  await capture(phone, 'status');
  await phone.tap('Dismiss');
  await phone.tap('Add to T-07');
  await capture(phone, 'add');
  await phone.tap('Dismiss');
  await phone.setOnline(false);
  await phone.restart();
  await phone.tap('More');
  await phone.tap(/^Turbines/);
  await phone.tap(/^T-07/);
  await expect(phone.getByText('On this phone')).toBeVisible();
  await capture(phone, 'detail-offline', { fullHeight: true });
});

test('turbine register', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('Turbines');
  await expect(phone.getControl(/^T-01/)).toBeVisible();
  await capture(phone, 'list');
  await phone.fill('Search turbines', 'Penmanshiel');
  await capture(phone, 'no-matches');

  await phone.tap('Add turbine');
  await phone.fill('Tag', 't-07');
  await phone.tap('Save turbine');
  await expect(phone.getByText(/already/)).toBeVisible();
  await capture(phone, 'editor');
  await phone.fill('Tag', 'Penmanshiel Extension 01');
  await phone.tap('Save turbine');
  await phone.tap(/^Penmanshiel/);
  await expect(phone.getByText('No history yet')).toBeVisible();
  await expect(phone.page.getByRole('status')).toBeHidden();
  await capture(phone, 'detail-empty');
});

test('site without turbines', async ({ openPhone, server, capture }) => {
  const site = { id: randomUUID(), name: 'Scout Ridge', timezone: 'Europe/London' };
  await server.getClient(ACCOUNTS.supervisor).call('createSite', { site });
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('Turbines');
  await phone.tap('Site');
  await phone.tap(site.name);
  await expect(phone.getByText('No turbines yet')).toBeVisible();
  await capture(phone, 'list-empty');
});
