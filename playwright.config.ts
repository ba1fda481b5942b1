import { defineConfig } from '@playwright/test';
import which from 'which';

/** This list replaces the one that Playwright passes. */
const DISABLED_CHROMIUM_FEATURES = [
  // Each window would preload its address bar's pages, at about one CPU second per phone.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These make background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.scenes.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
    { name: 'benchmarks', testMatch: 'benchmarks/*.benchmark.ts', timeout: 900_000 },
  ],
});
