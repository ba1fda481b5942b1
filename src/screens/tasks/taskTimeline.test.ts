import type { Task } from '../../api/generated';
import { TEST_DATE, TEST_USER_ID } from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { buildTaskTimeline } from './taskTimeline';

function listLabels(task: Task): string[] {
  return buildTaskTimeline(task, () => 'you').map(item => item.label);
}

describe('buildTaskTimeline', () => {
  it('puts a comment between the events around it', () => {
    const comments = [
      { id: 'comment', text: 'On my way', by_user: TEST_USER_ID, at: `${TEST_DATE}T07:30:00Z` },
    ];
    const task = createTestTaskWithEvents(
      [
        ['assigned', '07:00'],
        ['accepted', '08:00'],
      ],
      { comments },
    );

    expect(listLabels(task)).toEqual(['Accepted', 'On my way', 'Assigned to you', 'Created']);
  });

  it("keeps the server's order when an event has an earlier time than its predecessor", () => {
    const task = createTestTaskWithEvents([
      ['in_progress', '08:00'],
      ['paused', '07:59'],
      ['in_progress', '08:30'],
    ]);

    expect(listLabels(task)).toEqual(['Resumed', 'Paused', 'Started', 'Created']);
  });
});
