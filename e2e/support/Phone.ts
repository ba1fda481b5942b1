import type { Locator, Page, Route } from '@playwright/test';

import { PREVIEW_BASE_PATH } from '../../dev/serverProxy.mts';
import type { PhoneSwitches } from '../../dev/services/phoneSwitches';
import type { Problem, Session } from '../../src/api/generated';
import type { RootRoutes } from '../../src/navigation/routes';
import { FRONT_LAYER_SELECTOR } from './frontLayer';

/** Ends an interception, after which requests reach the server again. */
type RestoreRequests = () => Promise<void>;

const CONTROL_ROLES = [
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'menuitem',
  'combobox',
] as const;

/**
 * The app in a browser context of its own. A string matches a whole label or text; pass a RegExp
 * to match part of one. Locators skip the screens and sheets that are behind the current one.
 */
export class Phone {
  /** The taps so far: one for each `tap`, and one for focusing the field of each `fill`. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    /** The address to enter on the server address screen. */
    readonly serverUrl: string,
  ) {}

  /** Opens the app, signed in if `session` is given. */
  async launch(session?: Session): Promise<void> {
    const url = new URL(`${PREVIEW_BASE_PATH}phone.html`, this.serverUrl);
    if (session) {
      url.hash = new URLSearchParams({ session: JSON.stringify(session) }).toString();
    }
    await this.page.goto(url.href);
    if (session) {
      await this.page.getByRole('tab').first().waitFor();
    }
  }

  /** Kills and reopens the app, keeping only what it has stored. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  getByText(text: string | RegExp): Locator {
    return this.restrictToFrontLayer(this.page.getByText(text, { exact: true }));
  }

  /** Finds a button, tab, option or other control by its accessible name. */
  getControl(name: string | RegExp): Locator {
    const options = { name, exact: true };
    return this.restrictToFrontLayer(
      CONTROL_ROLES.reduce(
        (locator, role) => locator.or(this.page.getByRole(role, options)),
        this.page.getByRole('button', options),
      ),
    );
  }

  /** Finds a text input by its label. */
  getField(label: string | RegExp): Locator {
    const inputs = this.page.locator('input, textarea');
    return this.restrictToFrontLayer(this.page.getByLabel(label, { exact: true }).and(inputs));
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getControl(name).click();
    this.tapCount += 1;
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.getField(label).fill(text);
    this.tapCount += 1;
  }

  /** Opens a route directly, for a test whose subject is not the way there. */
  async navigate<Name extends keyof RootRoutes>(
    name: Name,
    params?: RootRoutes[Name],
  ): Promise<void> {
    await this.page.waitForFunction(() => window.previewNavigation.isReady());
    const payload: object = { name, params };
    await this.page.evaluate(action => window.previewNavigation.dispatch(action), {
      type: 'NAVIGATE',
      payload,
    });
  }

  /** Sets one of the switches of the preview's panel. */
  async setSwitch(name: keyof PhoneSwitches, isOn: boolean): Promise<void> {
    await this.page.evaluate(
      change => window.previewPhone.switches[change.name].setValue(change.isOn),
      { name, isOn },
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.setSwitch('online', isOnline);
  }

  /** For a loading state: leaves requests whose path starts with `pathPrefix` unanswered. */
  async delayRequests(pathPrefix: string): Promise<RestoreRequests> {
    const delayedRoutes: Route[] = [];
    let isDelaying = true;
    await this.interceptRequests(pathPrefix, route =>
      isDelaying ? delayedRoutes.push(route) : route.fallback(),
    );
    return async () => {
      isDelaying = false;
      await Promise.all(delayedRoutes.map(route => route.fallback()));
    };
  }

  /** For an error state: answers with a problem document. */
  failRequests(
    pathPrefix: string,
    status = 500,
    code = 'internal_error',
  ): Promise<RestoreRequests> {
    const problem: Problem = { type: 'about:blank', title: code, status, code };
    return this.interceptRequests(pathPrefix, route =>
      route.fulfill({ status, contentType: 'application/problem+json', json: problem }),
    );
  }

  /** For an empty state: answers with `json`, by default a list without items. */
  stubRequests(
    pathPrefix: string,
    json: unknown = { items: [], next_cursor: null },
  ): Promise<RestoreRequests> {
    return this.interceptRequests(pathPrefix, route => route.fulfill({ json }));
  }

  private async interceptRequests(
    pathPrefix: string,
    handleRoute: (route: Route) => unknown,
  ): Promise<RestoreRequests> {
    const matchesUrl = (url: URL) => url.pathname.startsWith(pathPrefix);
    await this.page.route(matchesUrl, handleRoute);
    return () => this.page.unroute(matchesUrl, handleRoute);
  }

  private restrictToFrontLayer(locator: Locator): Locator {
    return locator.and(this.page.locator(FRONT_LAYER_SELECTOR)).filter({ visible: true });
  }
}
