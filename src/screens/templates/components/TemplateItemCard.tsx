import Gauge from 'lucide-react-native/icons/gauge';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistItem } from '../../../api/generated';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { spacing } from '../../../theme/metrics';
import { describeItem } from '../templateDescriptions';

interface Props {
  item: ChecklistItem;
  onPress?: () => void;
  /** Icon buttons beside the pressable area. They replace the item's icon, to leave room for its text. */
  children?: ReactNode;
}

export function TemplateItemCard({ item, onPress, children }: Props) {
  const icon = item.reading ? Gauge : SquareCheck;
  return (
    <Card style={styles.card}>
      <View style={styles.description}>
        <ListRow
          aria-label={item.text}
          accessibilityHint={describeItem(item)}
          icon={children ? undefined : icon}
          tone={item.reading ? 'primary' : 'neutral'}
          title={item.text}
          subtitle={describeItem(item)}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingRight: spacing.sm,
  },
  description: { flex: 1 },
});
