import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../../components/FilterChip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { SearchField } from '../../../components/ui/SearchField';
import { useSites } from '../../../hooks/useReferenceData';
import { listAppearanceOptions, roleAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';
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
      <View style={styles.search}>
        <SearchField
          label="Search people"
          placeholder="Name or email"
          value={filters.searchText}
          onChangeText={searchText => onChange({ ...filters, searchText })}
        />
      </View>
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
