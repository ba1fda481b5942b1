import { createContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { BottomBar } from './BottomBar';

/** Tells a `Button` to share the width of its row. */
export const IsInActionBarContext = createContext(false);

interface Props {
  /** One or two `Button`s, the main action last. They stack when their labels do not fit a row. */
  children: ReactNode;
}

/** The next action, pinned under the thumb. Pass it as a page's `footer`. */
export function ActionBar({ children }: Props) {
  return (
    <BottomBar style={styles.bar}>
      <IsInActionBarContext value>{children}</IsInActionBarContext>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
