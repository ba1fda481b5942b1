import type { Tombstone } from '../../api/generated';
import { selectConfirmedRecord } from '../../redux/records/selectors';
import { historyLoaded, recordsRemoved, recordsStored } from '../../redux/records/slice';
import type { CacheEntry, CacheTier, RecordKey } from '../../redux/records/types';
import { selectCurrentUser } from '../../redux/session/selectors';
import { getCorrectedTime } from '../correctedClock';
import { SerialQueue } from '../SerialQueue';
import type { JsonStorage } from '../storage/JsonStorage';
import type { AppContext } from '../SyncContext';
import { getRecordKey, listEntries } from './cacheEntries';
import { getCacheTier, listExpiredEntries, listOutboxRecordKeys } from './retention';

const KEY_PREFIX = 'record/';
/** Parsing one batch must not block a tap noticeably. */
const HISTORY_BATCH_SIZE = 1_000;

function getStorageKey({ type, id }: RecordKey): string {
  return `${KEY_PREFIX}${type}/${id}`;
}

/** The server's records on this phone. Each change reaches storage before it reaches Redux. */
export class RecordCache {
  private readonly operations = new SerialQueue();
  /** Keeps a response that was already on its way from restoring a deleted record. */
  private readonly deletionChangeNumbers = new Map<string, number>();
  private historyLoad: Promise<void> | undefined;

  constructor(
    private readonly context: AppContext,
    private readonly storages: Record<CacheTier, JsonStorage>,
  ) {}

  /** Loads the current tier and the records of unsynced work. The outbox must be loaded. */
  loadCurrent(): Promise<void> {
    return this.operations.run(async () => {
      const entries = await this.storages.current.readAll<CacheEntry>(KEY_PREFIX);
      await this.publishEntries('current', [...entries.values()]);
      await this.readFromHistory(listOutboxRecordKeys(this.getState().outbox).map(getStorageKey));
    });
  }

  loadHistory(): Promise<void> {
    this.historyLoad ??= this.readAllHistory().catch(error => {
      this.historyLoad = undefined;
      throw error;
    });
    return this.historyLoad;
  }

  /** Loads these records without waiting for the rest of the history. */
  loadRecords(keys: RecordKey[]): Promise<void> {
    return this.operations.run(() => this.readFromHistory(keys.map(getStorageKey)));
  }

  /** Applies each entry and tombstone whose change number is higher than the cached one. */
  applyChanges(entries: CacheEntry[], tombstones: Tombstone[] = []): Promise<void> {
    return this.operations.run(async () => {
      const deletions = tombstones.map(tombstone => ({
        ...tombstone,
        type: tombstone.record_type,
      }));
      await this.readFromHistory([...entries.map(getRecordKey), ...deletions].map(getStorageKey));

      const newDeletions = deletions.filter(key => key.change_number > this.getChangeNumber(key));
      await this.deleteRecords(newDeletions);
      newDeletions.forEach(key => this.deletionChangeNumbers.set(key.id, key.change_number));

      const siteIds = selectCurrentUser(this.getState()).site_ids;
      await this.writeEntries(
        entries.filter(entry => siteIds.includes(entry.record.site_id) && this.isNewer(entry)),
      );
    });
  }

  async deleteSiteRecords(siteId: string): Promise<void> {
    await this.loadHistory();
    await this.operations.run(() => {
      this.deletionChangeNumbers.clear();
      const siteEntries = this.listAllEntries().filter(entry => entry.record.site_id === siteId);
      return this.deleteRecords(siteEntries.map(getRecordKey));
    });
  }

  /** Evicts expired records, and moves those that launch no longer needs to the history. */
  async evictOldRecords(): Promise<void> {
    await this.loadHistory();
    await this.operations.run(async () => {
      const nowMs = getCorrectedTime(this.context);
      const { outbox } = this.getState();
      const expiredEntries = listExpiredEntries(this.listAllEntries(), outbox, nowMs);
      await this.deleteRecords(expiredEntries.map(getRecordKey));
      const currentEntries = listEntries(this.getState().records.current);
      await this.writeEntries(
        currentEntries.filter(entry => getCacheTier(entry, nowMs) === 'history'),
      );
    });
  }

  close(): Promise<void> {
    return this.operations.close();
  }

  private getState() {
    return this.context.store.getState();
  }

  private listAllEntries(): CacheEntry[] {
    const { current, history } = this.getState().records;
    return [current, history].flatMap(listEntries);
  }

  private getChangeNumber({ type, id }: RecordKey): number {
    const record = selectConfirmedRecord(this.getState(), type, id);
    return record?.change_number ?? this.deletionChangeNumbers.get(id) ?? -1;
  }

  private isNewer(entry: CacheEntry): boolean {
    return entry.record.change_number > this.getChangeNumber(getRecordKey(entry));
  }

  private async readAllHistory(): Promise<void> {
    const storageKeys = await this.storages.history.listKeys(KEY_PREFIX);
    for (let index = 0; index < storageKeys.length; index += HISTORY_BATCH_SIZE) {
      const batch = storageKeys.slice(index, index + HISTORY_BATCH_SIZE);
      await this.operations.run(() => this.readFromHistory(batch));
    }
    await this.operations.run(async () => this.context.store.dispatch(historyLoaded()));
  }

  private async readFromHistory(storageKeys: string[]): Promise<void> {
    if (!this.getState().records.isHistoryLoaded) {
      const entries = await this.storages.history.readMany<CacheEntry>(storageKeys);
      const newEntries = [...entries.values()].filter(entry => this.isNewer(entry));
      await this.publishEntries('history', newEntries);
    }
  }

  private async writeEntries(entries: CacheEntry[]): Promise<void> {
    const nowMs = getCorrectedTime(this.context);
    for (const tier of ['current', 'history'] as const) {
      const tierEntries = entries.filter(entry => getCacheTier(entry, nowMs) === tier);
      await this.storages[tier].commit(
        Object.fromEntries(tierEntries.map(entry => [getStorageKey(getRecordKey(entry)), entry])),
      );
      await this.publishEntries(tier, tierEntries);
    }
  }

  /** Puts entries that `tier` has stored into Redux, and deletes their copies in the other tier. */
  private async publishEntries(tier: CacheTier, entries: CacheEntry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    const otherTier = tier === 'current' ? 'history' : 'current';
    const otherTables = this.getState().records[otherTier];
    const movedKeys = entries.map(getRecordKey).filter(({ type, id }) => id in otherTables[type]);
    await this.storages[otherTier].commit({}, movedKeys.map(getStorageKey));
    this.context.store.dispatch(recordsStored({ tier, entries }));
  }

  private async deleteRecords(keys: RecordKey[]): Promise<void> {
    if (keys.length > 0) {
      await this.storages.history.commit({}, keys.map(getStorageKey));
      await this.storages.current.commit({}, keys.map(getStorageKey));
      this.context.store.dispatch(recordsRemoved(keys));
    }
  }
}
