import { CrewDetailScreen } from '../../screens/sites/CrewDetailScreen';
import { SiteDetailScreen } from '../../screens/sites/SiteDetailScreen';
import { SiteEditorScreen } from '../../screens/sites/SiteEditorScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const siteScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="Sites" component={SitesScreen} />
    <RootStack.Screen name="SiteDetail" component={SiteDetailScreen} />
    <RootStack.Screen name="SiteEditor" component={SiteEditorScreen} />
    <RootStack.Screen name="CrewDetail" component={CrewDetailScreen} />
  </RootStack.Group>
);
