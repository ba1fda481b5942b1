import Bell from 'lucide-react-native/icons/bell';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentRecords } from '../../hooks/useRecords';
import { IconButton } from '../ui/IconButton';

/** The header button that counts unread notifications and opens the list. */
export function NotificationBell() {
  const navigation = useAppNavigation();
  const unreadCount = useCurrentRecords('notification').filter(({ read_at }) => !read_at).length;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
