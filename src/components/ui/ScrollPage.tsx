import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Page, type PageSlots } from './Page';
import { useContentBottomPadding } from './pageInsets';
import { useRefreshControl } from './useRefreshControl';
import { useRevealFocusedInput } from './useRevealFocusedInput';
import { InvalidFieldsContext, useScrollToFirstError } from './useScrollToFirstError';

interface Props extends PageSlots {
  /** A form's `formState.submitCount`. Each increase scrolls to the first field with an error. */
  submitCount?: number;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** A page for details and forms: its children scroll in a column, with gutters and gaps. */
export function ScrollPage({ submitCount = 0, onRefresh, children, ...slots }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const invalidFields = useScrollToFirstError(scrollRef, contentRef, submitCount);
  const viewportProps = useRevealFocusedInput(distance =>
    scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance }),
  );
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(Boolean(slots.footer), Boolean(slots.addButton));

  return (
    <Page {...slots}>
      <View {...viewportProps} style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.container}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={32}
          onScroll={event => {
            scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
          }}
        >
          <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
            <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
          </View>
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
