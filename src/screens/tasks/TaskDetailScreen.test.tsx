import { act, screen } from '@testing-library/react-native';

import type { Notice, Task } from '../../api/generated';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useHasJustChanged';
import { taskScreens } from '../../navigation/groups/tasks';
import {
  createTestPerson,
  createTestReport,
  createTestTask,
  createTestTurbine,
  createTestUser,
  TEST_SUPERVISOR_ID,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';

const TASK_ID = 'task';
const TRANSITION_ROUTE = `POST /tasks/${TASK_ID}/events`;
const supervisor = createTestUser({ id: TEST_SUPERVISOR_ID, role: 'supervisor' });

function renderTask(overrides: Partial<Task> = {}, options: TestAppOptions = {}) {
  const records = { task: [createTestTask({ id: TASK_ID, ...overrides })], ...options.records };
  return renderRoute(
    taskScreens,
    { name: 'TaskDetail', params: { taskId: TASK_ID } },
    { ...options, records },
  );
}

describe('TaskDetailScreen', () => {
  it.each([
    ['assigned', 'Accept', 'accepted'],
    ['accepted', 'Start', 'in_progress'],
    ['paused', 'Resume', 'in_progress'],
  ] as const)('moves a task from %s with %s to %s', async (status, label, expectedStatus) => {
    const { server } = await renderTask({ status, version: 3 });

    await pressControl(label);

    expect(server.listRequests(TRANSITION_ROUTE)).toMatchObject([
      { body: { to_status: expectedStatus, version: 3 } },
    ]);
  });

  describe('after Resume on a task that has its report', () => {
    async function resumeTask() {
      const records = { report: [createTestReport({ task_id: TASK_ID })] };
      const app = await renderTask({ status: 'paused' }, { records, isOnline: false });
      await pressControl('Resume');
      return app;
    }

    it('ignores the second tap of a double tap, which lands on Complete', async () => {
      const { store } = await resumeTask();

      await pressControl('Complete');

      expect(store.getState().outbox).toHaveLength(1);
    });

    it('accepts a later tap on Complete', async () => {
      const { store, services } = await resumeTask();
      await act(async () => services.clock.advanceBy(DOUBLE_TAP_INTERVAL_MS));

      await pressControl('Complete');

      expect(store.getState().outbox[1]?.payload).toMatchObject({ to_status: 'completed' });
    });
  });

  it('does not decline without a reason', async () => {
    const { server } = await renderTask();

    await pressControl('Decline');
    await pressControl('Decline task');

    expect(screen.getByText('Give a reason')).toBeOnTheScreen();
    expect(server.listRequests(TRANSITION_ROUTE)).toEqual([]);
  });

  it("offers no transition on another technician's task", async () => {
    await renderTask({ assignee_id: 'colleague' });

    expect(screen.getByText('Replace yaw motor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept|Decline|Reassign/ })).toBeNull();
  });

  it('cancels with the reason that the supervisor gives', async () => {
    const { server } = await renderTask({}, { user: supervisor });

    await pressControl('More actions');
    await pressControl('Cancel task');
    await enterText('Reason', 'Reset from the control room');
    await pressControl('Cancel task');

    expect(server.listRequests(TRANSITION_ROUTE)).toMatchObject([
      { body: { to_status: 'cancelled', note: 'Reset from the control room' } },
    ]);
  });

  it('can return a declined task to the person who declined it', async () => {
    const technician = createTestPerson();
    const { server } = await renderTask(
      { status: 'declined', assignee_id: technician.id },
      { user: supervisor, referenceData: { people: [technician] } },
    );

    await pressControl('Reassign');
    await pressControl(technician.display_name, 'radio');

    expect(server.listRequests('* /tasks/*/assignment')).toMatchObject([
      { body: { assignee_id: technician.id } },
    ]);
  });

  it('offers to update a stopped turbine after completion', async () => {
    const records = {
      turbine: [createTestTurbine({ status: 'stopped' })],
      report: [createTestReport({ task_id: TASK_ID })],
    };
    await renderTask({ status: 'in_progress' }, { records, isOnline: false });

    await pressControl('Complete');

    expect(screen.getByText('Is T-07 running again?')).toBeOnTheScreen();
  });

  it('reports a stale version as a change by someone else', async () => {
    const { server } = await renderTask();
    server.refuse(TRANSITION_ROUTE, { status: 409, code: 'stale_version' });

    await pressControl('Accept');

    expect(await screen.findByText('Task changed by someone else')).toBeOnTheScreen();
  });

  it('keeps the status when the device cannot store the transition', async () => {
    const { services } = await renderTask();
    services.keyValueStore.writeError = new Error('disk full');

    await pressControl('Accept');

    expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it.each([
    ['warns during', undefined, 1],
    ['does not warn after', '2027-01-12T09:00:00Z', 0],
  ])('%s a weather hold', async (_, clearedAt, expectedCount) => {
    const { site_id, created_at } = createTestTask();
    const hold: Notice = {
      id: 'hold',
      site_id,
      kind: 'weather_hold',
      text: 'Lightning nearby',
      created_by: TEST_SUPERVISOR_ID,
      created_at,
      cleared_at: clearedAt,
      acknowledgements: [],
      change_number: 1,
    };

    await renderTask({ status: 'accepted' }, { records: { notice: [hold] } });

    expect(screen.queryAllByText(hold.text)).toHaveLength(expectedCount);
  });

  it.each([
    ['another task', 1],
    [TASK_ID, 0],
  ])('lists a report of "%s" as a past fix %d times', async (taskId, expectedCount) => {
    const error_codes = ['E-104'];
    const records = { report: [createTestReport({ task_id: taskId, error_codes })] };

    await renderTask({ status: 'in_progress', error_codes }, { records, isOnline: false });

    expect(screen.queryAllByText('What fixed E-104 before')).toHaveLength(expectedCount);
  });
});
