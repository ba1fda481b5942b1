import type { Task } from '../../api/generated';
import { createTestPerson, createTestTask, TEST_DATE } from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { buildDispatchSections } from './dispatchSections';

const NOW_MS = Date.parse(`${TEST_DATE}T09:00:00Z`);
const PEOPLE = new Map([
  ['inactive', createTestPerson({ active: false })],
  ['transferred', createTestPerson({ site_ids: [] })],
]);

describe('buildDispatchSections', () => {
  it.each<[string, string, Task]>([
    ['unassigned work', 'Needs attention', createTestTask({ status: 'new' })],
    ["a deactivated person's work", 'Needs attention', createTestTask({ assignee_id: 'inactive' })],
    [
      "a transferred person's work",
      'Needs attention',
      createTestTask({ assignee_id: 'transferred' }),
    ],
    [
      "a deactivated person's completed work",
      'Completed',
      createTestTask({ assignee_id: 'inactive', status: 'completed' }),
    ],
    ['declined work', 'Needs attention', createTestTask({ status: 'declined' })],
    [
      'overdue work',
      'Needs attention',
      createTestTask({ status: 'paused', due_date: '2026-03-09' }),
    ],
    [
      'urgent work unaccepted for 10 minutes',
      'Needs attention',
      createTestTaskWithEvents([['assigned', '08:50']], { priority: 'urgent' }),
    ],
    [
      'urgent work unaccepted for 9 minutes',
      'Assigned',
      createTestTaskWithEvents([['assigned', '08:51']], { priority: 'urgent' }),
    ],
    [
      'other unaccepted work',
      'Assigned',
      createTestTaskWithEvents([['assigned', '07:00']], { priority: 'high' }),
    ],
  ])('lists %s only under "%s"', (_name, expectedTitle, task) => {
    const sections = buildDispatchSections([task], NOW_MS, () => TEST_DATE, PEOPLE);

    expect(sections.filter(section => section.tasks.length > 0)).toEqual([
      { title: expectedTitle, tasks: [task] },
    ]);
  });
});
