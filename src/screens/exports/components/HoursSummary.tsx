import { useMemo } from 'react';

import { InitialLoadState } from '../../../components/InitialLoadState';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { ListRow } from '../../../components/ui/ListRow';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { calculateCategoryTotals, sumDurationsMs } from '../../../domain/dayLog';
import { formatCount } from '../../../domain/formatCount';
import { formatDuration } from '../../../domain/siteTime';
import { useCacheStartDate } from '../../../hooks/useCacheStartDate';
import { useAllRecords, useIsHistoryLoaded } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { dayLogCategoryAppearances } from '../../../theme/appearances';
import type { Period } from '../periods';

interface Props {
  siteId: string;
  period: Period;
}

/** Totals the cached day logs, so that the user knows what the file holds before sending it. */
export function HoursSummary({ siteId, period: { startDate, endDate } }: Props) {
  const allEntries = useAllRecords('day_log');
  const isLoaded = useIsHistoryLoaded();
  const { isInitialLoad } = useSyncStatus();
  const cacheStartDate = useCacheStartDate();
  const timezone = useSiteTimezone(siteId);
  const { totals, unsyncedCount } = useMemo(() => {
    const entries = allEntries.filter(
      entry => entry.site_id === siteId && entry.date >= startDate && entry.date <= endDate,
    );
    return {
      totals: calculateCategoryTotals(entries, () => timezone),
      unsyncedCount: entries.filter(entry => entry.syncState).length,
    };
  }, [allEntries, siteId, startDate, endDate, timezone]);

  if (startDate < cacheStartDate) {
    return (
      <Banner message="This phone has no totals that far back. The file covers the whole period." />
    );
  }
  if (isInitialLoad) {
    return <InitialLoadState subject="Hours" />;
  }
  if (!isLoaded) {
    return <ListSkeleton />;
  }
  if (totals.length === 0) {
    return <Banner message="No hours are logged in this period. Try another one." />;
  }
  return (
    <>
      {unsyncedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unsyncedCount, 'entry has', 'entries have')} not synced yet, so the file will differ.`}
        />
      )}
      <SectionHeading title="Logged" count={formatDuration(sumDurationsMs(totals))} />
      <RowGroup>
        {totals.map(({ category, durationMs }) => {
          const { label, icon, tone } = dayLogCategoryAppearances[category];
          const value = formatDuration(durationMs);
          return <ListRow key={category} title={label} icon={icon} tone={tone} value={value} />;
        })}
      </RowGroup>
      <AppText variant="secondary">
        The file has one row for each person, day and category, and marks entries that arrived after
        their day.
      </AppText>
    </>
  );
}
