import type { Page } from '@playwright/test';

import { FRONT_LAYER_SELECTOR } from '../frontLayer';

/** Runs in the page, so it can reference nothing outside its own body. */
function inspectControls(frontLayerSelector: string): string[] {
  const minimumTargetSize = 48;
  const roles = [
    'button',
    'link',
    'tab',
    'radio',
    'checkbox',
    'switch',
    'menuitem',
    'combobox',
    'slider',
  ];
  const roleSelector = [
    'button, input, textarea, a[href]',
    ...roles.map(role => `[role="${role}"]`),
  ].join();
  // react-native-web makes every Pressable focusable, whether or not it has a role.
  const controlSelector = `${roleSelector}, [tabindex="0"]`;

  return [...document.querySelectorAll<HTMLElement>(controlSelector)]
    .filter(control => control.matches(frontLayerSelector) && control.ariaHidden !== 'true')
    .filter(control => control.offsetWidth > 0 && control.offsetHeight > 0)
    .flatMap(control => {
      const label = (control.ariaLabel ?? control.innerText).trim();
      const name = label ? `"${label}"` : control.outerHTML.slice(0, 200);
      // An input or switch inside a pressable row shares the row's target.
      const target = control.parentElement?.closest<HTMLElement>(roleSelector) ?? control;
      const { offsetWidth: width, offsetHeight: height } = control.matches('input')
        ? target
        : control;
      return [
        !control.matches(roleSelector) && `${name} has no control role`,
        !label && `${name} has no label`,
        Math.min(width, height) < minimumTargetSize &&
          `${name} is ${width} × ${height}, below ${minimumTargetSize} points`,
      ].filter(violation => violation !== false);
    });
}

/** Describes each reachable control that lacks a role, a label or a 48-point target. */
export function findControlViolations(page: Page): Promise<string[]> {
  return page.evaluate(inspectControls, FRONT_LAYER_SELECTOR);
}
