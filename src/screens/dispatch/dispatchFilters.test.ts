import {
  createTestPerson,
  createTestTask,
  createTestTurbine,
  TEST_CREW_ID,
  TEST_DATE,
} from '../../testing/factories';
import { UNFILTERED_BOARD, filterTasks, type DispatchFilters } from './dispatchFilters';

const member = createTestPerson({ crew_id: TEST_CREW_ID });
const turbine = createTestTurbine({ id: 'other-turbine', tag: 'CB-03' });
const CONTEXT = {
  getToday: () => TEST_DATE,
  people: new Map([[member.id, member]]),
  turbines: new Map([[turbine.id, turbine]]),
};

const TASKS = [
  createTestTask({
    title: 'Yaw',
    due_date: '2026-03-09',
    status: 'paused',
    error_codes: ['E-104'],
  }),
  createTestTask({ title: 'Pitch', assignee_id: member.id }),
  createTestTask({
    title: 'Bolts',
    due_date: '2026-03-16',
    assignee_id: undefined,
    crew_id: TEST_CREW_ID,
  }),
  createTestTask({
    title: 'Fan',
    due_date: '2026-03-17',
    site_id: 'other-site',
    turbine_id: turbine.id,
  }),
];

describe('filterTasks', () => {
  it.each<[string, Partial<DispatchFilters>, string[]]>([
    ['nothing', {}, ['Yaw', 'Pitch', 'Bolts', 'Fan']],
    ['site', { siteId: 'other-site' }, ['Fan']],
    ['status', { statuses: ['paused', 'new'] }, ['Yaw']],
    ['person', { assignment: { assignee_id: member.id } }, ['Pitch']],
    ['crew, including its members', { assignment: { crew_id: TEST_CREW_ID } }, ['Pitch', 'Bolts']],
    ['overdue', { due: 'overdue' }, ['Yaw']],
    ['the next 7 days', { due: 'week' }, ['Pitch', 'Bolts']],
    ['one date', { due: { date: '2026-03-17' } }, ['Fan']],
    ['error code', { searchText: 'e-104' }, ['Yaw']],
    ['words from different fields', { searchText: ' cb-03  fan' }, ['Fan']],
    ["the assignee's name", { searchText: 'amara' }, ['Pitch']],
    ['two filters together', { due: 'today', statuses: ['paused'] }, []],
  ])('filters by %s', (_name, filters, expectedTitles) => {
    const actualTasks = filterTasks(TASKS, { ...UNFILTERED_BOARD, ...filters }, CONTEXT);

    expect(actualTasks.map(task => task.title)).toEqual(expectedTitles);
  });
});
