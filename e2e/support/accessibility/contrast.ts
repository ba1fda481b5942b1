import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { FRONT_LAYER_SELECTOR } from '../frontLayer';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** Shadows are removed too: that of a pinned button touches text only as the text scrolls past. */
const BACKGROUND_ONLY_STYLE = `
  * {
    -webkit-text-fill-color: transparent !important;
    text-decoration: none !important;
    box-shadow: none !important;
  }
  text { fill: none }`;

type Color = [red: number, green: number, blue: number];

interface TextSample {
  text: string;
  color: Color;
  /** The colour's alpha multiplied by the opacity of each ancestor. */
  opacity: number;
  x: number;
  y: number;
}

/**
 * Lists points along the centre of each uncovered line of text.
 * Runs in the page, so it can reference nothing outside its own body.
 */
function collectTextSamples(frontLayerSelector: string): TextSample[] {
  const sampleSpacing = 16;
  const getOpacity = (element: Element | null): number =>
    element ? Number(getComputedStyle(element).opacity) * getOpacity(element.parentElement) : 1;

  function listLines(element: Element): { text: string; box: DOMRect }[] {
    if (element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement) {
      const { x, y, width, height } = element.getBoundingClientRect();
      const text = element.value || element.placeholder;
      return element.type === 'checkbox'
        ? []
        : [{ text, box: new DOMRect(x + width / 2, y, 4, height) }];
    }
    return [...element.childNodes]
      .filter(node => node instanceof Text)
      .flatMap(node => {
        const range = new Range();
        range.selectNodeContents(node);
        return [...range.getClientRects()].map(box => ({ text: node.data, box }));
      });
  }

  // Hit testing skips an element that ignores touches, such as a toast, although it covers text.
  const untouchableElements = [...document.querySelectorAll<HTMLElement>('div')].filter(element => {
    const { pointerEvents, backgroundColor } = getComputedStyle(element);
    return (
      pointerEvents === 'none' &&
      (backgroundColor !== 'rgba(0, 0, 0, 0)' || listLines(element).length > 0)
    );
  });
  const inlineStyles = new Map(
    untouchableElements.map(element => [element, element.style.cssText]),
  );
  untouchableElements.forEach(element =>
    element.style.setProperty('pointer-events', 'auto', 'important'),
  );

  const samples: TextSample[] = [];
  for (const element of document.querySelectorAll<HTMLElement>(frontLayerSelector)) {
    const lines = listLines(element).filter(line => line.text.trim() !== '');
    // WCAG exempts disabled controls.
    if (lines.length === 0 || element.closest('[aria-disabled="true"], :disabled')) {
      continue;
    }
    const style = getComputedStyle(
      element,
      element.matches(':placeholder-shown') ? '::placeholder' : null,
    );
    const [red = 0, green = 0, blue = 0, alpha = 1] =
      (element instanceof SVGElement ? style.fill : style.color).match(/[\d.]+/g)?.map(Number) ??
      [];
    const opacity = alpha * getOpacity(element);
    for (const { text, box } of lines) {
      const y = box.top + box.height / 2;
      for (let x = box.left + 1; x < box.right - 1; x += sampleSpacing) {
        // Both diagonal neighbours are tested, to stay off the antialiased edge of whatever covers it.
        const isUncovered = [-1, 1].every(
          offset => document.elementFromPoint(x + offset, y + 2 * offset) === element,
        );
        if (isUncovered && opacity > 0.05) {
          samples.push({
            text,
            color: [red, green, blue],
            opacity,
            x: x * devicePixelRatio,
            y: y * devicePixelRatio,
          });
        }
      }
    }
  }
  inlineStyles.forEach((cssText, element) => (element.style.cssText = cssText));
  return samples;
}

/** Relative luminance as WCAG defines it. */
function calculateLuminance(color: number[]): number {
  const [red = 0, green = 0, blue = 0] = color
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio({ color, opacity, x, y }: TextSample, image: PNG): number {
  const offset = (Math.floor(y) * image.width + Math.floor(x)) * 4;
  const background = [...image.data.subarray(offset, offset + 3)];
  const foreground = background.map(
    (channel, index) => (color[index] ?? 0) * opacity + channel * (1 - opacity),
  );
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/**
 * Describes each text whose contrast is below 4.5:1. The background is read from a screenshot
 * with the text hidden, so gradients, drawings and translucent layers count as they are drawn.
 */
export async function findContrastViolations(page: Page): Promise<string[]> {
  const samples = await page.evaluate(collectTextSamples, FRONT_LAYER_SELECTOR);
  const background = PNG.sync.read(await page.screenshot({ style: BACKGROUND_ONLY_STYLE }));

  // A toast that expired before the screenshot has no background in it.
  const laterSamples = await page.evaluate(collectTextSamples, FRONT_LAYER_SELECTOR);
  const remainingTexts = new Set(laterSamples.map(sample => sample.text));

  const lowestRatios = new Map<string, number>();
  for (const sample of samples.filter(({ text }) => remainingTexts.has(text))) {
    const ratio = calculateContrastRatio(sample, background);
    if (ratio < (lowestRatios.get(sample.text) ?? MINIMUM_CONTRAST_RATIO)) {
      lowestRatios.set(sample.text, ratio);
    }
  }
  return [...lowestRatios].map(
    ([text, ratio]) => `"${text}" has a contrast of ${ratio.toFixed(2)}:1`,
  );
}
