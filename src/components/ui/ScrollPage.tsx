import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../theme/metrics';
import { FormScrollView } from './FormScrollView';
import { Page, type PageSlots } from './Page';
import { useContentBottomPadding } from './pageInsets';
import { useRefreshControl } from './useRefreshControl';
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
  const invalidFields = useScrollToFirstError(scrollRef, contentRef, submitCount);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(Boolean(slots.footer), Boolean(slots.addButton));

  return (
    <Page {...slots}>
      <FormScrollView
        scrollRef={scrollRef}
        refreshControl={refreshControl}
        style={styles.viewport}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </FormScrollView>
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
