import { PasswordChangeScreen } from '../../screens/profile/PasswordChangeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { TotpResetScreen } from '../../screens/profile/TotpResetScreen';
import { RootStack } from '../RootStack';

export const profileScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <RootStack.Screen name="TotpReset" component={TotpResetScreen} />
  </RootStack.Group>
);
