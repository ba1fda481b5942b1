import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactNode } from 'react';

import type { CalendarDate } from '../../../api/generated';
import { ThemedDateTimePicker } from '../../../components/ThemedDateTimePicker';
import { AddButton } from '../../../components/ui/AddButton';
import { IconButton } from '../../../components/ui/IconButton';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import {
  describeTimezone,
  formatLongDate,
  formatShortDate,
  getSiteDate,
} from '../../../domain/siteTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCacheStartDate } from '../../../hooks/useCacheStartDate';
import { useNow } from '../../../hooks/useClock';
import { useWorkingSite } from '../../../hooks/useDayLog';
import { useAllRecords } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { useRefresh } from '../../../hooks/useRefresh';
import { useCurrentUser } from '../../../hooks/useSession';
import { DateStrip } from './DateStrip';
import { PeopleSummaries } from './PeopleSummaries';
import { PersonDayLog } from './PersonDayLog';

interface Props {
  /** Whose log to show. Without it, the page summarizes everyone's. */
  userId: string | undefined;
  initialDate?: CalendarDate;
  renderHeader: (dateText: string, calendarButton: ReactNode) => ReactNode;
}

export function DayLogPage({ userId, initialDate, renderHeader }: Props) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const { refresh } = useRefresh();
  const cacheStartDate = useCacheStartDate();
  const cachedEntries = useAllRecords('day_log');
  const timezone = useSiteTimezone(useWorkingSite(userId ?? user.id)?.id);
  // Undefined follows the current date, so a tab that stays open moves on at midnight.
  const [pastDate, setPastDate] = useState(initialDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const today = getSiteDate(now, timezone);
  const date = pastDate ?? today;
  const selectDate = (newDate: CalendarDate) =>
    setPastDate(newDate === today ? undefined : newDate);
  const dateText = date < cacheStartDate ? formatShortDate(date) : formatLongDate(date);
  const loggedDates = useMemo(
    () =>
      new Set(
        cachedEntries.filter(entry => !userId || entry.user_id === userId).map(entry => entry.date),
      ),
    [cachedEntries, userId],
  );

  return (
    <ScrollPage
      header={
        <>
          {renderHeader(
            [dateText, describeTimezone(timezone, now)].filter(Boolean).join(' · '),
            <IconButton
              icon={CalendarDays}
              label="Choose a date"
              onPress={() => setIsCalendarOpen(!isCalendarOpen)}
            />,
          )}
          {isCalendarOpen && (
            <ThemedDateTimePicker
              mode="date"
              accessibilityLabel="Date"
              value={date}
              maximumDate={today}
              onChange={selectDate}
              onClose={() => setIsCalendarOpen(false)}
            />
          )}
          <DateStrip
            today={today}
            selectedDate={date}
            loggedDates={loggedDates}
            onSelect={selectDate}
          />
        </>
      }
      addButton={
        userId === user.id && (
          <AddButton
            label="Add entry"
            onPress={() => navigation.navigate('DayLogEditor', { date: pastDate })}
          />
        )
      }
      onRefresh={refresh}
    >
      {userId ? (
        <PersonDayLog userId={userId} date={date} />
      ) : (
        <PeopleSummaries date={date} isCached={date >= cacheStartDate} />
      )}
    </ScrollPage>
  );
}
