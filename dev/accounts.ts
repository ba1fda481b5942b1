import { TOTP } from 'otpauth';

import accounts from './accounts.json';

export type DevAccount = (typeof accounts)[number];

export const DEV_ACCOUNTS: readonly DevAccount[] = accounts;

export const TOTP_PERIOD_MS = 30_000;

/** Returns the code that an authenticator app shows for the base32 `secret` at `timestampMs`. */
export function generateTotpCode(secret: string, timestampMs = Date.now()): string {
  return new TOTP({ secret }).generate({ timestamp: timestampMs });
}
