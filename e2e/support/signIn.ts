/** The steps of signing in through the screens. */
import { generateTotpCode, TOTP_PERIOD_MS } from '../../dev/accounts';
import type { Phone } from './Phone';

export async function enterServerAddress(phone: Phone): Promise<void> {
  await phone.fill('Server address', phone.serverUrl);
  await phone.tap('Continue');
}

export async function enterCredentials(
  phone: Phone,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await phone.fill('Email', email);
  await phone.fill('Password', password);
  await phone.tap('Sign in');
}

/** Reads the base32 secret from the enrolment screen. */
export async function readTotpSecret(phone: Phone): Promise<string> {
  const groupedSecret = await phone.getByText(/^([A-Z2-7]{4} )+[A-Z2-7]+$/).innerText();
  return groupedSecret.replaceAll(' ', '');
}

/**
 * The sixth digit submits the form. The server accepts a code once, so pass `periodOffset` 1 when
 * the current period's code may already have been used.
 */
export function enterTotpCode(phone: Phone, secret: string, periodOffset = 0): Promise<void> {
  return phone.fill(
    '6-digit code',
    generateTotpCode(secret, Date.now() + periodOffset * TOTP_PERIOD_MS),
  );
}
