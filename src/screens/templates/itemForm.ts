import { z } from 'zod';
import type { ChecklistItem } from '../../api/generated';
import {
  formatReadingValue,
  INVALID_READING_MESSAGE,
  isInvalidReadingText,
  parseReading,
} from '../../domain/readings';

export const itemFormSchema = z
  .object({
    text: z.string().trim().min(1, 'Describe what to check'),
    sectionIndex: z.string(),
    required: z.boolean(),
    hasReading: z.boolean(),
    unit: z.string().trim(),
    minimum: z.string(),
    maximum: z.string(),
  })
  .superRefine((values, context) => {
    if (!values.hasReading) {
      return;
    }
    for (const limitName of ['minimum', 'maximum'] as const) {
      if (isInvalidReadingText(values[limitName])) {
        context.addIssue({ code: 'custom', path: [limitName], message: INVALID_READING_MESSAGE });
      }
    }
    if ((parseReading(values.maximum) ?? Infinity) < (parseReading(values.minimum) ?? -Infinity)) {
      context.addIssue({
        code: 'custom',
        path: ['maximum'],
        message: 'Can’t be below the minimum',
      });
    }
  });

export type ItemFormValues = z.infer<typeof itemFormSchema>;

export function toItemFormValues(item: ChecklistItem, sectionIndex: number): ItemFormValues {
  return {
    text: item.text,
    sectionIndex: String(sectionIndex),
    required: item.required,
    hasReading: item.reading !== undefined,
    unit: item.reading?.unit ?? '',
    minimum: formatReadingValue(item.reading?.minimum),
    maximum: formatReadingValue(item.reading?.maximum),
  };
}

/** `key` never changes with the text, so an item's readings form one series across versions. */
export function toChecklistItem(key: string, values: ItemFormValues): ChecklistItem {
  const reading = {
    unit: values.unit,
    minimum: parseReading(values.minimum),
    maximum: parseReading(values.maximum),
  };
  return {
    key,
    text: values.text,
    required: values.required,
    reading: values.hasReading ? reading : undefined,
  };
}
