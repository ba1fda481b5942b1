import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { CalendarDate } from '../../../api/generated';
import { addDays, countDaysBetween } from '../../../domain/siteTime';
import { spacing } from '../../../theme/metrics';
import { DATE_CELL_STRIDE, DateCell } from './DateCell';

/** The number of days that the strip offers before the selected one. */
const EARLIER_DAY_COUNT = 90;
/** The number of later days that stay in view beside the selected one. */
const VISIBLE_LATER_DAY_COUNT = 3;

interface Props {
  today: CalendarDate;
  selectedDate: CalendarDate;
  loggedDates: ReadonlySet<CalendarDate>;
  onSelect: (date: CalendarDate) => void;
}

/** A row of days that ends with today at the right and scrolls into the past. */
export function DateStrip({ today, selectedDate, loggedDates, onSelect }: Props) {
  const listRef = useRef<FlatList<number>>(null);
  const pressedDateRef = useRef<CalendarDate>(undefined);
  const selectedIndex = Math.max(0, countDaysBetween(selectedDate, today));
  const dayOffsets = useMemo(
    () => Array.from({ length: selectedIndex + EARLIER_DAY_COUNT }, (_, index) => -index),
    [selectedIndex],
  );

  /** A pressed date is already in view, and must not move under the finger. */
  function revealSelectedDate() {
    if (pressedDateRef.current !== selectedDate) {
      const offset = Math.max(0, selectedIndex - VISIBLE_LATER_DAY_COUNT) * DATE_CELL_STRIDE;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    pressedDateRef.current = undefined;
  }

  function selectDate(date: CalendarDate) {
    pressedDateRef.current = date;
    onSelect(date);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      inverted
      showsHorizontalScrollIndicator={false}
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.content}
      data={dayOffsets}
      keyExtractor={String}
      getItemLayout={(_, index) => ({
        index,
        length: DATE_CELL_STRIDE,
        offset: index * DATE_CELL_STRIDE,
      })}
      // Each selection resizes the content, and an earlier scroll would be clamped to the old size.
      onContentSizeChange={revealSelectedDate}
      renderItem={({ item: dayOffset }) => {
        const date = addDays(today, dayOffset);
        return (
          <DateCell
            date={date}
            isToday={date === today}
            isSelected={date === selectedDate}
            hasEntries={loggedDates.has(date)}
            onPress={() => selectDate(date)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
