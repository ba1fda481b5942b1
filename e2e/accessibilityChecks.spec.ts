/** The checks that run on every screenshot must report the violations that they exist for. */
import { expect, test } from '@playwright/test';

import { findContrastViolations } from './support/accessibility/contrast';
import { findControlViolations } from './support/accessibility/controls';

test('reports controls without a role, a label or a 48-point target', async ({ page }) => {
  await page.setContent(`
    <style>div { width: 48px; height: 48px }</style>
    <div role="button">Valid</div>
    <div tabindex="0">Plain</div>
    <div role="button"></div>
    <div role="button" style="height: 47px">Small</div>
    <div aria-hidden="true"><div tabindex="0">Covered</div></div>`);

  expect(await findControlViolations(page)).toEqual([
    '"Plain" has no control role',
    '<div role="button"></div> has no label',
    '"Small" is 48 × 47, below 48 points',
  ]);
});

test('measures contrast against the gradient behind the text', async ({ page }) => {
  await page.setContent(`
    <div style="background: linear-gradient(#000 50%, #777 50%); color: #fff">
      <div>On black</div>
      <div>On grey</div>
    </div>`);

  expect(await findContrastViolations(page)).toEqual(['"On grey" has a contrast of 4.48:1']);
});

test('measures a toast instead of the text that it covers', async ({ page }) => {
  await page.setContent(`
    <div>Covered</div>
    <div style="position: fixed; inset: 0; background: #000; pointer-events: none">Toast</div>`);

  expect(await findContrastViolations(page)).toEqual(['"Toast" has a contrast of 1.00:1']);
});
