import sharedRules from '../../rules/dayLogEditability.json';
import { createTestDayLogEntry } from '../testing/factories';
import {
  calculateCategoryTotals,
  calculateEndTime,
  calculateEntryDurationMs,
  isEntryEditable,
} from './dayLog';
import { HOUR_MS } from './siteTime';

const TIMEZONE = 'Europe/London';

describe('isEntryEditable', () => {
  it.each(sharedRules.cases)(
    'is $expectedEditable $name',
    ({ createdAt, occurredAt, timezone, expectedEditable }) => {
      expect(isEntryEditable({ created_at: createdAt }, timezone, occurredAt)).toBe(
        expectedEditable,
      );
    },
  );
});

describe('calculateEntryDurationMs', () => {
  it.each([
    ['without an end', '2026-03-10', '08:00', undefined, 0],
    ['that ends when it starts', '2026-03-10', '08:00', '08:00', 0],
    ['that ends on the next day', '2026-03-10', '22:00', '03:00', 5],
    ['across the start of daylight-saving time', '2026-03-28', '22:00', '03:00', 4],
    ['across the end of daylight-saving time', '2026-10-24', '22:00', '03:00', 6],
  ])('measures an entry %s', (_description, date, time, end_time, expectedHours) => {
    expect(calculateEntryDurationMs({ date, time, end_time }, TIMEZONE)).toBe(
      expectedHours * HOUR_MS,
    );
  });
});

describe('calculateEndTime', () => {
  it('wraps past midnight', () => {
    expect(calculateEndTime({ date: '2026-03-10', time: '23:45' }, 30, TIMEZONE)).toBe('00:15');
  });
});

describe('calculateCategoryTotals', () => {
  it('sums each category that has logged time, longest first', () => {
    const entries = [
      createTestDayLogEntry({ category: 'travel', time: '06:00', end_time: '07:00' }),
      createTestDayLogEntry({ category: 'work', time: '07:00', end_time: '08:00' }),
      createTestDayLogEntry({ category: 'safety', time: '08:00' }),
      createTestDayLogEntry({ category: 'work', time: '09:00', end_time: '11:00' }),
    ];

    expect(calculateCategoryTotals(entries, () => TIMEZONE)).toEqual([
      { category: 'work', durationMs: 3 * HOUR_MS },
      { category: 'travel', durationMs: HOUR_MS },
    ]);
  });
});
