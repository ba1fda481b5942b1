import type {
  DayLogEntry,
  Id,
  Notice,
  NoticeAcknowledgement,
  Person,
  Site,
  Task,
} from '../api/generated';
import { isEntryEditable, sortEntriesByTime } from './dayLog';
import { toMilliseconds, type Timestamp } from './siteTime';
import { compareByRecency, type TimedTask } from './taskTiming';

export const MAX_NOTICE_LENGTH = 1000;

/** The note of a pause that a hold caused, by which the all-clear finds the task again. */
export const HOLD_PAUSE_NOTE = 'Weather hold';

type WorkTask = TimedTask & Pick<Task, 'site_id' | 'assignee_id'>;

export function isActiveHold(notice: Notice): boolean {
  return notice.kind === 'weather_hold' && !notice.cleared_at;
}

export function findAcknowledgement(notice: Notice, userId: Id): NoticeAcknowledgement | undefined {
  return notice.acknowledgements.find(({ user_id }) => user_id === userId);
}

/** Orders active holds first, and otherwise newest first. */
export function compareNotices(first: Notice, second: Notice): number {
  return (
    Number(isActiveHold(second)) - Number(isActiveHold(first)) ||
    toMilliseconds(second.created_at) - toMilliseconds(first.created_at)
  );
}

/** Lists the tasks that `userId` has in progress at `siteId`, the latest start first. */
export function listTasksInProgress<TTask extends WorkTask>(
  tasks: readonly TTask[],
  userId: Id,
  siteId: Id,
): TTask[] {
  return tasks
    .filter(
      task =>
        task.status === 'in_progress' && task.assignee_id === userId && task.site_id === siteId,
    )
    .sort(compareByRecency);
}

/** Technicians acknowledge every notice. A supervisor acknowledges a hold only while on a task. */
export function isAcknowledgementDue(
  notice: Notice,
  person: Person,
  tasks: readonly WorkTask[],
): boolean {
  if (
    !person.active ||
    !person.site_ids.includes(notice.site_id) ||
    findAcknowledgement(notice, person.id)
  ) {
    return false;
  }
  return (
    person.role === 'technician' ||
    (isActiveHold(notice) && listTasksInProgress(tasks, person.id, notice.site_id).length > 0)
  );
}

/** Returns the user's weather hold entry at `site` that has no `end_time` and can still get one. */
export function findOpenHoldEntry<TEntry extends DayLogEntry>(
  entries: readonly TEntry[],
  userId: Id,
  site: Site,
  now: Timestamp,
): TEntry | undefined {
  const openEntries = entries.filter(
    entry =>
      entry.category === 'weather_hold' &&
      entry.user_id === userId &&
      entry.site_id === site.id &&
      !entry.end_time &&
      isEntryEditable(entry, site.timezone, now),
  );
  return sortEntriesByTime(openEntries).at(-1);
}

/** Returns the hold that was lifted last at `siteId`, unless another hold is still active there. */
export function findLiftedHold<TNotice extends Notice>(
  notices: readonly TNotice[],
  siteId: Id,
): TNotice | undefined {
  const holds = notices.filter(
    ({ kind, site_id }) => kind === 'weather_hold' && site_id === siteId,
  );
  if (holds.some(isActiveHold)) {
    return undefined;
  }
  const getClearanceMs = (hold: Notice) => toMilliseconds(hold.cleared_at ?? 0);
  return holds.sort((first, second) => getClearanceMs(second) - getClearanceMs(first))[0];
}
