export const SCENE_WIDTH = 900;
export const SCENE_HEIGHT = 1200;
const BOLT_COUNT = 12;

function fillPolygon(
  context: CanvasRenderingContext2D,
  radius: number,
  sideCount: number,
  [lightColor, darkColor]: [string, string],
): void {
  const gradient = context.createLinearGradient(-radius, -radius, radius, radius);
  gradient.addColorStop(0, lightColor);
  gradient.addColorStop(1, darkColor);
  context.fillStyle = gradient;
  context.beginPath();
  for (let index = 0; index < sideCount; index += 1) {
    const angle = (index / sideCount) * 2 * Math.PI;
    context.lineTo(Math.cos(angle) * radius, Math.sin(angle) * radius);
  }
  context.fill();
}

/** Draws a bolted flange that turns with `timeMs`, so that no two captures have the same bytes. */
export function drawCameraScene(
  context: CanvasRenderingContext2D,
  timeMs: number,
  isTorchOn: boolean,
): void {
  context.reset();
  context.translate(SCENE_WIDTH / 2, SCENE_HEIGHT / 2);
  fillPolygon(context, SCENE_HEIGHT, 8, [isTorchOn ? '#b7c6d4' : '#56697c', '#0b1117']);
  fillPolygon(context, 370, 96, ['#d5dce2', '#55616d']);
  fillPolygon(context, 225, 96, ['#2b343d', '#8e9aa5']);
  fillPolygon(context, 195, 96, ['#2f76b3', '#0d2c48']);
  fillPolygon(context, 80, 96, ['#e4e9ed', '#59646e']);
  for (let index = 0; index < BOLT_COUNT; index += 1) {
    const angle = (index / BOLT_COUNT) * 2 * Math.PI + timeMs / 20_000;
    context.save();
    context.translate(Math.cos(angle) * 298, Math.sin(angle) * 298);
    fillPolygon(context, 46, 48, ['#7b8791', '#2f373f']);
    fillPolygon(context, 34, 6, index === 0 ? ['#d98a45', '#6d3410'] : ['#f1f4f6', '#6c7883']);
    context.restore();
  }
}
