import type { ChecklistItem, ChecklistSection } from '../../api/generated';
import {
  moveItem,
  moveSection,
  removeItem,
  removeSection,
  saveItem,
  saveSection,
} from './sectionEdits';

function createItem(key: string, text = key): ChecklistItem {
  return { key, text, required: true };
}

const sections: ChecklistSection[] = [
  { title: 'Hub', items: [createItem('a'), createItem('b')] },
  { title: 'Tower', items: [createItem('c')] },
];

function formatSections(editedSections: ChecklistSection[]): string {
  return editedSections
    .map(({ title, items }) => `${title}[${items.map(item => item.text).join()}]`)
    .join(' ');
}

it.each([
  ['moves an item within its section', () => moveItem(sections, 0, 0, 1), 'Hub[b,a] Tower[c]'],
  [
    'moves a last item to the start of the next section',
    () => moveItem(sections, 0, 1, 1),
    'Hub[a] Tower[b,c]',
  ],
  [
    'moves a first item to the end of the previous section',
    () => moveItem(sections, 1, 0, -1),
    'Hub[a,b,c] Tower[]',
  ],
  [
    'keeps an item that cannot move further',
    () => moveItem(sections, 0, 0, -1),
    'Hub[a,b] Tower[c]',
  ],
  ['moves a section with its items', () => moveSection(sections, 1, -1), 'Tower[c] Hub[a,b]'],
  [
    'keeps the position of an edited item',
    () => saveItem(sections, 0, createItem('a', 'x')),
    'Hub[x,b] Tower[c]',
  ],
  [
    'moves an item that is saved to another section',
    () => saveItem(sections, 1, createItem('a')),
    'Hub[b] Tower[c,a]',
  ],
  ['removes an item', () => removeItem(sections, 'b'), 'Hub[a] Tower[c]'],
  ['removes a section', () => removeSection(sections, 0), 'Tower[c]'],
  [
    'keeps the items of a renamed section',
    () => saveSection(sections, 0, 'Rotor'),
    'Rotor[a,b] Tower[c]',
  ],
  ['appends a new section', () => saveSection(sections, 2, 'Base'), 'Hub[a,b] Tower[c] Base[]'],
])('%s', (_name, editSections, expectedLayout) => {
  expect(formatSections(editSections())).toBe(expectedLayout);
});
