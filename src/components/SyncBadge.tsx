import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useFailedCount, useIsOnline, useUnsyncedCount } from '../hooks/useSyncStatus';
import type { Appearance } from '../theme/appearances';
import { sizes } from '../theme/metrics';
import { Badge } from './ui/Badge';
import { Touchable } from './ui/Touchable';

/** Counts unsynced work and opens the Sync screen. Hidden while the server has everything. */
export function SyncBadge() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const unsyncedCount = useUnsyncedCount();
  const failedCount = useFailedCount();
  if (unsyncedCount === 0) {
    return null;
  }

  const appearance: Appearance =
    failedCount > 0
      ? { label: `${failedCount} not sent`, icon: CloudAlert, tone: 'danger' }
      : {
          label: `${unsyncedCount} to sync`,
          icon: isOnline ? CloudUpload : CloudOff,
          tone: 'warning',
        };
  return (
    <Touchable
      aria-label={appearance.label}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge {...appearance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
