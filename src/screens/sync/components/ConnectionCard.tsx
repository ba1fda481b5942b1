import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { describeError } from '../../../api/errorMessages';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { formatTimeAgo } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useIsOnline, useSyncStatus } from '../../../hooks/useSyncStatus';
import type { Appearance } from '../../../theme/appearances';
import { EntryCard } from './EntryCard';
import { EntryHeader } from './EntryHeader';

const CONNECTED: Appearance = { label: 'Connected', icon: CloudCheck, tone: 'success' };
const OFFLINE: Appearance = { label: 'Offline', icon: CloudOff, tone: 'warning' };
const FAILING: Appearance = { label: 'Could not sync', icon: CloudAlert, tone: 'danger' };

/** The state of the connection and the time of the last sync. */
export function ConnectionCard() {
  const isOnline = useIsOnline();
  const { lastSyncedAt, lastError } = useSyncStatus();
  const nowMs = useNow();
  const onlineAppearance = lastError ? FAILING : CONNECTED;
  const { label, icon, tone } = isOnline ? onlineAppearance : OFFLINE;
  const explanation = isOnline
    ? lastError && describeError(lastError)
    : 'Your work is safe on this phone, and is sent when you have signal.';

  return (
    <EntryCard label="Connection">
      <EntryHeader
        leading={<IconTile large icon={icon} tone={tone} />}
        title={label}
        subtitle={
          lastSyncedAt ? `Last synced ${formatTimeAgo(lastSyncedAt, nowMs)}` : 'Not synced yet'
        }
      />
      {explanation && <AppText>{explanation}</AppText>}
    </EntryCard>
  );
}
