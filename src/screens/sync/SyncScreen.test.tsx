import { act, screen } from '@testing-library/react-native';
import { dayLogScreens } from '../../navigation/groups/dayLog';
import { reportScreens } from '../../navigation/groups/reports';
import { syncScreens } from '../../navigation/groups/sync';
import { createTestChangePage, createTestTask } from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { confirmReport, createReportInput } from '../../testing/SyncTestApp';
import { pressControl } from '../../testing/userActions';

const task = createTestTask({ status: 'in_progress' });

async function renderSyncScreen(isOnline = true) {
  const app = await renderRoute(
    <>
      {syncScreens}
      {reportScreens}
      {dayLogScreens}
    </>,
    { name: 'Sync' },
    { records: { task: [task] }, isOnline },
  );
  return { ...app, commands: app.runtime.sessions.getWorkspace().commands };
}

async function renderRefusedReport() {
  const app = await renderSyncScreen();
  const errors = [{ field: 'ended_at', code: 'in_future' }];
  app.server.refuse('POST /reports', { status: 422, errors });
  await act(() => app.commands.saveReport(createReportInput({ task_id: task.id })));
  return app;
}

test('lists a pending change in the user’s words, with what it waits for', async () => {
  const { commands } = await renderSyncScreen(false);

  await act(() => commands.transitionTask(task, 'paused'));

  expect(screen.getByLabelText('Task paused')).toHaveTextContent(
    /TSK-1042 · Replace yaw motor.*Waiting for a connection/,
  );
});

test('names the field and the cause of a refusal', async () => {
  await renderRefusedReport();

  expect(await screen.findByText('End: This cannot be in the future.')).toBeOnTheScreen();
});

test('Retry sends a refused change again', async () => {
  const { server } = await renderRefusedReport();
  await screen.findByRole('alert');
  server.respond('POST /reports', confirmReport);

  await pressControl('Retry');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('Discard lists the dependent changes before it removes anything', async () => {
  const { commands, store } = await renderRefusedReport();
  await act(() => commands.transitionTask(task, 'completed'));

  await pressControl('Discard');

  expect(screen.getByRole('listitem', { name: /Task completed/ })).toBeOnTheScreen();
  expect(store.getState().outbox).toHaveLength(2);
});

test('a refused report’s text can be shared', async () => {
  const { services } = await renderRefusedReport();
  const shareText = jest.spyOn(services.sharing, 'shareText');

  await pressControl('Actions for Report');
  await pressControl('Share as text');

  expect(shareText).toHaveBeenCalledWith(
    'E-104\nYaw motor overheated\nReplaced the brake rectifier',
  );
});

test('"Apply again" sends a conflicting change with the task’s new version', async () => {
  const { commands, server } = await renderSyncScreen();
  const changedTask = { ...task, version: 7, change_number: 7 };
  server.refuse('POST /tasks/*/events', { status: 409, code: 'stale_version' });
  server.respond('GET /sync/changes', createTestChangePage({ tasks: [changedTask] }));
  await act(() => commands.transitionTask(task, 'paused'));
  await screen.findByText('Task changed by someone else');
  server.respond('POST /tasks/*/events', { ...changedTask, version: 8, change_number: 8 });

  await pressControl('Apply again');

  await screen.findByText('Everything is synced');
  expect(server.listRequests('POST /tasks/*/events').at(-1)?.body).toMatchObject({ version: 7 });
});

test('offers no Edit for a technician’s pending follow-up, which only a supervisor can edit', async () => {
  const { commands } = await renderSyncScreen(false);
  await act(() => commands.createTask(createTestTask({ assignee_id: undefined })));

  await pressControl('Actions for New task');

  expect(screen.queryByText('Edit')).toBeNull();
});

describe('a file whose form stored no input', () => {
  async function renderQueuedFile(type: 'report' | 'day_log') {
    const app = await renderSyncScreen();
    const owner = { type, id: 'unsaved', recordId: 'unsaved' };
    const file = app.services.fileStorage.createTemporaryFile({ content: 'flange' });
    await act(() => app.runtime.sessions.getWorkspace().uploads.addUpload(owner, 'file', file));
    return app;
  }

  test.each(['report', 'day_log'] as const)('leads to a %s form that has it', async type => {
    await renderQueuedFile(type);

    await pressControl(/^File for /);

    expect(await screen.findByRole('button', { name: 'Remove photo.jpg' })).toBeOnTheScreen();
  });

  test('can be shared', async () => {
    const { services } = await renderQueuedFile('report');
    const shareFile = jest.spyOn(services.sharing, 'shareFile');

    await pressControl('Actions for File for report');
    await pressControl('Share');

    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'photo.jpg' }));
  });
});
