import { toApiError } from '../../api/apiError';
import { api, type Tombstone } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { findSendableItem, isSubmission } from '../../redux/outbox/dependencies';
import { OPERATIONS, type OutboxItem } from '../../redux/outbox/types';
import { selectConfirmedRecord } from '../../redux/records/selectors';
import type { ConfirmedRecord } from '../../redux/records/types';
import type { CancelTimer } from '../../services/Clock';
import { createEntries } from '../cache/cacheEntries';
import type { RecordCache } from '../cache/RecordCache';
import { fetchRecord } from '../pull/fetchRecord';
import { calculateRetryDelayMs, MAX_ATTEMPT_COUNT } from '../retryPolicy';
import type { AppContext } from '../SyncContext';
import type { UploadQueue } from '../uploads/UploadQueue';
import { buildRequest } from './buildRequest';
import { planConfirmation, planFailure, planRequeue } from './failurePlans';
import type { Outbox } from './Outbox';

interface SenderListener {
  /** A backoff delay has passed. */
  onRetryDue(): void;
  /** An item was refused or ran out of attempts, so the cache may be out of date. */
  onItemFailed(): void;
}

/** Sends the outbox's items in order. The engine runs one `sendPendingItems` at a time. */
export class OutboxSender {
  private cancelBackoffTimer: CancelTimer | undefined;

  constructor(
    private readonly context: AppContext,
    private readonly outbox: Outbox,
    private readonly cache: RecordCache,
    private readonly uploads: Pick<UploadQueue, 'sendRemovals'>,
    private readonly listener: SenderListener,
  ) {}

  /** Returns when nothing can be sent, a backoff delay starts or `signal` aborts. */
  async sendPendingItems(signal: AbortSignal): Promise<void> {
    const { store } = this.context;
    let confirmedCount = 0;
    while (!signal.aborted && !this.cancelBackoffTimer) {
      const item = findSendableItem(store.getState().outbox);
      if (!item) {
        break;
      }
      if ((await this.markAsSent(item)) && (await this.attemptItem(item, signal))) {
        confirmedCount += 1;
      }
    }
    if (confirmedCount > 0) {
      store.dispatch(api.util.invalidateTags(['history', 'tasks', 'turbines', 'dayLogs']));
    }
  }

  cancelBackoff(): void {
    this.cancelBackoffTimer?.();
    this.cancelBackoffTimer = undefined;
  }

  async requeueNetworkFailures(): Promise<void> {
    await this.outbox.updateItems(state =>
      planRequeue(state.outbox.filter(item => item.status === 'failed')),
    );
  }

  /** Resolves to false when a save or a discard got to `item` first. */
  private async markAsSent(item: OutboxItem): Promise<boolean> {
    if (item.wasSent) {
      return true;
    }
    const change = await this.outbox.updateItems(state =>
      state.outbox.includes(item) ? { storedItems: [{ ...item, wasSent: true }] } : {},
    );
    return change.storedItems !== undefined;
  }

  private async attemptItem(item: OutboxItem, signal: AbortSignal): Promise<boolean> {
    try {
      // A submitted record keeps its attachments. The last attempt puts the record first.
      if (isSubmission(item) && item.attempts < MAX_ATTEMPT_COUNT - 1) {
        await this.uploads.sendRemovals(signal);
      }
      await this.sendItem(item, signal);
    } catch (error) {
      // Going offline and a 401 both abort the signal, and neither uses an attempt.
      if (!signal.aborted) {
        await this.handleFailure(item, error);
      }
      return false;
    }
    await this.outbox.updateItems(state => planConfirmation(state.outbox, item));
    return true;
  }

  private async sendItem(item: OutboxItem, signal: AbortSignal): Promise<void> {
    const { connection, store } = this.context;
    const request = { ...buildRequest(item), signal };
    const { body } = await sendRequest<ConfirmedRecord | Tombstone>(connection, request);
    if ('record_type' in body) {
      return this.cache.applyChanges([], [body]);
    }
    // A replayed response can describe a record that was deleted since, whose tombstone has passed.
    const key = { type: OPERATIONS[item.operation].entity, id: item.recordId };
    const isDeletable = key.type === 'day_log' || ('status' in body && body.status === 'draft');
    const isPossiblyDeleted =
      item.wasSent && isDeletable && !selectConfirmedRecord(store.getState(), key.type, key.id);
    return this.cache.applyChanges(
      isPossiblyDeleted
        ? await fetchRecord(connection, key, signal)
        : createEntries(key.type, [body]),
    );
  }

  private async handleFailure(item: OutboxItem, error: unknown): Promise<void> {
    const change = await this.outbox.updateItems(state =>
      planFailure(state.outbox, item.id, toApiError(error)),
    );
    const retriedItem = change.storedItems?.find(({ status }) => status === 'pending');
    if (!retriedItem) {
      this.listener.onItemFailed();
      return;
    }
    this.cancelBackoffTimer = this.context.services.clock.setTimeout(() => {
      this.cancelBackoff();
      this.listener.onRetryDue();
    }, calculateRetryDelayMs(retriedItem.attempts));
  }
}
