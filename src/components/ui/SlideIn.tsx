import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue, type ViewProps } from 'react-native';
import { startAnimation } from './startAnimation';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 180;

/** A view that slides up into position when it mounts. */
export function SlideIn({ style, ...viewProps }: ViewProps) {
  const translateY = useAnimatedValue(SLIDE_DISTANCE);
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    return startAnimation(slide, () => translateY.setValue(0));
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
