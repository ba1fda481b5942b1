import { useMemo } from 'react';

import {
  REPORT_AUTOSAVE_PREFIX,
  listUnfinishedReports,
  type ReportAutosave,
} from '../domain/reportDrafts';
import { useAutosaves } from './useAutosaves';
import { useCurrentRecords } from './useRecords';
import { useCurrentUser } from './useSession';

/** The user's report drafts, together with the input that the editor kept on this device. */
export function useUnfinishedReports() {
  const userId = useCurrentUser().id;
  const reports = useCurrentRecords('report');
  const { isLoaded, values: autosaves } = useAutosaves<ReportAutosave>(REPORT_AUTOSAVE_PREFIX);

  const unfinishedReports = useMemo(() => {
    const ownReports = reports.filter(report => report.author_id === userId);
    return listUnfinishedReports(ownReports, autosaves);
  }, [reports, autosaves, userId]);

  return { isLoaded, unfinishedReports };
}

export function useDraftCount(): number {
  return useUnfinishedReports().unfinishedReports.length;
}
