import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { NotificationHost } from '../components/notifications/NotificationHost';
import { UnlockScreen } from '../screens/auth/UnlockScreen';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useNavigationTheme } from './useNavigationTheme';

interface Props {
  /** Whether biometric unlock is pending. */
  isLocked: boolean;
}

/** Locking unmounts every screen and sheet; unlocking reopens the screens that were open. */
export function SignedInNavigator({ isLocked }: Props) {
  const theme = useNavigationTheme();
  const [navigationState, setNavigationState] = useState<NavigationState>();
  if (isLocked) {
    return <UnlockScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={navigationState}
      onStateChange={setNavigationState}
    >
      <RootNavigator />
      <NotificationHost />
    </NavigationContainer>
  );
}
