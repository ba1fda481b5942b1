import type { User } from '../../api/generated';
import { canManageTask, listAllowedTransitions } from '../../domain/taskTransitions';
import { isVersioned, listDependents, type VersionedItem } from '../../redux/outbox/dependencies';
import { selectRecordItems } from '../../redux/outbox/selectors';
import { applyTaskItem } from '../../redux/outbox/taskOverlay';
import type { OutboxChange } from '../../redux/outbox/types';
import { selectRecord } from '../../redux/records/selectors';
import type { LocalTask } from '../../redux/records/types';
import { selectCurrentUser } from '../../redux/session/selectors';
import type { RootState } from '../../redux/store';
import { planRequeue } from '../outbox/failurePlans';
import type { PlanContext } from './itemBuilder';
import { buildTaskItems } from './taskPlans';

export function listConflicts(state: RootState, taskId: string): VersionedItem[] {
  return selectRecordItems(state, taskId)
    .filter(item => item.status === 'conflict')
    .filter(isVersioned);
}

function isAllowed(item: VersionedItem, task: LocalTask, user: User): boolean {
  return item.operation === 'transitionTask'
    ? listAllowedTransitions(task, user).includes(item.payload.to_status)
    : canManageTask(task, user);
}

function setVersion<TItem extends VersionedItem>(item: TItem, version: number): TItem {
  return { ...item, payload: { ...item.payload, version } };
}

/** Lists the conflicting changes that the task still allows, each at its new version. */
export function listReapplicableItems(state: RootState, taskId: string): VersionedItem[] {
  const items: VersionedItem[] = [];
  let task = selectRecord(state, 'task', taskId);
  for (const conflict of listConflicts(state, taskId)) {
    if (task && isAllowed(conflict, task, selectCurrentUser(state))) {
      const item = setVersion(conflict, task.version);
      items.push(item);
      task = applyTaskItem(task, item);
    }
  }
  return items;
}

/** "Apply again": queues the changes that are still legal, with their original times. */
export function planReapplication(context: PlanContext, taskId: string): OutboxChange {
  const { state } = context;
  const task = selectRecord(state, 'task', taskId);
  const conflicts = listReapplicableItems(state, taskId);
  if (!task || conflicts.length === 0) {
    return {};
  }
  return {
    storedItems: buildTaskItems(context, task, conflicts).map((item, index) => ({
      ...item,
      occurredAt: conflicts[index]?.occurredAt ?? item.occurredAt,
      lastError: undefined,
    })),
    removedItems: listConflicts(state, taskId),
  };
}

export function planRetry({ state }: PlanContext, itemId: string): OutboxChange {
  return planRequeue(
    state.outbox.filter(
      ({ id, status }) => id === itemId && ['failed', 'refused'].includes(status),
    ),
  );
}

export function planDiscard({ state }: PlanContext, itemId: string): OutboxChange {
  const item = state.outbox.find(({ id }) => id === itemId);
  return item ? { removedItems: [item, ...listDependents(state.outbox, item)] } : {};
}
