import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { BiometricResult, Biometrics, BiometryType } from '../Biometrics';
import { hasErrorCode } from './hasErrorCode';

const BIOMETRY_TYPES: Record<BIOMETRY_TYPE, BiometryType> = {
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.IRIS]: 'iris',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
};

// The entry holds no secret: being able to read it is the proof. Enrolling another finger or face
// invalidates it.
const UNLOCK_ENTRY = {
  service: 'app.uptower.unlock',
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  authenticationPrompt: { title: 'Unlock Uptower', cancel: 'Cancel' },
};

function classifyPromptError(error: unknown): BiometricResult {
  return hasErrorCode(error, ERROR_CODE.AUTH_CANCELED) ? 'cancelled' : 'failed';
}

async function authenticateUser(): Promise<BiometricResult> {
  try {
    return (await getGenericPassword(UNLOCK_ENTRY)) ? 'success' : 'failed';
  } catch (error) {
    return classifyPromptError(error);
  }
}

async function disableUnlock(): Promise<void> {
  await resetGenericPassword({ service: UNLOCK_ENTRY.service });
}

async function enableUnlock(): Promise<BiometricResult> {
  try {
    await disableUnlock();
    await setGenericPassword('unlock', 'unlock', {
      ...UNLOCK_ENTRY,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch (error) {
    return classifyPromptError(error);
  }
  // iOS prompts only for a read. Android prompted for the write, which also covers this read.
  return authenticateUser();
}

async function getBiometryType(): Promise<BiometryType | null> {
  const type = await getSupportedBiometryType();
  return type && BIOMETRY_TYPES[type];
}

export const keychainBiometrics: Biometrics = {
  getBiometryType,
  enableUnlock,
  disableUnlock,
  authenticateUser,
};
