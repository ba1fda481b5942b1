import { Fragment } from 'react';
import { SyncBadge } from '../../components/SyncBadge';
import { Avatar } from '../../components/ui/Avatar';
import { CardRow } from '../../components/ui/CardRow';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { TabHeader } from '../../components/ui/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useSession';
import { listDestinationSections } from './destinations';

export function MoreScreen() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <ScrollPage
      header={
        <TabHeader title="More">
          <SyncBadge />
        </TabHeader>
      }
    >
      <CardRow
        leading={<Avatar large name={user.display_name} />}
        title={user.display_name}
        subtitle="Profile and settings"
        accessibilityLabel="Profile"
        onPress={() => navigation.navigate('Profile')}
      />
      {listDestinationSections(user.role).map(section => (
        <Fragment key={section.title}>
          <SectionHeading title={section.title} />
          <RowGroup>
            {section.destinations.map(({ route, title, subtitle, icon }) => (
              <ListRow
                key={route}
                aria-label={title}
                title={title}
                subtitle={subtitle}
                icon={icon}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollPage>
  );
}
