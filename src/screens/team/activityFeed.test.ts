import type { ChecklistTemplate, Id, ItemResult } from '../../api/generated';
import {
  createTestInspection,
  createTestReport,
  TEST_CREW_ID,
  TEST_DATE,
  TEST_USER_ID,
} from '../../testing/factories';
import { createTestTaskWithEvents } from '../../testing/taskEvents';
import { buildActivityFeed } from './activityFeed';

const START_MS = Date.parse(`${TEST_DATE}T06:00:00Z`);
const EMPTY_SOURCE = {
  tasks: [],
  reports: [],
  inspections: [],
  templates: new Map<Id, ChecklistTemplate>(),
};

function createInspectionWithResult(result: ItemResult) {
  return createTestInspection({
    results: [
      {
        id: 'result-id',
        inspection_id: 'inspection-id',
        item_key: 'oil_level',
        answered_by: TEST_USER_ID,
        attachments: [],
        result,
      },
    ],
  });
}

describe('buildActivityFeed', () => {
  it('lists assignments, submitted reports and completions since startMs, newest first', () => {
    const task = createTestTaskWithEvents([
      ['assigned', '05:00'],
      ['assigned', '07:00'],
      ['accepted', '07:10'],
      ['completed', '08:30'],
    ]);
    const reports = [
      createTestReport(),
      createTestReport({ status: 'draft', submitted_at: undefined }),
    ];

    const feed = buildActivityFeed({ ...EMPTY_SOURCE, tasks: [task], reports }, START_MS);

    expect(feed.map(({ kind }) => kind)).toEqual(['completion', 'report', 'assignment']);
  });

  it('lists only the inspections with a failed item', () => {
    const inspections = [createInspectionWithResult('pass'), createInspectionWithResult('fail')];

    expect(buildActivityFeed({ ...EMPTY_SOURCE, inspections }, START_MS)).toMatchObject([
      { kind: 'failed_inspection', record: { failed_item_count: 1 } },
    ]);
  });

  it('merges the assignments of a planned service', () => {
    const tasks = Array.from({ length: 100 }, () =>
      createTestTaskWithEvents([['assigned', '07:00', { crew_id: TEST_CREW_ID }]]),
    );

    expect(buildActivityFeed({ ...EMPTY_SOURCE, tasks }, START_MS)).toMatchObject([
      { recordCount: 100, recipientId: TEST_CREW_ID },
    ]);
  });
});
