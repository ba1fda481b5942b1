import { screen } from '@testing-library/react-native';

import sharedRules from '../../../rules/dayLogDuration.json';
import { calculateEntryDurationMs } from '../../domain/dayLog';
import { addDays, getSiteDate, MINUTE_MS } from '../../domain/siteTime';
import { exportScreens } from '../../navigation/groups/exports';
import { createTestDayLogEntry, createTestSite } from '../../testing/factories';
import { FakeClock } from '../../testing/fakes/FakeClock';
import { renderRoute } from '../../testing/renderRoute';
import { pressControl } from '../../testing/userActions';
import { resolvePreset, validatePeriod, type PeriodPreset } from './periods';

const TODAY = getSiteDate(new FakeClock().now(), createTestSite().timezone);

test.each(sharedRules.cases)(
  'measures an entry as the export does: $name',
  ({ date, time, endTime, timezone, expectedMinutes }) => {
    const durationMs = calculateEntryDurationMs({ date, time, end_time: endTime }, timezone);

    expect(durationMs / MINUTE_MS).toBe(expectedMinutes);
  },
);

test.each<[PeriodPreset, string, string]>([
  ['thisWeek', '2028-02-28', '2028-03-05'],
  ['lastWeek', '2028-02-21', '2028-02-27'],
  ['thisMonth', '2028-03-01', '2028-03-05'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
])('resolves %s on Sunday 5 March 2028', (preset, startDate, endDate) => {
  expect(resolvePreset(preset, '2028-03-05')).toEqual({ startDate, endDate });
});

test.each([
  ['2027-12-31', 'This can’t be before the first date'],
  ['2028-12-31', undefined],
  ['2029-01-01', 'Export at most one year at a time'],
])('validates a period from 2028-01-01 to %s', (endDate, expectedMessage) => {
  expect(validatePeriod({ startDate: '2028-01-01', endDate })).toBe(expectedMessage);
});

test('totals only the entries of the chosen period', async () => {
  const entries = [
    createTestDayLogEntry({ date: TODAY, time: '07:00', end_time: '07:45', category: 'travel' }),
    createTestDayLogEntry({ date: TODAY, time: '08:00', end_time: '10:00', category: 'work' }),
    createTestDayLogEntry({ date: addDays(TODAY, -7), time: '08:00', end_time: '16:00' }),
  ];

  await renderRoute(exportScreens, { name: 'HoursExport' }, { records: { day_log: entries } });

  expect(await screen.findByText(/2 h 45 min/)).toBeOnTheScreen();
});

test('requests the chosen period, and says what to do when it is too large', async () => {
  const { services } = await renderRoute(exportScreens, { name: 'HoursExport' });
  const requestedUrls: string[] = [];
  services.fileTransfer.handleDownload = async ({ url }) => {
    requestedUrls.push(url);
    return { status: 422, body: '{"status":422,"code":"export_too_large"}' };
  };

  await pressControl('Last month', 'radio');
  await pressControl('Share CSV');

  const { startDate, endDate } = resolvePreset('lastMonth', TODAY);
  expect(requestedUrls).toEqual([
    expect.stringContaining(`start_date=${startDate}&end_date=${endDate}`),
  ]);
  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});
