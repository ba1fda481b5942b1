import { isNetworkError } from '../../api/apiError';
import type { ErrorCode, PastFixes } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { isAssignedTo, isFinalStatus } from '../../domain/taskTransitions';
import { selectCurrentUser } from '../../redux/session/selectors';
import { createEntries } from '../cache/cacheEntries';
import type { RecordCache } from '../cache/RecordCache';
import type { AppContext } from '../SyncContext';

/**
 * Adds the reports that fixed an error code before to the record cache, so that those older than
 * the cached period are there offline too.
 */
export class PastFixPuller {
  private readonly pulledKeys = new Set<string>();

  constructor(
    private readonly context: AppContext,
    private readonly cache: RecordCache,
  ) {}

  /** Resolves to whether it succeeded. It never rejects, because no work depends on it. */
  async pullForCode(
    turbineId: string,
    errorCode: ErrorCode,
    signal: AbortSignal,
  ): Promise<boolean> {
    try {
      const { body } = await sendRequest<PastFixes>(this.context.connection, {
        url: `/turbines/${turbineId}/past-fixes`,
        params: { error_code: errorCode },
        requiredField: 'items',
        signal,
      });
      await this.cache.applyChanges(createEntries('report', body.items));
      return true;
    } catch (error) {
      if (!isNetworkError(error)) {
        console.warn(`pull of past fixes for ${errorCode} on turbine ${turbineId} failed`, error);
      }
      return false;
    }
  }

  /** Pulls each code of the user's unfinished tasks once. After a failure, the next call resumes. */
  async pullForTasks(signal: AbortSignal): Promise<void> {
    for (const { key, turbineId, errorCode } of this.listMissingCodes()) {
      if (!(await this.pullForCode(turbineId, errorCode, signal))) {
        return;
      }
      this.pulledKeys.add(key);
    }
  }

  private listMissingCodes() {
    const state = this.context.store.getState();
    return Object.values(state.records.current.task)
      .filter(task => !isFinalStatus(task.status) && isAssignedTo(task, selectCurrentUser(state)))
      .flatMap(({ id, turbine_id: turbineId, error_codes: errorCodes }) =>
        errorCodes.map(errorCode => ({
          key: `${id}/${turbineId}/${errorCode}`,
          turbineId,
          errorCode,
        })),
      )
      .filter(({ key }) => !this.pulledKeys.has(key));
  }
}
