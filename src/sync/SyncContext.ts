import type { ApiConnection } from '../api/sendRequest';
import type { AppStore } from '../redux/store';
import type { RuntimeServices } from '../services/RuntimeServices';
import type { JsonStorage } from './storage/JsonStorage';

/** What exists for the life of the app, whoever is signed in. */
export interface AppContext {
  services: RuntimeServices;
  store: AppStore;
  connection: ApiConnection;
}

/** What the parts of one user's workspace share. */
export interface SyncContext extends AppContext {
  /** Unsynced work, which survives a sign-out. */
  workStorage: JsonStorage;
  /** Starts a push and a pull without waiting for them. */
  requestSync(): void;
}
