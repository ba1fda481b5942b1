import { SyncScreen } from '../../screens/sync/SyncScreen';
import { RootStack } from '../RootStack';

export const syncScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Sync" component={SyncScreen} />
  </RootStack.Group>
);
