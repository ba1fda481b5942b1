import { toInstant } from '../domain/siteTime';
import { isCreate } from '../redux/outbox/dependencies';
import { OPERATIONS, type OutboxChange } from '../redux/outbox/types';
import { selectConfirmedRecord, selectRecord } from '../redux/records/selectors';
import type { RecordKey } from '../redux/records/types';
import type { CancelTimer } from '../services/Clock';
import { RecordCache } from './cache/RecordCache';
import { createFieldCommands, type Plan } from './commands/createFieldCommands';
import { getCorrectedTime } from './correctedClock';
import { Outbox } from './outbox/Outbox';
import { ChangePuller } from './pull/ChangePuller';
import { fetchRecord, isFetchable } from './pull/fetchRecord';
import { PastFixPuller } from './pull/PastFixPuller';
import { logFailure } from './logFailure';
import { AutosaveStore } from './storage/AutosaveStore';
import {
  createUserStorage,
  deleteCaches,
  type StorageOwner,
  type UserStorage,
} from './storage/userStorage';
import type { AppContext, SyncContext } from './SyncContext';
import { SyncEngine } from './SyncEngine';
import { UploadQueue } from './uploads/UploadQueue';

/** Lets the first screen render before the history is read. */
export const HISTORY_LOAD_DELAY_MS = 1_000;
/** Checklist answers given within this time share one request. */
export const ANSWER_BATCH_DELAY_MS = 5_000;

function isChecklistAnswer({ storedItems = [] }: OutboxChange): boolean {
  return storedItems.some(
    item => item.operation === 'updateInspection' && item.payload.status === 'draft',
  );
}

/** One user's data on this phone, and the parts that keep it in step with one server. */
export class Workspace {
  readonly storage: UserStorage;
  readonly autosaves: AutosaveStore;
  readonly cache: RecordCache;
  readonly uploads: UploadQueue;
  readonly pastFixes: PastFixPuller;
  readonly engine: SyncEngine;
  readonly commands = createFieldCommands(plan => this.executePlan(plan));

  private readonly context: SyncContext;
  private readonly outbox: Outbox;
  private readonly puller: ChangePuller;
  private cancelHistoryTimer: CancelTimer | undefined;
  private isAnswerBatchScheduled = false;

  constructor(
    appContext: AppContext,
    readonly owner: StorageOwner,
  ) {
    this.storage = createUserStorage(appContext.services, owner);
    const { work, cache, history } = this.storage;
    this.context = {
      ...appContext,
      workStorage: work,
      requestSync: () => void this.engine.synchronizeRecords(),
    };
    this.autosaves = new AutosaveStore(work);
    this.outbox = new Outbox(this.context);
    this.cache = new RecordCache(appContext, { current: cache, history });
    this.puller = new ChangePuller(appContext, cache, this.cache);
    this.uploads = new UploadQueue(this.context);
    this.pastFixes = new PastFixPuller(appContext, this.cache);
    this.engine = new SyncEngine(
      appContext,
      this.outbox,
      this.cache,
      this.puller,
      this.uploads,
      this.pastFixes,
    );
  }

  /** Loads what the first screen needs. Its cost does not depend on the size of the history. */
  async load(): Promise<void> {
    await Promise.all([
      this.outbox.loadItems(),
      this.uploads.load(),
      this.autosaves.load(),
      this.puller.load(),
    ]);
    await this.cache.loadCurrent();
  }

  start(token: string): void {
    this.stop();
    this.engine.start(token);
    this.cancelHistoryTimer = this.context.services.clock.setTimeout(
      () => void logFailure('cache maintenance', this.maintainCache()),
      HISTORY_LOAD_DELAY_MS,
    );
  }

  /** Stops all network activity. Saves still reach the outbox. */
  stop(): void {
    this.engine.stop();
    this.cancelHistoryTimer?.();
  }

  /** Once this resolves, the workspace changes neither storage nor Redux again. */
  async close(): Promise<void> {
    this.stop();
    await this.engine.waitUntilIdle();
    await Promise.all([this.outbox.close(), this.uploads.close(), this.cache.close()]);
  }

  /** Brings one record into the cache, from the unloaded history or else from the server. */
  async loadRecord(key: RecordKey): Promise<void> {
    const { connection, services, store } = this.context;
    await this.cache.loadRecords([key]);
    const isCached = selectConfirmedRecord(store.getState(), key.type, key.id) !== undefined;
    if (!isCached && isFetchable(key.type) && services.connectivity.isOnline()) {
      await this.cache.applyChanges(await fetchRecord(connection, key));
    }
  }

  private async maintainCache(): Promise<void> {
    await deleteCaches(this.context.services, this.owner);
    await this.cache.evictOldRecords();
    // A file's owner can be a record of the history, which has just loaded.
    this.uploads.processUploads();
  }

  private async executePlan(plan: Plan): Promise<void> {
    const occurredAt = toInstant(getCorrectedTime(this.context));
    const change = await this.outbox.updateItems(state => plan({ state, occurredAt }));
    this.scheduleSending(change);
    for (const item of change.removedItems?.filter(isCreate) ?? []) {
      const { entity } = OPERATIONS[item.operation];
      if (!selectRecord(this.context.store.getState(), entity, item.recordId)) {
        await this.uploads.discardRecord(item.recordId);
      }
    }
  }

  private scheduleSending(change: OutboxChange): void {
    if (!isChecklistAnswer(change)) {
      void this.engine.requestPass();
    } else if (!this.isAnswerBatchScheduled) {
      this.isAnswerBatchScheduled = true;
      this.context.services.clock.setTimeout(() => {
        this.isAnswerBatchScheduled = false;
        void this.engine.requestPass();
      }, ANSWER_BATCH_DELAY_MS);
    }
  }
}
