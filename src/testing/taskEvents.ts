import type { Task, TaskEvent, TaskStatus } from '../api/generated';
import { createId } from '../domain/createId';
import { createTestTask, TEST_DATE, TEST_USER_ID } from './factories';

/** A status, the UTC time of day on `TEST_DATE` at which it began, and other event fields. */
type StatusChange = [status: TaskStatus, time: string, overrides?: Partial<TaskEvent>];

/** Creates a task that has gone through `changes` and is in the last of their statuses. */
export function createTestTaskWithEvents(changes: StatusChange[], overrides?: Partial<Task>): Task {
  const task = createTestTask(overrides);
  const events = changes.map(([status, time, eventOverrides], index): TaskEvent => ({
    id: createId(),
    task_id: task.id,
    from_status: changes[index - 1]?.[0] ?? 'new',
    to_status: status,
    by_user: TEST_USER_ID,
    at: `${TEST_DATE}T${time}:00Z`,
    received_at: `${TEST_DATE}T${time}:00Z`,
    ...eventOverrides,
  }));
  return { ...task, events, status: events.at(-1)?.to_status ?? 'new' };
}
