import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  enterServerAddress,
  enterTotpCode,
  readTotpSecret,
} from './support/signIn';

test('acceptance check 1: enrolment is forced before any data', async ({ openPhone }) => {
  const phone = await openPhone();
  const dataRequests: string[] = [];
  phone.page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (!/^\/(auth|healthz|preview)/.test(pathname)) {
      dataRequests.push(pathname);
    }
  });
  await enterServerAddress(phone);
  await enterCredentials(phone, ACCOUNTS.unenrolled);
  const secret = await readTotpSecret(phone);

  await enterTotpCode(phone, secret, 100);
  await expect(phone.page.getByRole('alert')).toContainText('code');
  await expect(phone.getByText('Set up two-factor')).toBeVisible();
  expect(dataRequests).toEqual([]);

  await enterTotpCode(phone, secret);
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a password reset code sets the password and still requires the second factor', async ({
  openPhone,
  server,
}) => {
  const account = ACCOUNTS.technician;
  const { code } = await server
    .getClient(ACCOUNTS.supervisor)
    .call('issueAccessCode', { id: server.getUser(account).id });
  const phone = await openPhone();
  await enterServerAddress(phone);

  await phone.tap('Forgot password?');
  await phone.tap('I have a code');
  await phone.fill('Reset code', code);
  await phone.fill('New password', 'three blades turning');
  await phone.tap('Set password');
  await expect(phone.getByText('Enter your code')).toBeVisible();
  await enterTotpCode(phone, account.totp_secret ?? '', 1);

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
