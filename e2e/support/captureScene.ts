import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { findContrastViolations } from './accessibility/contrast';
import { findControlViolations } from './accessibility/controls';
import { FRONT_LAYER_SELECTOR } from './frontLayer';
import { SCREENSHOT_DIRECTORY } from './paths';

// Each list ends with the default, so a capture leaves the page as it found it.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

export interface CaptureOptions {
  /** Makes the viewport tall enough for all of the scrolling content, up to 4,000 points. */
  fullHeight?: boolean;
}

const MAX_HEIGHT = 4000;

/** Layout reaches React one frame after a resize, and a list measures its rows in the next. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function resizeViewport(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(selector => {
    const scrollViews = [...document.querySelectorAll(selector)].filter(element =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
  }, FRONT_LAYER_SELECTOR);
}

/**
 * Writes `screenshots/<scenePath>.<theme>.<width>.png` for each theme and width. Accessibility
 * violations fail the test at its end, so that the remaining scenes are still captured.
 */
export async function captureScene(
  page: Page,
  scenePath: string,
  { fullHeight = false }: CaptureOptions = {},
): Promise<void> {
  const violations: string[] = [];
  for (const { width, height } of VIEWPORTS) {
    await resizeViewport(page, width, height);
    if (fullHeight) {
      await resizeViewport(
        page,
        width,
        Math.min(MAX_HEIGHT, height + (await measureScrollOverflow(page))),
      );
    }
    violations.push(...(await findControlViolations(page)));
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${scenePath}.${colorScheme}.${width}.png`),
      });
      const contrastViolations = await findContrastViolations(page);
      violations.push(...contrastViolations.map(violation => `${violation} in ${colorScheme}`));
    }
    if (fullHeight) {
      await resizeViewport(page, width, height);
    }
  }
  expect.soft([...new Set(violations)], `accessibility violations in ${scenePath}`).toEqual([]);
}
