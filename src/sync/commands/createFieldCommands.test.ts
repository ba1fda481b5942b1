import type { RecordType } from '../../api/generated';
import {
  createTestDayLogEntry,
  createTestInspection,
  createTestNotice,
  createTestNotification,
  createTestReport,
  createTestTurbine,
  TEST_USER_ID,
} from '../../testing/factories';
import { SyncTestApp } from '../../testing/SyncTestApp';
import type { FieldCommands } from './createFieldCommands';

/** Each record's ID is its type. */
const dayLogEntry = createTestDayLogEntry({ id: 'day_log', end_time: '08:00' });
const records = {
  turbine: [createTestTurbine(), createTestTurbine({ id: 'turbine' })],
  report: [createTestReport({ id: 'report' })],
  inspection: [createTestInspection({ id: 'inspection' })],
  day_log: [dayLogEntry],
  notice: [createTestNotice({ id: 'notice' })],
  notification: [createTestNotification({ id: 'notification' })],
};

test.each<[string, RecordType, (commands: FieldCommands) => Promise<void>, object]>([
  [
    'PUT /turbines/turbine/status',
    'turbine',
    commands => commands.setTurbineStatus('turbine', 'stopped'),
    { status: 'stopped' },
  ],
  [
    'PUT /reports/report/review',
    'report',
    commands => commands.reviewReport('report', { decision: 'reviewed', revision: 1 }),
    { review: { decision: 'reviewed' } },
  ],
  [
    'PUT /inspections/inspection/review',
    'inspection',
    commands => commands.reviewInspection('inspection'),
    { review: { by_user: TEST_USER_ID } },
  ],
  [
    'PUT /day-logs/day_log',
    'day_log',
    commands => commands.saveDayLogEntry({ ...dayLogEntry, end_time: undefined }),
    { end_time: undefined },
  ],
  [
    'POST /notices/notice/acknowledgements',
    'notice',
    commands => commands.acknowledgeNotice('notice'),
    { acknowledgements: [{ user_id: TEST_USER_ID }] },
  ],
  [
    'POST /notices/notice/clearance',
    'notice',
    commands => commands.clearNotice('notice'),
    { cleared_by: TEST_USER_ID },
  ],
  [
    'PUT /notifications/notification/read',
    'notification',
    commands => commands.markNotificationRead('notification'),
    { read_at: '2026-03-10T09:00:00.000Z' },
  ],
])('shows the edit at once and sends %s', async (route, type, runCommand, expectedFields) => {
  const app = await SyncTestApp.start({ records });

  await runCommand(app.commands);
  await app.waitUntilBlocked();

  expect(app.getRecord(type, type)).toMatchObject({ ...expectedFields, syncState: 'pending' });
  expect(app.listWrites()).toMatchObject([{ route }]);
});
