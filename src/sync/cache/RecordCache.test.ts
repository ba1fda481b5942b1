import { DAY_MS, toInstant } from '../../domain/siteTime';
import { selectCurrentRecords } from '../../redux/records/selectors';
import {
  createTestDayLogEntry,
  createTestInspection,
  createTestReport,
  createTestTask,
  TEST_DATE,
} from '../../testing/factories';
import type { TestAppOptions } from '../../testing/startTestApp';
import { createReportInput, SyncTestApp } from '../../testing/SyncTestApp';
import { HISTORY_LOAD_DELAY_MS } from '../Workspace';
import { listEntries } from './cacheEntries';

function getDaysAgo(dayCount: number): string {
  return toInstant(Date.parse(TEST_DATE) - dayCount * DAY_MS);
}

describe('launch', () => {
  const draft = createTestReport({ status: 'draft', updated_at: getDaysAgo(30) });
  const oldReport = createTestReport({ updated_at: getDaysAgo(30), change_number: 5 });
  const records = { report: [draft, oldReport] };

  test('loads open work first and the history after it', async () => {
    const app = await SyncTestApp.start({ records, isOnline: false });

    await app.restart();
    expect(app.listRecords('report')).toEqual([draft]);
    await app.advanceTime(HISTORY_LOAD_DELAY_MS);
    expect(app.listRecords('report')).toEqual([draft, oldReport]);
  });

  test('loads an old record that has an unsynced edit', async () => {
    const app = await SyncTestApp.start({ records, isOnline: false });
    await app.commands.reviewReport(oldReport.id, { decision: 'reviewed', revision: 1 });

    await app.restart();

    expect(app.getRecord('report', oldReport.id)?.review?.decision).toBe('reviewed');
  });

  test('compares change numbers with history that is not loaded yet', async () => {
    const app = await SyncTestApp.start({ records });
    await app.restart();

    await app.pullChanges({ reports: [{ ...oldReport, solution: 'Stale', change_number: 4 }] });
    await app.advanceTime(HISTORY_LOAD_DELAY_MS);

    expect(app.getRecord('report', oldReport.id)).toEqual(oldReport);
  });
});

test('a changed record moves from the history to the current tier', async () => {
  const report = createTestReport({ updated_at: getDaysAgo(30) });
  const amendedReport = { ...report, updated_at: getDaysAgo(0), change_number: 2 };
  const app = await SyncTestApp.start({ records: { report: [report] } });

  await app.pullChanges({ reports: [amendedReport] });

  expect(app.listRecords('report')).toEqual([amendedReport]);
  expect(app.services.historyStore.entries.size).toBe(0);
});

test('a finished record moves to the history after two days', async () => {
  const report = createTestReport();
  const app = await SyncTestApp.start({ records: { report: [report] } });
  app.services.clock.setTime(app.services.clock.now() + 2 * DAY_MS);

  await app.workspace.cache.evictOldRecords();

  expect(selectCurrentRecords(app.state, 'report')).toEqual([]);
  expect(app.listRecords('report')).toEqual([report]);
});

describe('eviction', () => {
  const updated_at = getDaysAgo(92);
  const oldTask = createTestTask({ status: 'completed', updated_at });
  const oldInspection = createTestInspection({ updated_at });
  const openTask = createTestTask({ updated_at, source_inspection_id: oldInspection.id });

  test.each<[string, TestAppOptions['records'], number]>([
    ['a report of 90 days ago', { report: [createTestReport({ updated_at: getDaysAgo(90) })] }, 1],
    ['an old report', { report: [createTestReport({ updated_at })] }, 0],
    ['an old finished task', { task: [oldTask] }, 0],
    ['an old day log entry', { day_log: [createTestDayLogEntry({ date: '2025-12-01' })] }, 0],
    [
      'an old draft and its finished task',
      {
        task: [oldTask],
        report: [createTestReport({ status: 'draft', task_id: oldTask.id, updated_at })],
      },
      2,
    ],
    [
      'an unfinished task with its old report and source inspection',
      {
        task: [openTask],
        report: [createTestReport({ task_id: openTask.id, updated_at })],
        inspection: [oldInspection],
      },
      3,
    ],
  ])('applies the retention rule to %s', async (_name, records, expectedCount) => {
    const app = await SyncTestApp.start({ records: { ...records, turbine: [] } });

    await app.advanceTime(HISTORY_LOAD_DELAY_MS);

    const { current, history } = app.state.records;
    expect([current, history].flatMap(listEntries)).toHaveLength(expectedCount);
  });

  test('keeps what unsynced work links to', async () => {
    const app = await SyncTestApp.start({ records: { task: [oldTask] }, isOnline: false });
    await app.commands.saveReport(createReportInput({ task_id: oldTask.id }));

    await app.advanceTime(HISTORY_LOAD_DELAY_MS);

    expect(app.listRecords('task')).toEqual([oldTask]);
  });

  test('does not keep a later change from restoring the record', async () => {
    const report = createTestReport({ updated_at });
    const app = await SyncTestApp.start({ records: { report: [report] } });
    await app.advanceTime(HISTORY_LOAD_DELAY_MS);
    const amendedReport = { ...report, updated_at: getDaysAgo(0), change_number: 2 };

    await app.pullChanges({ reports: [amendedReport] });

    expect(app.listRecords('report')).toEqual([amendedReport]);
  });
});
