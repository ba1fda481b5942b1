import type { FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import type { ChecklistItem, ChecklistSection } from '../../../api/generated';
import { ListPage } from '../../../components/ui/ListPage';
import { spacing } from '../../../theme/metrics';
import { HandoverNotice } from './HandoverNotice';
import { ItemCard } from './ItemCard';
import { RunActions } from './RunActions';
import { RunHeader } from './RunHeader';
import { SectionProgress } from './SectionProgress';
import type { RunProps } from './useRunValue';

type Row = ChecklistSection | ChecklistItem;

/** An animated scroll would render every row on the way. */
const MAX_ANIMATED_ROW_COUNT = 8;

// After a jump, the rows above are measured as they appear; that must not shift the visible ones.
const CONTENT_POSITION = { disabled: false };

function isItem(row: Row): row is ChecklistItem {
  return 'key' in row;
}

export const ChecklistPage = memo(function ChecklistPage({ store }: RunProps) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(
    () => store.template.sections.flatMap((section): Row[] => [section, ...section.items]),
    [store],
  );

  // A resumed run opens one row earlier, which shows the last answer or the section's heading.
  const [resumeItem] = useState(() => store.findResumeItem());

  // FlashList's `initialScrollIndex` lands at the end of the list when large text makes rows tall.
  function scrollToResumeRow() {
    if (resumeItem) {
      void listRef.current?.scrollToIndex({ index: rows.indexOf(resumeItem) - 1, animated: false });
    }
  }

  function scrollToRow(row: Row) {
    const list = listRef.current;
    const index = rows.indexOf(row);
    void list?.scrollToIndex({
      index,
      viewOffset: -spacing.sm,
      animated: Math.abs(index - list.getFirstVisibleIndex()) <= MAX_ANIMATED_ROW_COUNT,
    });
  }

  return (
    <ListPage
      listRef={listRef}
      header={<RunHeader store={store} onSelectSection={scrollToRow} />}
      footer={<RunActions store={store} onRevealItem={scrollToRow} />}
      maintainVisibleContentPosition={CONTENT_POSITION}
      data={rows}
      onLoad={scrollToResumeRow}
      keyExtractor={(row, index) => (isItem(row) ? `item:${row.key}` : `section:${index}`)}
      getItemType={row => (isItem(row) ? 'item' : 'section')}
      ListHeaderComponent={<HandoverNotice inspection={store.inspection} />}
      renderItem={({ item: row }) =>
        isItem(row) ? (
          <ItemCard store={store} item={row} />
        ) : (
          <SectionProgress store={store} section={row} />
        )
      }
    />
  );
});
