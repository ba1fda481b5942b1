import FileUp from 'lucide-react-native/icons/file-up';
import Hash from 'lucide-react-native/icons/hash';
import { useMemo, useState } from 'react';
import { AddButton } from '../../components/ui/AddButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListPage } from '../../components/ui/ListPage';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { HeaderSearchField } from '../../components/ui/HeaderSearchField';
import { formatCount } from '../../domain/formatCount';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useErrorCodeDefinitions } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { groupByModel, searchDefinitions } from './catalogue';
import { DefinitionRow } from './components/DefinitionRow';
import { NoModelsPage } from './components/NoModelsPage';

export function ErrorCodesScreen({ navigation }: ScreenProps<'ErrorCodes'>) {
  const definitions = useErrorCodeDefinitions();
  const turbines = useCurrentRecords('turbine');
  const { refresh } = useRefresh();
  const [selectedModel, setSelectedModel] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const catalogues = useMemo(
    () =>
      groupByModel(
        turbines.map(turbine => turbine.model),
        definitions,
      ),
    [turbines, definitions],
  );

  const catalogue = catalogues.find(({ model }) => model === selectedModel) ?? catalogues[0];
  if (!catalogue) {
    return <NoModelsPage />;
  }
  const { model } = catalogue;
  const openImport = () => navigation.navigate('Import', { kind: 'errorCodes', model });

  return (
    <ListPage
      header={
        <>
          <BarHeader
            title="Error codes"
            subtitle={`${model} · ${formatCount(catalogue.definitions.length, 'code', 'codes')}`}
          >
            <IconButton icon={FileUp} label="Import codes" onPress={openImport} />
          </BarHeader>
          <HeaderSearchField label="Search codes" value={searchText} onChangeText={setSearchText} />
          {catalogues.length > 1 && (
            <ChipRow>
              {catalogues.map(option => (
                <Chip
                  key={option.model}
                  label={option.model}
                  selected={option === catalogue}
                  onPress={() => setSelectedModel(option.model)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      addButton={
        <AddButton
          label="Add code"
          onPress={() => navigation.navigate('ErrorCodeEditor', { model })}
        />
      }
      data={searchDefinitions(catalogue.definitions, searchText)}
      keyExtractor={definition => definition.id}
      renderItem={({ item }) => (
        <DefinitionRow
          definition={item}
          onPress={() => navigation.navigate('ErrorCodeEditor', { model, definitionId: item.id })}
        />
      )}
      ListEmptyComponent={
        catalogue.definitions.length > 0 ? (
          <NoMatchesState message="Try another code or word." onClear={() => setSearchText('')} />
        ) : (
          <EmptyState
            icon={Hash}
            title={`No codes for ${model} yet`}
            message="Import the manufacturer’s list, and technicians see what a code means as they type it."
            action={{ label: 'Import a list', onPress: openImport }}
          />
        )
      }
      onRefresh={refresh}
    />
  );
}
