import { SyncBadge } from '../../components/SyncBadge';
import { TabHeader } from '../../components/ui/TabHeader';
import { useCurrentUser } from '../../hooks/useSession';
import { DayLogPage } from './components/DayLogPage';

/** The technician's tab, which shows their own log. */
export function DayLogTabScreen() {
  const user = useCurrentUser();

  return (
    <DayLogPage
      userId={user.id}
      renderHeader={(dateText, calendarButton) => (
        <TabHeader title="Day log" overline={dateText}>
          <SyncBadge />
          {calendarButton}
        </TabHeader>
      )}
    />
  );
}
