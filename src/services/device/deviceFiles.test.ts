import type { FakeBlobUtil } from '../../testing/FakeBlobUtil';
import { FakeClock } from '../../testing/fakes/FakeClock';
import { flushPromises } from '../../testing/flushPromises';
import type { UploadRequest } from '../FileTransfer';
import { deviceFileStorage } from './deviceFileStorage';
import { DeviceFileTransfer } from './DeviceFileTransfer';

jest.mock('react-native-blob-util', () => {
  const fakes = jest.requireActual<typeof import('../../testing/FakeBlobUtil')>(
    '../../testing/FakeBlobUtil',
  );
  return new fakes.FakeBlobUtil();
});

const blobUtil = jest.requireMock<FakeBlobUtil>('react-native-blob-util');
const SOURCE_PATH = '/tmp/Süd 07.jpg';
const SOURCE_URI = 'file:///tmp/S%C3%BCd%2007.jpg';
const REQUEST = { url: 'https://uptower.test/attachments', headers: { Authorization: 'Bearer 1' } };

const listPaths = () => [...blobUtil.files.keys()];

beforeEach(() => {
  blobUtil.files.clear();
  blobUtil.directories.clear();
  blobUtil.files.set(SOURCE_PATH, 'pixels');
});

describe('deviceFileStorage', () => {
  it('moves a temporary file into the documents directory', async () => {
    await deviceFileStorage.storeFile(SOURCE_URI, '1.jpg');

    expect(listPaths()).toEqual(['/documents/attachments/1.jpg']);
    expect(await deviceFileStorage.listStoredKeys()).toEqual(['1.jpg']);
  });

  it('rejects, and keeps the source, when the directory cannot be created', async () => {
    jest.spyOn(blobUtil.fs, 'mkdir').mockRejectedValueOnce(new Error('permission denied'));

    await expect(deviceFileStorage.storeFile(SOURCE_URI, '1.jpg')).rejects.toThrow('denied');
    expect(listPaths()).toEqual([SOURCE_PATH]);
  });

  it('moves a stored file to an encoded cache URI', async () => {
    await deviceFileStorage.storeFile(SOURCE_URI, '1.jpg');

    await deviceFileStorage.moveToCache('1.jpg', 'a/hub #1.jpg');

    expect(await deviceFileStorage.getStoredUri('1.jpg')).toBeNull();
    expect(await deviceFileStorage.getCachedUri('a/hub #1.jpg')).toBe(
      'file:///cache/transfers/a/hub%20%231.jpg',
    );
  });

  it('keeps stored files when it clears the cache', async () => {
    await deviceFileStorage.storeFile(SOURCE_URI, '1.jpg');
    await deviceFileStorage.moveToCache('1.jpg', 'a/1.jpg');
    blobUtil.files.set(SOURCE_PATH, 'pixels');
    await deviceFileStorage.storeFile(SOURCE_URI, '2.jpg');

    await deviceFileStorage.clearCache();

    expect(listPaths()).toEqual(['/documents/attachments/2.jpg']);
  });
});

describe('DeviceFileTransfer.uploadFile', () => {
  function startUpload(options: Partial<UploadRequest> = {}) {
    const clock = new FakeClock();
    const file = { uri: SOURCE_URI, name: 'the "hub".jpg', mimeType: 'image/jpeg' };
    const request = { ...REQUEST, fields: { kind: 'photo' }, file, ...options };
    return { clock, result: new DeviceFileTransfer(clock).uploadFile(request) };
  }

  it('streams a multipart body from disk and then deletes it', async () => {
    const { result } = startUpload();
    await flushPromises();
    const { headers, body } = blobUtil.lastRequest ?? {};
    const boundary = headers?.['Content-Type']?.replace('multipart/form-data; boundary=', '');

    blobUtil.lastRequest?.respond({ status: 201, body: '{}' });

    expect(await result).toEqual({ status: 201, body: '{}' });
    expect(headers).toMatchObject({ ...REQUEST.headers, 'Transfer-Encoding': 'chunked' });
    expect(body?.split('\r\n')).toEqual([
      `--${boundary}`,
      'Content-Disposition: form-data; name="kind"',
      '',
      'photo',
      `--${boundary}`,
      'Content-Disposition: form-data; name="file"; filename="the _hub_.jpg"',
      'Content-Type: image/jpeg',
      '',
      'pixels',
      `--${boundary}--`,
      '',
    ]);
    expect(listPaths()).toEqual([SOURCE_PATH]);
  });

  it('continues past the stall timeout while it makes progress', async () => {
    const onProgress = jest.fn();
    const { clock, result } = startUpload({ onProgress });
    await flushPromises();

    clock.advanceBy(50_000);
    blobUtil.lastRequest?.reportProgress?.((blobUtil.lastRequest.body?.length ?? 0) / 2, -1);
    clock.advanceBy(50_000);
    blobUtil.lastRequest?.respond({ status: 201, body: '{}' });

    expect((await result).status).toBe(201);
    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('rejects after a minute without progress', async () => {
    const { clock, result } = startUpload();
    await flushPromises();

    clock.advanceBy(60_000);

    await expect(result).rejects.toThrow('canceled');
  });

  it('rejects and deletes the body when aborted', async () => {
    const controller = new AbortController();
    const { result } = startUpload({ signal: controller.signal });
    await flushPromises();

    controller.abort();

    await expect(result).rejects.toThrow('canceled');
    expect(listPaths()).toEqual([SOURCE_PATH]);
  });

  it('rejects a body that a full disk truncated', async () => {
    jest.spyOn(blobUtil.fs, 'appendFile').mockResolvedValueOnce();

    await expect(startUpload().result).rejects.toThrow(/has \d+ bytes, expected \d+/);
  });
});

describe('DeviceFileTransfer.downloadFile', () => {
  async function downloadFile(status: number, body: string) {
    const request = { ...REQUEST, cachePath: 'exports/RPT-871.pdf' };
    const result = new DeviceFileTransfer(new FakeClock()).downloadFile(request);
    await flushPromises();
    blobUtil.lastRequest?.respond({ status, body });
    return result;
  }

  it('replaces an earlier download', async () => {
    await downloadFile(200, 'revision 1');

    const result = await downloadFile(200, 'revision 2');

    expect(result).toEqual({ ok: true, uri: 'file:///cache/transfers/exports/RPT-871.pdf' });
    expect(blobUtil.files.get('/cache/transfers/exports/RPT-871.pdf')).toBe('revision 2');
  });

  it('returns a refusal without caching it', async () => {
    expect(await downloadFile(403, 'problem')).toEqual({ ok: false, status: 403, body: 'problem' });
    expect(listPaths()).toEqual([SOURCE_PATH]);
  });
});
