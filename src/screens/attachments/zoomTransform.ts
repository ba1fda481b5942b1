export const MAX_SCALE = 6;

/** Coordinates are relative to the viewport's centre. */
export interface Point {
  x: number;
  y: number;
}

export interface ZoomTransform extends Point {
  scale: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Scales by `scaleFactor`, and moves what was under `from` to `to` as far as the edges allow. */
export function moveAndScale(
  transform: ZoomTransform,
  { from, to, scaleFactor }: { from: Point; to: Point; scaleFactor: number },
  viewport: ViewportSize,
): ZoomTransform {
  const scale = clampValue(transform.scale * scaleFactor, 1, MAX_SCALE);
  const calculateOffset = (axis: keyof Point, length: number) => {
    const maxOffset = (length * (scale - 1)) / 2;
    const offset = to[axis] - ((from[axis] - transform[axis]) * scale) / transform.scale;
    return clampValue(offset, -maxOffset, maxOffset);
  };
  return {
    scale,
    x: calculateOffset('x', viewport.width),
    y: calculateOffset('y', viewport.height),
  };
}

function measureTouches(first: Point, second = first) {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** One finger drags, and two also pinch. A finger that lands or lifts moves nothing. */
export function applyTouchMovement(
  transform: ZoomTransform,
  previousTouches: Point[],
  currentTouches: Point[],
  viewport: ViewportSize,
): ZoomTransform {
  const [previousFirst, previousSecond] = previousTouches;
  const [currentFirst, currentSecond] = currentTouches;
  if (!previousFirst || !currentFirst || previousTouches.length !== currentTouches.length) {
    return transform;
  }
  const previous = measureTouches(previousFirst, previousSecond);
  const current = measureTouches(currentFirst, currentSecond);
  const scaleFactor = previous.distance > 0 ? current.distance / previous.distance : 1;
  return moveAndScale(
    transform,
    { from: previous.center, to: current.center, scaleFactor },
    viewport,
  );
}
