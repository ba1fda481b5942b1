import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Task } from '../../../api/generated';
import { taskScreens } from '../../../navigation/groups/tasks';
import {
  createTestChangePage,
  createTestInspection,
  createTestReport,
  createTestTask,
} from '../../../testing/factories';
import { pushRoute, renderRoute } from '../../../testing/renderRoute';
import type { TestAppOptions } from '../../../testing/startTestApp';
import { createTestTaskWithEvents } from '../../../testing/taskEvents';
import { enterText, pressControl } from '../../../testing/userActions';

function getRoute(task: Task) {
  return { name: 'TaskDetail', params: { taskId: task.id } } as const;
}

function renderTask(task: Task, records?: TestAppOptions['records']) {
  return renderRoute(taskScreens, getRoute(task), { records: { task: [task], ...records } });
}

describe('the content', () => {
  it('has the turbine, priority, due date and description', async () => {
    await renderTask(createTestTask({ priority: 'high', description: 'Trips in gusts' }));

    expect(screen.getByLabelText('T-07')).toBeOnTheScreen();
    expect(screen.getByText('High')).toBeOnTheScreen();
    expect(screen.getByText('Due today')).toBeOnTheScreen();
    expect(screen.getByText('Trips in gusts')).toBeOnTheScreen();
  });

  it('has each status change with its person and time', async () => {
    await renderTask(
      createTestTaskWithEvents([
        ['accepted', '07:15'],
        ['in_progress', '07:40'],
      ]),
    );

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
    expect(screen.getByText('Callum Murray · 07:15')).toBeOnTheScreen();
    expect(screen.getByText('Callum Murray · 07:40')).toBeOnTheScreen();
  });

  it('has the linked report and inspection', async () => {
    const task = createTestTask();

    await renderTask(task, {
      report: [createTestReport({ task_id: task.id })],
      inspection: [createTestInspection({ task_id: task.id })],
    });

    expect(screen.getByRole('button', { name: /RPT-871/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /INS-233/ })).toBeOnTheScreen();
  });

  it('is reloaded after a stale version', async () => {
    const task = createTestTask();
    const { server } = await renderTask(task);
    const editedTask = { ...task, title: 'Replace both yaw motors', version: 2, change_number: 2 };
    server.refuse('POST /tasks/*/events', { status: 409, code: 'stale_version' });
    server.respond('GET /sync/changes', createTestChangePage({ tasks: [editedTask] }));

    await pressControl('Accept');

    expect(await screen.findByText(editedTask.title)).toBeOnTheScreen();
  });
});

describe('a reason sheet', () => {
  it.each([
    ['assigned', 'Decline', 'declined'],
    ['in_progress', 'Pause', 'paused'],
  ] as const)('moves a task from %s with %s to %s', async (status, label, expectedStatus) => {
    const { server } = await renderTask(createTestTask({ status }));

    await pressControl(label);
    await enterText('Reason', 'No crane');
    await pressControl(`${label} task`);

    expect(server.listRequests('POST /tasks/*/events')).toMatchObject([
      { body: { to_status: expectedStatus, note: 'No crane' } },
    ]);
  });
});

describe('unsent text', () => {
  const task = createTestTask();
  const getCommentField = () => screen.getByPlaceholderText('Everyone on this task is notified');

  async function startComment(records?: TestAppOptions['records']) {
    const app = await renderTask(task, records);
    await pressControl('Comment');
    await fireEventAsync.changeText(getCommentField(), 'Half written');
    return app;
  }

  async function reopenSheet(label: string, nextTask = task) {
    await pressControl('Back');
    await pushRoute(getRoute(nextTask));
    await pressControl(label);
  }

  it('returns when the task is opened again', async () => {
    await startComment();

    await reopenSheet('Comment');

    expect(getCommentField()).toHaveDisplayValue('Half written');
  });

  it('includes a chosen suggestion', async () => {
    await renderTask(task);
    await pressControl('Decline');
    await pressControl('Off shift');

    await reopenSheet('Decline');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Off shift');
  });

  it('does not appear on another task', async () => {
    const otherTask = createTestTask();
    await startComment({ task: [task, otherTask] });

    await reopenSheet('Comment', otherTask);

    expect(getCommentField()).toHaveDisplayValue('');
  });

  it('is cleared once it is posted', async () => {
    await startComment();
    await pressControl('Post comment');

    await reopenSheet('Comment');

    expect(getCommentField()).toHaveDisplayValue('');
  });

  it('gets a warning when device storage fails', async () => {
    const { services } = await startComment();
    services.keyValueStore.writeError = new Error('disk full');

    await fireEventAsync.changeText(getCommentField(), 'Fully written');

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
  });
});
