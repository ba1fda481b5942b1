import type { Id, Timezone } from '../../api/generated';
import { formatSiteDate, toMilliseconds } from '../../domain/siteTime';
import type { LocalNotification } from '../../redux/records/types';

export type NotificationListRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'notification'; key: string; notification: LocalNotification };

/** Sorts newest first, and inserts a heading wherever the site's date changes. */
export function listNotificationRows(
  notifications: readonly LocalNotification[],
  getTimezone: (siteId: Id) => Timezone,
  nowMs: number,
): NotificationListRow[] {
  const newestFirst = [...notifications].sort(
    (first, second) => toMilliseconds(second.created_at) - toMilliseconds(first.created_at),
  );
  const rows: NotificationListRow[] = [];
  let previousTitle: string | undefined;
  for (const notification of newestFirst) {
    const title = formatSiteDate(notification.created_at, getTimezone(notification.site_id), nowMs);
    if (title !== previousTitle) {
      rows.push({ type: 'heading', key: `heading:${notification.id}`, title });
    }
    rows.push({ type: 'notification', key: notification.id, notification });
    previousTitle = title;
  }
  return rows;
}
