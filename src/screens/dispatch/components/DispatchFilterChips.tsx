import { useState } from 'react';

import type { CalendarDate, TaskStatus } from '../../../api/generated';
import {
  decodeAssignment,
  encodeAssignment,
  useListAssignmentOptions,
} from '../../../components/tasks/assignmentOptions';
import { ChipRow } from '../../../components/ui/ChipRow';
import { MultiOptionSheet } from '../../../components/ui/MultiOptionSheet';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { useSites } from '../../../hooks/useReferenceData';
import { listAppearanceOptions, taskStatusAppearances } from '../../../theme/appearances';
import type { DispatchFilters } from '../dispatchFilters';
import { DueFilterChip } from './DueFilterChip';
import { FilterChip } from './FilterChip';

interface Props {
  filters: DispatchFilters;
  today: CalendarDate;
  onChange: (filters: DispatchFilters) => void;
}

type FilterName = 'Site' | 'Status' | 'Assignee';

const STATUS_OPTIONS = listAppearanceOptions(taskStatusAppearances);

function describeStatuses([firstStatus, ...otherStatuses]: TaskStatus[]): string | undefined {
  const firstLabel = firstStatus && taskStatusAppearances[firstStatus].label;
  return otherStatuses.length > 0 ? `${firstLabel} +${otherStatuses.length}` : firstLabel;
}

export function DispatchFilterChips({ filters, today, onChange }: Props) {
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const sites = useSites();
  const listAssignmentOptions = useListAssignmentOptions();

  const assignmentOptions = listAssignmentOptions(filters.siteId);
  const assignmentValue = encodeAssignment(filters.assignment);
  const selectedSite = sites.find(site => site.id === filters.siteId || sites.length === 1);
  const siteOptions = sites.map(site => ({ value: site.id, label: site.name }));
  const getChipProps = (name: FilterName) => ({ name, onPress: () => setOpenFilter(name) });
  const getSheetProps = (name: FilterName) => ({
    title: name,
    visible: openFilter === name,
    onClose: () => setOpenFilter(undefined),
  });

  return (
    <>
      <ChipRow>
        <FilterChip {...getChipProps('Site')} valueLabel={selectedSite?.name} />
        <FilterChip {...getChipProps('Status')} valueLabel={describeStatuses(filters.statuses)} />
        <FilterChip
          {...getChipProps('Assignee')}
          valueLabel={assignmentOptions.find(option => option.value === assignmentValue)?.label}
        />
        <DueFilterChip
          value={filters.due}
          today={today}
          onChange={due => onChange({ ...filters, due })}
        />
      </ChipRow>
      <OptionSheet
        {...getSheetProps('Site')}
        options={
          sites.length > 1 ? [{ value: '', label: 'All sites' }, ...siteOptions] : siteOptions
        }
        value={selectedSite?.id ?? ''}
        // The chosen assignee may not work at the new site.
        onSelect={siteId => onChange({ ...filters, siteId: siteId || undefined, assignment: {} })}
      />
      <MultiOptionSheet
        {...getSheetProps('Status')}
        options={STATUS_OPTIONS}
        values={filters.statuses}
        onChange={statuses => onChange({ ...filters, statuses })}
      />
      <OptionSheet
        {...getSheetProps('Assignee')}
        options={[{ value: '', label: 'Anyone' }, ...assignmentOptions]}
        value={assignmentValue}
        onSelect={value => onChange({ ...filters, assignment: decodeAssignment(value) })}
      />
    </>
  );
}
