import { useRef, useState } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { applyTouchMovement, IDENTITY_TRANSFORM, moveAndScale, type Point } from '../zoomTransform';

const TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 10;

interface Props {
  uri: string;
  onError: (error: unknown) => void;
}

/** Pinch or tap to zoom, and drag to pan. The tap is for gloves, in which a pinch rarely works. */
export function ZoomablePhoto({ uri, onError }: Props) {
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const viewportRef = useRef<View>(null);
  const frameRef = useRef({ centerX: 0, centerY: 0, width: 0, height: 0 });
  const touchesRef = useRef<Point[]>([]);
  /** Where the gesture began, for as long as it can still be a tap. */
  const tapRef = useRef<Point>(undefined);

  function measureFrame() {
    viewportRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      frameRef.current = { centerX: pageX + width / 2, centerY: pageY + height / 2, width, height };
    });
  }

  function readTouches({ nativeEvent }: GestureResponderEvent): Point[] {
    const { centerX, centerY } = frameRef.current;
    return nativeEvent.touches.map(touch => ({
      x: touch.pageX - centerX,
      y: touch.pageY - centerY,
    }));
  }

  function startGesture(event: GestureResponderEvent) {
    touchesRef.current = readTouches(event);
    tapRef.current = touchesRef.current[0];
  }

  function updateGesture(event: GestureResponderEvent) {
    const previousTouches = touchesRef.current;
    const touches = readTouches(event);
    const tap = tapRef.current;
    if (tap && touches.some(({ x, y }) => Math.hypot(x - tap.x, y - tap.y) > MAX_TAP_DISTANCE)) {
      tapRef.current = undefined;
    }
    touchesRef.current = touches;
    setTransform(current =>
      applyTouchMovement(current, previousTouches, touches, frameRef.current),
    );
  }

  function finishGesture() {
    const tap = tapRef.current;
    if (tap) {
      const zoom = { from: tap, to: tap, scaleFactor: TAP_SCALE };
      setTransform(current =>
        current.scale > 1 ? IDENTITY_TRANSFORM : moveAndScale(current, zoom, frameRef.current),
      );
    }
  }

  const { x, y, scale } = transform;
  return (
    <View
      ref={viewportRef}
      accessible
      role="img"
      aria-label="Attached photo"
      onLayout={measureFrame}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={updateGesture}
      onResponderRelease={finishGesture}
      style={StyleSheet.absoluteFill}
    >
      <View
        style={[styles.photo, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
      >
        <Image
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode only as much detail as the unzoomed view shows.
          resizeMethod="scale"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' },
});
