import type { ChecklistItem, ChecklistSection } from '../../api/generated';

export interface SectionRow {
  kind: 'section';
  sectionIndex: number;
  section: ChecklistSection;
}

export interface ItemRow {
  kind: 'item';
  sectionIndex: number;
  itemIndex: number;
  item: ChecklistItem;
}

export type TemplateRow = SectionRow | ItemRow | { kind: 'addItem'; sectionIndex: number };

/** Flattens sections for a list: each heading, its items, and its "Add item" button. */
export function listTemplateRows(sections: readonly ChecklistSection[]): TemplateRow[] {
  return sections.flatMap((section, sectionIndex): TemplateRow[] => [
    { kind: 'section', sectionIndex, section },
    ...section.items.map((item, itemIndex): ItemRow => ({
      kind: 'item',
      sectionIndex,
      itemIndex,
      item,
    })),
    { kind: 'addItem', sectionIndex },
  ]);
}

export function getTemplateRowKey(row: TemplateRow): string {
  return `${row.kind}:${row.kind === 'item' ? row.item.key : row.sectionIndex}`;
}
