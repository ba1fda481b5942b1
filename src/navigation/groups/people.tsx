import { AccountDetailScreen } from '../../screens/people/AccountDetailScreen';
import { AccountEditorScreen } from '../../screens/people/AccountEditorScreen';
import { IssuedCodeScreen } from '../../screens/people/IssuedCodeScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const peopleScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="People" component={PeopleScreen} />
    <RootStack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <RootStack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <RootStack.Screen name="IssuedCode" component={IssuedCodeScreen} />
  </RootStack.Group>
);
