import { screen } from '@testing-library/react-native';

import type { ServicePlan, ServicePlanFields } from '../../api/generated';
import { planningScreens } from '../../navigation/groups/planning';
import {
  createTestUser,
  TEST_SITE_ID,
  TEST_TURBINE_ID,
  TEST_USER_ID,
} from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { renderRoute } from '../../testing/renderRoute';
import { enterText, pressControl } from '../../testing/userActions';

const FIELDS: ServicePlanFields = {
  title: 'Lift inspection',
  description: '',
  priority: 'normal',
  due_date: '2026-06-01',
  turbine_ids: [TEST_TURBINE_ID],
  assignee_id: TEST_USER_ID,
  recurrence: { interval: 6, unit: 'month' },
};
const PLAN: ServicePlan = { ...FIELDS, id: 'plan-id', site_id: TEST_SITE_ID };
const UPDATE_ROUTE = 'PUT /service-plans/plan-id';

function renderEditor(planId?: string) {
  const server = new FakeApiServer();
  server.respond('GET /service-plans', { items: [PLAN], next_cursor: null });
  return renderRoute(
    planningScreens,
    { name: 'ServicePlanEditor', params: { planId } },
    { user: createTestUser({ role: 'supervisor' }), server },
  );
}

describe('ServicePlanEditorScreen', () => {
  it('shows each invalid field its error', async () => {
    await renderEditor();

    await pressControl('Weeks', 'radio');
    await enterText('Repeat every', '0');
    await pressControl('Plan service');

    expect(screen.getByText('Say what needs doing')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one turbine')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 120')).toBeOnTheScreen();
  });

  it('changes the recurrence and keeps the other fields', async () => {
    const { server } = await renderEditor(PLAN.id);
    server.respond(UPDATE_ROUTE, { plan: PLAN, created_task_count: 0 });

    await enterText('Repeat every', '3');
    await pressControl('Save changes');

    expect(server.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({
      ...FIELDS,
      recurrence: { interval: 3, unit: 'month' },
    });
  });

  it('shows a refused due date and keeps the input', async () => {
    const { server } = await renderEditor(PLAN.id);
    server.refuse(UPDATE_ROUTE, {
      status: 422,
      code: 'validation_failed',
      errors: [{ field: 'due_date', code: 'already_planned' }],
    });

    await enterText('Title', 'Lift service');
    await pressControl('Save changes');

    expect(await screen.findByText('Tasks already exist for this date.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lift service')).toBeOnTheScreen();
  });
});
