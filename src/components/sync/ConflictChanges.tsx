import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useTaskConflict } from '../../hooks/useOutbox';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Inline } from '../ui/Inline';
import { describeAction, getTypedText } from './itemDescriptions';

interface Props {
  taskId: string;
}

/** Lists the user's changes that the server did not apply, and which of them are still possible. */
export function ConflictChanges({ taskId }: Props) {
  const { items, reapplicableIds } = useTaskConflict(taskId);
  return (
    <View style={styles.list}>
      {items.map(item => {
        const typedText = getTypedText(item);
        return (
          <View key={item.id}>
            <Inline style={styles.row}>
              <AppText variant="bodyStrong">{describeAction(item)}</AppText>
              {reapplicableIds.includes(item.id) ? (
                <Badge label="Still possible" icon={Check} tone="success" />
              ) : (
                <Badge label="Not possible" icon={X} />
              )}
            </Inline>
            {typedText ? (
              <AppText selectable variant="secondary">
                {typedText}
              </AppText>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { justifyContent: 'space-between' },
});
