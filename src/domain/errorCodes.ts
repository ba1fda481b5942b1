import type { ErrorCode } from '../api/generated';

const MAX_ERROR_CODE_LENGTH = 20;
export const MAX_ERROR_CODE_COUNT = 50;

const ERROR_CODE_PATTERN = new RegExp(`^[A-Za-z0-9_-]{1,${MAX_ERROR_CODE_LENGTH}}$`);
const SEPARATOR_PATTERN = /[\s,;]+/;

export function isValidErrorCode(code: string): boolean {
  return ERROR_CODE_PATTERN.test(code);
}

/**
 * Converts typed text to its stored form: "e-104" is "E-104", and a manufacturer's "2:1" is "2-1".
 * Only ASCII is converted, because `toUpperCase` would turn the invalid "ß" into the valid "SS".
 */
export function normalizeErrorCode(text: string): string {
  return text.replace(/:/g, '-').replace(/[a-z]/g, letter => letter.toUpperCase());
}

/** Splits typed or pasted text into distinct normalized codes, which may still be invalid. */
export function splitErrorCodes(text: string): ErrorCode[] {
  const codes = normalizeErrorCode(text).split(SEPARATOR_PATTERN);
  return [...new Set(codes.filter(code => code !== ''))];
}

/** Returns the message to show for an invalid `code`, or undefined for a valid one. */
export function validateErrorCode(code: string): string | undefined {
  if (isValidErrorCode(code)) {
    return undefined;
  }
  return code.length > MAX_ERROR_CODE_LENGTH
    ? `A code has at most ${MAX_ERROR_CODE_LENGTH} characters`
    : 'A code can have only letters, digits, hyphens and underscores';
}
