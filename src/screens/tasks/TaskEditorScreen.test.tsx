import { act, fireEvent, screen } from '@testing-library/react-native';

import { taskScreens } from '../../navigation/groups/tasks';
import {
  createTestChangePage,
  createTestCrew,
  createTestInspection,
  createTestPerson,
  createTestSite,
  createTestTask,
  createTestTurbine,
  createTestUser,
  TEST_CREW_ID,
  TEST_DATE,
  TEST_SITE_ID,
  TEST_TEMPLATE_VERSION_ID,
  TEST_TURBINE_ID,
  TEST_USER_ID,
} from '../../testing/factories';
import { pushRoute, renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';
import type { TaskRoutes } from './routes';

function renderEditor(params?: TaskRoutes['TaskEditor'], options?: TestAppOptions) {
  return renderRoute(
    taskScreens,
    { name: 'TaskEditor', params },
    { user: createTestUser({ role: 'supervisor' }), ...options },
  );
}

async function selectOption(fieldName: RegExp, optionName: string | RegExp) {
  await pressControl(fieldName);
  await pressControl(optionName, 'radio');
}

describe('TaskEditorScreen', () => {
  it('sends nothing without a title', async () => {
    const { server } = await renderEditor({ turbineId: TEST_TURBINE_ID });

    await pressControl('Create task');

    expect(screen.getByText('Say what needs doing')).toBeOnTheScreen();
    expect(server.listRequests('POST /tasks')).toEqual([]);
  });

  it('dispatches a task with a code and a checklist to a crew', async () => {
    const referenceData = {
      crews: [createTestCrew()],
      people: [createTestPerson({ crew_id: TEST_CREW_ID })],
    };
    const { server } = await renderEditor({ turbineId: TEST_TURBINE_ID }, { referenceData });

    await enterText('Title', ' Annual service ');
    await selectOption(/^Assign to/, 'Crew A');
    await enterText('Error codes', 'e-104');
    await selectOption(/^Checklist/, 'Six-month service');
    await pressControl('Dispatch task');

    expect(server.listRequests('POST /tasks')[0]?.body).toMatchObject({
      title: 'Annual service',
      turbine_id: TEST_TURBINE_ID,
      due_date: TEST_DATE,
      crew_id: TEST_CREW_ID,
      error_codes: ['E-104'],
      template_version_id: TEST_TEMPLATE_VERSION_ID,
    });
  });

  it('takes a description, a priority and a due date', async () => {
    const { server } = await renderEditor({ turbineId: TEST_TURBINE_ID });

    await enterText('Title', 'Annual service');
    await enterText('Description', 'Bring the torque kit');
    await pressControl('High', 'radio');
    await pressControl(/^Due date/);
    await enterText('Due date picker', '2026-04-01');
    await pressControl('Create task');

    expect(server.listRequests('POST /tasks')).toMatchObject([
      { body: { description: 'Bring the torque kit', priority: 'high', due_date: '2026-04-01' } },
    ]);
  });

  it('restores the input after the form is closed', async () => {
    await renderEditor();
    await enterText('Title', 'Grease the yaw ring');

    await pressControl('Close');
    await pushRoute({ name: 'TaskEditor' });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Grease the yaw ring');
  });

  it("clears an assignee who lacks the chosen turbine's site", async () => {
    const otherSite = createTestSite({ id: 'other-site', name: 'Coyote Bluff' });
    await renderEditor(undefined, {
      user: createTestUser({ role: 'supervisor', site_ids: [TEST_SITE_ID, otherSite.id] }),
      referenceData: { sites: [createTestSite(), otherSite], people: [createTestPerson()] },
      records: { turbine: [createTestTurbine({ site_id: otherSite.id, tag: 'CB-03' })] },
    });
    await selectOption(/^Assign to/, 'Amara Okafor');

    await selectOption(/^Turbine/, /^CB-03/);

    expect(screen.getByRole('button', { name: 'Assign to: Nobody yet' })).toBeOnTheScreen();
  });

  it("prefills a technician's follow-up from the failed item", async () => {
    const inspection = createTestInspection({
      id: 'inspection',
      results: [
        {
          id: 'result',
          inspection_id: 'inspection',
          item_key: 'brake_pads',
          result: 'fail',
          note: 'Worn to 2 mm',
          answered_by: TEST_USER_ID,
          attachments: [],
        },
      ],
    });
    const { server } = await renderEditor(
      { sourceInspectionId: inspection.id, sourceItemKey: 'brake_pads' },
      { user: createTestUser(), records: { inspection: [inspection] } },
    );

    await pressControl('Create task');

    expect(server.listRequests('POST /tasks')[0]?.body).toMatchObject({
      title: 'Follow up: Brake pad wear',
      description: 'Worn to 2 mm',
      turbine_id: inspection.turbine_id,
      source_inspection_id: inspection.id,
      source_item_key: 'brake_pads',
    });
  });

  it('keeps a field that someone else changed while the form was open', async () => {
    const task = createTestTask();
    const { server, services } = await renderEditor(
      { taskId: task.id },
      { records: { task: [task] }, isOnline: false },
    );
    await enterText('Title', 'Replace both yaw motors');
    server.respond(
      'GET /sync/changes',
      createTestChangePage({
        tasks: [{ ...task, priority: 'urgent', version: 2, change_number: 2 }],
      }),
    );
    await act(async () => services.connectivity.setOnline(true));
    await screen.findByText('Task changed by someone else');

    await pressControl('Save changes');

    expect(server.listRequests('PUT /tasks/*')).toMatchObject([
      { body: { title: 'Replace both yaw motors', priority: 'urgent', version: 2 } },
    ]);
  });

  it('queues nothing for an unchanged task, whose new version would conflict with offline work', async () => {
    const task = createTestTask();
    const { store } = await renderEditor({ taskId: task.id }, { records: { task: [task] } });

    await pressControl('Save changes');

    expect(store.getState().outbox).toEqual([]);
  });

  it('closes after a save that follows a failed autosave', async () => {
    const { services } = await renderEditor({ turbineId: TEST_TURBINE_ID });
    services.keyValueStore.writeError = new Error('disk full');
    await enterText('Title', 'Grease the yaw ring');
    services.keyValueStore.writeError = null;
    const slowWrite = new Promise<void>(resolve => services.clock.setTimeout(resolve, 20));
    jest.spyOn(services.keyValueStore, 'setMany').mockReturnValueOnce(slowWrite);

    // `pressControl` would wait for the write.
    await act(
      async () => void fireEvent.press(screen.getByRole('button', { name: 'Create task' })),
    );
    await act(async () => services.clock.advanceBy(20));

    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
  });

  it('names the cause when the task was refused', async () => {
    const { server, store } = await renderEditor({ turbineId: TEST_TURBINE_ID });
    server.refuse('POST /tasks', {
      status: 422,
      errors: [{ field: 'assignee_id', code: 'unavailable' }],
    });
    await enterText('Title', 'Grease the yaw ring');
    await pressControl('Create task');

    await pushRoute({
      name: 'TaskEditor',
      params: { taskId: store.getState().outbox[0]?.recordId },
    });

    expect(await screen.findByText(/^Assignee: This person is inactive/)).toBeOnTheScreen();
  });
});
