import { normalizeErrorCode, splitErrorCodes, validateErrorCode } from './errorCodes';

describe('error codes', () => {
  it.each([
    ['e-104', 'E-104'],
    ['2:1', '2-1'],
    ['straße', 'STRAßE'],
  ])('normalizes %s to %s', (text, expectedCode) => {
    expect(normalizeErrorCode(text)).toBe(expectedCode);
  });

  it('splits a pasted list into distinct codes', () => {
    expect(splitErrorCodes(' e-104, 2:1;\nE-104\t710 ')).toEqual(['E-104', '2-1', '710']);
  });

  it('accepts a code of 20 characters', () => {
    expect(validateErrorCode('A_-9'.repeat(5))).toBeUndefined();
  });

  it.each([
    ['A'.repeat(21), 'A code has at most 20 characters'],
    ['E.104', 'A code can have only letters, digits, hyphens and underscores'],
  ])('rejects %s with the cause', (code, expectedMessage) => {
    expect(validateErrorCode(code)).toBe(expectedMessage);
  });
});
