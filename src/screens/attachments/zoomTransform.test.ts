import { applyTouchMovement, IDENTITY_TRANSFORM, MAX_SCALE } from './zoomTransform';

const VIEWPORT = { width: 400, height: 600 };
const ZOOMED = { x: 0, y: 0, scale: 2 };
const createTouches = (...xValues: number[]) => xValues.map(x => ({ x, y: 0 }));

it('keeps the point between two fingers in position while they spread', () => {
  const transform = applyTouchMovement(
    IDENTITY_TRANSFORM,
    createTouches(40, 60),
    createTouches(30, 70),
    VIEWPORT,
  );

  expect(transform).toEqual({ x: -50, y: 0, scale: 2 });
});

it('limits the scale', () => {
  const transform = applyTouchMovement(
    ZOOMED,
    createTouches(-1, 1),
    createTouches(-99, 99),
    VIEWPORT,
  );

  expect(transform.scale).toBe(MAX_SCALE);
});

it('stops a drag at the edge', () => {
  expect(applyTouchMovement(ZOOMED, createTouches(-150), createTouches(150), VIEWPORT).x).toBe(200);
});

it('does not jump when a finger lifts', () => {
  expect(applyTouchMovement(ZOOMED, createTouches(0, 90), createTouches(90), VIEWPORT)).toBe(
    ZOOMED,
  );
});
