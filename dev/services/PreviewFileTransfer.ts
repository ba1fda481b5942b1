import type { AppServices } from '../../src/services/AppServices';
import type {
  DownloadRequest,
  DownloadResult,
  FileTransfer,
  TransferResponse,
  UploadRequest,
} from '../../src/services/FileTransfer';
import { readBlob } from './blobFiles';
import type { PreviewFileStorage } from './PreviewFileStorage';

export class PreviewFileTransfer implements FileTransfer {
  constructor(
    private readonly fetch: AppServices['fetch'],
    private readonly fileStorage: PreviewFileStorage,
  ) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const { url, headers, signal, fields, file } = request;
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new File([await readBlob(file.uri)], file.name, { type: file.mimeType }));
    const response = await this.fetch(url, { method: 'POST', headers, body, signal });
    request.onProgress?.(1);
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(request: DownloadRequest): Promise<DownloadResult> {
    const { url, headers, signal, cachePath } = request;
    const response = await this.fetch(url, { headers, signal });
    if (response.status !== 200) {
      return { ok: false, status: response.status, body: await response.text() };
    }
    const blob = await response.blob();
    await this.fileStorage.writeCachedFile(cachePath, blob);
    request.onProgress?.(1);
    return { ok: true, uri: URL.createObjectURL(blob) };
  }
}
