import { getProblem } from '../../api/apiError';
import {
  addTagTypes,
  api,
  type ChangePage,
  type Instant,
  type ReferenceData,
  type UserNotification,
} from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { toInstant } from '../../domain/siteTime';
import { selectConfirmedRecord } from '../../redux/records/selectors';
import type { CacheEntry } from '../../redux/records/types';
import { referenceDataLoaded } from '../../redux/referenceData/slice';
import { selectCurrentUser } from '../../redux/session/selectors';
import { syncSucceeded } from '../../redux/syncStatus/slice';
import { createEntries, listEntries } from '../cache/cacheEntries';
import type { RecordCache } from '../cache/RecordCache';
import { isOpen, listLinks } from '../cache/retention';
import { getCorrectedTime, measureClockOffset } from '../correctedClock';
import { logFailure } from '../logFailure';
import type { JsonStorage } from '../storage/JsonStorage';
import type { AppContext } from '../SyncContext';
import { fetchRecord } from './fetchRecord';

const REFERENCE_DATA_KEY = 'reference-data';
const SYNC_TIME_KEY = 'synced-at';

interface StoredReferenceData {
  etag?: string;
  data: ReferenceData;
}

interface SiteProgress {
  cursor: string;
  /** False until the site's first download has reached its last page. */
  isLoaded: boolean;
}

function getProgressKey(siteId: string): string {
  return `cursor/${siteId}`;
}

function listPageEntries(page: ChangePage): CacheEntry[] {
  return [
    ...createEntries('turbine', page.turbines),
    ...createEntries('task', page.tasks),
    ...createEntries('report', page.reports),
    ...createEntries('inspection', page.inspections),
    ...createEntries('day_log', page.day_logs),
    ...createEntries('notice', page.notices),
    ...createEntries('notification', page.notifications),
  ];
}

/** Downloads reference data and each site's changes. The engine runs one pull at a time. */
export class ChangePuller {
  private etag: string | undefined;
  private readonly unreadableLinkIds = new Set<string>();

  constructor(
    private readonly context: AppContext,
    private readonly storage: JsonStorage,
    private readonly cache: RecordCache,
  ) {}

  async load(): Promise<void> {
    const [referenceData, syncedAt] = await Promise.all([
      this.storage.read<StoredReferenceData>(REFERENCE_DATA_KEY),
      this.storage.read<Instant>(SYNC_TIME_KEY),
    ]);
    if (referenceData) {
      this.publishReferenceData(referenceData);
    }
    if (syncedAt) {
      this.context.store.dispatch(syncSucceeded(syncedAt));
    }
  }

  /** Pulls the reference data and then every site that it lists. */
  async pullAll(signal: AbortSignal): Promise<void> {
    await this.pullReferenceData(signal);
    await this.pullSites(selectCurrentUser(this.getState()).site_ids, signal);
    const syncedAt = toInstant(getCorrectedTime(this.context));
    await this.storage.write(SYNC_TIME_KEY, syncedAt);
    this.context.store.dispatch(syncSucceeded(syncedAt));
  }

  async pullSites(siteIds: string[], signal: AbortSignal): Promise<void> {
    const accessibleSiteIds = selectCurrentUser(this.getState()).site_ids;
    for (const siteId of siteIds.filter(id => accessibleSiteIds.includes(id))) {
      try {
        await this.pullPages(siteId, signal);
      } catch (error) {
        if (getProblem(error)?.status !== 410) {
          throw error;
        }
        await this.storage.remove(getProgressKey(siteId));
        this.invalidateQueries();
        await this.pullPages(siteId, signal);
      }
    }
    // The pull itself has succeeded, and the next one looks for missing links again.
    await this.fetchMissingLinks(signal).catch(() => undefined);
  }

  private getState() {
    return this.context.store.getState();
  }

  /** A tab that stays mounted would otherwise keep showing what the server no longer returns. */
  private invalidateQueries(): void {
    this.context.store.dispatch(api.util.invalidateTags([...addTagTypes]));
  }

  private publishReferenceData({ etag, data }: StoredReferenceData): void {
    this.etag = etag;
    this.context.store.dispatch(referenceDataLoaded(data));
  }

  private async pullReferenceData(signal: AbortSignal): Promise<void> {
    const { status, headers, body } = await sendRequest<ReferenceData>(this.context.connection, {
      url: '/reference-data',
      headers: { 'If-None-Match': this.etag },
      requiredField: 'user',
      signal,
    });
    if (status === 304) {
      return;
    }
    // The deletions come first, so that an interruption repeats them.
    const previousUser = this.getState().referenceData.user;
    for (const siteId of previousUser?.site_ids ?? []) {
      if (!body.user.site_ids.includes(siteId)) {
        await this.storage.remove(getProgressKey(siteId));
        await this.cache.deleteSiteRecords(siteId);
        await this.context.services.fileStorage.clearCache();
        this.invalidateQueries();
      }
    }
    const referenceData = { etag: headers.get('ETag') ?? undefined, data: body };
    await this.storage.write(REFERENCE_DATA_KEY, referenceData);
    this.publishReferenceData(referenceData);
  }

  private async pullPages(siteId: string, signal: AbortSignal): Promise<void> {
    let progress = await this.storage.read<SiteProgress>(getProgressKey(siteId));
    let page: ChangePage;
    do {
      page = await this.fetchPage(siteId, progress?.cursor, signal);
      if (!progress) {
        // A first page has no tombstones for what is cached, and a restore lowers change numbers.
        await this.cache.deleteSiteRecords(siteId);
      }
      const notifications = progress?.isLoaded ? page.notifications.filter(this.isUnseen) : [];
      await this.cache.applyChanges(listPageEntries(page), page.tombstones);
      await Promise.all(notifications.map(this.deliverNotification));

      const isLoaded = progress?.isLoaded || !page.has_more;
      if (page.cursor !== progress?.cursor || isLoaded !== progress.isLoaded) {
        progress = { cursor: page.cursor, isLoaded };
        await this.storage.write(getProgressKey(siteId), progress);
      }
    } while (page.has_more);
  }

  private async fetchPage(siteId: string, cursor: string | undefined, signal: AbortSignal) {
    const requestedAtMs = this.context.services.clock.now();
    const { body } = await sendRequest<ChangePage>(this.context.connection, {
      url: '/sync/changes',
      params: { site_id: siteId, cursor },
      requiredField: 'cursor',
      signal,
    });
    measureClockOffset(this.context, body.server_time, requestedAtMs);
    return body;
  }

  private readonly isUnseen = ({ id, read_at }: UserNotification): boolean =>
    !read_at && !selectConfirmedRecord(this.getState(), 'notification', id);

  private readonly deliverNotification = (notification: UserNotification): Promise<void> =>
    logFailure(
      `delivering notification ${notification.id}`,
      this.context.services.pushChannel.deliverMessage(notification),
    );

  /** A new draft or follow-up can link to an evicted record, which itself has not changed. */
  private async fetchMissingLinks(signal: AbortSignal): Promise<void> {
    const links = listEntries(this.getState().records.current)
      .filter(isOpen)
      .flatMap(entry => listLinks(entry.record))
      .filter(link => !this.unreadableLinkIds.has(link.id));
    await this.cache.loadRecords(links);
    for (const link of links) {
      if (!selectConfirmedRecord(this.getState(), link.type, link.id)) {
        const entries = await fetchRecord(this.context.connection, link, signal);
        await this.cache.applyChanges(entries);
        if (entries.length === 0) {
          this.unreadableLinkIds.add(link.id);
        }
      }
    }
  }
}
