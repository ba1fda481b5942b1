import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type { Clock } from '../Clock';
import type {
  DownloadRequest,
  DownloadResult,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../FileTransfer';
import {
  convertPathToUri,
  createDirectory,
  deleteFile,
  getCacheDirectory,
  moveFile,
} from './fileSystem';
import { writeMultipartBody } from './writeMultipartBody';

/** A large file on a weak link has no useful total timeout, so only a lack of progress ends it. */
const STALL_TIMEOUT_MS = 60_000;

type TransferTask = StatefulPromise<FetchBlobResponse>;

async function withTemporaryPath<TResult>(
  transfer: (path: string) => Promise<TResult>,
): Promise<TResult> {
  await createDirectory(getCacheDirectory());
  const path = `${getCacheDirectory()}/${uuid.v4()}.tmp`;
  try {
    return await transfer(path);
  } finally {
    await deleteFile(path);
  }
}

export class DeviceFileTransfer implements FileTransfer {
  constructor(private readonly clock: Clock) {}

  uploadFile(request: UploadRequest): Promise<TransferResponse> {
    return withTemporaryPath(async bodyPath => {
      const boundary = uuid.v4();
      const bodySize = await writeMultipartBody(bodyPath, boundary, request);
      const headers = {
        ...request.headers,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        // Without this header the library reads the whole body into memory on iOS.
        'Transfer-Encoding': 'chunked',
      };
      const response = await this.runTask(request.signal, resetStallTimer =>
        BlobUtil.config({ followRedirect: false })
          .fetch('POST', request.url, headers, BlobUtil.wrap(bodyPath))
          .uploadProgress(sentBytes => {
            resetStallTimer();
            request.onProgress?.(Math.min(sentBytes / bodySize, 1));
          }),
      );
      return { status: response.info().status, body: String(await response.text()) };
    });
  }

  downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    return withTemporaryPath<DownloadResult>(async path => {
      const response = await this.runTask(request.signal, resetStallTimer =>
        BlobUtil.config({ followRedirect: false, path })
          .fetch('GET', request.url, request.headers)
          .progress((receivedBytes, totalBytes) => {
            resetStallTimer();
            // The total is -1 for a response without Content-Length.
            if (totalBytes > 0) {
              request.onProgress?.(receivedBytes / totalBytes);
            }
          }),
      );
      const { status } = response.info();
      if (status !== 200) {
        return { ok: false, status, body: String(await BlobUtil.fs.readFile(path, 'utf8')) };
      }
      const destinationPath = `${getCacheDirectory()}/${request.cachePath}`;
      await moveFile(path, destinationPath);
      return { ok: true, uri: convertPathToUri(destinationPath) };
    });
  }

  /** Cancels the task, which rejects it, when `signal` aborts or the transfer stalls. */
  private async runTask(
    signal: AbortSignal | undefined,
    startTask: (resetStallTimer: () => void) => TransferTask,
  ): Promise<FetchBlobResponse> {
    if (signal?.aborted) {
      throw new Error('the transfer was aborted before it started');
    }
    const cancelTask = () => void task.cancel();
    let cancelStallTimer = this.clock.setTimeout(cancelTask, STALL_TIMEOUT_MS);
    const task = startTask(() => {
      cancelStallTimer();
      cancelStallTimer = this.clock.setTimeout(cancelTask, STALL_TIMEOUT_MS);
    });
    signal?.addEventListener('abort', cancelTask);
    try {
      return await task;
    } finally {
      cancelStallTimer();
      signal?.removeEventListener('abort', cancelTask);
    }
  }
}
