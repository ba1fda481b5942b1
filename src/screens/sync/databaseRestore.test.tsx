import { act, screen } from '@testing-library/react-native';

import { reportScreens } from '../../navigation/groups/reports';
import { syncScreens } from '../../navigation/groups/sync';
import { ANSWER_BATCH_DELAY_MS } from '../../sync/Workspace';
import {
  createTestChangePage,
  createTestInspection,
  createTestReport,
  createTestTurbine,
} from '../../testing/factories';
import { createProblemResponse, type FakeRequest } from '../../testing/FakeApiServer';
import { renderRoute } from '../../testing/renderRoute';
import { pressControl } from '../../testing/userActions';

const report = createTestReport();
const draft = createTestInspection({ status: 'draft' });

async function renderOfflinePhone() {
  const { runtime, server, services } = await renderRoute(
    <>
      {syncScreens}
      {reportScreens}
    </>,
    { name: 'Sync' },
    { records: { report: [report], inspection: [draft] }, isOnline: false },
  );

  /** The restored database has neither `report` nor `draft`. */
  async function connectToRestoredServer() {
    server.refuse('PUT *', { status: 404, code: 'not_found' });
    server.respond('GET /sync/changes', ({ params }: FakeRequest) =>
      params.cursor === '1'
        ? createProblemResponse({ status: 410, code: 'cursor_expired' })
        : createTestChangePage({ turbines: [createTestTurbine()], cursor: 'restored' }),
    );
    await act(async () => {
      services.clock.advanceBy(ANSWER_BATCH_DELAY_MS);
      services.connectivity.setOnline(true);
    });
    await screen.findByText('Not accepted by the server');
  }

  return {
    server,
    services,
    connectToRestoredServer,
    commands: runtime.sessions.getWorkspace().commands,
  };
}

test('an amendment of a report that the restore removed is sent as a new report', async () => {
  const { commands, server, connectToRestoredServer } = await renderOfflinePhone();
  await act(() => commands.saveReport({ ...report, solution: 'Replaced the motor' }));
  await connectToRestoredServer();

  await pressControl('Edit');
  await pressControl('Send again');

  expect(server.listRequests('POST /reports')).toMatchObject([
    { body: { solution: 'Replaced the motor' } },
  ]);
});

test('answers to an inspection that the restore removed can be shared as text', async () => {
  const { commands, services, connectToRestoredServer } = await renderOfflinePhone();
  const shareText = jest.spyOn(services.sharing, 'shareText');
  const answer = { id: 'answer', item_key: 'oil_level', result: 'fail', note: 'Low' } as const;
  await act(() => commands.saveInspection({ ...draft, results: [answer] }));
  await connectToRestoredServer();

  await pressControl('Actions for Draft inspection');
  await pressControl('Share as text');

  expect(shareText).toHaveBeenCalledWith('Gearbox oil level · Fail · Low');
});
