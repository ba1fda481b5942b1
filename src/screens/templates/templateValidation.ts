import type { TemplateFields } from '../../api/generated';
import { countChecklistItems } from '../../domain/checklists';

export const MAX_NAME_LENGTH = 120;
export const MAX_ITEM_TEXT_LENGTH = 500;
export const MAX_UNIT_LENGTH = 20;
const MAX_SECTION_COUNT = 200;
const MAX_ITEM_COUNT = 2000;

export interface TemplateErrors {
  name?: string;
  sections?: string;
}

function validateSections({ sections, published }: TemplateFields): string | undefined {
  const itemCount = countChecklistItems(sections);
  if (itemCount > MAX_ITEM_COUNT || sections.length > MAX_SECTION_COUNT) {
    return 'A template holds up to 2,000 items in 200 sections. Split this one in two.';
  }
  return published && itemCount === 0 ? 'Add at least one item before publishing.' : undefined;
}

export function validateTemplate(fields: TemplateFields): TemplateErrors {
  return {
    name: fields.name.trim() === '' ? 'Give the template a name' : undefined,
    sections: validateSections(fields),
  };
}
