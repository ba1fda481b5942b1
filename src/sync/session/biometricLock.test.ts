import { HOUR_MS, MINUTE_MS } from '../../domain/siteTime';
import { confirmReport, createReportInput, SyncTestApp } from '../../testing/SyncTestApp';

async function startWithBiometrics(): Promise<SyncTestApp> {
  const app = await SyncTestApp.start({ isOnline: false });
  await app.runtime.sessionActions.setBiometricUnlock(true);
  return app;
}

/** A suspended app runs no timers. */
function suspendApp({ services }: SyncTestApp, durationMs: number): void {
  services.appLifecycle.setForeground(false);
  services.clock.setTime(services.clock.now() + durationMs);
  services.appLifecycle.setForeground(true);
}

test.each([
  ['success', 'signed_in'],
  ['failed', 'locked'],
  ['cancelled', 'locked'],
] as const)('a launch with prompt result %s ends %s', async (promptResult, expectedStatus) => {
  const app = await startWithBiometrics();
  await app.restart();
  app.services.biometrics.promptResult = promptResult;

  await app.runtime.sessionActions.unlock();

  expect(app.session.status).toBe(expectedStatus);
});

test.each([
  [5 * MINUTE_MS - 1, 'signed_in'],
  [5 * MINUTE_MS, 'locked'],
  [-MINUTE_MS, 'locked'],
])('after %i ms in the background the app is %s', async (durationMs, expectedStatus) => {
  const app = await startWithBiometrics();

  suspendApp(app, durationMs);

  expect(app.session.status).toBe(expectedStatus);
});

test('never locks while biometric unlock is off', async () => {
  const app = await SyncTestApp.start({ isOnline: false });
  await app.restart();

  suspendApp(app, HOUR_MS);

  expect(app.session.status).toBe('signed_in');
});

test('rejects an unlock 12 hours after the full sign-in', async () => {
  const app = await startWithBiometrics();
  await app.restart();
  app.services.clock.setTime(app.services.clock.now() + 12 * HOUR_MS);

  const isUnlocked = await app.runtime.sessionActions.unlock();

  expect(isUnlocked).toBe(false);
  expect(app.session).toMatchObject({ status: 'signed_out', endReason: 'expired' });
});

test('stays locked when the user abandons the password sign-in', async () => {
  const app = await startWithBiometrics();
  await app.restart();

  app.runtime.sessionActions.beginReauthentication();
  app.runtime.sessionActions.cancelSignIn();

  expect(app.session.status).toBe('locked');
});

test('sends the outbox while locked', async () => {
  const app = await startWithBiometrics();
  await app.commands.saveReport(createReportInput());
  app.server.respond('POST /reports', confirmReport);
  await app.restart();

  await app.setOnline(true);

  expect(app.session.status).toBe('locked');
  expect(app.state.outbox).toEqual([]);
});
