import { z } from 'zod';

export const TOTP_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores input beyond 72 bytes, so the server rejects it. */
const MAX_PASSWORD_BYTES = 72;

function countUtf8Bytes(text: string): number {
  const codePoints = [...text].map(character => character.codePointAt(0) ?? 0);
  // Each threshold that a code point reaches adds one byte to its encoding.
  return [0, 0x80, 0x800, 0x10000].flatMap(threshold =>
    codePoints.filter(codePoint => codePoint >= threshold),
  ).length;
}

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .regex(/^\S+@\S+$/, 'Enter an email such as name@company.com');

export const passwordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .refine(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES,
    'That’s too long. Use a shorter password',
  );

export const totpCodeSchema = z.string().length(TOTP_CODE_LENGTH, 'Enter all 6 digits');

/** Authenticators show and copy a code as "123 456". */
export function normalizeTotpCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, TOTP_CODE_LENGTH);
}
