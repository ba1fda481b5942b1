import type {
  ChecklistItem,
  ChecklistSection,
  ChecklistTemplate,
  Inspection,
  ItemResult,
} from '../api/generated';

export function listChecklistItems(sections: readonly ChecklistSection[]): ChecklistItem[] {
  return sections.flatMap(section => section.items);
}

export function countChecklistItems(sections: readonly ChecklistSection[]): number {
  return sections.reduce((itemCount, section) => itemCount + section.items.length, 0);
}

export function countResults(
  answers: readonly { result?: ItemResult }[],
): Record<ItemResult, number> {
  const counts = { pass: 0, fail: 0, na: 0 };
  for (const { result } of answers) {
    if (result) {
      counts[result] += 1;
    }
  }
  return counts;
}

/** Returns the newest of `versions` for each template, sorted by name. */
export function listLatestVersions(versions: readonly ChecklistTemplate[]): ChecklistTemplate[] {
  const oldestFirst = [...versions].sort((left, right) => left.version - right.version);
  const latestByTemplateId = new Map(oldestFirst.map(version => [version.template_id, version]));
  return [...latestByTemplateId.values()].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
}

/** Returns the versions that new work may use: the newest published one of each unarchived template. */
export function listUsableTemplates(versions: readonly ChecklistTemplate[]): ChecklistTemplate[] {
  return listLatestVersions(versions.filter(version => version.published && !version.archived));
}

/** A task that was handed back has several drafts of one inspector, and the newest is current. */
export function compareByUpdateDescending(
  left: Pick<Inspection, 'updated_at'>,
  right: Pick<Inspection, 'updated_at'>,
): number {
  return Date.parse(right.updated_at) - Date.parse(left.updated_at);
}
