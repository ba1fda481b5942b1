import type { CalendarDate, Instant, Task, TaskPriority, Timezone } from '../api/generated';
import { getSiteDate, MINUTE_MS, toMilliseconds } from './siteTime';
import { isFinalStatus } from './taskTransitions';

export type TimedTask = Pick<Task, 'status' | 'priority' | 'due_date' | 'created_at' | 'events'>;

/** The server notifies the supervisors after the same delay. */
const ACCEPTANCE_TIMEOUT_MS = 10 * MINUTE_MS;

const PRIORITY_RANKS: Record<TaskPriority, number> = { urgent: 0, high: 1, normal: 2, low: 3 };

/** Returns when `task` entered its status or was last reassigned. */
export function getStatusStartTime(task: TimedTask): Instant {
  return task.events.at(-1)?.at ?? task.created_at;
}

/** Returns the reason given for the current status. `status_reason` omits that of a pause. */
export function getStatusNote(task: TimedTask): string | undefined {
  return task.events.at(-1)?.note;
}

/** Sums the intervals that `task` has spent in progress, so pauses do not count. */
export function calculateWorkDurationMs(task: TimedTask, nowMs: number): number {
  return task.events.reduce((totalMs, event, index) => {
    if (event.to_status !== 'in_progress') {
      return totalMs;
    }
    const endMs = toMilliseconds(task.events[index + 1]?.at ?? nowMs);
    return totalMs + Math.max(0, endMs - toMilliseconds(event.at));
  }, 0);
}

export function calculateStatusDurationMs(task: TimedTask, nowMs: number): number {
  return nowMs - toMilliseconds(getStatusStartTime(task));
}

export function hasStatusChangedToday(task: TimedTask, timezone: Timezone, nowMs: number): boolean {
  return getSiteDate(getStatusStartTime(task), timezone) >= getSiteDate(nowMs, timezone);
}

export function isOverdue(task: TimedTask, today: CalendarDate): boolean {
  return !isFinalStatus(task.status) && task.due_date < today;
}

/** Whether `task` is urgent and has waited 10 minutes for acceptance. */
export function isAcceptanceOverdue(task: TimedTask, nowMs: number): boolean {
  return (
    task.status === 'assigned' &&
    task.priority === 'urgent' &&
    calculateStatusDurationMs(task, nowMs) >= ACCEPTANCE_TIMEOUT_MS
  );
}

/** Orders by priority, then due date, then age. */
export function compareByUrgency(first: TimedTask, second: TimedTask): number {
  return (
    PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
    toMilliseconds(first.due_date) - toMilliseconds(second.due_date) ||
    toMilliseconds(first.created_at) - toMilliseconds(second.created_at)
  );
}

/** Orders by the latest status change, newest first. */
export function compareByRecency(first: TimedTask, second: TimedTask): number {
  return toMilliseconds(getStatusStartTime(second)) - toMilliseconds(getStatusStartTime(first));
}
