import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { SyncState } from '../redux/records/types';
import type { Appearance } from '../theme/appearances';
import { Badge } from './ui/Badge';

const APPEARANCES: Record<SyncState, Appearance> = {
  pending: { label: 'To sync', icon: CloudUpload, tone: 'warning' },
  failed: { label: 'Not sent', icon: CloudAlert, tone: 'danger' },
  conflict: { label: 'Changed by someone else', icon: TriangleAlert, tone: 'danger' },
};

interface Props {
  /** A record's `syncState`. Nothing is shown for a synced record. */
  syncState: SyncState | undefined;
}

export function SyncStateIndicator({ syncState }: Props) {
  return syncState ? <Badge {...APPEARANCES[syncState]} /> : null;
}
