import {
  api,
  type RecordType,
  type ReferenceData,
  type Session,
  type User,
} from '../api/generated';
import { createId } from '../domain/createId';
import { HOUR_MS, toInstant } from '../domain/siteTime';
import type { ConfirmedRecords } from '../redux/records/types';
import type { AppStore } from '../redux/store';
import { getRuntime } from '../sync/runtime';
import { storeSession } from '../sync/session/sessionStorage';
import { createTestChangePage, createTestReferenceData, createTestTurbine } from './factories';
import { FakeApiServer, type FakeRequest } from './FakeApiServer';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

export const TEST_SERVER_URL = 'https://uptower.test';

const startedStores: AppStore[] = [];

// RTK Query expires unused results on real timers, which would keep Jest from exiting.
afterAll(() => startedStores.forEach(store => store.dispatch(api.util.resetApiState())));

export interface TestAppOptions {
  user?: User;
  referenceData?: Partial<ReferenceData>;
  /** What the first pull returns. The turbines default to `createTestTurbine()`. */
  records?: { [TType in RecordType]?: ConfirmedRecords[TType][] };
  /** Applies after the first pull. */
  isOnline?: boolean;
  /** When false, the app starts from whatever `services` has stored: by default, a first launch. */
  isSignedIn?: boolean;
  services?: FakeServices;
  server?: FakeApiServer;
}

export function createTestSession(user: User, nowMs: number): Session {
  return {
    token: createId(),
    server_time: toInstant(nowMs),
    expires_at: toInstant(nowMs + 12 * HOUR_MS),
    user,
  };
}

function listSiteRecords(records: TestAppOptions['records'] = {}, siteId?: string) {
  const filterBySite = <TRecord extends { site_id: string }>(list: TRecord[] = []) =>
    list.filter(record => record.site_id === siteId);
  return {
    turbines: filterBySite(records.turbine ?? [createTestTurbine()]),
    tasks: filterBySite(records.task),
    reports: filterBySite(records.report),
    inspections: filterBySite(records.inspection),
    day_logs: filterBySite(records.day_log),
    notices: filterBySite(records.notice),
    notifications: filterBySite(records.notification),
  };
}

/** Starts the real runtime on fake services, signed in and with its first pull finished. */
export async function startTestApp(options: TestAppOptions = {}) {
  const { server = new FakeApiServer(), services = createFakeServices() } = options;
  const { isSignedIn = true, isOnline = services.connectivity.isOnline() } = options;
  const referenceData = createTestReferenceData({ user: options.user, ...options.referenceData });

  services.fetch = server.fetch;
  server.respondByDefault('GET /reference-data', referenceData);
  server.respondByDefault('GET /sync/changes', ({ params }: FakeRequest) =>
    createTestChangePage({
      ...(params.cursor ? {} : listSiteRecords(options.records, params.site_id)),
      server_time: toInstant(services.clock.now()),
    }),
  );
  services.connectivity.setOnline(true);
  if (isSignedIn) {
    const session = createTestSession(referenceData.user, services.clock.now());
    await storeSession(services, TEST_SERVER_URL, session);
  }

  const runtime = getRuntime(services);
  startedStores.push(runtime.store);
  await runtime.ready;
  // Otherwise redux-persist writes the defaults on a real timer, in the middle of the test.
  await runtime.persistor.flush();
  if (isSignedIn) {
    const workspace = runtime.sessions.getWorkspace();
    await workspace.engine.waitUntilIdle();
    await workspace.cache.loadHistory();
  }
  services.connectivity.setOnline(isOnline);
  server.requests.length = 0;
  return { services, server, runtime, store: runtime.store };
}
