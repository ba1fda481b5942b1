import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  enterServerAddress,
  enterTotpCode,
  readTotpSecret,
} from './support/signIn';

test('a two-factor reset signs the lost phone out and forces enrolment', async ({ openPhone }) => {
  const lostPhone = await openPhone(ACCOUNTS.technician);
  const supervisor = await openPhone(ACCOUNTS.supervisor);

  await supervisor.tap('More');
  await supervisor.tap(/^People/);
  await supervisor.tap(/Callum Murray/);
  await supervisor.tap(/^Reset two-factor/);
  await supervisor.tap('Reset two-factor');

  await expect(lostPhone.getByText(/You were signed out/)).toBeVisible();
  await expect(supervisor.getByText(/^Ingrid Solheim · /)).toBeVisible();
  const newPhone = await openPhone();
  await enterServerAddress(newPhone);
  await enterCredentials(newPhone, ACCOUNTS.technician);
  await enterTotpCode(newPhone, await readTotpSecret(newPhone));
  await expect(newPhone.getByText('Replace yaw brake pads')).toBeVisible();
});

test('moving a technician to a new site removes the old site from their phone', async ({
  openPhone,
}) => {
  const technician = await openPhone(ACCOUNTS.technician);
  await technician.navigate('Turbines');
  await expect(technician.getByText('18 turbines')).toBeVisible();
  const supervisor = await openPhone(ACCOUNTS.supervisor);

  await supervisor.tap('More');
  await supervisor.tap(/^Sites/);
  await supervisor.tap('Add site');
  await supervisor.fill('Site name', 'Kestrel Moor');
  await supervisor.tap('Save site');
  await expect(supervisor.getByText('2 sites')).toBeVisible();
  await supervisor.navigate('People');
  await supervisor.tap(/Callum Murray/);
  await supervisor.tap('Edit account');
  await supervisor.tap(/^Sites/);
  await supervisor.tap('Kestrel Moor');
  await supervisor.tap('Harrow Fell');
  await supervisor.tap(/^Done/);
  await supervisor.tap('Save account');

  await expect(supervisor.getByText('Sites changed')).toBeVisible();
  await expect(technician.getByText('0 turbines')).toBeVisible();
});
