import { getProblem, toApiError } from '../../api/apiError';
import type { Instant } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { toInstant } from '../../domain/siteTime';
import { removalRefused, removalsStored } from '../../redux/uploads/slice';
import { getCorrectedTime } from '../correctedClock';
import { isTransientError } from '../retryPolicy';
import type { SyncContext } from '../SyncContext';

const KEY_PREFIX = 'attachment-removals/';

interface Removal {
  id: string;
  occurredAt: Instant;
}

/** The attachments that the user has removed and the server may still have. */
export class RemovalQueue {
  private removals: Removal[] = [];

  constructor(private readonly context: SyncContext) {}

  async load(): Promise<void> {
    this.removals = [...(await this.context.workStorage.readAll<Removal>(KEY_PREFIX)).values()];
    this.context.store.dispatch(removalsStored(this.removals.map(({ id }) => id)));
  }

  async add(id: string): Promise<void> {
    const removal = { id, occurredAt: toInstant(getCorrectedTime(this.context)) };
    await this.context.workStorage.write(KEY_PREFIX + id, removal);
    this.removals.push(removal);
    this.context.store.dispatch(removalsStored([id]));
  }

  /** Rejects at the first removal that may succeed later, which stays for the next call. */
  async sendAll(signal: AbortSignal): Promise<void> {
    for (const removal of [...this.removals]) {
      await this.sendRemoval(removal, signal);
      this.removals.shift();
      await this.context.workStorage.remove(KEY_PREFIX + removal.id);
    }
  }

  /** Resolves once the server's answer is final. A refused attachment is shown again. */
  private async sendRemoval({ id, occurredAt }: Removal, signal: AbortSignal): Promise<void> {
    try {
      await sendRequest(this.context.connection, {
        method: 'DELETE',
        url: `/attachments/${id}`,
        params: { occurred_at: occurredAt },
        requiredField: 'id',
        signal,
      });
    } catch (error) {
      if (isTransientError(toApiError(error)) || getProblem(error)?.status === 401) {
        throw error;
      }
      this.context.store.dispatch(removalRefused({ id, error: toApiError(error) }));
    }
  }
}
