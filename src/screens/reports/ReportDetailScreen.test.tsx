import { screen } from '@testing-library/react-native';

import type { Report } from '../../api/generated';
import { reportScreens } from '../../navigation/groups/reports';
import { TEST_SUPERVISOR_ID, TEST_USER_ID, createTestReport } from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import { pressControl } from '../../testing/userActions';

function renderReport(overrides: Partial<Report>) {
  const report = createTestReport(overrides);
  return renderRoute(
    reportScreens,
    { name: 'ReportDetail', params: { reportId: report.id } },
    { records: { report: [report] } },
  );
}

describe('ReportDetailScreen', () => {
  it('shows site times and the elapsed duration across a daylight-saving change', async () => {
    await renderReport({ started_at: '2025-10-25T23:30:00Z', ended_at: '2025-10-26T02:30:00Z' });

    expect(screen.getByText('26 Oct 2025 00:30')).toBeOnTheScreen();
    expect(screen.getByText('26 Oct 2025 02:30')).toBeOnTheScreen();
    expect(screen.getByText('3 h')).toBeOnTheScreen();
  });

  it('shows what a revision changed', async () => {
    const original = createTestReport({ solution: 'Reset the drive' });
    const revisions = [
      {
        id: 'first',
        report_id: original.id,
        revision: 1,
        snapshot: original,
        by_user: TEST_USER_ID,
        at: original.updated_at,
      },
    ];
    await renderReport({ ...original, solution: 'Replaced the drive', revision: 2, revisions });

    await pressControl(/^Revision 2/);

    expect(
      screen.getByLabelText('Was: Reset the drive. Now: Replaced the drive'),
    ).toBeOnTheScreen();
  });

  it('does not offer to amend a colleague’s report', async () => {
    await renderReport({ author_id: TEST_SUPERVISOR_ID });

    expect(screen.getByText('Ingrid Solheim')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Amend report' })).not.toBeOnTheScreen();
  });
});
