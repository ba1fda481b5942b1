import { toApiError } from '../api/apiError';
import type { Signal } from '../api/generated';
import { syncPassAborted, syncPassFailed, syncStarted } from '../redux/syncStatus/slice';
import type { CancelTimer } from '../services/Clock';
import type { Unsubscribe } from '../services/EventEmitter';
import { SignalConnection } from '../services/SignalConnection';
import type { RecordCache } from './cache/RecordCache';
import type { Outbox } from './outbox/Outbox';
import { OutboxSender } from './outbox/OutboxSender';
import type { ChangePuller } from './pull/ChangePuller';
import type { PastFixPuller } from './pull/PastFixPuller';
import { SerialQueue } from './SerialQueue';
import type { AppContext } from './SyncContext';
import type { UploadQueue } from './uploads/UploadQueue';

export const POLL_INTERVAL_MS = 60_000;

/**
 * Decides when to synchronise. Each pass pushes the outbox and then pulls, and passes never
 * overlap, so a page of changes cannot race the response to a write.
 */
export class SyncEngine {
  private readonly passes = new SerialQueue();
  private readonly sender: OutboxSender;
  private readonly signals: SignalConnection;
  private readonly changedSiteIds = new Set<string>();
  private isFullPullRequested = false;
  private isRequeueRequested = false;
  private nextPass: Promise<void> | undefined;
  private passController: AbortController | undefined;
  private cancelPollTimer: CancelTimer | undefined;
  /** Empty while the engine is stopped. */
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: AppContext,
    outbox: Outbox,
    cache: RecordCache,
    private readonly puller: ChangePuller,
    private readonly uploads: UploadQueue,
    private readonly pastFixes: PastFixPuller,
  ) {
    this.signals = new SignalConnection(context.services);
    this.sender = new OutboxSender(context, outbox, cache, uploads, {
      onRetryDue: () => void this.requestPass(),
      onItemFailed: () => (this.isFullPullRequested = true),
    });
  }

  start(token: string): void {
    const { services, connection } = this.context;
    this.stop();
    this.subscriptions = [
      services.connectivity.subscribe(isOnline =>
        isOnline ? void this.reconnect() : this.passController?.abort(),
      ),
      services.appLifecycle.subscribe(isForeground => isForeground && void this.reconnect()),
      this.signals.onSignal(signal => this.handleSignal(signal)),
      this.signals.onUnauthorized(() => connection.handleUnauthorized(token)),
    ];
    const url = `${connection.getServerUrl().replace(/^http/, 'ws')}/sync/signals`;
    this.signals.connect({ url, token });
    this.uploads.start();
    this.schedulePoll();
    void this.reconnect();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.signals.disconnect();
    this.uploads.stop();
    this.cancelPollTimer?.();
    this.sender.cancelBackoff();
    this.passController?.abort();
  }

  /** Pushes the outbox and runs any requested pull. The result never rejects. */
  requestPass(): Promise<void> {
    this.nextPass ??= this.passes.run(() => {
      this.nextPass = undefined;
      return this.runPass();
    });
    return this.nextPass;
  }

  /** Pushes the outbox, then pulls the reference data and every site. */
  synchronizeRecords(): Promise<void> {
    this.isFullPullRequested = true;
    return this.requestPass();
  }

  /** Skips any backoff, requeues what failed on the network, then calls `synchronizeRecords`. */
  reconnect(): Promise<void> {
    this.isRequeueRequested = true;
    return this.synchronizeRecords();
  }

  waitUntilIdle(): Promise<void> {
    return this.passes.waitUntilIdle();
  }

  private schedulePoll(): void {
    this.cancelPollTimer = this.context.services.clock.setTimeout(() => {
      this.schedulePoll();
      void this.synchronizeRecords();
    }, POLL_INTERVAL_MS);
  }

  private handleSignal({ type, site_id }: Signal): void {
    if (type === 'site_changed' && site_id) {
      this.changedSiteIds.add(site_id);
      void this.requestPass();
    } else if (type !== 'notification') {
      void this.synchronizeRecords();
    }
  }

  private async runPass(): Promise<void> {
    if (this.subscriptions.length === 0 || !this.context.services.connectivity.isOnline()) {
      return;
    }
    this.passController = new AbortController();
    const { signal } = this.passController;
    try {
      await this.pushOutbox(signal);
      this.uploads.processUploads();
      await this.pullChanges(signal);
      await this.pastFixes.pullForTasks(signal);
    } catch (error) {
      this.context.store.dispatch(
        signal.aborted ? syncPassAborted() : syncPassFailed(toApiError(error)),
      );
    }
    this.uploads.processUploads();
  }

  private async pushOutbox(signal: AbortSignal): Promise<void> {
    if (this.isRequeueRequested) {
      this.isRequeueRequested = false;
      this.sender.cancelBackoff();
      await this.sender.requeueNetworkFailures();
      await this.uploads.requeueNetworkFailures();
    }
    await this.sender.sendPendingItems(signal);
    // A removal that fails stays queued for the next pass.
    await this.uploads.sendRemovals(signal).catch(() => undefined);
  }

  private async pullChanges(signal: AbortSignal): Promise<void> {
    const { store } = this.context;
    const { lastError, isInitialLoad } = store.getState().syncStatus;
    const siteIds = [...this.changedSiteIds];
    this.changedSiteIds.clear();
    const isBehind = isInitialLoad || lastError !== undefined;

    if (this.isFullPullRequested || (isBehind && siteIds.length > 0)) {
      this.isFullPullRequested = false;
      store.dispatch(syncStarted());
      await this.puller.pullAll(signal);
      if (lastError) {
        // The phone can report a connection throughout an outage, so this is a reconnect too.
        this.isRequeueRequested = true;
        void this.requestPass();
      }
    } else if (siteIds.length > 0) {
      await this.puller.pullSites(siteIds, signal);
    }
  }
}
