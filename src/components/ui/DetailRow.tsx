import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

interface Props {
  label: string;
  value?: string;
  /** Puts the value under the label, for paragraphs. */
  stacked?: boolean;
  /** A value that is not plain text, such as badges. */
  children?: ReactNode;
}

/** A read-only label and value inside a `RowGroup`. */
export function DetailRow({ label, value, stacked = false, children }: Props) {
  return (
    <View accessible={!children} style={[styles.row, !stacked && styles.inline]}>
      <AppText variant="secondary">{label}</AppText>
      {value ? (
        <AppText selectable variant={stacked ? 'body' : 'bodyStrong'} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, columnGap: spacing.lg, paddingVertical: spacing.md },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { flexShrink: 1 },
});
