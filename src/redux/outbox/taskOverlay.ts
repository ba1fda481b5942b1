import type { TaskEvent, TaskFields } from '../../api/generated';
import { isReasonRequired } from '../../domain/taskTransitions';
import type { LocalTask } from '../records/types';
import { isVersioned, type VersionedItem } from './dependencies';
import type { OutboxItem } from './types';

type EventFields = Pick<TaskEvent, 'to_status' | 'assignee_id' | 'crew_id' | 'note'>;
export type Assignment = Pick<LocalTask, 'assignee_id' | 'crew_id'>;

/** Copies exactly the fields that an edit replaces. */
export function pickTaskFields(fields: TaskFields) {
  const { turbine_id, title, description, priority, due_date, template_version_id } = fields;
  const error_codes = (fields.error_codes ?? []).map(code => code.toUpperCase());
  return { turbine_id, title, description, priority, due_date, template_version_id, error_codes };
}

function appendEvent(task: LocalTask, item: OutboxItem, fields: EventFields): LocalTask {
  const event: TaskEvent = {
    id: item.id,
    task_id: task.id,
    from_status: task.status,
    by_user: item.userId,
    at: item.occurredAt,
    received_at: item.occurredAt,
    ...fields,
  };
  return {
    ...task,
    status: fields.to_status,
    status_reason: isReasonRequired(fields.to_status) ? fields.note : undefined,
    escalated_at: undefined,
    events: [...task.events, event],
  };
}

function applyAssignment(task: LocalTask, item: OutboxItem, assignment: Assignment): LocalTask {
  const { assignee_id, crew_id } = assignment;
  const to_status = assignee_id || crew_id ? 'assigned' : 'new';
  return { ...appendEvent(task, item, { to_status, assignee_id, crew_id }), assignee_id, crew_id };
}

function buildTask(item: OutboxItem<'createTask'>): LocalTask {
  const { assignee_id, crew_id, source_inspection_id, source_item_key } = item.payload;
  const task: LocalTask = {
    ...pickTaskFields(item.payload),
    id: item.recordId,
    site_id: item.siteId,
    source_inspection_id,
    source_item_key,
    status: 'new',
    created_by: item.userId,
    created_at: item.occurredAt,
    updated_at: item.occurredAt,
    version: 1,
    events: [],
    comments: [],
    change_number: 0,
  };
  return assignee_id || crew_id
    ? applyAssignment(task, item, { assignee_id: assignee_id ?? undefined, crew_id })
    : task;
}

function applyVersionedItem(task: LocalTask, item: VersionedItem): LocalTask {
  switch (item.operation) {
    case 'updateTask':
      return { ...task, ...pickTaskFields(item.payload) };
    case 'assignTask':
      return applyAssignment(task, item, item.payload);
    case 'transitionTask': {
      const { to_status, note } = item.payload;
      return {
        ...appendEvent(task, item, { to_status, note: note ?? undefined }),
        assignee_id: to_status === 'accepted' ? item.userId : task.assignee_id,
      };
    }
  }
}

function applyComment(task: LocalTask, item: OutboxItem<'createTaskComment'>): LocalTask {
  const { id, text } = item.payload;
  if (task.comments.some(comment => comment.id === id)) {
    return task;
  }
  const comment = { id, text, by_user: item.userId, at: item.occurredAt };
  return { ...task, comments: [...task.comments, comment] };
}

export function applyTaskItem(
  task: LocalTask | undefined,
  item: OutboxItem,
): LocalTask | undefined {
  if (!task) {
    return item.operation === 'createTask' ? buildTask(item) : undefined;
  }
  if (item.operation === 'createTaskComment') {
    return applyComment(task, item);
  }
  // At any other version the server either has the write already or is going to refuse it.
  if (isVersioned(item) && item.payload.version === task.version) {
    const version = task.version + 1;
    return { ...applyVersionedItem(task, item), version, updated_at: item.occurredAt };
  }
  return task;
}
