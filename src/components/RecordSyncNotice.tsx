import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useUnsyncedItems } from '../hooks/useOutbox';
import { useIsServerReachable } from '../hooks/useSyncStatus';
import { SyncProblem } from './sync/SyncProblem';
import { Banner } from './ui/Banner';
import { Card } from './ui/Card';

interface Props {
  recordId: string;
}

/** Explains a record's unsynced edits, with the actions that resolve a failure or a conflict. */
export function RecordSyncNotice({ recordId }: Props) {
  const isServerReachable = useIsServerReachable();
  const items = useUnsyncedItems().filter(item => item.recordId === recordId);
  const problemItem = items.find(item => item.status !== 'pending');

  if (problemItem) {
    return (
      <Card>
        <SyncProblem item={problemItem} />
      </Card>
    );
  }
  // A first attempt usually ends within a second, and a banner would only make the page jump.
  const isDelayed = items.some(item => item.attempts > 0 || !isServerReachable);
  return isDelayed ? (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message="Saved on this phone. It syncs when you have a connection."
    />
  ) : null;
}
