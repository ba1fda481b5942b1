import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

import type { Site } from '../../../api/generated';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { formatCount } from '../../../domain/formatCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSiteSummary } from '../useSiteSummary';

interface Props {
  site: Site;
}

export function SiteRow({ site }: Props) {
  const navigation = useAppNavigation();
  const { turbineCount, personCount, localTimeText } = useSiteSummary(site);

  return (
    <CardRow
      leading={<IconTile large icon={MapPin} tone="primary" />}
      title={site.name}
      subtitle={localTimeText}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <Badge icon={Wind} label={formatCount(turbineCount, 'turbine')} />
      <Badge icon={Users} label={formatCount(personCount, 'person', 'people')} />
    </CardRow>
  );
}
