import { createContext, useEffect, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** The views of the fields that currently show an error. Each `FieldFrame` registers itself. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(field: View, content: View): Promise<number> {
  return new Promise(resolve => {
    // Measuring fails for a field in a sheet, which is outside the content view.
    field.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    );
  });
}

/** Scrolls to the topmost invalid field whenever `submitCount` increases. */
export function useScrollToFirstError(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
  submitCount: number,
): Set<View> {
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || !content) {
      return;
    }
    void Promise.all([...invalidFields].map(field => measureTop(field, content))).then(offsets => {
      const firstOffset = Math.min(...offsets);
      if (Number.isFinite(firstOffset)) {
        scrollRef.current?.scrollTo({ y: Math.max(0, firstOffset - spacing.xxl) });
      }
    });
  }, [submitCount, invalidFields, scrollRef, contentRef]);

  return invalidFields;
}
