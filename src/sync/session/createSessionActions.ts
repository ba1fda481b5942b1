import type { Persistor } from 'redux-persist';
import type { PasswordGrant, Session, TotpEnrolment } from '../../api/generated';
import { sendRequest } from '../../api/sendRequest';
import { preferencesUpdated } from '../../redux/preferences/slice';
import {
  lockChanged,
  passwordAccepted,
  reauthenticationStarted,
  signInCancelled,
} from '../../redux/session/slice';
import type { AppContext } from '../SyncContext';
import type { SessionManager } from './SessionManager';

const HEALTH_CHECK_TIMEOUT_MS = 10_000;

export type SessionActions = ReturnType<typeof createSessionActions>;

/** What the sign-in, lock and profile screens can do. Rejections suit `describeError`. */
export function createSessionActions(
  { services, store, connection }: AppContext,
  sessions: SessionManager,
  persistor: Persistor,
) {
  async function requestPasswordGrant(url: string, body: object): Promise<void> {
    const request = { method: 'POST', url, body, token: null, requiredField: 'token' };
    const response = await sendRequest<PasswordGrant>(connection, request);
    store.dispatch(passwordAccepted(response.body));
  }

  async function sendWithPasswordGrant<TBody>(url: string, requiredField: string, body?: object) {
    const token = store.getState().session.passwordGrant?.token ?? null;
    const request = { method: 'POST', url, body, token, requiredField };
    return (await sendRequest<TBody>(connection, request)).body;
  }

  async function signOut(): Promise<void> {
    const { token } = store.getState().session;
    if (token) {
      // Offline, the server's session ends at its expiry, and the token is deleted either way.
      sendRequest(connection, { method: 'POST', url: '/auth/logout', token }).catch(() => {});
    }
    await sessions.signOut();
  }

  return {
    signOut,

    /** Stores `serverUrl` once an Uptower server has answered at it. */
    setServerUrl: async (serverUrl: string): Promise<void> => {
      await sendRequest(
        { ...connection, getServerUrl: () => serverUrl },
        {
          url: '/healthz',
          token: null,
          requiredField: 'service',
          timeoutMs: HEALTH_CHECK_TIMEOUT_MS,
        },
      );
      if (serverUrl !== connection.getServerUrl()) {
        await signOut();
        await sessions.changeServer(serverUrl);
      }
    },

    signIn: (email: string, password: string): Promise<void> => {
      return requestPasswordGrant('/auth/login', { email, password });
    },

    redeemAccessCode: (code: string, newPassword: string): Promise<void> => {
      return requestPasswordGrant('/auth/access-code', { code, new_password: newPassword });
    },

    enrolTotp: (): Promise<TotpEnrolment> => {
      return sendWithPasswordGrant('/auth/2fa/enrol', 'secret');
    },

    verifyTotp: async (code: string): Promise<void> => {
      const session = await sendWithPasswordGrant<Session>('/auth/2fa/verify', 'token', { code });
      await sessions.startSession(session);
    },

    /** Goes back one step: from the second factor to the password, or from there to the session. */
    cancelSignIn: (): void => {
      store.dispatch(signInCancelled());
    },

    /** Shows the sign-in screens. The current session lasts until a new one replaces it. */
    beginReauthentication: (): void => {
      store.dispatch(reauthenticationStarted());
    },

    /** Resolves to whether the app is now unlocked. */
    unlock: async (): Promise<boolean> => {
      const isUnlocked =
        sessions.checkValidity() &&
        (await services.biometrics.authenticateUser()) === 'success' &&
        // The prompt can stay open past the expiry.
        sessions.checkValidity();
      if (isUnlocked) {
        store.dispatch(lockChanged(false));
      }
      return isUnlocked;
    },

    /** Resolves to false when the user did not pass the prompt that enables it. */
    setBiometricUnlock: async (isEnabled: boolean): Promise<boolean> => {
      if (!isEnabled) {
        await services.biometrics.disableUnlock();
      } else if ((await services.biometrics.enableUnlock()) !== 'success') {
        return false;
      }
      store.dispatch(preferencesUpdated({ biometricUnlockEnabled: isEnabled }));
      await persistor.flush();
      return true;
    },
  };
}
