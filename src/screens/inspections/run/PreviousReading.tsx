import { memo } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { formatReading } from '../../../domain/readings';
import { formatSiteDate } from '../../../domain/siteTime';
import { useGetNow } from '../../../hooks/useClock';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';

interface Props {
  turbineId: string;
  /** Shared by all versions, so the previous value may come from an earlier one. */
  templateId: string;
  itemKey: string;
}

/** The item's last submitted reading on this turbine, if any. */
export const PreviousReading = memo(function PreviousReading({
  turbineId,
  templateId,
  itemKey,
}: Props) {
  const turbine = useCachedRecord('turbine', turbineId);
  const timezone = useSiteTimezone(turbine?.site_id);
  const getNow = useGetNow();
  const reading = turbine?.latest_readings.find(
    ({ template_id, item_key }) => template_id === templateId && item_key === itemKey,
  );
  if (!reading) {
    return null;
  }
  const date = formatSiteDate(reading.recorded_at, timezone, getNow());
  return (
    <AppText variant="secondary">{`Last time ${formatReading(reading.value, reading.unit)} · ${date}`}</AppText>
  );
});
