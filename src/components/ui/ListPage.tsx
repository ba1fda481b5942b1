import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { InputViewport } from './InputViewport';
import { Page, type PageSlots } from './Page';
import { useContentBottomPadding } from './pageInsets';
import { useRefreshControl } from './useRefreshControl';

interface Props<Item> extends PageSlots, Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

// FlashList's default would keep a record that arrives at the top of the list out of view.
const CONTENT_POSITION = { disabled: true };

function RowGap() {
  return <View style={styles.rowGap} />;
}

/** A page whose content is a FlashList, with gutters and gaps between rows. */
export function ListPage<Item>({
  header,
  footer,
  addButton,
  onRefresh,
  listRef,
  ...listProps
}: Props<Item>) {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const activeListRef = listRef ?? ownListRef;
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(Boolean(footer), Boolean(addButton));
  const isEmpty = !listProps.data?.length;

  function scrollBy(distance: number) {
    const list = activeListRef.current;
    list?.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated: true });
  }

  return (
    <Page header={header} footer={footer} addButton={addButton}>
      <InputViewport scrollBy={scrollBy} style={styles.viewport}>
        <FlashList
          ref={activeListRef}
          contentContainerStyle={[
            styles.content,
            isEmpty && styles.emptyContent,
            { paddingBottom },
          ]}
          ItemSeparatorComponent={RowGap}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={CONTENT_POSITION}
          refreshControl={refreshControl}
          {...listProps}
        />
      </InputViewport>
    </Page>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  // Centres an `EmptyState`, as `ScrollPage` does.
  emptyContent: { flexGrow: 1 },
  rowGap: { height: spacing.md },
});
