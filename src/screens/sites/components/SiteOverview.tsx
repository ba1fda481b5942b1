import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import type { Site } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { HeroCard } from '../../../components/ui/HeroCard';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSiteSummary } from '../useSiteSummary';

interface Props {
  site: Site;
}

export function SiteOverview({ site }: Props) {
  const navigation = useAppNavigation();
  const { turbineCount, personCount, localTimeText } = useSiteSummary(site);
  const siteId = site.id;

  return (
    <>
      <HeroCard illustration="solid">
        <View>
          <AppText role="heading" variant="heading" color="onHero">
            {site.name}
          </AppText>
          <AppText variant="bodyStrong" color="onHero">
            {localTimeText}
          </AppText>
        </View>
      </HeroCard>
      <RowGroup>
        <ListRow
          icon={Wind}
          title="Turbines"
          value={String(turbineCount)}
          onPress={() => navigation.navigate('Turbines', { siteId })}
        />
        <ListRow
          icon={FileUp}
          title="Import turbines"
          onPress={() => navigation.navigate('Import', { kind: 'turbines', siteId })}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Users}
          title="People"
          value={String(personCount)}
          onPress={() => navigation.navigate('People', { siteId })}
        />
        <ListRow
          icon={UserPlus}
          title="Invite person"
          onPress={() => navigation.navigate('AccountEditor', { siteId })}
        />
      </RowGroup>
    </>
  );
}
