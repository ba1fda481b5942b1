import { newPasswordSchema, normalizeTotpCode } from './credentialSchemas';

it.each([
  ['9 characters', 'a'.repeat(9), false],
  ['10 characters', 'a'.repeat(10), true],
  ['72 bytes', 'ø'.repeat(36), true],
  ['73 bytes', `${'ø'.repeat(36)}a`, false],
  ['5 characters in 10 UTF-16 units', '𝒜'.repeat(5), false],
])('validates a new password of %s', (_description, password, isValid) => {
  expect(newPasswordSchema.safeParse(password).success).toBe(isValid);
});

it('removes the space from a pasted code', () => {
  expect(normalizeTotpCode('123 456')).toBe('123456');
});
