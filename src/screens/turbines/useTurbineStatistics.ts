import { useMemo } from 'react';

import {
  useGetTurbineStatisticsQuery,
  type ErrorCodeCount,
  type Turbine,
} from '../../api/generated';
import {
  collectReadingSeries,
  countErrorCodes,
  type PlottedSeries,
} from '../../domain/turbineStatistics';
import { useErrorCodeDescriptions } from '../../hooks/useErrorCodeDescriptions';
import { useAllRecords } from '../../hooks/useRecords';
import { useTemplates } from '../../hooks/useReferenceData';

export interface DisplayedStatistics {
  errorCodeCounts: ErrorCodeCount[];
  /** What `errorCodeCounts` covers, in the user's words. */
  periodLabel: string;
  readingSeries: PlottedSeries[];
  /** Known only from the server. */
  historyCount?: number;
}

/** The server's statistics over the whole history, or until they arrive, those of the cache. */
export function useTurbineStatistics({ id: turbineId, latest_readings: latestReadings }: Turbine) {
  const reports = useAllRecords('report');
  const inspections = useAllRecords('inspection');
  const templates = useTemplates();
  const descriptions = useErrorCodeDescriptions(turbineId);
  const { currentData, refetch } = useGetTurbineStatisticsQuery({ id: turbineId });

  const statistics = useMemo((): DisplayedStatistics => {
    if (currentData) {
      return {
        errorCodeCounts: currentData.error_code_counts,
        periodLabel: currentData.counted_since ? '12 months' : 'All time',
        readingSeries: currentData.reading_series,
        historyCount: currentData.history_count,
      };
    }
    const isOnTurbine = (record: { turbine_id: string }) => record.turbine_id === turbineId;
    return {
      errorCodeCounts: countErrorCodes(reports.filter(isOnTurbine), descriptions),
      periodLabel: 'On this phone',
      readingSeries: collectReadingSeries(
        inspections.filter(isOnTurbine),
        latestReadings,
        templates,
      ),
    };
  }, [currentData, turbineId, reports, inspections, descriptions, latestReadings, templates]);

  return { statistics, refreshStatistics: refetch };
}
