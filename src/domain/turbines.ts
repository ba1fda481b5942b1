import { z } from 'zod';

import type { Turbine } from '../api/generated';

const SORT_KEY_DIGIT_COUNT = 12;

const optionalTextSchema = z.string().trim().max(120, 'Use at most 120 characters');

export const turbineSchema = z.object({
  site_id: z.string().min(1, 'Choose a site'),
  tag: z.string().trim().min(1, 'Enter a tag').max(60, 'Use at most 60 characters'),
  model: optionalTextSchema,
  serial: optionalTextSchema,
});

export type TurbineFormValues = z.infer<typeof turbineSchema>;

/** Sorts "T-2" before "T-10". Intl.Collator would cost one native call per comparison on Hermes. */
export function sortByTag<Tagged extends Pick<Turbine, 'tag'>>(
  turbines: readonly Tagged[],
): Tagged[] {
  return turbines
    .map(turbine => ({
      turbine,
      sortKey: turbine.tag
        .toLowerCase()
        .replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
    }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ turbine }) => turbine);
}

/** "MM92 · Serial 41202", without the parts that are unknown. */
export function formatModelAndSerial({ model, serial }: Pick<Turbine, 'model' | 'serial'>): string {
  return [model, serial && `Serial ${serial}`].filter(Boolean).join(' · ');
}
