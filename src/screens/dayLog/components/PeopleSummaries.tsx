import type { CalendarDate } from '../../../api/generated';
import { Avatar } from '../../../components/ui/Avatar';
import { ListRow } from '../../../components/ui/ListRow';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { RowGroup } from '../../../components/ui/RowGroup';
import { calculateCategoryTotals, formatDaySummary } from '../../../domain/dayLog';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useGetTimezone } from '../../../hooks/useGetTimezone';
import { useAllRecords, useIsHistoryLoaded } from '../../../hooks/useRecords';
import { usePeople } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';

interface Props {
  date: CalendarDate;
  /** Without the date's entries on the device, the rows have no totals. */
  isCached: boolean;
}

/** The supervisor's list of people, those who logged on `date` first. */
export function PeopleSummaries({ date, isCached }: Props) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isCacheLoaded = useIsHistoryLoaded();
  const getTimezone = useGetTimezone();
  const dayEntries = useAllRecords('day_log').filter(entry => entry.date === date);
  const rows = usePeople()
    .map(person => ({ person, entries: dayEntries.filter(entry => entry.user_id === person.id) }))
    .filter(
      ({ person, entries }) =>
        !isCached || entries.length > 0 || (person.active && person.site_ids.length > 0),
    )
    .sort(
      (first, second) =>
        Math.sign(second.entries.length) - Math.sign(first.entries.length) ||
        first.person.display_name.localeCompare(second.person.display_name),
    );

  if (!isCacheLoaded || rows.length === 0) {
    return <ListSkeleton />;
  }
  return (
    <RowGroup>
      {rows.map(({ person, entries }) => (
        <ListRow
          key={person.id}
          leading={<Avatar name={person.display_name} />}
          title={person.id === user.id ? `${person.display_name} (you)` : person.display_name}
          subtitle={
            isCached
              ? formatDaySummary(entries.length, calculateCategoryTotals(entries, getTimezone))
              : undefined
          }
          onPress={() => navigation.push('DayLog', { userId: person.id, date })}
        />
      ))}
    </RowGroup>
  );
}
