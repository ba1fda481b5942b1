import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';

interface Props {
  /** Set inside a page's content, so that the row still scrolls to the screen's edges. */
  insideGutter?: boolean;
  children: ReactNode;
}

/** A horizontally scrolling row of `Chip`s, for a page's header or footer. */
export function ChipRow({ insideGutter = false, children }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, insideGutter && styles.fullWidth]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
