import { act, screen, waitFor } from '@testing-library/react-native';

import { summarizeReport } from '../../domain/historyItems';
import {
  createTestReferenceData,
  createTestReport,
  createTestUser,
  TEST_TURBINE_ID,
} from '../../testing/factories';
import {
  FakeApiServer,
  createProblemResponse,
  waitForAbort,
  type Responder,
} from '../../testing/FakeApiServer';
import { rejectWithNetworkError } from '../../testing/fakes/rejectWithNetworkError';
import { renderWithServices } from '../../testing/renderWithServices';
import { enterText, pressControl } from '../../testing/userActions';
import { HistoryScreen, SEARCH_DELAY_MS } from './HistoryScreen';

const CACHED_REPORTS = [
  createTestReport({ problem: 'Gearbox oil leak', error_codes: ['2-1'] }),
  createTestReport({ problem: 'Anemometer iced' }),
];

function createPage(problem: string, nextCursor: string | null = null) {
  const report = createTestReport({ problem, started_at: '2020-02-01T08:00:00Z' });
  return { items: [summarizeReport(report)], next_cursor: nextCursor };
}

/** Without `respondToSearch` the phone is offline. */
function renderHistory(respondToSearch?: Responder) {
  const server = new FakeApiServer();
  server.respond('GET /history', respondToSearch ?? rejectWithNetworkError);
  return renderWithServices(<HistoryScreen />, {
    server,
    isOnline: respondToSearch !== undefined,
    records: { report: CACHED_REPORTS },
  });
}

describe('HistoryScreen', () => {
  it('says how far back it reaches offline', async () => {
    await renderHistory();

    expect(screen.getByText(/Offline.*back to 11 Dec 2025/)).toBeOnTheScreen();
  });

  it('finds a cached report offline despite a typo', async () => {
    const { services } = await renderHistory();

    await enterText('Search history', 'gerabox');
    await act(async () => services.clock.advanceBy(SEARCH_DELAY_MS));

    expect(screen.getByText('Gearbox oil leak')).toBeOnTheScreen();
    expect(screen.queryByText('Anemometer iced')).not.toBeOnTheScreen();
  });

  it('filters by a code as the manufacturer prints it', async () => {
    await renderHistory();

    await pressControl('Code');
    await enterText('Error code', '2:1');
    await pressControl('Show results');

    expect(screen.getByText('Gearbox oil leak')).toBeOnTheScreen();
    expect(screen.queryByText('Anemometer iced')).not.toBeOnTheScreen();
  });

  it.each([
    ['Turbine', /T-07/, { turbine_id: TEST_TURBINE_ID }],
    ['Type', /^Inspection/, { type: 'inspection' }],
    ['Dates', /^Last 7 days/, { start_date: '2026-03-04' }],
  ])('searches by the %s filter', async (label, optionName, expectedParams) => {
    const { server } = await renderHistory(() => createPage('Old fault'));

    await pressControl(label);
    await pressControl(optionName, 'radio');

    await waitFor(() =>
      expect(server.listRequests('GET /history').at(-1)?.params).toMatchObject(expectedParams),
    );
  });

  it('lists cached records while the request is unanswered', async () => {
    await renderHistory(waitForAbort);

    expect(screen.getByText('Gearbox oil leak')).toBeOnTheScreen();
  });

  it('follows the cursor when the end of the list is in view', async () => {
    await renderHistory(({ params }) =>
      params.cursor === 'next' ? createPage('Second page') : createPage('First page', 'next'),
    );

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  it('follows the cursor of a page without items', async () => {
    await renderHistory(({ params }) =>
      params.cursor === 'next' ? createPage('Second page') : { items: [], next_cursor: 'next' },
    );

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
  });

  it('keeps the loaded pages when the signal drops', async () => {
    const { services } = await renderHistory(() => createPage('Old fault'));
    await screen.findByText('Old fault');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText('Old fault')).toBeOnTheScreen();
  });

  it('adds the server’s records after a retry', async () => {
    const { server } = await renderHistory(() => createProblemResponse({ status: 500 }));
    await screen.findByText(/The server has a problem/);
    server.respond('GET /history', createPage('Old fault'));

    await pressControl('Try again');

    expect(await screen.findByText('Old fault')).toBeOnTheScreen();
  });

  it('drops the server’s results for a site that the user has lost', async () => {
    const { server, runtime } = await renderHistory(() => createPage('Blade erosion'));
    await screen.findByText('Blade erosion');
    const user = createTestUser({ site_ids: ['other-site'] });
    server.respond('GET /reference-data', createTestReferenceData({ user }));
    server.respond('GET /history', { items: [], next_cursor: null });

    await act(() => runtime.sessions.getWorkspace().engine.synchronizeRecords());

    await waitFor(() => expect(screen.queryByText('Blade erosion')).not.toBeOnTheScreen());
  });
});
