import type { CalendarDate, Id, Person, TaskStatus } from '../../api/generated';
import { groupTasksByStatus, type TaskSection } from '../../components/tasks/taskSections';
import { compareByUrgency, isAcceptanceOverdue, isOverdue } from '../../domain/taskTiming';
import { canWorkAtSite, isFinalStatus } from '../../domain/taskTransitions';
import type { LocalTask } from '../../redux/records/types';

/** Unassigned and declined tasks always need attention, so they have no section of their own. */
const SECTION_STATUSES: TaskStatus[] = [
  'in_progress',
  'paused',
  'assigned',
  'accepted',
  'completed',
  'cancelled',
];

/** Puts each task in exactly one section, with those that need a supervisor first. */
export function buildDispatchSections(
  tasks: readonly LocalTask[],
  nowMs: number,
  getToday: (siteId: Id) => CalendarDate,
  people: ReadonlyMap<Id, Person>,
): TaskSection[] {
  function hasUnavailableAssignee(task: LocalTask): boolean {
    const assignee = people.get(task.assignee_id ?? '');
    return assignee !== undefined && !canWorkAtSite(assignee, task.site_id);
  }

  const needsAttention = (task: LocalTask) =>
    task.status === 'new' ||
    task.status === 'declined' ||
    (!isFinalStatus(task.status) && hasUnavailableAssignee(task)) ||
    isAcceptanceOverdue(task, nowMs) ||
    isOverdue(task, getToday(task.site_id));

  return [
    { title: 'Needs attention', tasks: tasks.filter(needsAttention).sort(compareByUrgency) },
    ...groupTasksByStatus(
      tasks.filter(task => !needsAttention(task)),
      SECTION_STATUSES,
    ),
  ];
}
