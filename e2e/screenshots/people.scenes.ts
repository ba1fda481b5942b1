import { randomUUID } from 'node:crypto';

import type { UserCreate } from '../../src/api/generated';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad';

test('people and accounts', async ({ openPhone, server, capture }) => {
  const client = server.getClient(ACCOUNTS.supervisor);
  const userCreate: UserCreate = {
    id: randomUUID(),
    display_name: LONG_NAME,
    email: 'maximiliana.featherstonehaugh-cholmondeley@contractors.harrowfell.example',
    role: 'technician',
    site_ids: server.getUser(ACCOUNTS.supervisor).site_ids,
  };
  await client.call('inviteUser', { userCreate });
  await client.call('issueAccessCode', { id: userCreate.id });
  const loginInput = { email: ACCOUNTS.secondTechnician.email, password: 'incorrect' };
  await Promise.all(Array.from({ length: 5 }, () => client.send('logIn', { loginInput })));
  const phone = await openPhone(ACCOUNTS.supervisor);

  await phone.navigate('People');
  await expect(phone.getByText('Locked')).toBeVisible();
  await capture(phone, 'list');
  await phone.fill('Search people', 'nobody');
  await capture(phone, 'no-matches');

  await phone.navigate('AccountDetail', { userId: userCreate.id });
  await expect(phone.getByText('New code issued')).toBeVisible();
  await capture(phone, 'invited-account', { fullHeight: true });
  await phone.navigate('AccountDetail', {
    userId: server.getUser(ACCOUNTS.bothSitesSupervisor).id,
  });
  await expect(phone.getByText(/also works at a site/)).toBeVisible();
  await capture(phone, 'read-only-account');

  await phone.navigate('AccountDetail', { userId: server.getUser(ACCOUNTS.technician).id });
  await expect(phone.getControl(/^Reset password/)).toBeVisible();
  await capture(phone, 'account');
  await phone.tap(/^Reset password/);
  await phone.tap('Create reset code');
  await phone.tap('Done');
  await phone.tap(/^Reset two-factor/);
  await capture(phone, 'confirmation');
  await phone.tap('Reset two-factor');
  await expect(phone.getByText(/already reset/)).toBeVisible();
  await capture(phone, 'refused-action');
});

test('invitation', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);

  await phone.navigate('AccountEditor', {});
  await phone.tap('Create invitation');
  await capture(phone, 'invitation-errors');
  await phone.fill('Full name', 'Ana Reyes');
  await phone.fill('Email', 'ana.reyes@example.com');
  await capture(phone, 'invitation');
  await phone.tap('Create invitation');
  await expect(phone.getControl('Share code')).toBeVisible();
  await capture(phone, 'invitation-code');
});

test('states', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.bothSitesSupervisor);

  await phone.failRequests('/users');
  const resumeRequests = await phone.delayRequests('/users');
  await phone.navigate('People');
  await capture(phone, 'loading');
  await resumeRequests();
  await expect(phone.getControl('Try again')).toBeVisible();
  await capture(phone, 'error');
  await phone.setOnline(false);
  await capture(phone, 'offline');

  const technicianPhone = await openPhone(ACCOUNTS.technician);
  await technicianPhone.navigate('People');
  await capture(technicianPhone, 'access-denied');
});
