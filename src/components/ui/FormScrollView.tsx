import { useRef, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { InputViewport } from './InputViewport';

interface Props extends Omit<ScrollViewProps, 'onScroll'> {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A ScrollView that keeps its focused `TextField` above the keyboard. */
export function FormScrollView({ scrollRef, style, ...scrollProps }: Props) {
  const ownScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const scrollOffsetRef = useRef(0);

  function scrollBy(distance: number) {
    activeScrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance });
  }

  return (
    <InputViewport scrollBy={scrollBy} style={style}>
      <ScrollView
        ref={activeScrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        {...scrollProps}
      />
    </InputViewport>
  );
}
