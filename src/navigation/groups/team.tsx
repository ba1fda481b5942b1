import { TeamScreen } from '../../screens/team/TeamScreen';
import { RootStack } from '../RootStack';

export const teamScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Team" component={TeamScreen} />
  </RootStack.Group>
);
