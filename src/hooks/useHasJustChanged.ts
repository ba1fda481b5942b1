import { useDebouncedValue } from './useDebouncedValue';

/** Gloves make double taps common. Two taps within this time are one intention. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Whether `value` changed so recently that a tap was aimed at what the screen showed before. */
export function useHasJustChanged(value: string): boolean {
  return useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS) !== value;
}
