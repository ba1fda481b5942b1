import { act, screen } from '@testing-library/react-native';

import type { ImportResult } from '../../api/generated';
import { MEGABYTE } from '../../domain/attachments';
import { importScreens } from '../../navigation/groups/imports';
import type { TransferResponse, UploadRequest } from '../../services/FileTransfer';
import { createTestSite, createTestUser, TEST_SITE_ID } from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { pressControl } from '../../testing/userActions';

const RESULT: ImportResult = {
  created_count: 1,
  updated_count: 0,
  unchanged_count: 0,
  rejected_count: 1,
  preview_rows: [{ row_number: 2, action: 'create', title: 'Süd-07', summary: 'E-82' }],
  rejected_rows: [{ row_number: 3, field: 'tag', code: 'required', message: 'The tag is empty.' }],
  columns: [
    { header: 'Name', sample_values: ['Süd-07'] },
    { header: 'Typ', sample_values: ['E-82'] },
  ],
  column_mapping: { tag: 'Name', model: 'Typ' },
  wind_farms: [],
  missing_fields: [],
};

function buildResponse(overrides: Partial<ImportResult> = {}): TransferResponse {
  return { status: 200, body: JSON.stringify({ ...RESULT, ...overrides }) };
}

async function renderImport(options?: TestAppOptions, sizeBytes = 100) {
  const { services } = await renderRoute(
    importScreens,
    { name: 'Import', params: { kind: 'turbines' } },
    { user: createTestUser({ role: 'supervisor' }), ...options },
  );
  const handleUpload = jest.fn<Promise<TransferResponse>, [UploadRequest]>();
  services.fileTransfer.handleUpload = handleUpload.mockResolvedValue(buildResponse());
  const file = services.fileStorage.createTemporaryFile({ name: 'register.csv', sizeBytes });
  services.filePicker.result = { status: 'picked', files: [file] };
  const listSentFields = () => handleUpload.mock.calls.map(([request]) => request.fields);
  return { handleUpload, listSentFields };
}

async function openPreview() {
  await pressControl('Choose file');
  await pressControl('Preview changes');
}

test('previews each row’s outcome with only a dry run', async () => {
  const { listSentFields } = await renderImport();

  await openPreview();

  expect(await screen.findByText('Süd-07')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('The tag is empty.')).toBeOnTheScreen();
  expect(listSentFields()).toEqual([{ site_id: TEST_SITE_ID, dry_run: 'true' }]);
});

test('imports with a changed mapping, in which a column serves one field', async () => {
  const { listSentFields } = await renderImport();
  await pressControl('Choose file');

  await pressControl('Tag: Name');
  await pressControl(/^Typ/, 'radio');
  await screen.findByRole('button', { name: 'Tag: Typ' });
  await pressControl('Preview changes');
  await pressControl('Import 1 turbine');

  await screen.findByText('Import finished');
  expect(listSentFields().at(-1)).toMatchObject({
    dry_run: 'false',
    column_mapping: '{"tag":"Typ"}',
  });
});

test('sends one import when Import is tapped twice', async () => {
  const { handleUpload, listSentFields } = await renderImport();
  await openPreview();
  handleUpload.mockReturnValue(new Promise(() => {}));

  await pressControl('Import 1 turbine');
  await pressControl('Import 1 turbine');

  expect(listSentFields().filter(fields => fields.dry_run === 'false')).toHaveLength(1);
});

test('keeps the preview for another attempt when the import fails', async () => {
  const { handleUpload } = await renderImport();
  await openPreview();
  handleUpload.mockRejectedValueOnce(new Error('connection reset'));

  await pressControl('Import 1 turbine');
  await screen.findByText(/Could not reach the server/);
  await pressControl('Import 1 turbine');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('ignores a dry run that a newer choice has replaced', async () => {
  const { handleUpload } = await renderImport();
  await pressControl('Choose file');
  let resolveStaleRequest: (response: TransferResponse) => void;
  handleUpload.mockReturnValueOnce(new Promise(resolve => (resolveStaleRequest = resolve)));
  await pressControl('Tag: Name');
  await pressControl(/^Typ/, 'radio');
  await pressControl('Tag: Typ');
  await pressControl(/^Name/, 'radio');
  await screen.findByRole('button', { name: 'Tag: Name' });

  await act(async () => resolveStaleRequest(buildResponse({ created_count: 99 })));
  await pressControl('Preview changes');

  expect(await screen.findByRole('button', { name: 'Import 1 turbine' })).toBeOnTheScreen();
});

test('goes back from the preview to the columns', async () => {
  await renderImport();
  await openPreview();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Tag: Name' })).toBeOnTheScreen();
});

test('filters the preview by outcome, and counts the rows that are not listed', async () => {
  const { handleUpload } = await renderImport();
  handleUpload.mockResolvedValue(buildResponse({ created_count: 301 }));
  await openPreview();

  await pressControl('New: 301');

  expect(await screen.findByText('And 300 more rows')).toBeOnTheScreen();
  expect(screen.queryByText('Row 3')).not.toBeOnTheScreen();
});

test('offers no import when every row is up to date', async () => {
  const { handleUpload } = await renderImport();
  handleUpload.mockResolvedValue(buildResponse({ created_count: 0, unchanged_count: 6 }));

  await openPreview();

  expect(await screen.findByText(/6 turbines are already up to date/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen();
});

test.each<[string, Partial<ImportResult>]>([
  ['Choose its column', { column_mapping: {}, missing_fields: ['tag'] }],
  [
    'Choose which wind farm to import',
    { wind_farms: ['Alder', 'Birch'], missing_fields: ['wind_farm'] },
  ],
])('asks "%s" before the preview', async (expectedMessage, overrides) => {
  const { handleUpload } = await renderImport();
  handleUpload.mockResolvedValue(buildResponse(overrides));

  await openPreview();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('asks a supervisor of several sites for the site first', async () => {
  const sites = [createTestSite(), createTestSite({ id: 'other-site', name: 'Coyote Bluff' })];
  const user = createTestUser({ role: 'supervisor', site_ids: sites.map(site => site.id) });
  const { handleUpload } = await renderImport({ user, referenceData: { sites } });

  await pressControl('Choose file');

  expect(await screen.findByText('Choose the site first')).toBeOnTheScreen();
  expect(handleUpload).not.toHaveBeenCalled();
});

test('refuses a file over 10 MB without uploading it', async () => {
  const { handleUpload } = await renderImport({}, 10 * MEGABYTE + 1);

  await pressControl('Choose file');

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(handleUpload).not.toHaveBeenCalled();
});

test('says why the server refused a file', async () => {
  const { handleUpload } = await renderImport();
  const errors = [{ field: 'file', code: 'too_many_rows' }];
  handleUpload.mockResolvedValue({
    status: 422,
    body: JSON.stringify({ status: 422, code: 'validation_failed', errors }),
  });

  await pressControl('Choose file');

  expect(await screen.findByText(/over 50,000 rows/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('retries with the same file after a Wi-Fi login page answers', async () => {
  const { handleUpload } = await renderImport();
  handleUpload.mockResolvedValueOnce({ status: 200, body: '<html></html>' });
  await pressControl('Choose file');

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Tag: Name' })).toBeOnTheScreen();
});
