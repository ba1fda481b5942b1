import { useEffect, type ReactNode } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { spacing } from '../../theme/metrics';
import { startAnimation } from './startAnimation';

const PULSE_DURATION_MS = 700;

interface Props {
  /** Cards and `SkeletonBlock`s in the shape of the content that is loading. */
  children: ReactNode;
}

export function Skeleton({ children }: Props) {
  const opacity = useAnimatedValue(1);
  useEffect(() => {
    const fades = [0.5, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    return startAnimation(Animated.loop(Animated.sequence(fades)));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
