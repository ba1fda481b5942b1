import { ImportScreen } from '../../screens/imports/ImportScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const importScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="Import" component={ImportScreen} />
  </RootStack.Group>
);
