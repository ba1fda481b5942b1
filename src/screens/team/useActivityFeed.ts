import { useCallback, useMemo } from 'react';

import type { Id, Instant, Site } from '../../api/generated';
import { addDays, getSiteDate, parseSiteDateTime, toMilliseconds } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useMatchingRecords } from '../../hooks/useRecords';
import { useReferenceLookup } from '../../hooks/useReferenceData';
import { buildActivityFeed, FEED_DAY_COUNT, type Activity } from './activityFeed';

/** The activity of the last `FEED_DAY_COUNT` site-local days, from the device cache. */
export function useActivityFeed(site: Site): Activity[] {
  const { templates } = useReferenceLookup();
  const startDate = addDays(getSiteDate(useNow(), site.timezone), 1 - FEED_DAY_COUNT);
  const startMs = toMilliseconds(parseSiteDateTime(startDate, '00:00', site.timezone));
  const isRecent = useCallback(
    (record: { site_id: Id; updated_at: Instant }) =>
      record.site_id === site.id && toMilliseconds(record.updated_at) >= startMs,
    [site.id, startMs],
  );
  const tasks = useMatchingRecords('task', isRecent);
  const reports = useMatchingRecords('report', isRecent);
  const inspections = useMatchingRecords('inspection', isRecent);

  return useMemo(
    () => buildActivityFeed({ tasks, reports, inspections, templates }, startMs),
    [tasks, reports, inspections, templates, startMs],
  );
}
