import type { Person, Task } from '../../api/generated';
import {
  createTestCrew,
  createTestPerson,
  createTestSite,
  createTestTask,
  createTestUser,
  TEST_CREW_ID,
  TEST_DATE,
} from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { buildRoster } from './roster';

const NOW_MS = Date.parse(`${TEST_DATE}T09:00:00Z`);
const CALLUM = createTestUser({ crew_id: TEST_CREW_ID });

function buildTestRoster(people: Person[], tasks: Task[]) {
  return buildRoster({ people, tasks, crews: [createTestCrew()] }, createTestSite(), NOW_MS);
}

describe('buildRoster', () => {
  it('groups by crew, with those at work first', () => {
    const people = [
      createTestPerson({ crew_id: TEST_CREW_ID }),
      createTestPerson({ display_name: 'Mei Tanaka', crew_id: 'crew-of-another-site' }),
      CALLUM,
    ];

    const groups = buildTestRoster(people, [createTestTask({ status: 'in_progress' })]);

    expect(
      groups.map(({ title, members }) => [
        title,
        ...members.map(({ person }) => person.display_name),
      ]),
    ).toEqual([
      ['Crew A', 'Callum Murray', 'Amara Okafor'],
      ['Others on site', 'Mei Tanaka'],
    ]);
  });

  it('omits inactive people, those of other sites and idle supervisors', () => {
    const people = [
      createTestPerson({ active: false }),
      createTestPerson({ site_ids: [] }),
      createTestPerson({ role: 'supervisor' }),
    ];

    expect(buildTestRoster(people, [])).toEqual([]);
  });

  it('shows a paused task until a later task is completed', () => {
    const pausedTask = createTestTaskWithEvents([['paused', '07:30']]);
    const completedTask = createTestTaskWithEvents([['completed', '08:30']]);
    const findPausedTask = (tasks: Task[]) =>
      buildTestRoster([CALLUM], tasks)[0]?.members[0]?.pausedTask;

    expect(findPausedTask([pausedTask])).toBe(pausedTask);
    expect(findPausedTask([pausedTask, completedTask])).toBeUndefined();
  });
});
