import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '../../../api/errorMessages';
import type { CalendarDate } from '../../../api/generated';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { OfflineState } from '../../../components/ui/OfflineState';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { calculateCategoryTotals } from '../../../domain/dayLog';
import { useGetTimezone } from '../../../hooks/useGetTimezone';
import { useCurrentUser } from '../../../hooks/useSession';
import { useDayEntries, type DayEntries } from '../useDayEntries';
import { CategoryTotalsCard } from './CategoryTotalsCard';
import { DayLogEntryRow } from './DayLogEntryRow';

interface Props {
  userId: string;
  date: CalendarDate;
}

/** One person's totals and timeline for one date. */
export function PersonDayLog({ userId, date }: Props) {
  const isOwnLog = useCurrentUser().id === userId;
  const { entries, status, error, retry } = useDayEntries(userId, date);
  const totals = calculateCategoryTotals(entries, useGetTimezone());

  if (entries.length === 0) {
    const placeholders: Record<DayEntries['status'], ReactNode> = {
      loading: <ListSkeleton rowCount={3} />,
      offline: (
        <OfflineState message="This day isn’t stored on your phone. It loads when you have signal." />
      ),
      error: <ErrorState message={describeError(error)} onRetry={retry} />,
      ready: (
        <EmptyState
          icon={NotebookPen}
          title="Nothing logged"
          message={
            isOwnLog
              ? 'Tap + to log travel, work or waiting time.'
              : 'Choose a day with a dot to see entries.'
          }
        />
      ),
    };
    return placeholders[status];
  }

  return (
    <>
      {totals.length > 0 && <CategoryTotalsCard totals={totals} />}
      <SectionHeading title="Entries" count={entries.length} />
      <Card>
        <View>
          {entries.map((entry, index) => (
            <DayLogEntryRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
          ))}
        </View>
      </Card>
    </>
  );
}
