import { InitialLoadState } from '../../components/InitialLoadState';
import { AddButton } from '../../components/ui/AddButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { ListPage } from '../../components/ui/ListPage';
import { formatCount } from '../../domain/formatCount';
import { useSites } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { SiteRow } from './components/SiteRow';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const sites = useSites();
  const { refresh } = useRefresh();

  return (
    <ListPage
      header={
        <BarHeader title="Sites" subtitle={sites.length > 0 && formatCount(sites.length, 'site')} />
      }
      addButton={
        <AddButton label="Add site" onPress={() => navigation.navigate('SiteEditor', {})} />
      }
      data={sites}
      keyExtractor={site => site.id}
      renderItem={({ item }) => <SiteRow site={item} />}
      onRefresh={refresh}
      // Every account has a site, so the list is empty only before the first download.
      ListEmptyComponent={<InitialLoadState subject="Sites" />}
    />
  );
}
