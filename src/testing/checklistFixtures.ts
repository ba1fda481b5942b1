import type { ChecklistItem, ChecklistTemplate } from '../api/generated';
import { createTestTemplate } from './factories';

/** Creates one section of required items with keys "item-1" and texts "Check 1" onwards. */
export function createNumberedTemplate(
  itemCount: number,
  itemOverrides: Partial<ChecklistItem> = {},
): ChecklistTemplate {
  const items = Array.from({ length: itemCount }, (_, index) => ({
    key: `item-${index + 1}`,
    text: `Check ${index + 1}`,
    required: true,
    ...itemOverrides,
  }));
  return createTestTemplate({ sections: [{ title: 'Nacelle', items }] });
}
