import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface Props {
  message: string;
}

export function FieldError({ message }: Props) {
  useVoiceOverAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon icon={CircleAlert} color="danger" size={sizes.iconSmall} />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
