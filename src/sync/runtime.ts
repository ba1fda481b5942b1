import { persistStore, type Persistor } from 'redux-persist';
import { api } from '../api/generated';
import type { ApiConnection } from '../api/sendRequest';
import { lockChanged } from '../redux/session/slice';
import { createStore, type AppStore } from '../redux/store';
import type { RuntimeServices } from '../services/RuntimeServices';
import { logFailure } from './logFailure';
import { createSessionActions, type SessionActions } from './session/createSessionActions';
import { SessionManager } from './session/SessionManager';
import { isLockDue } from './session/sessionRules';
import type { AppContext } from './SyncContext';

/** The app without its screens. Background tasks run it alone. */
export interface Runtime extends AppContext {
  sessions: SessionManager;
  sessionActions: SessionActions;
  /** Writes the preferences. */
  persistor: Persistor;
  /** Resolves once the preferences and any stored session are loaded. */
  ready: Promise<void>;
}

function watchAppLifecycle({ services, store }: AppContext, sessions: SessionManager): void {
  let backgroundedAtMs = services.clock.now();
  services.appLifecycle.subscribe(isForeground => {
    const isLockable =
      sessions.checkValidity() && store.getState().preferences.biometricUnlockEnabled;
    if (!isForeground) {
      backgroundedAtMs = services.clock.now();
    } else if (isLockable && isLockDue(services.clock.now() - backgroundedAtMs)) {
      store.dispatch(lockChanged(true));
    }
  });
}

/** System notifications are on exactly while a session exists and the preference allows them. */
function watchPushRegistration({ services, store }: AppContext): void {
  let isRegistered: boolean | undefined;
  store.subscribe(() => {
    const { session, preferences } = store.getState();
    const isRequired = session.token !== undefined && preferences.notificationsEnabled;
    if (session.isRestored && isRequired !== isRegistered) {
      isRegistered = isRequired;
      void logFailure(
        'push registration',
        isRequired ? services.pushChannel.register() : services.pushChannel.unregister(),
      );
    }
  });
}

function createRuntime(services: RuntimeServices): Runtime {
  const connection: ApiConnection = {
    fetch: (input, init) => services.fetch(input, init),
    clock: services.clock,
    getServerUrl: () => store.getState().session.serverUrl,
    getToken: () => store.getState().session.token,
    handleUnauthorized(token) {
      if (token === connection.getToken() && sessions.checkValidity()) {
        sessions.endSession('revoked');
      }
    },
  };
  const store: AppStore = createStore(services, connection);
  const context: AppContext = { services, store, connection };
  const sessions = new SessionManager(context);

  const persistor = persistStore(store);
  const ready = new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  ).then(() => sessions.restoreSession());

  watchAppLifecycle(context, sessions);
  watchPushRegistration(context);
  services.connectivity.subscribe(isOnline =>
    store.dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline()),
  );
  services.appLifecycle.setBackgroundRefreshHandler(async () => {
    await ready;
    if (sessions.checkValidity()) {
      const { engine, uploads } = sessions.getWorkspace();
      await engine.reconnect();
      await uploads.waitUntilIdle();
    }
  });

  const sessionActions = createSessionActions(context, sessions, persistor);
  return { ...context, sessions, sessionActions, persistor, ready };
}

const runtimes = new WeakMap<RuntimeServices, Runtime>();

/** Starts the runtime on first use. The screens and background tasks must share one outbox. */
export function getRuntime(services: RuntimeServices): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
