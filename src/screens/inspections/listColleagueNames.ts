import type { Inspection, Person } from '../../api/generated';

/** Returns the names of the people whose answers reached `inspection` through a handover. */
export function listColleagueNames(
  inspection: Pick<Inspection, 'inspector_id' | 'results'>,
  people: readonly Person[],
): string[] {
  const answererIds = new Set(inspection.results.map(result => result.answered_by));
  answererIds.delete(inspection.inspector_id);
  return [...answererIds].map(
    id => people.find(person => person.id === id)?.display_name ?? 'a colleague',
  );
}
