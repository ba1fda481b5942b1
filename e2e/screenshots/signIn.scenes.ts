import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { enterCredentials, enterServerAddress, readTotpSecret } from '../support/signIn';

test('signing in', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  await expect(phone.getField('Server address')).toBeVisible();
  await capture(phone, 'server-address');
  await enterServerAddress(phone);
  await expect(phone.getField('Email')).toBeVisible();
  await capture(phone, 'sign-in');

  await phone.tap('Forgot password?');
  await capture(phone, 'forgot-password');
  await phone.tap('Back');
  await phone.tap('I have an invitation code');
  await phone.tap('Set password');
  await capture(phone, 'invitation-errors');
  await phone.tap('Back');

  await enterCredentials(phone, { ...ACCOUNTS.technician, password: 'incorrect' });
  await expect(phone.getByText(/Email or password incorrect/)).toBeVisible();
  await capture(phone, 'sign-in-refused');

  await enterCredentials(phone, ACCOUNTS.technician);
  await phone.fill('6-digit code', '4821');
  await capture(phone, 'code');
  await phone.tap('Back');
  await enterCredentials(phone, ACCOUNTS.unenrolled);
  await readTotpSecret(phone);
  await capture(phone, 'enrolment');
});

test('More, Profile and the end of a session', async ({ openPhone, capture, server }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap('More');
  await capture(phone, 'more');
  await phone.tap('Profile');
  await phone.tap('Biometric unlock');
  await expect(phone.getControl('Biometric unlock')).toBeChecked();
  await capture(phone, 'profile', { fullHeight: true });
  await phone.tap('Change password');
  await capture(phone, 'change-password');
  await phone.tap('Back');
  await phone.tap('Reset two-factor');
  await capture(phone, 'reset-2fa');
  await phone.tap('Back');
  await phone.tap('Sign out');
  await capture(phone, 'sign-out');

  await phone.setSwitch('biometricMatch', false);
  await phone.restart();
  await expect(phone.getByText(/^Still locked/)).toBeVisible();
  await capture(phone, 'unlock');

  await phone.setSwitch('biometricMatch', true);
  await phone.tap('Unlock');
  await server.getClient(ACCOUNTS.supervisor).call('logOut', undefined);
  await expect(phone.getField('Email')).toBeVisible();
  await capture(phone, 'session-ended');
});
