import type { Id, Person, Task, TaskStatus, User } from '../api/generated';

export type TransitionTask = Pick<Task, 'status' | 'assignee_id' | 'crew_id'>;
export type TransitionActor = Pick<User, 'id' | 'role' | 'crew_id'>;

/** Assignment is a separate operation, so no transition leads to `assigned`. */
const NEXT_STATUSES: Record<TaskStatus, readonly TaskStatus[]> = {
  new: ['cancelled'],
  assigned: ['accepted', 'declined', 'cancelled'],
  accepted: ['in_progress', 'cancelled'],
  in_progress: ['paused', 'completed', 'cancelled'],
  paused: ['in_progress', 'cancelled'],
  declined: ['cancelled'],
  completed: [],
  cancelled: [],
};

export function isFinalStatus(status: TaskStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}

export function isReasonRequired(toStatus: TaskStatus): boolean {
  return toStatus === 'declined' || toStatus === 'cancelled';
}

/** A crew's task belongs to every member until the first of them accepts it. */
export function isAssignedTo(task: TransitionTask, actor: TransitionActor): boolean {
  if (task.assignee_id) {
    return task.assignee_id === actor.id;
  }
  return task.crew_id !== undefined && task.crew_id === actor.crew_id;
}

/** False once `person` is deactivated or has lost the site, which leaves their tasks assigned. */
export function canWorkAtSite(person: Person, siteId: Id): boolean {
  return person.active && person.site_ids.includes(siteId);
}

function isActorPermitted(task: TransitionTask, actor: TransitionActor, toStatus: TaskStatus) {
  return toStatus === 'cancelled' ? actor.role === 'supervisor' : isAssignedTo(task, actor);
}

/** Lists the statuses that `actor` may request. A reason or a linked record may also be required. */
export function listAllowedTransitions(task: TransitionTask, actor: TransitionActor): TaskStatus[] {
  return NEXT_STATUSES[task.status].filter(toStatus => isActorPermitted(task, actor, toStatus));
}

/** Whether `actor` may edit, reassign and cancel `task`. */
export function canManageTask(task: TransitionTask, actor: TransitionActor): boolean {
  return actor.role === 'supervisor' && !isFinalStatus(task.status);
}
