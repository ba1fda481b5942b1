import type {
  DownloadRequest,
  DownloadResult,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../../services/FileTransfer';
import type { InMemoryFileStorage } from './InMemoryFileStorage';
import { rejectWithNetworkError } from './rejectWithNetworkError';

/** A test acts as the server by replacing `handleUpload` and `handleDownload`. */
export class FakeFileTransfer implements FileTransfer {
  handleUpload: (request: UploadRequest, content: string) => Promise<TransferResponse> =
    rejectWithNetworkError;
  handleDownload: (request: DownloadRequest) => Promise<TransferResponse> = rejectWithNetworkError;

  constructor(private readonly fileStorage: InMemoryFileStorage) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    return this.handleUpload(request, this.fileStorage.readFile(request.file.uri).content);
  }

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    const response = await this.handleDownload(request);
    return response.status === 200
      ? { ok: true, uri: this.fileStorage.writeCachedFile(request.cachePath, response.body) }
      : { ok: false, ...response };
  }
}
