import {
  TEST_SITE_ID,
  TEST_TEMPLATE_VERSION_ID,
  TEST_TURBINE_ID,
  createTestDayLogEntry,
  createTestInspection,
  createTestReport,
  createTestSite,
  createTestTask,
  createTestTemplate,
  createTestTurbine,
} from '../testing/factories';
import { summarizeReport } from './historyItems';
import {
  mergeHistory,
  searchCachedHistory,
  type HistoryCache,
  type HistoryFilters,
} from './historySearch';

const CACHE: HistoryCache = {
  sites: new Map([[TEST_SITE_ID, createTestSite({ timezone: 'America/Chicago' })]]),
  turbines: new Map([[TEST_TURBINE_ID, createTestTurbine()]]),
  templates: new Map([[TEST_TEMPLATE_VERSION_ID, createTestTemplate()]]),
  tasks: [
    createTestTask({ id: 'task', title: 'Broken sensor', created_at: '2026-03-09T12:00:00Z' }),
  ],
  inspections: [createTestInspection({ id: 'inspection', started_at: '2026-03-08T12:00:00Z' })],
  reports: [
    createTestReport({ id: 'draft', status: 'draft' }),
    createTestReport({
      id: 'evening',
      error_codes: ['10'],
      parts: 'Slip ring',
      started_at: '2026-03-03T04:00:00Z',
    }),
    createTestReport({
      id: 'other-turbine',
      turbine_id: 'other',
      error_codes: ['100070'],
      problem: 'Sensors iced',
      started_at: '2026-03-10T04:00:00Z',
    }),
  ],
  dayLogEntries: [
    createTestDayLogEntry({ id: 'entry', turbine_id: TEST_TURBINE_ID }),
    createTestDayLogEntry({ id: 'entry-without-turbine' }),
  ],
};

describe('searchCachedHistory', () => {
  it.each<[string, HistoryFilters, string[]]>([
    [
      'lists everything but drafts, newest first',
      {},
      ['other-turbine', 'task', 'inspection', 'evening'],
    ],
    ['filters by type', { type: 'inspection' }, ['inspection']],
    ['matches an error code exactly', { errorCode: '10' }, ['evening']],
    ['applies dates in site time', { startDate: '2026-03-02', endDate: '2026-03-02' }, ['evening']],
    ['searches the parts', { searchText: 'slip ring' }, ['evening']],
    ['searches the turbine tag', { searchText: 'T-07 sensor' }, ['task']],
    [
      'ranks the better match above the newer one',
      { searchText: 'sensor' },
      ['task', 'other-turbine'],
    ],
    [
      'adds a turbine’s day log entries',
      { turbineId: TEST_TURBINE_ID, includeDayLogs: true },
      ['entry', 'task', 'inspection', 'evening'],
    ],
  ])('%s', (_description, filters, expectedIds) => {
    expect(searchCachedHistory(CACHE, filters).map(item => item.id)).toEqual(expectedIds);
  });
});

describe('mergeHistory', () => {
  const createItem = (day: number) =>
    summarizeReport(
      createTestReport({ id: `day-${day}`, started_at: `2026-03-0${day}T08:00:00Z` }),
    );
  const [newest, middle, oldest] = [createItem(3), createItem(2), createItem(1)];
  const firstPage = { items: [middle], hasNextPage: true, isRanked: false };

  it('adds a newer cached item and leaves an older one to the next page', () => {
    expect(mergeHistory(firstPage, [newest, middle, oldest], new Set())).toEqual([newest, middle]);
  });

  it('adds an older cached item after the last page', () => {
    const lastPage = { ...firstPage, hasNextPage: false };

    expect(mergeHistory(lastPage, [oldest], new Set())).toEqual([middle, oldest]);
  });

  it('prefers the cached version of an item', () => {
    const amendedItem = { ...middle, revision: 2 };

    expect(mergeHistory(firstPage, [amendedItem], new Set())).toEqual([amendedItem]);
  });

  it('puts unsynced matches before ranked results', () => {
    const rankedPage = { ...firstPage, isRanked: true };

    expect(mergeHistory(rankedPage, [newest, oldest], new Set([oldest.id]))).toEqual([
      oldest,
      middle,
    ]);
  });
});
