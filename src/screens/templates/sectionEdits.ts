import type { ChecklistItem, ChecklistSection } from '../../api/generated';

type Sections = ChecklistSection[];

/** Towards the top of the checklist is -1. */
export type MoveDirection = -1 | 1;

function swapElements<Element>(elements: Element[], index: number, otherIndex: number): Element[] {
  const element = elements[index];
  const otherElement = elements[otherIndex];
  if (element === undefined || otherElement === undefined) {
    return elements;
  }
  const swapped = [...elements];
  swapped[index] = otherElement;
  swapped[otherIndex] = element;
  return swapped;
}

function updateItems(
  sections: Sections,
  sectionIndex: number,
  update: (items: ChecklistItem[]) => ChecklistItem[],
): Sections {
  return sections.map((section, index) =>
    index === sectionIndex ? { ...section, items: update(section.items) } : section,
  );
}

/** Renames the section at `sectionIndex`, or appends one when the index is past the end. */
export function saveSection(sections: Sections, sectionIndex: number, title: string): Sections {
  const updatedSections = [...sections];
  updatedSections[sectionIndex] = { title, items: sections[sectionIndex]?.items ?? [] };
  return updatedSections;
}

export function removeSection(sections: Sections, sectionIndex: number): Sections {
  return sections.filter((_, index) => index !== sectionIndex);
}

export function moveSection(
  sections: Sections,
  sectionIndex: number,
  direction: MoveDirection,
): Sections {
  return swapElements(sections, sectionIndex, sectionIndex + direction);
}

export function removeItem(sections: Sections, itemKey: string): Sections {
  return sections.map(section => ({
    ...section,
    items: section.items.filter(item => item.key !== itemKey),
  }));
}

/** Replaces the item with the same key in that section, or else moves or adds it to the section's end. */
export function saveItem(
  sections: Sections,
  sectionIndex: number,
  savedItem: ChecklistItem,
): Sections {
  if (sections[sectionIndex]?.items.some(item => item.key === savedItem.key)) {
    return updateItems(sections, sectionIndex, items =>
      items.map(item => (item.key === savedItem.key ? savedItem : item)),
    );
  }
  return updateItems(removeItem(sections, savedItem.key), sectionIndex, items => [
    ...items,
    savedItem,
  ]);
}

/** Moves an item one position. From the edge of its section it enters the adjacent one. */
export function moveItem(
  sections: Sections,
  sectionIndex: number,
  itemIndex: number,
  direction: MoveDirection,
): Sections {
  const items = sections[sectionIndex]?.items ?? [];
  if (items[itemIndex + direction]) {
    return updateItems(sections, sectionIndex, () =>
      swapElements(items, itemIndex, itemIndex + direction),
    );
  }
  const item = items[itemIndex];
  if (!item || !sections[sectionIndex + direction]) {
    return sections;
  }
  return updateItems(removeItem(sections, item.key), sectionIndex + direction, adjacentItems =>
    direction === 1 ? [item, ...adjacentItems] : [...adjacentItems, item],
  );
}
