import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { deviceFilePicker } from './deviceFilePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

describe('pickMedia', () => {
  const pickPhotos = () => deviceFilePicker.pickMedia({ kind: 'photo', maxCount: 3 });

  it('returns up to maxCount photos in a compatible format', async () => {
    const asset = { uri: 'file:///tmp/1.jpg', fileName: 'hub.jpg', type: 'image/jpeg' };
    jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [asset] });

    expect(await pickPhotos()).toEqual({
      status: 'picked',
      files: [{ uri: 'file:///tmp/1.jpg', name: 'hub.jpg', mimeType: 'image/jpeg' }],
    });
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
      assetRepresentationMode: 'compatible',
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' as const }, 'denied'],
  ])('reports %j as %s', async (response, status) => {
    jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);

    expect(await pickPhotos()).toEqual({ status });
  });

  it('rejects when the library fails', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'no activity' });

    await expect(pickPhotos()).rejects.toThrow('no activity');
  });
});

describe('pickDocuments', () => {
  const sourceUri = 'content://documents/1';
  const document = { uri: sourceUri, name: 'Oil analysis.pdf', type: 'application/pdf' };
  const pickDocuments = () => deviceFilePicker.pickDocuments({ type: 'any', allowMultiple: true });

  beforeEach(() => jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]));

  it('returns a local copy', async () => {
    const localUri = 'file:///cache/Oil%20analysis.pdf';
    jest.mocked(keepLocalCopy).mockResolvedValueOnce([{ status: 'success', sourceUri, localUri }]);

    expect(await pickDocuments()).toEqual({
      status: 'picked',
      files: [{ uri: localUri, name: 'Oil analysis.pdf', mimeType: 'application/pdf' }],
    });
  });

  it('reports a cancellation', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await pickDocuments()).toEqual({ status: 'cancelled' });
  });

  it('rejects when the provider denies access to the document', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([{ status: 'error', sourceUri, copyError: 'permission denied' }]);

    await expect(pickDocuments()).rejects.toThrow('permission denied');
  });

  it('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValueOnce(new Error('no presenter'));

    await expect(pickDocuments()).rejects.toThrow('no presenter');
  });
});
