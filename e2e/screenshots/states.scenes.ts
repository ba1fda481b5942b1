/** The states that many routes share. A feature's own file has those that depend on its content. */
import { randomUUID } from 'node:crypto';

import type { RootRoutes } from '../../src/navigation/routes';
import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { waitForFirstSync } from '../support/offlineWork';

type RouteArguments = { [Name in keyof RootRoutes]: [Name, RootRoutes[Name]?] }[keyof RootRoutes];

/** The routes that list cached records, by scene name. */
const LIST_ROUTES: Record<string, RouteArguments> = {
  dispatch: ['Tabs', { screen: 'DispatchTab' }],
  turbines: ['Turbines'],
  sites: ['Sites'],
  'error-codes': ['ErrorCodes'],
  notices: ['Notices'],
  'new-inspection': ['InspectionRun'],
};

const DOWNLOAD_PATHS = ['/reference-data', '/sync/changes'];
const UNKNOWN_ID = randomUUID();

/** The routes that request a record which the phone does not have. */
const DETAIL_ROUTES: Record<string, { path: string; route: RouteArguments }> = {
  task: { path: '/tasks', route: ['TaskDetail', { taskId: UNKNOWN_ID }] },
  inspection: { path: '/inspections', route: ['InspectionDetail', { inspectionId: UNKNOWN_ID }] },
  turbine: { path: '/turbines', route: ['TurbineDetail', { turbineId: UNKNOWN_ID }] },
  'day-log-entry': { path: '/day-logs', route: ['DayLogDetail', { entryId: UNKNOWN_ID }] },
  account: { path: '/users', route: ['AccountDetail', { userId: UNKNOWN_ID }] },
};

for (const [sceneName, [routeName, params]] of Object.entries(LIST_ROUTES)) {
  test(`${sceneName} before the first download`, async ({ openPhone, capture }) => {
    const phone = await openPhone(ACCOUNTS.supervisor, {
      beforeLaunch: newPhone =>
        Promise.all(DOWNLOAD_PATHS.map(path => newPhone.delayRequests(path))),
    });
    await phone.navigate(routeName, params);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(phone, `${sceneName}-loading`);

    await Promise.all(DOWNLOAD_PATHS.map(path => phone.failRequests(path)));
    await phone.restart();
    await expect(phone.getControl('More')).toBeVisible();
    await phone.navigate(routeName, params);
    await expect(phone.getControl('Try again')).toBeVisible();
    await capture(phone, `${sceneName}-error`);

    await phone.setOnline(false);
    await expect(phone.getByText('You’re offline')).toBeVisible();
    await capture(phone, `${sceneName}-offline`);
  });
}

for (const [sceneName, { path, route }] of Object.entries(DETAIL_ROUTES)) {
  test(`uncached ${sceneName}`, async ({ openPhone, capture }) => {
    const [routeName, params] = route;
    const phone = await openPhone(ACCOUNTS.supervisor);
    await waitForFirstSync(phone);
    const restoreRequests = await phone.failRequests(path);
    const resumeRequests = await phone.delayRequests(path);
    await phone.navigate(routeName, params);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(phone, `${sceneName}-loading`);

    await resumeRequests();
    await expect(phone.getControl('Try again')).toBeVisible();
    await capture(phone, `${sceneName}-error`);

    await phone.setOnline(false);
    await expect(phone.getByText('You’re offline')).toBeVisible();
    await capture(phone, `${sceneName}-offline`);

    await phone.tap('Back');
    await restoreRequests();
    await phone.setOnline(true);
    await phone.navigate(routeName, params);
    await expect(phone.getByText(/not found$/)).toBeVisible();
    await capture(phone, `${sceneName}-not-found`);
    await phone.tap('Go back');
    await expect(phone.getControl('New task')).toBeVisible();
  });
}

test('other skeletons', async ({ openPhone, capture }) => {
  const routes: Record<string, RouteArguments> = {
    'day-log': ['DayLog'],
    drafts: ['Drafts'],
    review: ['ReviewQueue'],
    templates: ['Templates'],
    template: ['TemplateDetail', { templateId: UNKNOWN_ID }],
    hours: ['HoursExport'],
  };
  const delayedPaths = [...DOWNLOAD_PATHS, '/templates', '/day-logs', '/history'];
  const phone = await openPhone(ACCOUNTS.supervisor, {
    beforeLaunch: newPhone => Promise.all(delayedPaths.map(path => newPhone.delayRequests(path))),
  });
  for (const [sceneName, [routeName, params]] of Object.entries(routes)) {
    await phone.navigate(routeName, params);
    await expect.soft(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(phone, `${sceneName}-loading`);
  }
});
