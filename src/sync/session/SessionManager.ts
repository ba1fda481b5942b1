import { api, type Session } from '../../api/generated';
import { MINUTE_MS } from '../../domain/siteTime';
import { userDataCleared } from '../../redux/actions';
import {
  serverUrlChanged,
  sessionEnded,
  sessionRestored,
  sessionStarted,
  type SessionEndReason,
} from '../../redux/session/slice';
import type { CancelTimer } from '../../services/Clock';
import { logFailure } from '../logFailure';
import { SerialQueue } from '../SerialQueue';
import { deleteCaches } from '../storage/userStorage';
import type { AppContext } from '../SyncContext';
import { Workspace } from '../Workspace';
import { findEndReason, getRemainingMs } from './sessionRules';
import {
  deleteStoredSession,
  readServerUrl,
  readStoredSession,
  storeSession,
  writeServerUrl,
  writeStoredSession,
  type StoredSession,
} from './sessionStorage';

const VALIDITY_CHECK_INTERVAL_MS = MINUTE_MS;

/** Starts and ends sessions, and opens the workspace of whoever is signed in. */
export class SessionManager {
  /** Storage writes for one session must finish before those of the next begin. */
  private readonly transitions = new SerialQueue();
  private activeSession: StoredSession | undefined;
  private workspace: Workspace | undefined;
  private isWorkspaceOpen = false;
  private cancelValidityTimer: CancelTimer | undefined;

  constructor(private readonly context: AppContext) {}

  /** Returns the latest workspace even after a sign-out, for screens that are unmounting. */
  getWorkspace(): Workspace {
    if (!this.workspace) {
      throw new Error('getWorkspace was called before any sign-in');
    }
    return this.workspace;
  }

  /** Reopens the stored session without the network. */
  async restoreSession(): Promise<void> {
    const { store } = this.context;
    try {
      await this.transitions.run(() => this.activateStoredSession());
    } catch {
      store.dispatch(sessionEnded({ endReason: 'storage_failed' }));
    }
    store.dispatch(sessionRestored());
  }

  /** Call only while nobody is signed in. */
  async changeServer(serverUrl: string): Promise<void> {
    await writeServerUrl(this.context.services, serverUrl);
    this.publishServerUrl(serverUrl);
  }

  /** Starts the session that a full sign-in returned, in place of any other. */
  startSession(session: Session): Promise<void> {
    const { services, store } = this.context;
    return this.transitions.run(async () => {
      this.deactivateSession();
      try {
        const { serverUrl } = store.getState().session;
        const storedSession = await storeSession(services, serverUrl, session);
        await this.openWorkspace(session.user.id);
        this.activateSession(storedSession, session.token, false);
      } catch (error) {
        store.dispatch(sessionEnded({ endReason: 'storage_failed' }));
        throw error;
      }
    });
  }

  /** Ends the session but keeps the cache and all work for the same user's next sign-in. */
  endSession(endReason: SessionEndReason): void {
    const { services, store } = this.context;
    const session = this.activeSession;
    if (session) {
      this.deactivateSession();
      store.dispatch(sessionEnded({ endReason }));
      this.writeInBackground(async () => {
        await services.credentialStore.deleteSecret();
        await writeStoredSession(services, { ...session, endReason });
      });
    }
  }

  /** Ends the session and deletes the cache. Unsynced work stays for the same user. */
  signOut(): Promise<void> {
    const { services, store } = this.context;
    return this.transitions.run(async () => {
      await deleteStoredSession(services);
      this.deactivateSession();
      store.dispatch(sessionEnded({}));
      await this.closeWorkspace();
      await deleteCaches(services);
    });
  }

  /** Ends a session that has expired or whose clock was set back. Returns whether one remains. */
  checkValidity(): boolean {
    const { services, store } = this.context;
    const session = this.activeSession;
    if (!session) {
      return false;
    }
    const deviceTimeMs = services.clock.now();
    session.clockOffsetMs = store.getState().session.clockOffsetMs;
    session.latestDeviceTimeMs = Math.max(session.latestDeviceTimeMs, deviceTimeMs);
    const endReason = findEndReason(session, deviceTimeMs);
    if (endReason) {
      this.endSession(endReason);
      return false;
    }

    this.writeInBackground(async () => {
      if (session === this.activeSession) {
        await writeStoredSession(services, session);
      }
    });
    this.cancelValidityTimer?.();
    this.cancelValidityTimer = services.clock.setTimeout(
      () => this.checkValidity(),
      Math.min(VALIDITY_CHECK_INTERVAL_MS, getRemainingMs(session, deviceTimeMs)),
    );
    return true;
  }

  private publishServerUrl(serverUrl: string): void {
    this.context.services.connectivity.monitorServer(serverUrl);
    this.context.store.dispatch(serverUrlChanged(serverUrl));
  }

  private writeInBackground(write: () => Promise<void>): void {
    void logFailure('storing the session', this.transitions.run(write));
  }

  private async activateStoredSession(): Promise<void> {
    const { services, store } = this.context;
    const [serverUrl, session] = await Promise.all([
      readServerUrl(services),
      readStoredSession(services),
    ]);
    if (serverUrl) {
      this.publishServerUrl(serverUrl);
    }
    if (!session) {
      return;
    }
    const token = await services.credentialStore.readSecret();
    const endReason = findEndReason(session, services.clock.now());
    if (endReason || !token) {
      store.dispatch(sessionEnded({ endReason: endReason ?? 'expired', user: session.user }));
      await services.credentialStore.deleteSecret();
      return;
    }
    await this.openWorkspace(session.user.id);
    const { referenceData, preferences } = store.getState();
    const user = referenceData.user ?? session.user;
    this.activateSession({ ...session, user }, token, preferences.biometricUnlockEnabled);
  }

  private activateSession(session: StoredSession, token: string, isLocked: boolean): void {
    const { user, expiresAt, clockOffsetMs } = session;
    this.activeSession = session;
    this.context.store.dispatch(
      sessionStarted({ user, expiresAt, clockOffsetMs, token, isLocked }),
    );
    if (this.checkValidity()) {
      this.getWorkspace().start(token);
    }
  }

  private deactivateSession(): void {
    this.activeSession = undefined;
    this.cancelValidityTimer?.();
    this.workspace?.stop();
  }

  private async openWorkspace(userId: string): Promise<void> {
    const { serverUrl } = this.context.store.getState().session;
    const owner = this.workspace?.owner;
    if (this.isWorkspaceOpen && owner?.userId === userId && owner.serverUrl === serverUrl) {
      return;
    }
    await this.closeWorkspace();
    this.workspace = new Workspace(this.context, { serverUrl, userId });
    await this.workspace.load();
    this.isWorkspaceOpen = true;
  }

  private async closeWorkspace(): Promise<void> {
    if (this.workspace) {
      this.isWorkspaceOpen = false;
      await this.workspace.close();
      this.context.store.dispatch(userDataCleared());
      this.context.store.dispatch(api.util.resetApiState());
    }
  }
}
