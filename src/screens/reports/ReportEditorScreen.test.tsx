import { screen, waitFor } from '@testing-library/react-native';

import type { Report } from '../../api/generated';
import { getReportAutosaveKey, toReportFormValues } from '../../domain/reportDrafts';
import { reportScreens } from '../../navigation/groups/reports';
import {
  TEST_SUPERVISOR_ID,
  TEST_TURBINE_ID,
  TEST_USER_ID,
  createTestChangePage,
  createTestReport,
  createTestSite,
  createTestTask,
  createTestTurbine,
} from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { pushRoute, renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';
import type { ReportRoutes } from './routes';

async function renderEditor(
  params: ReportRoutes['ReportEditor'] = { turbineId: TEST_TURBINE_ID },
  options?: TestAppOptions,
) {
  const app = await renderRoute(
    reportScreens,
    { name: 'ReportEditor', params },
    { isOnline: false, ...options },
  );
  return { ...app, listQueuedItems: () => app.store.getState().outbox };
}

async function fillRequiredFields() {
  await enterText('Error codes', 'e-104');
  await enterText('Solution applied', 'Replaced the fuse');
}

async function setTime(fieldName: RegExp, time: string) {
  await pressControl(fieldName);
  await pressControl(/^Time: /);
  await enterText('Time picker', time);
  await pressControl('Done');
}

describe('a new report', () => {
  it('is prefilled from its task', async () => {
    const startedAt = '2026-03-10T07:30:41Z';
    const task = createTestTask({ error_codes: ['E-104'], status: 'in_progress' });
    task.events.push({
      id: 'start',
      task_id: task.id,
      from_status: 'accepted',
      to_status: 'in_progress',
      by_user: TEST_USER_ID,
      at: startedAt,
      received_at: startedAt,
    });
    const { listQueuedItems } = await renderEditor(
      { taskId: task.id },
      { records: { task: [task] } },
    );

    await enterText('Solution applied', 'Replaced the motor');
    await pressControl('Submit report');

    expect(listQueuedItems()[0]?.payload).toMatchObject({
      task_id: task.id,
      turbine_id: task.turbine_id,
      error_codes: ['E-104'],
      problem: task.title,
      started_at: '2026-03-10T07:30:00.000Z',
      ended_at: '2026-03-10T09:00:00.000Z',
    });
  });

  it('shows every broken rule and queues nothing', async () => {
    const { listQueuedItems } = await renderEditor({});

    await pressControl('Submit report');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
    expect(listQueuedItems()).toEqual([]);
  });

  it('accepts "No code" in place of a code', async () => {
    const { listQueuedItems } = await renderEditor();

    await pressControl('No code', 'checkbox');
    await enterText('Solution applied', 'Tightened the hatch');
    await pressControl('Submit report');

    expect(listQueuedItems()).toMatchObject([
      { payload: { error_codes: [], no_error_code: true } },
    ]);
  });

  it('clears "No code" when a code is typed', async () => {
    const { listQueuedItems } = await renderEditor();

    await pressControl('No code', 'checkbox');
    await fillRequiredFields();
    await pressControl('Submit report');

    expect(listQueuedItems()).toMatchObject([
      { payload: { error_codes: ['E-104'], no_error_code: false } },
    ]);
  });

  it('clears the error of the end when the start is corrected', async () => {
    await renderEditor();
    await setTime(/^End: /, '08:00');
    await pressControl('Submit report');
    expect(screen.getByText('End is before start')).toBeOnTheScreen();

    await setTime(/^Start: /, '07:00');

    expect(screen.queryByText('End is before start')).not.toBeOnTheScreen();
  });

  it('takes the parts used', async () => {
    const { listQueuedItems } = await renderEditor();
    await fillRequiredFields();

    await enterText('Parts used', '1 fuse, 16 A');
    await pressControl('Submit report');

    expect(listQueuedItems()).toMatchObject([{ payload: { parts: '1 fuse, 16 A' } }]);
  });

  it('names the site’s timezone when the phone is in another', async () => {
    const sites = [createTestSite({ timezone: 'Pacific/Auckland' })];

    await renderEditor(undefined, { referenceData: { sites } });

    expect(screen.getByText(/Auckland time/)).toBeOnTheScreen();
  });

  it('takes times in the site’s timezone', async () => {
    const sites = [createTestSite({ timezone: 'Pacific/Auckland' })];
    const { listQueuedItems } = await renderEditor(undefined, { referenceData: { sites } });

    await setTime(/^Start: /, '08:30');
    await pressControl('Save draft');

    expect(listQueuedItems()).toMatchObject([
      { payload: { status: 'draft', started_at: '2026-03-09T19:30:00.000Z' } },
    ]);
  });

  it('defaults to the server’s time on a phone whose clock is 20 minutes fast', async () => {
    const server = new FakeApiServer();
    server.respond(
      'GET /sync/changes',
      createTestChangePage({
        turbines: [createTestTurbine()],
        server_time: '2026-03-10T08:40:00Z',
      }),
    );

    await renderEditor(undefined, { server });

    expect(screen.getByRole('button', { name: 'End: Today 08:40' })).toBeOnTheScreen();
  });
});

describe('unsaved input', () => {
  it('returns when the task’s report is opened again', async () => {
    const task = createTestTask();
    await renderEditor({ taskId: task.id }, { records: { task: [task] } });
    await enterText('Solution applied', 'Half written');
    await pressControl('Close');

    await pushRoute({ name: 'ReportEditor', params: { taskId: task.id } });

    expect(screen.getByLabelText('Solution applied')).toHaveDisplayValue('Half written');
  });

  it('leaves Drafts once the report is submitted', async () => {
    await renderEditor();
    await fillRequiredFields();
    await pressControl('Submit report');

    await pushRoute({ name: 'Drafts' });

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
  });

  it('stays in the form when device storage fails', async () => {
    const { services } = await renderEditor();
    await fillRequiredFields();
    services.keyValueStore.writeError = new Error('disk full');

    await pressControl('Submit report');

    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Solution applied')).toHaveDisplayValue('Replaced the fuse');
  });

  it('is not abandoned without a question when it could not be stored', async () => {
    const { services } = await renderEditor();
    services.keyValueStore.writeError = new Error('disk full');
    await fillRequiredFields();

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('is dropped once it equals the saved report again', async () => {
    const report = createTestReport();
    const { runtime } = await renderEditor(
      { reportId: report.id },
      { records: { report: [report] } },
    );

    await enterText('Solution applied', 'Typed by accident');
    await enterText('Solution applied', report.solution);

    expect(runtime.sessions.getWorkspace().autosaves.values.getValue().size).toBe(0);
  });

  async function openAmendmentInput(report: Report, options?: TestAppOptions) {
    const app = await renderRoute(reportScreens, { name: 'Tabs' }, options);
    await app.runtime.sessions.getWorkspace().autosaves.write(getReportAutosaveKey(report.id), {
      reportId: report.id,
      baseRevision: 1,
      values: { ...toReportFormValues(report), solution: 'My text' },
      savedAt: report.updated_at,
    });
    app.server.refuse('GET /reports/*', { status: 404 });
    await pushRoute({ name: 'ReportEditor', params: { reportId: report.id } });
    return app;
  }

  it('becomes a new report when the server no longer has the amended one', async () => {
    const { server } = await openAmendmentInput(createTestReport());

    await pressControl('Submit report');

    expect(server.listRequests('POST /reports')).toMatchObject([{ body: { solution: 'My text' } }]);
  });

  it('asks for a turbine when its own is no longer accessible', async () => {
    await openAmendmentInput(createTestReport({ turbine_id: 'turbine-of-lost-site' }));

    await pressControl('Submit report');

    expect(screen.getByRole('alert', { name: 'Choose a turbine' })).toBeOnTheScreen();
  });

  it('is kept, with a warning, when the report has a newer revision', async () => {
    const report = createTestReport({ revision: 2 });

    await openAmendmentInput(report, { records: { report: [report] } });

    expect(screen.getByText('This report changed after you started')).toBeOnTheScreen();
    expect(screen.getByLabelText('Solution applied')).toHaveDisplayValue('My text');
  });
});

describe('a saved report', () => {
  function renderSavedReport(
    overrides: Parameters<typeof createTestReport>[0] = {},
    options?: TestAppOptions,
  ) {
    const report = createTestReport({ id: 'report', ...overrides });
    return renderEditor({ reportId: report.id }, { records: { report: [report] }, ...options });
  }

  it('can be deleted while it is a draft', async () => {
    const { listQueuedItems } = await renderSavedReport({ status: 'draft', revision: 0 });

    await pressControl('Delete draft');
    await pressControl('Delete');

    expect(listQueuedItems()).toMatchObject([{ operation: 'deleteReport' }]);
  });

  it('gets no revision from an amendment that changes nothing', async () => {
    const { listQueuedItems } = await renderSavedReport();

    await pressControl('Save amendment');

    expect(listQueuedItems()).toEqual([]);
  });

  it('cannot be edited by anyone but its author', async () => {
    await renderSavedReport({ author_id: TEST_SUPERVISOR_ID });

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  it('keeps the text of an amendment that is refused as stale', async () => {
    const { server, listQueuedItems } = await renderSavedReport({}, { isOnline: true });
    server.refuse('PUT /reports/*', { status: 409, code: 'stale_revision' });
    await enterText('Solution applied', 'My text');
    await pressControl('Save amendment');
    await waitFor(() => expect(listQueuedItems()).toMatchObject([{ status: 'refused' }]));

    await pushRoute({ name: 'ReportEditor', params: { reportId: 'report' } });

    expect(screen.getByText('This report was changed after you opened it.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Solution applied')).toHaveDisplayValue('My text');
  });

  it('can be corrected and sent again after the server refused its end', async () => {
    const { server, listQueuedItems } = await renderEditor(undefined, { isOnline: true });
    server.refuse('POST /reports', {
      status: 422,
      errors: [{ field: 'ended_at', code: 'in_future' }],
    });
    await fillRequiredFields();
    await setTime(/^Start: /, '08:00');
    await pressControl('Submit report');
    await waitFor(() => expect(listQueuedItems()).toMatchObject([{ status: 'refused' }]));
    const reportId = listQueuedItems()[0]?.recordId;
    server.respond('POST /reports', createTestReport({ id: reportId }));

    await pushRoute({ name: 'ReportEditor', params: { reportId } });
    await setTime(/^End: /, '08:40');
    await pressControl('Send again');

    await waitFor(() => expect(listQueuedItems()).toEqual([]));
    expect(server.listRequests('POST /reports').at(-1)?.body).toMatchObject({
      id: reportId,
      ended_at: '2026-03-10T08:40:00.000Z',
    });
  });
});
