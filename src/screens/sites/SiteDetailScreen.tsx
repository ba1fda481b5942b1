import Pencil from 'lucide-react-native/icons/pencil';

import { BarHeader } from '../../components/ui/BarHeader';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useSite } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { CrewList } from './components/CrewList';
import { NotFoundPage } from './components/NotFoundPage';
import { SiteOverview } from './components/SiteOverview';

export function SiteDetailScreen({ route, navigation }: ScreenProps<'SiteDetail'>) {
  const { siteId } = route.params;
  const site = useSite(siteId);
  const { refresh } = useRefresh();

  if (!site) {
    return <NotFoundPage subject="Site" />;
  }
  return (
    <ScrollPage
      onRefresh={refresh}
      header={
        <BarHeader title="Site">
          <IconButton
            icon={Pencil}
            label="Edit site"
            onPress={() => navigation.navigate('SiteEditor', { siteId })}
          />
        </BarHeader>
      }
    >
      <SiteOverview site={site} />
      <CrewList siteId={siteId} />
    </ScrollPage>
  );
}
