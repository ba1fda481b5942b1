import type { Site } from '../../api/generated';
import {
  findAcknowledgement,
  findLiftedHold,
  findOpenHoldEntry,
  HOLD_PAUSE_NOTE,
} from '../../domain/notices';
import { getSiteDate, getSiteTime, toMilliseconds } from '../../domain/siteTime';
import { compareByRecency, getStatusNote } from '../../domain/taskTiming';
import { useNow } from '../../hooks/useClock';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useSession';

/**
 * Returns today's all-clear at `site` with what concludes it, until the user has both read its
 * notification and ended the hold in their day log.
 */
export function useAllClear(site: Site) {
  const userId = useCurrentUser().id;
  const nowMs = useNow();
  const tasks = useCurrentRecords('task');
  const entries = useCurrentRecords('day_log');
  const notifications = useCurrentRecords('notification');
  const hold = findLiftedHold(useCurrentRecords('notice'), site.id);
  const clearedAt = hold?.cleared_at;

  if (
    !hold ||
    !clearedAt ||
    getSiteDate(clearedAt, site.timezone) !== getSiteDate(nowMs, site.timezone)
  ) {
    return undefined;
  }
  const notificationId = notifications.find(
    ({ kind, notice_id, read_at }) => kind === 'all_clear' && notice_id === hold.id && !read_at,
  )?.id;
  // A phone without signal can acknowledge a hold after it was lifted.
  const endMs = Math.max(
    toMilliseconds(clearedAt),
    toMilliseconds(findAcknowledgement(hold, userId)?.at ?? clearedAt),
  );
  const endTime = getSiteTime(endMs, site.timezone);
  // An `end_time` before `time` would mean the next day.
  const openEntry = findOpenHoldEntry(
    entries.filter(({ time }) => time <= endTime),
    userId,
    site,
    nowMs,
  );
  if (!openEntry && !notificationId) {
    return undefined;
  }

  const pausedTasks = tasks
    .filter(
      task =>
        task.status === 'paused' &&
        task.assignee_id === userId &&
        task.site_id === site.id &&
        getStatusNote(task) === HOLD_PAUSE_NOTE,
    )
    .sort(compareByRecency);
  return {
    clearedAt,
    clearedBy: hold.cleared_by,
    notificationId,
    endedEntry: openEntry && { ...openEntry, end_time: endTime },
    pausedTask:
      pausedTasks.find(task => task.turbine_id === openEntry?.turbine_id) ?? pausedTasks[0],
  };
}
