import { useCallback, useEffect, useMemo } from 'react';
import type { ErrorCode } from '../api/generated';
import { isValidErrorCode } from '../domain/errorCodes';
import { listPastFixes } from '../domain/pastFixes';
import type { LocalReport } from '../redux/records/types';
import { useMatchingRecords } from './useRecords';
import { useReferenceLookup } from './useReferenceData';
import { useWorkspace } from './useRuntime';
import { useIsOnline } from './useSyncStatus';

/** Returns the cached reports that fixed a code at once, and asks the server for older ones. */
export function usePastFixes(turbineId: string, errorCode: ErrorCode): LocalReport[] {
  const { pastFixes } = useWorkspace();
  const isOnline = useIsOnline();
  const hasCode = useCallback(
    (report: LocalReport) => report.error_codes.includes(errorCode),
    [errorCode],
  );
  const reports = useMatchingRecords('report', hasCode);
  const { turbines } = useReferenceLookup();

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline && isValidErrorCode(errorCode)) {
      void pastFixes.pullForCode(turbineId, errorCode, controller.signal);
    }
    return () => controller.abort();
  }, [pastFixes, isOnline, turbineId, errorCode]);

  return useMemo(() => {
    const turbine = turbines.get(turbineId);
    return turbine ? listPastFixes(reports, errorCode, turbine, turbines) : [];
  }, [reports, errorCode, turbineId, turbines]);
}
