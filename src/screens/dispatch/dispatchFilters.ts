import type { CalendarDate, Id, TaskStatus } from '../../api/generated';
import type { Assignment } from '../../components/tasks/assignmentOptions';
import { countDaysBetween } from '../../domain/siteTime';
import { isOverdue } from '../../domain/taskTiming';
import { isFinalStatus } from '../../domain/taskTransitions';
import type { LocalTask } from '../../redux/records/types';

export type DuePeriod = 'overdue' | 'today' | 'tomorrow' | 'week';

export interface DispatchFilters {
  siteId?: Id;
  /** An empty list matches every status. */
  statuses: TaskStatus[];
  assignment: Assignment;
  due?: DuePeriod | { date: CalendarDate };
  searchText: string;
}

export const UNFILTERED_BOARD: DispatchFilters = { statuses: [], assignment: {}, searchText: '' };

/** What matching a task needs besides the task's own fields. */
export interface FilterContext {
  getToday: (siteId: Id) => CalendarDate;
  turbines: ReadonlyMap<Id, { tag: string }>;
  people: ReadonlyMap<Id, { display_name: string; crew_id?: Id }>;
}

function matchesDue(task: LocalTask, due: DispatchFilters['due'], context: FilterContext): boolean {
  if (due === undefined) {
    return true;
  }
  if (typeof due === 'object') {
    return task.due_date === due.date;
  }
  const today = context.getToday(task.site_id);
  const dayCount = countDaysBetween(today, task.due_date);
  const periodMatches: Record<DuePeriod, boolean> = {
    overdue: isOverdue(task, today),
    today: dayCount === 0,
    tomorrow: dayCount === 1,
    week: dayCount >= 0 && dayCount < 7,
  };
  return periodMatches[due];
}

/** A crew matches its own tasks and those of its members. */
function matchesAssignment(
  task: LocalTask,
  assignment: Assignment,
  context: FilterContext,
): boolean {
  const { assignee_id: assigneeId, crew_id: crewId } = assignment;
  if (crewId) {
    return (
      task.crew_id === crewId || context.people.get(task.assignee_id ?? '')?.crew_id === crewId
    );
  }
  return !assigneeId || task.assignee_id === assigneeId;
}

function matchesSearchWords(task: LocalTask, words: string[], context: FilterContext): boolean {
  const searchableText = [
    task.title,
    task.description,
    task.reference_number,
    ...task.error_codes,
    context.turbines.get(task.turbine_id)?.tag,
    context.people.get(task.assignee_id ?? '')?.display_name,
  ]
    .join(' ')
    .toLowerCase();
  return words.every(word => searchableText.includes(word));
}

export function filterTasks(
  tasks: readonly LocalTask[],
  filters: DispatchFilters,
  context: FilterContext,
): LocalTask[] {
  const { siteId, statuses, assignment, due, searchText } = filters;
  const searchWords = searchText.toLowerCase().match(/\S+/g);
  return tasks.filter(
    task =>
      (!siteId || task.site_id === siteId) &&
      (statuses.length === 0 || statuses.includes(task.status)) &&
      matchesAssignment(task, assignment, context) &&
      matchesDue(task, due, context) &&
      (!searchWords || matchesSearchWords(task, searchWords, context)),
  );
}

/** The board omits tasks that finished before today, unless `filters` ask for them. */
export function includesPastTasks({ statuses, due, searchText }: DispatchFilters): boolean {
  return statuses.some(isFinalStatus) || typeof due === 'object' || searchText.trim() !== '';
}

export function hasActiveFilters(filters: DispatchFilters): boolean {
  const { siteId, statuses, assignment, due, searchText } = filters;
  return [
    siteId,
    statuses.length,
    assignment.assignee_id,
    assignment.crew_id,
    due,
    searchText,
  ].some(Boolean);
}
