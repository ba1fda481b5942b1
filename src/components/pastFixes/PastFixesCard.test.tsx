import { screen } from '@testing-library/react-native';
import type { Report } from '../../api/generated';
import { createTestReport, createTestTurbine, TEST_TURBINE_ID } from '../../testing/factories';
import { FakeApiServer } from '../../testing/FakeApiServer';
import { renderWithServices } from '../../testing/renderWithServices';
import { pressControl } from '../../testing/userActions';
import { PastFixesCard } from './PastFixesCard';

const card = (
  <PastFixesCard turbineId={TEST_TURBINE_ID} errorCodes={['E-104']} excludedReportId="edited" />
);
const turbines = [
  createTestTurbine({ model: 'MM92' }),
  createTestTurbine({ id: 'same-model', model: 'mm92' }),
  createTestTurbine({ id: 'other-model', model: 'V90' }),
];

function createFix(overrides: Partial<Report>): Report {
  return createTestReport({ status: 'submitted', error_codes: ['E-104'], ...overrides });
}

describe('PastFixesCard', () => {
  it('leads with the fix on this turbine, and expands to a newer one on its model', async () => {
    const reports = [
      createFix({
        solution: 'New pack',
        turbine_id: 'same-model',
        started_at: '2027-01-02T08:00:00Z',
      }),
      createFix({ solution: 'New fuse', started_at: '2027-01-01T08:00:00Z' }),
    ];
    await renderWithServices(card, {
      isOnline: false,
      records: { turbine: turbines, report: reports },
    });
    expect(screen.getByText(/^New/)).toHaveTextContent('New fuse');

    await pressControl('1 more fix');

    expect(screen.getByText('New pack')).toBeOnTheScreen();
  });

  it('ignores drafts, other models, other codes and the edited report', async () => {
    const reports = [
      createFix({ status: 'draft' }),
      createFix({ turbine_id: 'other-model' }),
      createFix({ error_codes: ['E-1040'] }),
      createFix({ id: 'edited' }),
    ];

    await renderWithServices(card, {
      isOnline: false,
      records: { turbine: turbines, report: reports },
    });

    expect(screen.queryByText('What fixed E-104 before')).toBeNull();
  });

  it('asks the server for fixes beyond the cache', async () => {
    const server = new FakeApiServer();
    server.respond('GET /turbines/*/past-fixes', {
      report_count: 1,
      items: [createFix({ solution: 'New fuse' })],
    });

    await renderWithServices(card, { server });

    expect(await screen.findByText('New fuse')).toBeOnTheScreen();
  });
});
