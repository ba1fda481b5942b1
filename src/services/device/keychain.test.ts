import * as Keychain from 'react-native-keychain';
import { HOUR_MS, MINUTE_MS } from '../../domain/siteTime';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { startTestApp } from '../../testing/startTestApp';
import { keychainBiometrics } from './keychainBiometrics';
import { keychainCredentialStore } from './keychainCredentialStore';

jest.mock('react-native-keychain', () => {
  // The real module, which supplies the enums, requires its native module when it loads.
  jest.requireActual<typeof import('react-native')>(
    'react-native',
  ).NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual<object>('react-native-keychain'),
    getGenericPassword: jest.fn(),
    getSupportedBiometryType: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

const keychain = jest.mocked(Keychain);

beforeEach(() => {
  jest.clearAllMocks();
  const entries = new Map<string | undefined, Keychain.UserCredentials>();
  keychain.getGenericPassword.mockImplementation(
    async options => entries.get(options?.service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async options =>
    entries.delete(options?.service),
  );
  keychain.setGenericPassword.mockImplementation(
    async (username, password, { service = '' } = {}) => {
      entries.set(service, { username, password, service, storage: 'keychain' });
      return { service, storage: 'keychain' };
    },
  );
});

describe('keychainCredentialStore', () => {
  it('reads the secret that it wrote', async () => {
    await keychainCredentialStore.writeSecret('token');

    expect(await keychainCredentialStore.readSecret()).toBe('token');
  });

  it('keeps the secret on this device and readable without a prompt', async () => {
    await keychainCredentialStore.writeSecret('token');

    expect(keychain.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  });

  it('reads null after a deletion', async () => {
    await keychainCredentialStore.writeSecret('token');

    await keychainCredentialStore.deleteSecret();

    expect(await keychainCredentialStore.readSecret()).toBeNull();
  });

  it('rejects when the keychain does not store the secret', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(keychainCredentialStore.writeSecret('token')).rejects.toThrow('did not store');
  });
});

describe('keychainBiometrics', () => {
  it.each([
    [Keychain.BIOMETRY_TYPE.FACE_ID, 'face'],
    [Keychain.BIOMETRY_TYPE.TOUCH_ID, 'fingerprint'],
    [null, null],
  ])('reports sensor %s as %s', async (sensorType, expectedType) => {
    keychain.getSupportedBiometryType.mockResolvedValueOnce(sensorType);

    expect(await keychainBiometrics.getBiometryType()).toBe(expectedType);
  });

  it('protects its entry with the currently enrolled biometrics', async () => {
    expect(await keychainBiometrics.enableUnlock()).toBe('success');

    expect(keychain.setGenericPassword.mock.lastCall?.[2]?.accessControl).toBe(
      Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    );
  });

  it('fails to authenticate once unlock is disabled', async () => {
    await keychainBiometrics.enableUnlock();

    await keychainBiometrics.disableUnlock();

    expect(await keychainBiometrics.authenticateUser()).toBe('failed');
  });

  it.each([
    [Keychain.ERROR_CODE.AUTH_CANCELED, 'cancelled'],
    [Keychain.ERROR_CODE.BIOMETRIC_LOCKOUT, 'failed'],
    [Keychain.ERROR_CODE.BIOMETRIC_UNAVAILABLE, 'failed'],
  ])('reports error %s as %s', async (code, expectedResult) => {
    keychain.setGenericPassword.mockRejectedValueOnce({ code });
    keychain.getGenericPassword.mockRejectedValueOnce({ code });

    expect(await keychainBiometrics.enableUnlock()).toBe(expectedResult);
    expect(await keychainBiometrics.authenticateUser()).toBe(expectedResult);
  });

  it.each([
    ['accepts', '11 h 59 min', 12 * HOUR_MS - MINUTE_MS, true],
    ['rejects', '12 hours', 12 * HOUR_MS, false],
  ])('%s a matching finger %s after the sign-in', async (_verb, _age, ageMs, expectedResult) => {
    const services = createFakeServices();
    Object.assign(services, {
      biometrics: keychainBiometrics,
      credentialStore: keychainCredentialStore,
    });
    const { runtime, store } = await startTestApp({ services });
    const signedInAtMs = services.clock.now();
    await runtime.sessionActions.setBiometricUnlock(true);
    services.appLifecycle.setForeground(false);
    services.clock.setTime(signedInAtMs + HOUR_MS);
    services.appLifecycle.setForeground(true);

    services.clock.setTime(signedInAtMs + ageMs);

    expect(await runtime.sessionActions.unlock()).toBe(expectedResult);
    expect(store.getState().session.token !== undefined).toBe(expectedResult);
  });
});
