import type { CalendarDate, Id, TaskStatus } from '../../api/generated';
import { groupTasksByStatus, type TaskSection } from '../../components/tasks/taskSections';
import { compareByUrgency, isAcceptanceOverdue, isOverdue } from '../../domain/taskTiming';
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
): TaskSection[] {
  const needsAttention = (task: LocalTask) =>
    task.status === 'new' ||
    task.status === 'declined' ||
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
