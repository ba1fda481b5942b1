import { StyleSheet, View } from 'react-native';
import type { ItemResult } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import type { ColorName } from '../../../theme/themes';
import { fontScaleLimits } from '../../../theme/typography';

interface Props {
  counts: Record<ItemResult, number>;
  itemCount: number;
}

export function ResultCounts({ counts, itemCount }: Props) {
  const figures: { label: string; count: number; color?: ColorName }[] = [
    { label: 'Passed', count: counts.pass, color: 'success' },
    { label: 'Failed', count: counts.fail, color: 'danger' },
    { label: 'N/A', count: counts.na },
    { label: 'No answer', count: itemCount - counts.pass - counts.fail - counts.na },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${count}`}
          style={styles.figure}
        >
          <AppText
            variant="heading"
            color={count > 0 ? color : 'textSecondary'}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {count}
          </AppText>
          <AppText
            variant="secondary"
            align="center"
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
});
