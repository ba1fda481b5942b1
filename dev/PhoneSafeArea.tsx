import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** The status bar and home indicator of a 390 × 844 iPhone. */
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Stands in for SafeAreaProvider, which measures no insets in a desktop browser. */
export function PhoneSafeArea({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
