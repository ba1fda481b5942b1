import { useState } from 'react';

import type { ExportHistoryCsvApiArg } from '../../api/generated';
import { getSiteDate } from '../../domain/siteTime';
import { useGetNow } from '../../hooks/useClock';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useUnsyncedCount } from '../../hooks/useSyncStatus';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ExportIconButton } from './ExportIconButton';
import { useShareExport } from './useShareExport';

interface Props {
  /** The current search, all of whose results are exported. */
  filters: ExportHistoryCsvApiArg;
}

export function ExportHistoryButton({ filters }: Props) {
  const getNow = useGetNow();
  const timezone = useSiteTimezone(filters.siteId);
  const unsyncedCount = useUnsyncedCount();
  const { isDownloading, shareExport } = useShareExport();
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = Object.values(filters).some(Boolean)
    ? 'every result of this search'
    : 'every task, report and inspection at your sites';

  function shareCsv() {
    return shareExport({
      url: '/history/csv',
      params: {
        site_id: filters.siteId,
        turbine_id: filters.turbineId,
        error_code: filters.errorCode,
        type: filters.type,
        start_date: filters.startDate,
        end_date: filters.endDate,
        search_text: filters.searchText,
      },
      name: `History ${getSiteDate(getNow(), timezone)}`,
      format: 'csv',
    });
  }

  return (
    <>
      <ExportIconButton
        label="Export history"
        isDownloading={isDownloading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Export history"
        message={`A spreadsheet file with one row for ${scope}.`}
        confirmLabel="Share CSV"
        onConfirm={shareCsv}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Banner tone="warning" message="Work that has not synced yet is not included." />
        )}
      </ConfirmSheet>
    </>
  );
}
