import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  icon: LucideIcon;
  /** Emphasises the line. Without it the line is secondary text. */
  color?: ColorName;
  text: string;
}

export function NoticeStatusLine({ icon, color, text }: Props) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color ?? 'textSecondary'} size={sizes.iconMedium} />
      <AppText variant={color ? 'label' : 'secondary'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
