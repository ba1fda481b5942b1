import type { ServicePlan } from '../../api/generated';
import { useCrew, usePerson } from '../../hooks/useReferenceData';

/** The person or crew that gets the tasks of `plan`. */
export function useAssigneeName(plan: ServicePlan): string {
  const person = usePerson(plan.assignee_id);
  const crew = useCrew(plan.crew_id);
  return person?.display_name ?? crew?.name ?? 'Unassigned';
}
