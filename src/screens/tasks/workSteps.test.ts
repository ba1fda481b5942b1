import {
  createTestInspection,
  createTestReport,
  createTestTask,
  TEST_TEMPLATE_VERSION_ID,
} from '../../testing/factories';
import { getNextWorkStep, type LinkedRecords, type WorkStep } from './workSteps';

const NO_RECORDS: LinkedRecords = { reports: [], inspections: [] };

describe('getNextWorkStep', () => {
  it.each<[string, WorkStep, Partial<LinkedRecords>]>([
    ['no record', 'writeReport', {}],
    [
      "another turbine's report",
      'writeReport',
      { reports: [createTestReport({ turbine_id: 'other' })] },
    ],
    ['a submitted report', 'complete', { reports: [createTestReport()] }],
    ['a submitted inspection', 'complete', { inspections: [createTestInspection()] }],
  ])('a fault with %s leads to %s', (_name, expectedStep, records) => {
    expect(getNextWorkStep(createTestTask(), { ...NO_RECORDS, ...records }, false)).toBe(
      expectedStep,
    );
  });

  it.each<[string, WorkStep, Partial<LinkedRecords>]>([
    ['only a report', 'startChecklist', { reports: [createTestReport()] }],
    [
      'a draft inspection',
      'continueChecklist',
      { inspections: [createTestInspection({ status: 'draft' })] },
    ],
    ['a submitted inspection', 'complete', { inspections: [createTestInspection()] }],
  ])('a checklist task with %s leads to %s', (_name, expectedStep, records) => {
    const task = createTestTask({ template_version_id: TEST_TEMPLATE_VERSION_ID });

    expect(getNextWorkStep(task, { ...NO_RECORDS, ...records }, false)).toBe(expectedStep);
  });

  it('continues an unfinished report', () => {
    expect(getNextWorkStep(createTestTask(), NO_RECORDS, true)).toBe('continueReport');
  });
});
