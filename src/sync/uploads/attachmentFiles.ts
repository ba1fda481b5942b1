import { ApiException, parseJsonObject } from '../../api/apiError';
import { createTransfer } from '../../api/createTransfer';
import type { Attachment } from '../../api/generated';
import { getFileExtension, toLocalFileName } from '../../domain/attachments';
import type { AttachmentItem, Upload } from '../../redux/uploads/slice';
import type { UploadRequest } from '../../services/FileTransfer';
import type { VideoPlayerProps } from '../../services/VideoPlayer';
import type { AppContext } from '../SyncContext';

type TransferOptions = Pick<UploadRequest, 'signal' | 'onProgress'>;

export function getStorageKey({ id, fileName }: AttachmentItem): string {
  return id + getFileExtension(fileName);
}

export function getCachePath({ id, fileName }: AttachmentItem): string {
  return `attachments/${id}/${toLocalFileName(fileName)}`;
}

/** Resolves only once our API has confirmed the whole file. */
export async function sendUpload(
  context: AppContext,
  upload: Upload,
  options: TransferOptions,
): Promise<Attachment> {
  const { fileStorage, fileTransfer } = context.services;
  const { id, owner, kind, fileName, mimeType } = upload;
  const uri = await fileStorage.getStoredUri(getStorageKey(upload));
  if (!uri) {
    throw new ApiException({ kind: 'storage' }, `the file of upload ${id} is missing`);
  }
  const transfer = createTransfer(context, '/attachments');
  const response = await fileTransfer
    .uploadFile({
      ...transfer.request,
      ...options,
      fields: { id, owner_type: owner.type, owner_id: owner.id, kind },
      file: { uri, name: fileName, mimeType },
    })
    .catch(transfer.throwNetworkError);
  const body = parseJsonObject(response.body);
  return body?.id === id && body.size_bytes === upload.sizeBytes
    ? (body as Attachment)
    : transfer.throwResponseError(response);
}

async function findLocalUri({ services }: AppContext, item: AttachmentItem) {
  return (
    (await services.fileStorage.getStoredUri(getStorageKey(item))) ??
    (await services.fileStorage.getCachedUri(getCachePath(item)))
  );
}

async function downloadFile(
  context: AppContext,
  path: string,
  options: TransferOptions & { cachePath: string },
): Promise<string> {
  const transfer = createTransfer(context, path);
  const result = await context.services.fileTransfer
    .downloadFile({ ...transfer.request, ...options })
    .catch(transfer.throwNetworkError);
  return result.ok ? result.uri : transfer.throwResponseError(result);
}

/** Resolves to a local URI, and downloads the file only if this phone does not have it. */
export async function loadOriginal(
  context: AppContext,
  item: AttachmentItem,
  options: TransferOptions,
): Promise<string> {
  return (
    (await findLocalUri(context, item)) ??
    downloadFile(context, `/attachments/${item.id}`, { ...options, cachePath: getCachePath(item) })
  );
}

/** Like `loadOriginal`, but downloads only the photo's thumbnail. */
export async function loadThumbnail(
  context: AppContext,
  item: AttachmentItem,
  options: TransferOptions,
): Promise<string> {
  const cachePath = `thumbnails/${item.id}.jpg`;
  return (
    (await context.services.fileStorage.getCachedUri(cachePath)) ??
    (await findLocalUri(context, item)) ??
    downloadFile(context, `/attachments/${item.id}?variant=thumbnail`, { ...options, cachePath })
  );
}

/** A video that this phone does not have is streamed, so that it starts before it has all arrived. */
export async function loadVideoSource(
  context: AppContext,
  item: AttachmentItem,
): Promise<VideoPlayerProps['source']> {
  const localUri = await findLocalUri(context, item);
  if (localUri) {
    return { uri: localUri };
  }
  const { request, throwNetworkError } = createTransfer(context, `/attachments/${item.id}`);
  return context.services.connectivity.isOnline()
    ? { uri: request.url, headers: request.headers }
    : throwNetworkError('the phone is offline');
}
