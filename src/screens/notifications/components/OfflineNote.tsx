import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../theme/metrics';

export function OfflineNote() {
  return useIsOnline() ? null : (
    <View style={styles.note}>
      <Banner
        tone="warning"
        icon={CloudOff}
        message="Offline. New notifications arrive when you reconnect."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
});
