import type { Id, TaskStatus, Timezone } from '../../api/generated';
import { groupTasksByStatus, type TaskSection } from '../../components/tasks/taskSections';
import { compareByRecency, compareByUrgency, hasStatusChangedToday } from '../../domain/taskTiming';
import { isAssignedTo, type TransitionActor } from '../../domain/taskTransitions';
import type { LocalTask } from '../../redux/records/types';

const OPEN_STATUSES: TaskStatus[] = ['in_progress', 'assigned', 'accepted', 'paused'];

export interface TodayPlan {
  /** The task that was started or resumed last. It is in no section. */
  activeTask?: LocalTask;
  /** The user's unfinished tasks, most urgent first. */
  openTasks: LocalTask[];
  sections: TaskSection[];
}

/** Selects the unfinished tasks of `user` and their crew, and those that `user` completed today. */
export function buildTodayPlan(
  tasks: readonly LocalTask[],
  user: TransitionActor,
  nowMs: number,
  getTimezone: (siteId: Id) => Timezone,
): TodayPlan {
  const ownTasks = tasks.filter(task => isAssignedTo(task, user));
  const openTasks = ownTasks
    .filter(task => OPEN_STATUSES.includes(task.status))
    .sort(compareByUrgency);
  const [activeTask] = openTasks
    .filter(task => task.status === 'in_progress')
    .sort(compareByRecency);
  const completedTasks = ownTasks.filter(
    task =>
      task.status === 'completed' && hasStatusChangedToday(task, getTimezone(task.site_id), nowMs),
  );
  const listedTasks = [...openTasks.filter(task => task !== activeTask), ...completedTasks];
  return {
    activeTask,
    openTasks,
    sections: groupTasksByStatus(listedTasks, [...OPEN_STATUSES, 'completed']),
  };
}
