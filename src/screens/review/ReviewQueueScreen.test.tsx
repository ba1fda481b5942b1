import { screen } from '@testing-library/react-native';

import type { HistoryItem, Review } from '../../api/generated';
import { summarizeInspection, summarizeReport } from '../../domain/historyItems';
import { inspectionScreens } from '../../navigation/groups/inspections';
import { reportScreens } from '../../navigation/groups/reports';
import { reviewScreens } from '../../navigation/groups/review';
import {
  createTestInspection,
  createTestReport,
  createTestTask,
  createTestTemplate,
  createTestUser,
  TEST_SUPERVISOR_ID,
} from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { pushRoute, renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';

const REPORT = createTestReport({ problem: 'Yaw fault', revision: 2 });
const REPORT_ROUTE = { name: 'ReportDetail', params: { reportId: REPORT.id } } as const;
const SCREENS = (
  <>
    {reviewScreens}
    {reportScreens}
    {inspectionScreens}
  </>
);

function renderQueue(records: TestAppOptions['records'], serverItems: HistoryItem[] = []) {
  const server = new FakeApiServer();
  server.respond('GET /history', { items: serverItems, next_cursor: null });
  return renderRoute(
    SCREENS,
    { name: 'ReviewQueue' },
    { user: createTestUser({ id: TEST_SUPERVISOR_ID, role: 'supervisor' }), records, server },
  );
}

describe('review', () => {
  it('lists unreviewed submissions from the cache and the server', async () => {
    const review: Review = {
      decision: 'changes_requested',
      by_user: TEST_SUPERVISOR_ID,
      at: REPORT.created_at,
    };
    const report = [REPORT, createTestReport({ review }), createTestReport({ status: 'draft' })];

    await renderQueue({ report, task: [createTestTask()] }, [
      summarizeReport(createTestReport({ problem: 'Old fault' })),
    ]);

    expect(await screen.findByText('Old fault')).toBeOnTheScreen();
    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
  });

  it('returns to the queue without the inspection before the server confirms its review', async () => {
    const inspection = createTestInspection();
    await renderQueue({ inspection: [inspection] }, [
      summarizeInspection(inspection, createTestTemplate()),
    ]);

    await pressControl(/Six-month service/);
    await pressControl('Mark reviewed');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('sends a request for changes with its note and the displayed revision', async () => {
    const { store } = await renderQueue({ report: [REPORT] });
    await pushRoute(REPORT_ROUTE);

    await pressControl('Ask for changes');
    await enterText('What needs changing?', 'Which motor?');
    await pressControl('Send request');

    expect(store.getState().outbox).toMatchObject([
      { payload: { decision: 'changes_requested', revision: 2, note: 'Which motor?' } },
    ]);
  });

  it('restores an unsent note when the report is opened again', async () => {
    await renderQueue({ report: [REPORT] });
    await pushRoute(REPORT_ROUTE);
    await pressControl('Ask for changes');
    await enterText('What needs changing?', 'Which motor?');
    await pressControl('Back');

    await pushRoute(REPORT_ROUTE);
    await pressControl('Ask for changes');

    expect(screen.getByLabelText('What needs changing?')).toHaveDisplayValue('Which motor?');
  });

  it('offers a technician no review', async () => {
    await renderRoute(SCREENS, REPORT_ROUTE, { records: { report: [REPORT] } });

    expect(screen.getByText('Amend report')).toBeOnTheScreen();
    expect(screen.queryByText('Mark reviewed')).toBeNull();
  });
});
