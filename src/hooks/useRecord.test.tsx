import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestReport } from '../testing/factories';
import { FakeApiServer } from '../testing/FakeApiServer';
import { renderWithServices } from '../testing/renderWithServices';
import { useRecord } from './useRecord';

const report = createTestReport({ problem: 'Pitch battery low' });

function ReportProblem() {
  const { record, status } = useRecord('report', report.id);
  return <Text>{record?.problem ?? status}</Text>;
}

function createServerWithReport(): FakeApiServer {
  const server = new FakeApiServer();
  server.respond(`GET /reports/${report.id}`, report);
  return server;
}

test('returns a cached record without a request', async () => {
  const { server } = await renderWithServices(<ReportProblem />, { records: { report: [report] } });

  expect(screen.getByText('Pitch battery low')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('fetches a record that is not cached', async () => {
  await renderWithServices(<ReportProblem />, { server: createServerWithReport() });

  expect(await screen.findByText('Pitch battery low')).toBeOnTheScreen();
});

test('reports a record that the server does not have', async () => {
  const server = new FakeApiServer();
  server.refuse('GET /reports/*', { status: 404 });

  await renderWithServices(<ReportProblem />, { server });

  expect(await screen.findByText('not_found')).toBeOnTheScreen();
});

test('fetches the record once the connection returns', async () => {
  const options = { server: createServerWithReport(), isOnline: false };
  const { services } = await renderWithServices(<ReportProblem />, options);
  await screen.findByText('offline');

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText('Pitch battery low')).toBeOnTheScreen();
});
