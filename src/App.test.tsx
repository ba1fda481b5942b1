import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { createId } from './domain/createId';
import { HOUR_MS, MINUTE_MS } from './domain/siteTime';
import {
  createTestCrew,
  createTestInspection,
  createTestReport,
  createTestTask,
  createTestUser,
  TEST_CREW_ID,
  TEST_TURBINE_ID,
} from './testing/factories';
import { createFakeServices } from './testing/fakes/createFakeServices';
import { pushRoute } from './testing/renderRoute';
import {
  createTestSession,
  startTestApp,
  TEST_SERVER_URL,
  type TestAppOptions,
} from './testing/startTestApp';
import { enterText, pressControl } from './testing/userActions';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const TASK = createTestTask();
const ENROLMENT = {
  secret: 'JBSWY3DPEHPK3PXP',
  otpauth_url: 'otpauth://totp/Uptower?secret=JBSWY3DPEHPK3PXP',
};

async function renderApp(options?: TestAppOptions) {
  const app = await startTestApp(options);
  await renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={app.services} />
    </SafeAreaProvider>,
  );
  return app;
}

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  app.server.respond('GET /healthz', { service: 'uptower' });
  await enterText('Server address', TEST_SERVER_URL);
  await pressControl('Continue');
  return app;
}

async function submitCredentials() {
  await enterText('Email', ' callum@example.com ');
  await enterText('Password', 'correct horse');
  await pressControl('Sign in');
}

async function openEnrolment() {
  const app = await openSignIn();
  app.server.respond('POST /auth/login', { token: 'grant', mfa_enrolled: false });
  app.server.respond('POST /auth/2fa/enrol', ENROLMENT);
  await submitCredentials();
  return app;
}

async function openProfile(options?: TestAppOptions) {
  const app = await renderApp(options);
  await pressControl('More', 'tab');
  await pressControl('Profile');
  return app;
}

async function startReport() {
  await pushRoute({ name: 'ReportEditor' });
  await enterText('Problem', 'Half written');
}

describe('signing in', () => {
  it('prefills the suggested server address on first launch', async () => {
    const services = createFakeServices();
    services.buildConfig.suggestedServerUrl = TEST_SERVER_URL;

    await renderApp({ services, isSignedIn: false });

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(TEST_SERVER_URL);
  });

  it('does not contact an http server from a release build', async () => {
    const { server } = await renderApp({ isSignedIn: false });

    await enterText('Server address', 'http://uptower.test');
    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/https address/);
    expect(server.requests).toEqual([]);
  });

  it('reports wrong credentials', async () => {
    const { server } = await openSignIn();
    server.refuse('POST /auth/login', { status: 401, code: 'invalid_credentials' });

    await submitCredentials();

    expect(await screen.findByText('Email or password incorrect')).toBeOnTheScreen();
  });

  it('says how long an account is locked', async () => {
    const { server } = await openSignIn();
    server.refuse('POST /auth/login', { status: 423, code: 'account_locked' });

    await submitCredentials();

    expect(await screen.findByText(/locked for 15 minutes/)).toBeOnTheScreen();
  });

  it('shows the enrolment secret as selectable text', async () => {
    await openEnrolment();

    expect(await screen.findByText('JBSW Y3DP EHPK 3PXP')).toHaveProp('selectable', true);
  });

  it('opens the enrolment link in the authenticator', async () => {
    const { services } = await openEnrolment();

    await pressControl('Open in authenticator');

    expect(services.systemLinks.openedUrls).toEqual([ENROLMENT.otpauth_url]);
  });

  it('submits a pasted code without a further tap', async () => {
    const { server, services } = await openSignIn();
    server.respond('POST /auth/login', { token: 'grant', mfa_enrolled: true });
    server.respond(
      'POST /auth/2fa/verify',
      createTestSession(createTestUser(), services.clock.now()),
    );
    await submitCredentials();
    await screen.findByText('Enter your code');

    await enterText('6-digit code', '123 456');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/2fa/verify')).toMatchObject([
      { body: { code: '123456' } },
    ]);
  });

  it('refers to the supervisor when the server sends no reset mail', async () => {
    const { server } = await openSignIn();
    server.respond('POST /auth/password-reset', { mail_enabled: false });
    await enterText('Email', 'callum@example.com');

    await pressControl('Forgot password?');
    await pressControl('Send code');

    expect(await screen.findByText(/Ask your supervisor for a reset code/)).toBeOnTheScreen();
  });

  it('leads from an invitation code to enrolment', async () => {
    const { server } = await openSignIn();
    server.respond('POST /auth/access-code', { token: 'grant', mfa_enrolled: false });
    server.respond('POST /auth/2fa/enrol', ENROLMENT);

    await pressControl('I have an invitation code');
    await enterText('Invitation code', 'ABCD-EFGH-IJKL-MNOP');
    await enterText('New password', 'three blades turning');
    await pressControl('Set password');

    expect(await screen.findByLabelText('Authenticator QR code')).toBeOnTheScreen();
  });

  it('explains an expired session', async () => {
    const { services } = await renderApp({ isOnline: false });

    await act(async () => services.clock.advanceBy(12 * HOUR_MS));

    expect(await screen.findByText(/Your 12-hour session has ended/)).toBeOnTheScreen();
  });
});

