import type { Task } from '../api/generated';
import { compareByUpdateDescending, countChecklistItems, countResults } from '../domain/checklists';
import { useCurrentRecords } from './useRecords';
import { useTemplate } from './useReferenceData';

export interface ChecklistProgress {
  /** Absent until the checklist is started. */
  inspectionId?: string;
  isSubmitted: boolean;
  answeredCount: number;
  failedCount: number;
  itemCount: number;
}

/**
 * Returns the progress of the assignee's draft inspection for `task`, or else of a submitted one.
 * The result is undefined when the task has neither an inspection nor a template.
 */
export function useChecklistProgress(
  task: Pick<Task, 'id' | 'assignee_id' | 'template_version_id'>,
): ChecklistProgress | undefined {
  const inspections = useCurrentRecords('inspection')
    .filter(({ task_id }) => task_id === task.id)
    .sort(compareByUpdateDescending);
  const inspection =
    inspections.find(
      ({ status, inspector_id }) => status === 'draft' && inspector_id === task.assignee_id,
    ) ?? inspections.find(({ status }) => status === 'submitted');
  const template = useTemplate(inspection?.template_version_id ?? task.template_version_id);
  if (!template) {
    return undefined;
  }
  const counts = countResults(inspection?.results ?? []);
  return {
    inspectionId: inspection?.id,
    isSubmitted: inspection?.status === 'submitted',
    answeredCount: counts.pass + counts.fail + counts.na,
    failedCount: counts.fail,
    itemCount: countChecklistItems(template.sections),
  };
}
