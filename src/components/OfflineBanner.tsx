import CloudOff from 'lucide-react-native/icons/cloud-off';
import { describeError } from '../api/errorMessages';
import { useIsOnline, useSyncStatus } from '../hooks/useSyncStatus';
import { Banner } from './ui/Banner';

/** Says why the screen may be out of date. Hidden while synchronisation works. */
export function OfflineBanner() {
  const isOnline = useIsOnline();
  const { lastError } = useSyncStatus();
  if (lastError?.kind === 'storage') {
    return <Banner tone="danger" message={describeError(lastError)} />;
  }
  if (isOnline && !lastError) {
    return null;
  }
  const cause = isOnline ? 'No answer from the server.' : 'Offline.';
  return (
    <Banner tone="warning" icon={CloudOff} message={`${cause} Work is saved on this phone.`} />
  );
}
