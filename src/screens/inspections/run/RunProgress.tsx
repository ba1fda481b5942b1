import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { spacing } from '../../../theme/metrics';
import { useRunValue, type RunProps } from './useRunValue';

export function RunProgress({ store }: RunProps) {
  const answeredCount = useRunValue(store, () => store.countAnswered());
  const itemCount = store.items.length;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label="Checklist progress"
          fraction={answeredCount / itemCount}
          tone={answeredCount === itemCount ? 'success' : 'primary'}
        />
      </View>
      <AppText variant="secondary">{`${answeredCount} of ${itemCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
