import type { Timezone } from '../../api/generated';
import { formatSiteDate } from '../../domain/siteTime';
import type { Activity } from './activityFeed';
import { isWorking, type RosterGroup, type RosterMember } from './roster';

export type TeamRow = { key: string } & (
  | { type: 'heading'; title: string; count?: string }
  | { type: 'member'; member: RosterMember }
  | { type: 'activity'; activity: Activity }
);

export function listRosterRows(groups: readonly RosterGroup[]): TeamRow[] {
  return groups.flatMap(({ id, title, members }): TeamRow[] => [
    {
      type: 'heading',
      key: id,
      title,
      count: `${members.filter(isWorking).length} of ${members.length} working`,
    },
    ...members.map((member): TeamRow => ({ type: 'member', key: member.person.id, member })),
  ]);
}

/** Puts a heading before the first activity of each site-local date. */
export function listActivityRows(
  activities: readonly Activity[],
  timezone: Timezone,
  nowMs: number,
): TeamRow[] {
  const titles = activities.map(({ atMs }) => formatSiteDate(atMs, timezone, nowMs));
  return activities.flatMap((activity, index): TeamRow[] => {
    const row: TeamRow = { type: 'activity', key: activity.id, activity };
    const title = titles[index];
    return title && title !== titles[index - 1]
      ? [{ type: 'heading', key: title, title }, row]
      : [row];
  });
}
