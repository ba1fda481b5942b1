import { getProblem, type ApiError } from '../../api/apiError';
import { isSubmission, isVersioned } from '../../redux/outbox/dependencies';
import { isUserWork } from '../../redux/outbox/selectors';
import { OPERATIONS, type OutboxChange, type OutboxItem } from '../../redux/outbox/types';
import { isTransientError, MAX_ATTEMPT_COUNT } from '../retryPolicy';

/** Decides what a failed request means for its item and for the rest of the queue. */
export function planFailure(queue: OutboxItem[], itemId: string, error: ApiError): OutboxChange {
  const item = queue.find(({ id }) => id === itemId);
  if (!item) {
    return {};
  }
  const attempts = item.attempts + 1;
  if (isTransientError(error)) {
    const status = attempts < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
    return { storedItems: [{ ...item, status, attempts, lastError: error }] };
  }

  const httpStatus = getProblem(error)?.status;
  const isAlreadyDeleted = httpStatus === 404 && OPERATIONS[item.operation].op === 'delete';
  if (isAlreadyDeleted || !isUserWork(item)) {
    return { removedItems: [item] };
  }
  if (httpStatus === 409 && isVersioned(item)) {
    // A later item's predicted version could match the other person's change by accident.
    const chain = queue.filter(other => other.recordId === item.recordId && isVersioned(other));
    return { storedItems: chain.map(link => ({ ...link, status: 'conflict', lastError: error })) };
  }
  return { storedItems: [{ ...item, status: 'refused', attempts, lastError: error }] };
}

/** Gives `item` a new set of attempts under its existing key. */
export function resetAttempts(item: OutboxItem): OutboxItem {
  return { ...item, status: 'pending', attempts: 0, lastError: undefined };
}

export function planRequeue(items: OutboxItem[]): OutboxChange {
  return { storedItems: items.map(resetAttempts) };
}

/** Removes a confirmed item. A submission also requeues the completion that lacked it. */
export function planConfirmation(queue: OutboxItem[], item: OutboxItem): OutboxChange {
  const refusedCompletions = queue.filter(
    ({ recordId, lastError }) =>
      recordId === item.prerequisiteId &&
      getProblem(lastError)?.errors?.some(({ code }) => code === 'linked_record_required'),
  );
  return { ...planRequeue(isSubmission(item) ? refusedCompletions : []), removedItems: [item] };
}
