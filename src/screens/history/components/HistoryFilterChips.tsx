import { FilterChip } from '../../../components/FilterChip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { HistoryFilters } from '../../../domain/historySearch';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSites } from '../../../hooks/useReferenceData';
import { useTurbineOptions } from '../../../hooks/useTurbineOptions';
import { historyTypeAppearances, listAppearanceOptions } from '../../../theme/appearances';
import { DateRangeChip } from './DateRangeChip';
import { ErrorCodeFilterChip } from './ErrorCodeFilterChip';

const TYPE_OPTIONS = listAppearanceOptions(historyTypeAppearances).filter(
  option => option.value !== 'day_log',
);

interface Props {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterChips({ filters, onChange }: Props) {
  const sites = useSites();
  const turbineOptions = useTurbineOptions(filters.siteId);
  const turbine = useCachedRecord('turbine', filters.turbineId);
  const updateFilters = (changes: HistoryFilters) => onChange({ ...filters, ...changes });

  return (
    <ChipRow>
      {sites.length > 1 && (
        <FilterChip
          label="Site"
          clearLabel="All sites"
          options={sites.map(site => ({ value: site.id, label: site.name }))}
          value={filters.siteId}
          onChange={siteId => updateFilters({ siteId, turbineId: undefined })}
        />
      )}
      <FilterChip
        label="Turbine"
        clearLabel="All turbines"
        options={turbineOptions}
        value={filters.turbineId}
        valueText={turbine?.tag}
        onChange={turbineId => updateFilters({ turbineId })}
      />
      <FilterChip
        label="Type"
        clearLabel="All types"
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={type => updateFilters({ type })}
      />
      <ErrorCodeFilterChip
        value={filters.errorCode}
        onChange={errorCode => updateFilters({ errorCode })}
      />
      <DateRangeChip
        siteId={turbine?.site_id ?? filters.siteId}
        value={{ startDate: filters.startDate, endDate: filters.endDate }}
        onChange={updateFilters}
      />
    </ChipRow>
  );
}
