import { SyncBadge } from '../../components/SyncBadge';
import { BarHeader } from '../../components/ui/BarHeader';
import { TeamPage } from './components/TeamPage';

/** Team outside the supervisor's tab, as a technician opens it from More. */
export function TeamScreen() {
  return (
    <TeamPage
      renderHeader={siteName => (
        <BarHeader title="Team" subtitle={siteName}>
          <SyncBadge />
        </BarHeader>
      )}
    />
  );
}
