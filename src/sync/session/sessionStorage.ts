import type { Instant, Session, User } from '../../api/generated';
import { toMilliseconds } from '../../domain/siteTime';
import type { SessionEndReason } from '../../redux/session/slice';
import type { RuntimeServices } from '../../services/RuntimeServices';
import { JsonStorage } from '../storage/JsonStorage';

const NAMESPACE = 'device/1/';
const SERVER_URL_KEY = 'server-url';
const SESSION_KEY = 'session';

/** Everything about a session except its token, which is in the keychain. */
export interface StoredSession {
  user: User;
  expiresAt: Instant;
  clockOffsetMs: number;
  /** The latest time that the phone's clock has shown, which reveals a clock set back. */
  latestDeviceTimeMs: number;
  endReason?: SessionEndReason;
}

function getStorage(services: RuntimeServices): JsonStorage {
  return new JsonStorage(services.keyValueStore, NAMESPACE);
}

export function readServerUrl(services: RuntimeServices): Promise<string | undefined> {
  return getStorage(services).read(SERVER_URL_KEY);
}

/** Also removes the stored session, so that its token can never reach another server. */
export function writeServerUrl(services: RuntimeServices, serverUrl: string): Promise<void> {
  return getStorage(services).commit({ [SERVER_URL_KEY]: serverUrl }, [SESSION_KEY]);
}

export function readStoredSession(services: RuntimeServices): Promise<StoredSession | undefined> {
  return getStorage(services).read(SESSION_KEY);
}

export function writeStoredSession(
  services: RuntimeServices,
  session: StoredSession,
): Promise<void> {
  return getStorage(services).write(SESSION_KEY, session);
}

export async function deleteStoredSession(services: RuntimeServices): Promise<void> {
  await getStorage(services).remove(SESSION_KEY);
  await services.credentialStore.deleteSecret();
}

/** The order of the writes never leaves one user's details beside another user's token. */
export async function storeSession(
  services: RuntimeServices,
  serverUrl: string,
  session: Session,
): Promise<StoredSession> {
  const deviceTimeMs = services.clock.now();
  const storedSession: StoredSession = {
    user: session.user,
    expiresAt: session.expires_at,
    clockOffsetMs: toMilliseconds(session.server_time) - deviceTimeMs,
    latestDeviceTimeMs: deviceTimeMs,
  };
  await writeServerUrl(services, serverUrl);
  await services.credentialStore.writeSecret(session.token);
  await writeStoredSession(services, storedSession);
  return storedSession;
}
