import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStore } from '../CredentialStore';

const SERVICE = 'app.uptower.session';

// The entry needs no biometric prompt, because background sync must be able to read it.
export const keychainCredentialStore: CredentialStore = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await setGenericPassword('session', secret, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store the entry of service ${SERVICE}`);
    }
  },

  async deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
