import { AccessibilityInfo, type Animated } from 'react-native';

/**
 * Starts `animation`, or calls `onSkipped` when the system asks for reduced motion.
 * Returns the function that stops it.
 */
export function startAnimation(
  animation: Animated.CompositeAnimation,
  onSkipped?: () => void,
): () => void {
  let isStopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
    if (isStopped) {
      return;
    }
    if (isMotionReduced) {
      onSkipped?.();
    } else {
      animation.start();
    }
  });
  return () => {
    isStopped = true;
    animation.stop();
  };
}
