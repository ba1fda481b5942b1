import { FilterChip } from '../../../components/FilterChip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { HeaderSearchField } from '../../../components/ui/HeaderSearchField';
import { useSites } from '../../../hooks/useReferenceData';
import { listAppearanceOptions, roleAppearances } from '../../../theme/appearances';
import { accountStatusAppearances } from '../accountStatus';
import type { AccountFilters } from '../filterAccounts';

const ROLE_OPTIONS = listAppearanceOptions(roleAppearances);
const STATUS_OPTIONS = listAppearanceOptions(accountStatusAppearances);

interface Props {
  filters: AccountFilters;
  onChange: (filters: AccountFilters) => void;
}

export function AccountFilterBar({ filters, onChange }: Props) {
  const sites = useSites();

  return (
    <>
      <HeaderSearchField
        label="Search people"
        placeholder="Name or email"
        value={filters.searchText}
        onChangeText={searchText => onChange({ ...filters, searchText })}
      />
      <ChipRow>
        {sites.length > 1 && (
          <FilterChip
            label="Site"
            clearLabel="All sites"
            options={sites.map(site => ({ value: site.id, label: site.name }))}
            value={filters.siteId}
            onChange={siteId => onChange({ ...filters, siteId })}
          />
        )}
        <FilterChip
          label="Role"
          clearLabel="All roles"
          options={ROLE_OPTIONS}
          value={filters.role}
          onChange={role => onChange({ ...filters, role })}
        />
        <FilterChip
          label="Status"
          clearLabel="Any status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={status => onChange({ ...filters, status })}
        />
      </ChipRow>
    </>
  );
}
