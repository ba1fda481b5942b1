import type { Recurrence } from '../../api/generated';
import { countImmediateOccurrences } from './schedule';

describe('countImmediateOccurrences', () => {
  it.each<[string, Recurrence | undefined, number]>([
    ['2026-09-01', undefined, 1],
    ['2026-03-24', { interval: 6, unit: 'month' }, 1],
    ['2026-03-25', { interval: 6, unit: 'month' }, 0],
    ['2026-03-10', { interval: 1, unit: 'week' }, 3],
    ['2026-03-11', { interval: 2, unit: 'week' }, 1],
  ])(
    'counts due date %s with recurrence %j as %i on 10 March',
    (dueDate, recurrence, expectedCount) => {
      expect(countImmediateOccurrences(dueDate, recurrence, '2026-03-10')).toBe(expectedCount);
    },
  );
});
