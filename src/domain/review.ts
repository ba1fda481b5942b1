import type { Review, User } from '../api/generated';

/** An amendment removes a report's `review`, which returns the report to the queue. */
export function isAwaitingReview(record: { status?: string; review?: Review }): boolean {
  return record.status === 'submitted' && !record.review;
}

/** A failed write blocks the later writes of its record, so it has to be resolved first. */
export function canReview(record: { status: string; syncState?: string }, user: User): boolean {
  return (
    user.role === 'supervisor' && record.status === 'submitted' && record.syncState !== 'failed'
  );
}
