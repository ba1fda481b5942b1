import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface Props {
  rowCount?: number;
}

/** The loading state of a list of `CardRow`s. */
export function ListSkeleton({ rowCount = 5 }: Props) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={sizes.turbineTag} height={sizes.turbineTag} />
          <View style={styles.lines}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="45%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
