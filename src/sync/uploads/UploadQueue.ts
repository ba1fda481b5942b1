import type { AttachmentKind } from '../../api/generated';
import { validateAttachment, type AttachmentOwner } from '../../domain/attachments';
import { createId } from '../../domain/createId';
import {
  selectAttachmentItems,
  selectConfirmedOwner,
  selectIsOwnerSaved,
} from '../../redux/uploads/selectors';
import type { Upload } from '../../redux/uploads/slice';
import type { LocalFile } from '../../services/LocalFile';
import { logFailure } from '../logFailure';
import { isTransientError } from '../retryPolicy';
import type { SyncContext } from '../SyncContext';
import { RemovalQueue } from './RemovalQueue';
import { UploadSender } from './UploadSender';
import { UploadStore } from './UploadStore';

/** `rejection` tells the user which limit the file breaks. */
export type AddResult = { uploadId: string } | { rejection: string };

/**
 * One user's attachment changes. A file can be added to a record that does not exist yet: it is
 * stored at once, and sent when the server has confirmed its owner.
 */
export class UploadQueue {
  private readonly uploads: UploadStore;
  private readonly sender: UploadSender;
  private readonly removals: RemovalQueue;

  constructor(private readonly context: SyncContext) {
    this.uploads = new UploadStore(context);
    this.sender = new UploadSender(context, this.uploads);
    this.removals = new RemovalQueue(context);
  }

  async load(): Promise<void> {
    await Promise.all([this.uploads.load(), this.removals.load()]);
  }

  start(): void {
    this.sender.start();
  }

  stop(): void {
    this.sender.stop();
  }

  /** Once this resolves, the queue changes neither storage nor Redux again. */
  async close(): Promise<void> {
    this.stop();
    await this.waitUntilIdle();
    await this.uploads.close();
  }

  /** Starts sending the files that do not wait for their owners, and returns at once. */
  processUploads(): void {
    void logFailure('marking saved owners', this.uploads.markSavedOwners());
    this.sender.sendReadyUploads();
  }

  waitUntilIdle(): Promise<void> {
    return this.sender.waitUntilIdle();
  }

  /** Rejects at the first removal that may succeed later. */
  sendRemovals(signal: AbortSignal): Promise<void> {
    return this.removals.sendAll(signal);
  }

  /** Resolves once the file is stored on the device or rejected, and rejects if storage fails. */
  async addUpload(
    owner: AttachmentOwner,
    kind: AttachmentKind,
    file: LocalFile,
  ): Promise<AddResult> {
    const { services, store } = this.context;
    const sizeBytes = await services.fileStorage.getSizeBytes(file.uri);
    const upload: Upload = {
      id: createId(),
      owner,
      kind,
      fileName: file.name,
      mimeType: file.mimeType,
      sizeBytes,
      status: 'pending',
      isOwnerSaved: selectIsOwnerSaved(store.getState(), owner),
      queueIndex: (this.uploads.list().at(-1)?.queueIndex ?? 0) + 1,
      attemptCount: 0,
    };
    const existingCount = selectAttachmentItems(store.getState(), owner).length;
    const rejection = validateAttachment(upload, existingCount);
    if (rejection) {
      return { rejection };
    }
    await this.uploads.insert(upload, file.uri);
    this.processUploads();
    return { uploadId: upload.id };
  }

  async retryUpload(id: string): Promise<void> {
    await this.uploads.update(id, { status: 'pending', attemptCount: 0, lastError: undefined });
    this.sender.cancelBackoff();
    this.processUploads();
  }

  async requeueNetworkFailures(): Promise<void> {
    for (const { id, lastError } of this.uploads.list()) {
      if (lastError && isTransientError(lastError)) {
        await this.retryUpload(id);
      }
    }
  }

  /** Removes an attachment, whether it is queued, being sent or on the server. */
  async discardUpload(id: string): Promise<void> {
    const upload = this.uploads.list().find(queuedUpload => queuedUpload.id === id);
    await this.uploads.delete(id);
    this.sender.abortUpload(id);
    // The server may have stored an upload whose response was lost.
    if (!upload || selectConfirmedOwner(this.context.store.getState(), upload.owner)) {
      await this.removals.add(id);
      this.context.requestSync();
    }
  }

  /** Deletes the queued files of a record that was deleted or never saved. */
  async discardRecord(recordId: string): Promise<void> {
    for (const { id, owner } of this.uploads.list()) {
      if (owner.recordId === recordId) {
        await this.uploads.delete(id);
        this.sender.abortUpload(id);
      }
    }
  }
}
