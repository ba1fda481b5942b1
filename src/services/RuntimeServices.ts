import type { AppServices } from './AppServices';

/** The services that work without a screen, which are all that synchronisation may use. */
export type RuntimeServices = Pick<
  AppServices,
  | 'appLifecycle'
  | 'biometrics'
  | 'clock'
  | 'connectivity'
  | 'credentialStore'
  | 'fetch'
  | 'fileStorage'
  | 'fileTransfer'
  | 'historyStore'
  | 'keyValueStore'
  | 'pushChannel'
  | 'webSocketClient'
>;
