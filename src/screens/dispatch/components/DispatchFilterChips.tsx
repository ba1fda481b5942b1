import type { ReactNode } from 'react';

import type { CalendarDate } from '../../../api/generated';
import { FilterChip } from '../../../components/FilterChip';
import {
  decodeAssignment,
  encodeAssignment,
  useListAssignmentOptions,
} from '../../../components/tasks/assignmentOptions';
import { ChipRow } from '../../../components/ui/ChipRow';
import { useSites } from '../../../hooks/useReferenceData';
import type { DispatchFilters } from '../dispatchFilters';
import { DueFilterChip } from './DueFilterChip';
import { StatusFilterChip } from './StatusFilterChip';

interface Props {
  filters: DispatchFilters;
  today: CalendarDate;
  /** Precedes the chips. */
  leading?: ReactNode;
  onChange: (filters: DispatchFilters) => void;
}

export function DispatchFilterChips({ filters, today, leading, onChange }: Props) {
  const sites = useSites();
  const listAssignmentOptions = useListAssignmentOptions();

  const hasOneSite = sites.length === 1;
  const siteChip = (
    <FilterChip
      label="Site"
      clearLabel="All my sites"
      options={sites.map(site => ({ value: site.id, label: site.name }))}
      value={hasOneSite ? sites[0]?.id : filters.siteId}
      // The chosen assignee may not work at the new site.
      onChange={siteId => onChange({ ...filters, siteId, assignment: {} })}
    />
  );

  // With one site, the filters that can narrow the list come first.
  return (
    <ChipRow>
      {leading}
      {!hasOneSite && siteChip}
      <StatusFilterChip
        values={filters.statuses}
        onChange={statuses => onChange({ ...filters, statuses })}
      />
      <FilterChip
        label="Assignee"
        clearLabel="Anyone"
        options={listAssignmentOptions(filters.siteId)}
        value={encodeAssignment(filters.assignment) || undefined}
        onChange={(value = '') => onChange({ ...filters, assignment: decodeAssignment(value) })}
      />
      <DueFilterChip
        value={filters.due}
        today={today}
        onChange={due => onChange({ ...filters, due })}
      />
      {hasOneSite && siteChip}
    </ChipRow>
  );
}
