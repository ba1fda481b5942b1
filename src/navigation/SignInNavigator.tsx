import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../hooks/useSession';
import { AccessCodeScreen } from '../screens/auth/AccessCodeScreen';
import { EnrolmentScreen } from '../screens/auth/EnrolmentScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import type { SignInRoutes } from '../screens/auth/routes';
import { ServerAddressScreen } from '../screens/auth/ServerAddressScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TotpCodeScreen } from '../screens/auth/TotpCodeScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** The steps before a session exists. The session's status selects the step. */
export function SignInNavigator() {
  const { status } = useSession();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'needs_server' && (
          <Stack.Screen name="ServerSetup" component={ServerAddressScreen} />
        )}
        {status === 'signed_out' && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ServerChange" component={ServerAddressScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
            <Stack.Screen name="AccessCode" component={AccessCodeScreen} />
          </Stack.Group>
        )}
        {status === 'needs_enrolment' && (
          <Stack.Screen name="Enrolment" component={EnrolmentScreen} />
        )}
        {status === 'needs_code' && <Stack.Screen name="TotpCode" component={TotpCodeScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
