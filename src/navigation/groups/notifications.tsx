import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { RootStack } from '../RootStack';

export const notificationScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
  </RootStack.Group>
);
