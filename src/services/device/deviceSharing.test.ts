import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { deviceSharing } from './deviceSharing';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const share = jest.mocked(Share);
const FILE = { uri: 'file:///cache/RPT-871.pdf', name: 'RPT-871.pdf', mimeType: 'application/pdf' };

it('shares a file with its type', async () => {
  share.open.mockResolvedValueOnce({ success: true, message: '' });

  expect(await deviceSharing.shareFile(FILE)).toBe('shared');
  expect(share.open).toHaveBeenCalledWith({
    url: FILE.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('reports a dismissed share sheet as cancelled', async () => {
  share.open.mockResolvedValueOnce({ success: false, dismissedAction: true, message: '' });

  expect(await deviceSharing.shareText('code')).toBe('cancelled');
});

it('rejects when the share sheet fails', async () => {
  share.open.mockRejectedValueOnce(new Error('not available'));

  await expect(deviceSharing.shareFile(FILE)).rejects.toThrow('not available');
});

it('opens a file under its own name', async () => {
  await deviceSharing.openFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE.uri,
    mimeType: 'application/pdf',
    headerTitle: 'RPT-871.pdf',
  });
});

it('rejects when no app opens the file', async () => {
  jest.mocked(viewDocument).mockRejectedValueOnce(new Error('no activity found'));

  await expect(deviceSharing.openFile(FILE)).rejects.toThrow('no activity found');
});
