import { toApiError, type ApiError } from '../../api/apiError';
import { selectIsAwaitingOwner } from '../../redux/uploads/selectors';
import { uploadProgressed, type Upload } from '../../redux/uploads/slice';
import type { CancelTimer } from '../../services/Clock';
import type { Unsubscribe } from '../../services/EventEmitter';
import { calculateRetryDelayMs, isTransientError, MAX_ATTEMPT_COUNT } from '../retryPolicy';
import { logFailure } from '../logFailure';
import { SerialQueue } from '../SerialQueue';
import type { SyncContext } from '../SyncContext';
import { sendUpload } from './attachmentFiles';
import type { UploadStore } from './UploadStore';

/** A file that keeps failing, or a long video, must not hold up the photos queued after it. */
function compareUploads(first: Upload, second: Upload): number {
  return (
    first.attemptCount - second.attemptCount ||
    Number(first.kind === 'video') - Number(second.kind === 'video')
  );
}

/** Sends one file at a time, apart from the outbox, so that no record ever waits for a file. */
export class UploadSender {
  private readonly runs = new SerialQueue();
  private activeTransfer: { uploadId: string; controller: AbortController } | undefined;
  /** Defined while a backoff delay is running. */
  private cancelBackoffTimer: CancelTimer | undefined;
  /** Defined while the sender is started. */
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly uploads: UploadStore,
  ) {}

  start(): void {
    this.unsubscribe ??= this.context.services.connectivity.subscribe(isOnline => {
      if (!isOnline) {
        this.activeTransfer?.controller.abort();
      }
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.cancelBackoff();
    this.activeTransfer?.controller.abort();
  }

  abortUpload(uploadId: string): void {
    if (this.activeTransfer?.uploadId === uploadId) {
      this.activeTransfer.controller.abort();
    }
  }

  cancelBackoff(): void {
    this.cancelBackoffTimer?.();
    this.cancelBackoffTimer = undefined;
  }

  /** Starts sending whatever is ready, and returns at once. */
  sendReadyUploads(): void {
    const run = this.runs.run(async () => {
      for (let upload = this.findNextUpload(); upload; upload = this.findNextUpload()) {
        await this.attemptUpload(upload);
      }
    });
    void logFailure('uploading attachments', run);
  }

  waitUntilIdle(): Promise<void> {
    return this.runs.waitUntilIdle();
  }

  private findNextUpload(): Upload | undefined {
    const { services, store } = this.context;
    if (!this.unsubscribe || this.cancelBackoffTimer || !services.connectivity.isOnline()) {
      return undefined;
    }
    return this.uploads
      .list()
      .filter(
        upload => upload.status === 'pending' && !selectIsAwaitingOwner(store.getState(), upload),
      )
      .sort(compareUploads)[0];
  }

  private async attemptUpload(upload: Upload): Promise<void> {
    const controller = new AbortController();
    const setProgress = (progress?: number) =>
      this.context.store.dispatch(uploadProgressed({ id: upload.id, progress }));
    this.activeTransfer = { uploadId: upload.id, controller };
    setProgress(0);
    try {
      const options = { signal: controller.signal, onProgress: setProgress };
      await this.uploads.confirm(await sendUpload(this.context, upload, options));
    } catch (error) {
      // Going offline, the end of the session and a removal all abort, and use no attempt.
      if (!controller.signal.aborted) {
        await this.recordFailure(upload, toApiError(error));
      }
    } finally {
      this.activeTransfer = undefined;
      setProgress(undefined);
    }
  }

  private recordFailure(upload: Upload, lastError: ApiError): Promise<void> {
    const attemptCount = upload.attemptCount + 1;
    const willRetry = isTransientError(lastError) && attemptCount < MAX_ATTEMPT_COUNT;
    if (willRetry) {
      this.cancelBackoffTimer = this.context.services.clock.setTimeout(() => {
        this.cancelBackoff();
        this.sendReadyUploads();
      }, calculateRetryDelayMs(attemptCount));
    }
    const status = willRetry ? 'pending' : 'failed';
    return this.uploads.update(upload.id, { status, attemptCount, lastError });
  }
}
