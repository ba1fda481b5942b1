import type { Task } from '../../api/generated';
import { createTestTask, TEST_DATE } from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { describeTaskRow } from './describeTaskRow';

const CONTEXT = {
  nowMs: Date.parse(`${TEST_DATE}T09:00:00Z`),
  timezone: 'Europe/London',
  showsAcceptanceDelay: true,
};

describe('describeTaskRow', () => {
  it.each<[string, Task, string[]]>([
    ['omits a normal priority', createTestTask(), ['Due today']],
    [
      'marks an overdue task',
      createTestTask({ priority: 'high', due_date: '2026-03-09' }),
      ['Overdue', 'Due yesterday'],
    ],
    [
      'allows 10 minutes to accept urgent work',
      createTestTaskWithEvents([['assigned', '08:51']], { priority: 'urgent' }),
      ['Urgent', 'Due today'],
    ],
    [
      'counts the acceptance delay from the last assignment',
      createTestTaskWithEvents(
        [
          ['assigned', '07:00'],
          ['assigned', '08:50'],
        ],
        { priority: 'urgent' },
      ),
      ['Urgent', 'Not accepted, 10 min'],
    ],
    [
      'excludes pauses from the time worked',
      createTestTaskWithEvents([
        ['in_progress', '07:00'],
        ['paused', '07:42'],
        ['in_progress', '08:30'],
      ]),
      ['In progress', '1 h 12 min'],
    ],
    [
      'names a weather hold',
      createTestTaskWithEvents([['paused', '08:10', { note: 'Weather hold' }]]),
      ['Weather hold', 'Since 08:10'],
    ],
    [
      'gives the reason for declining',
      createTestTaskWithEvents([['declined', '08:10', { note: 'Off shift' }]]),
      ['Declined', 'Off shift'],
    ],
    [
      'never marks a completed task overdue',
      createTestTaskWithEvents([['completed', '08:10']], { due_date: '2026-03-01' }),
      ['Completed', '08:10'],
    ],
  ])('%s', (_name, task, expectedTexts) => {
    const { badges, detail } = describeTaskRow(task, CONTEXT);

    expect([...badges.map(badge => badge.label), detail]).toEqual(expectedTexts);
  });
});
