import { useMemo } from 'react';

import {
  REPORT_AUTOSAVE_PREFIX,
  listUnfinishedReports,
  type ReportAutosave,
  type UnfinishedReport,
} from '../domain/reportDrafts';
import { useAutosaves } from './useAutosaves';
import { useCurrentRecords } from './useRecords';
import { useCurrentUser } from './useSession';

/** The user's report drafts, together with the input that the editor kept on this device. */
export function useUnfinishedReports(): UnfinishedReport[] {
  const userId = useCurrentUser().id;
  const reports = useCurrentRecords('report');
  const autosaves = useAutosaves<ReportAutosave>(REPORT_AUTOSAVE_PREFIX);

  return useMemo(() => {
    const ownReports = reports.filter(report => report.author_id === userId);
    return listUnfinishedReports(ownReports, autosaves);
  }, [reports, autosaves, userId]);
}

export function useDraftCount(): number {
  return useUnfinishedReports().length;
}
