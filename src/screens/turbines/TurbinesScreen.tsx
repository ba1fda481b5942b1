import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, useState } from 'react';

import type { TurbineStatus } from '../../api/generated';
import { FilterChip } from '../../components/FilterChip';
import { AddButton } from '../../components/ui/AddButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { IconButton } from '../../components/ui/IconButton';
import { ListPage } from '../../components/ui/ListPage';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { filterOptions } from '../../components/ui/option';
import { HeaderSearchField } from '../../components/ui/HeaderSearchField';
import { formatCount } from '../../domain/formatCount';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { useTurbineOptions } from '../../hooks/useTurbineOptions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { listAppearanceOptions, turbineStatusAppearances } from '../../theme/appearances';
import { EmptyRegisterState } from './components/EmptyRegisterState';
import { RegisterRow } from './components/RegisterRow';

const STATUS_OPTIONS = listAppearanceOptions(turbineStatusAppearances);

export function TurbinesScreen({ navigation, route }: ScreenProps<'Turbines'>) {
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const sites = useSites();
  const turbines = useCurrentRecords('turbine');
  const { isInitialLoad } = useSyncStatus();
  const { refresh } = useRefresh();
  const [searchText, setSearchText] = useState('');
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const [status, setStatus] = useState<TurbineStatus>();
  const options = useTurbineOptions(siteId);

  const matches = useMemo(() => {
    const turbinesById = new Map(turbines.map(turbine => [turbine.id, turbine]));
    return filterOptions(options, searchText).flatMap(({ value }) => turbinesById.get(value) ?? []);
  }, [turbines, options, searchText]);

  const openImport = () => navigation.navigate('Import', { kind: 'turbines', siteId });

  function clearFilters() {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <ListPage
      header={
        <>
          <BarHeader
            title="Turbines"
            subtitle={!isInitialLoad && formatCount(options.length, 'turbine')}
          >
            {isSupervisor && (
              <IconButton icon={FileUp} label="Import turbines" onPress={openImport} />
            )}
          </BarHeader>
          <HeaderSearchField
            label="Search turbines"
            placeholder="Tag, model or serial"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {sites.length > 1 && (
              <FilterChip
                label="Site"
                clearLabel="All sites"
                options={sites.map(site => ({ value: site.id, label: site.name }))}
                value={siteId}
                onChange={setSiteId}
              />
            )}
            {options.length > 0 &&
              STATUS_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={`${label} ${matches.filter(turbine => turbine.status === value).length}`}
                  selected={value === status}
                  onPress={() => setStatus(value === status ? undefined : value)}
                />
              ))}
          </ChipRow>
        </>
      }
      addButton={
        isSupervisor && (
          <AddButton
            label="Add turbine"
            onPress={() => navigation.navigate('TurbineEditor', { siteId })}
          />
        )
      }
      data={matches.filter(turbine => !status || turbine.status === status)}
      keyExtractor={turbine => turbine.id}
      renderItem={({ item }) => <RegisterRow turbine={item} />}
      keyboardDismissMode="on-drag"
      onRefresh={refresh}
      ListEmptyComponent={
        options.length > 0 ? (
          <NoMatchesState onClear={clearFilters} />
        ) : (
          <EmptyRegisterState onImport={isSupervisor ? openImport : undefined} />
        )
      }
    />
  );
}
