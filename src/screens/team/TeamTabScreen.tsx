import { NotificationBell } from '../../components/notifications/NotificationBell';
import { SyncBadge } from '../../components/SyncBadge';
import { TabHeader } from '../../components/ui/TabHeader';
import { TeamPage } from './components/TeamPage';

export function TeamTabScreen() {
  return (
    <TeamPage
      renderHeader={siteName => (
        <TabHeader title="Team" overline={siteName}>
          <SyncBadge />
          <NotificationBell />
        </TabHeader>
      )}
    />
  );
}
