import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect, type BrowserContextOptions } from '@playwright/test';

import type { DevAccount } from '../../dev/accounts';
import type { Session } from '../../src/api/generated';
import { captureScene, type CaptureOptions } from './captureScene';
import { createScratchDatabase, dropScratchDatabase } from './databases';
import { Phone } from './Phone';
import { readSeedState } from './seedState';
import { TestServer, type ServerOptions } from './TestServer';

export { expect };

export interface PhoneOptions extends BrowserContextOptions {
  /** Defaults to the `server` fixture. */
  server?: TestServer;
  /** Defaults to the account's seeded session, which its API client shares. */
  session?: Session;
  /** Runs before the app starts, to intercept requests or set the clock. */
  beforeLaunch?: (phone: Phone) => Promise<unknown>;
}

interface Fixtures {
  /** Creates a database that is dropped after the test. */
  createDatabase: (content: 'seeded' | 'empty') => Promise<string>;
  /** Starts a further server, by default the dev server on a new copy of the seeded database. */
  startServer: (options?: Partial<ServerOptions>) => Promise<TestServer>;
  /** The options of `server`, set with `test.use`. */
  serverOptions: Partial<ServerOptions>;
  server: TestServer;
  /** Opens a phone that is signed in as `account`, or at its first launch without one. */
  openPhone: (account?: DevAccount, options?: PhoneOptions) => Promise<Phone>;
  /** Saves the current screen in each theme and width, and checks its accessibility. */
  capture: (phone: Phone, sceneName: string, options?: CaptureOptions) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  createDatabase: async ({}, use) => {
    const databaseNames: string[] = [];
    await use(async content => {
      const templateName = content === 'seeded' ? readSeedState().databaseName : undefined;
      const databaseName = await createScratchDatabase(templateName);
      databaseNames.push(databaseName);
      return databaseName;
    });
    await Promise.all(databaseNames.map(dropScratchDatabase));
  },

  startServer: async ({ createDatabase }, use, testInfo) => {
    const servers: TestServer[] = [];
    await use(async (options = {}) => {
      const databaseName = options.databaseName ?? (await createDatabase('seeded'));
      const server = await TestServer.launch({ ...options, databaseName });
      servers.push(server);
      return server;
    });
    for (const [index, server] of servers.entries()) {
      await server.close();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath(`server-${index + 1}.log`), server.log);
      }
    }
  },

  server: async ({ startServer, serverOptions }, use) => use(await startServer(serverOptions)),

  openPhone: async ({ browser, server: defaultServer }, use) => {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (account, options = {}) => {
      const { server = defaultServer, session, beforeLaunch, ...contextOptions } = options;
      const page = await browser.newPage(contextOptions);
      page.on('pageerror', error => uncaughtErrors.push(error));
      const phone = new Phone(page, server.previewOrigin);
      phones.push(phone);
      await beforeLaunch?.(phone);
      await phone.launch(session ?? (account && server.getSession(account)));
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(
      uncaughtErrors.map(error => error.stack),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  capture: ({}, use, testInfo) =>
    use((phone, sceneName, options) => {
      const featureName = path.basename(testInfo.file, '.scenes.ts');
      return captureScene(phone.page, `${featureName}/${sceneName}`, options);
    }),
});
