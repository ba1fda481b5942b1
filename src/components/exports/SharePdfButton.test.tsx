import { screen } from '@testing-library/react-native';

import type { LocalReport } from '../../redux/records/types';
import type { DownloadRequest, TransferResponse } from '../../services/FileTransfer';
import { createTestReport, createTestTurbine } from '../../testing/factories';
import { renderWithServices } from '../../testing/renderWithServices';
import { pressControl } from '../../testing/userActions';
import { SharePdfButton } from './SharePdfButton';

const REPORT = createTestReport({ reference_number: 'RPT-871', status: 'submitted' });

async function renderButton(overrides: Partial<LocalReport> = {}, isOnline = true) {
  const { services } = await renderWithServices(
    <SharePdfButton type="report" record={{ ...REPORT, ...overrides }} />,
    { isOnline, records: { turbine: [createTestTurbine({ id: REPORT.turbine_id, tag: 'A/07' })] } },
  );
  const handleDownload = jest.fn<Promise<TransferResponse>, [DownloadRequest]>();
  services.fileTransfer.handleDownload = handleDownload.mockResolvedValue({
    status: 200,
    body: '%PDF',
  });
  return { handleDownload, sharedFiles: services.sharing.sharedFiles };
}

test('shares a PDF that is named after the record and its turbine', async () => {
  const { sharedFiles } = await renderButton();

  await pressControl('Share PDF');

  expect(sharedFiles).toMatchObject([{ name: 'RPT-871 A_07.pdf', mimeType: 'application/pdf' }]);
});

test('offers no PDF of a draft', async () => {
  await renderButton({ status: 'draft' });

  expect(screen.queryByRole('button', { name: 'Share PDF' })).not.toBeOnTheScreen();
});

test('asks before sharing a PDF that lacks an unsynced amendment', async () => {
  const { sharedFiles } = await renderButton({ syncState: 'pending' });

  await pressControl('Share PDF');
  expect(sharedFiles).toHaveLength(0);
  await pressControl('Share without them');

  expect(sharedFiles).toHaveLength(1);
});

test.each([
  ['This can be shared once it has synced.', { reference_number: undefined }, true],
  ['Exporting needs a connection.', {}, false],
])('says "%s" without a request', async (expectedMessage, overrides, isOnline) => {
  const { handleDownload } = await renderButton(overrides, isOnline);

  await pressControl('Share PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(handleDownload).not.toHaveBeenCalled();
});

test('shares nothing when the server fails', async () => {
  const { handleDownload, sharedFiles } = await renderButton();
  handleDownload.mockResolvedValue({ status: 500, body: '{"status":500,"code":"internal_error"}' });

  await pressControl('Share PDF');

  expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
  expect(sharedFiles).toHaveLength(0);
});

test('cancels the download when its screen closes', async () => {
  const { handleDownload } = await renderButton();
  handleDownload.mockReturnValue(new Promise(() => {}));
  await pressControl('Share PDF');

  await screen.unmountAsync();

  expect(handleDownload.mock.lastCall?.[0].signal?.aborted).toBe(true);
});
