import type { LocalFile } from './LocalFile';

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** The multipart text fields. The file follows them in the part named `file`. */
  fields: Record<string, string>;
  file: LocalFile;
}

export interface DownloadRequest extends TransferRequest {
  /** A path relative to the cache. Other apps see its last segment as the file name. */
  cachePath: string;
}

export interface TransferResponse {
  status: number;
  body: string;
}

export type DownloadResult = { ok: true; uri: string } | ({ ok: false } & TransferResponse);

/** Streams files over HTTP. Both methods reject on a network error, a stall or an abort. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Replaces the file at `cachePath` only after a complete 200 response. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
}
