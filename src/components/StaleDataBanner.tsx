import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatTimeAgo } from '../domain/siteTime';
import { useNow } from '../hooks/useClock';
import { useIsServerReachable, useSyncStatus } from '../hooks/useSyncStatus';
import { Banner } from './ui/Banner';

interface Props {
  style?: StyleProp<ViewStyle>;
}

/** Gives the age of a screen that shows other people's state, while the server is unreachable. */
export function StaleDataBanner({ style }: Props) {
  const nowMs = useNow();
  const { lastSyncedAt, isInitialLoad } = useSyncStatus();
  const isServerReachable = useIsServerReachable();

  if (isServerReachable || isInitialLoad) {
    return null;
  }
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={CloudOff}
        title={lastSyncedAt && `Last updated ${formatTimeAgo(lastSyncedAt, nowMs)}`}
        message="No connection, so this may be out of date."
      />
    </View>
  );
}