describe('biometric unlock', () => {
  async function lockFromProfile(openScreen?: () => Promise<void>) {
    const { services } = await openProfile({ isOnline: false, records: { task: [TASK] } });
    await pressControl('Biometric unlock', 'switch');
    await openScreen?.();
    services.biometrics.promptResult = 'cancelled';
    await act(async () => {
      services.appLifecycle.setForeground(false);
      services.clock.advanceBy(6 * MINUTE_MS);
      services.appLifecycle.setForeground(true);
    });
    return services;
  }

  it('unmounts the data screens while locked', async () => {
    await lockFromProfile();

    expect(screen.getByText(/Still locked/)).toBeOnTheScreen();
    expect(screen.queryByText(createTestUser().email, { includeHiddenElements: true })).toBeNull();
  });

  it('returns to a new report with its input', async () => {
    const services = await lockFromProfile(startReport);
    services.biometrics.promptResult = 'success';

    await pressControl('Unlock');

    expect(await screen.findByLabelText('Problem')).toHaveDisplayValue('Half written');
  });

  it('keeps a comment that was being typed', async () => {
    const getCommentField = () => screen.getByPlaceholderText('Everyone on this task is notified');
    const services = await lockFromProfile(async () => {
      await pushRoute({ name: 'TaskDetail', params: { taskId: TASK.id } });
      await pressControl('Comment');
      await fireEventAsync.changeText(getCommentField(), 'Half written');
    });
    services.biometrics.promptResult = 'success';

    await pressControl('Unlock');
    await pressControl('Comment');

    expect(getCommentField()).toHaveDisplayValue('Half written');
  });

  it('returns to the screen that was open', async () => {
    const services = await lockFromProfile();
    services.biometrics.promptResult = 'success';

    await pressControl('Unlock');

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('Dispatch', () => {
  it('leads to Task detail', async () => {
    await renderApp({ user: createTestUser({ role: 'supervisor' }), records: { task: [TASK] } });

    await pressControl(new RegExp(TASK.title));

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });
});

describe('a record by a person who is unknown to the phone', () => {
  const id = createId();
  const records = {
    task: [createTestTask({ id, assignee_id: id, created_by: id })],
    report: [createTestReport({ id, author_id: id })],
    inspection: [createTestInspection({ id, inspector_id: id })],
  };

  it.each([
    ['TSK-1042', { name: 'TaskDetail', params: { taskId: id } }],
    ['RPT-871', { name: 'ReportDetail', params: { reportId: id } }],
    ['INS-233', { name: 'InspectionDetail', params: { inspectionId: id } }],
  ] as const)('shows the reference %s and no UUID', async (expectedReference, route) => {
    await renderApp({ records });

    await pushRoute(route);

    expect(screen.getByText(expectedReference, { exact: false })).toBeOnTheScreen();
    expect(screen.queryAllByText(/[\da-f]{8}-[\da-f]{4}-/)).toEqual([]);
  });
});

describe('Profile', () => {
  it('shows the name, role and crew', async () => {
    await openProfile({
      user: createTestUser({ crew_id: TEST_CREW_ID }),
      referenceData: { crews: [createTestCrew()] },
    });

    expect(screen.getByText('Callum Murray')).toBeOnTheScreen();
    expect(screen.getByText('Technician')).toBeOnTheScreen();
    expect(screen.getByText('Crew A')).toBeOnTheScreen();
  });

  it('warns about unsynced work before signing out', async () => {
    const { runtime } = await openProfile({ isOnline: false });
    await act(() =>
      runtime.sessions.getWorkspace().commands.setTurbineStatus(TEST_TURBINE_ID, 'stopped'),
    );

    await pressControl('Sign out');
    expect(screen.getByText('1 item hasn’t synced')).toBeOnTheScreen();
    await pressControl('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('counts an unsaved report as unsynced work before signing out', async () => {
    await openProfile();
    await startReport();
    await pressControl('Close');

    await pressControl('Sign out');

    expect(screen.getByText('1 item hasn’t synced')).toBeOnTheScreen();
  });

  it('shows a wrong current password at its field', async () => {
    const { server } = await openProfile();
    server.refuse('PUT /auth/password', {
      status: 422,
      errors: [{ field: 'current_password', code: 'incorrect' }],
    });

    await pressControl('Change password');
    await enterText('Current password', 'wrong');
    await enterText('New password', 'three blades turning');
    await pressControl('Save password');

    expect(await screen.findByHintText(/correct/)).toBe(screen.getByLabelText('Current password'));
  });

  it('signs out after a two-factor reset', async () => {
    const { server } = await openProfile();
    server.respond('POST /auth/2fa/reset');

    await pressControl('Reset two-factor');
    await enterText('Password', 'correct horse');
    await enterText('6-digit code', '123456');
    await pressControl('Reset and sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
