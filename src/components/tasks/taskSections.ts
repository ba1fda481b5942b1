import type { TaskStatus } from '../../api/generated';
import { compareByRecency, compareByUrgency } from '../../domain/taskTiming';
import { isFinalStatus } from '../../domain/taskTransitions';
import type { LocalTask } from '../../redux/records/types';
import { taskStatusAppearances } from '../../theme/appearances';

export interface TaskSection {
  title: string;
  tasks: LocalTask[];
}

/** Returns one section for each of `statuses`. Tasks in any other status are left out. */
export function groupTasksByStatus(
  tasks: readonly LocalTask[],
  statuses: readonly TaskStatus[],
): TaskSection[] {
  return statuses.map(status => ({
    title: taskStatusAppearances[status].label,
    tasks: tasks
      .filter(task => task.status === status)
      .sort(isFinalStatus(status) ? compareByRecency : compareByUrgency),
  }));
}
