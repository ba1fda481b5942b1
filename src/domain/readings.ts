import type { ReadingLimits } from '../api/generated';

const MAX_READING_MAGNITUDE = 1e12;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export const INVALID_READING_MESSAGE = 'Enter a number, such as 2.4';

/**
 * Parses a typed reading. A comma is always the decimal separator, so "1,5" is 1.5. Text with
 * digit grouping is ambiguous and, like any other invalid text, yields undefined.
 */
export function parseReading(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return undefined;
  }
  const value = Number(normalizedText);
  return Math.abs(value) <= MAX_READING_MAGNITUDE ? value : undefined;
}

export function isInvalidReadingText(text: string): boolean {
  return text.trim() !== '' && parseReading(text) === undefined;
}

/** The inverse of `parseReading`. It expands the exponent that `String` gives values below 1e-6. */
export function formatReadingValue(value: number | undefined): string {
  if (value === undefined) {
    return '';
  }
  const text = String(value);
  return text.includes('e') ? value.toFixed(20).replace(/\.?0+$/, '') : text;
}

/** "2.4 bar" */
export function formatReading(value: number, unit: string): string {
  return `${formatReadingValue(value)} ${unit}`.trim();
}

/** Both limits are inclusive. */
export function isOutOfRange(
  value: number,
  { minimum = -Infinity, maximum = Infinity }: ReadingLimits,
): boolean {
  return value < minimum || value > maximum;
}

/** "1.8 to 3.5", "at least 1.8" or "at most 3.5"; undefined without limits. */
export function formatLimits({ minimum, maximum }: ReadingLimits): string | undefined {
  if (minimum === undefined) {
    return maximum === undefined ? undefined : `at most ${formatReadingValue(maximum)}`;
  }
  return maximum === undefined
    ? `at least ${formatReadingValue(minimum)}`
    : `${formatReadingValue(minimum)} to ${formatReadingValue(maximum)}`;
}

/** "Within 1.8 to 3.5", "At least 25", "Below 25" or "Above 10". `limits` must have a limit. */
export function describeReadingRange(value: number, limits: ReadingLimits): string {
  const { minimum, maximum } = limits;
  const isOutside = isOutOfRange(value, limits);
  if (maximum === undefined) {
    return `${isOutside ? 'Below' : 'At least'} ${formatReadingValue(minimum)}`;
  }
  if (minimum === undefined) {
    return `${isOutside ? 'Above' : 'At most'} ${formatReadingValue(maximum)}`;
  }
  return `${isOutside ? 'Outside' : 'Within'} ${formatLimits(limits)}`;
}
