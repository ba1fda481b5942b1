import type { Id } from '../../api/generated';
import { countChecklistItems, listUsableTemplates } from '../../domain/checklists';
import { formatCount } from '../../domain/formatCount';
import { useTemplates } from '../../hooks/useReferenceData';
import type { Option } from '../ui/option';

/** Lists "No checklist", each template's newest version, and `selectedId` even if it is older. */
export function useChecklistOptions(selectedId?: Id): Option[] {
  const templates = useTemplates();
  const choices = new Set([
    ...listUsableTemplates(templates),
    ...templates.filter(template => template.id === selectedId),
  ]);
  return [
    { value: '', label: 'No checklist' },
    ...[...choices].map(({ id, name, version, sections }) => ({
      value: id,
      label: name,
      description: `Version ${version} · ${formatCount(countChecklistItems(sections), 'check')}`,
    })),
  ];
}
