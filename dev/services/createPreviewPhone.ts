import type { AppServices } from '../../src/services/AppServices';
import type { BiometricResult } from '../../src/services/Biometrics';
import { ObservableValue } from '../../src/services/ObservableValue';
import type { PermissionStatus } from '../../src/services/PermissionStatus';
import { systemClock } from '../../src/services/systemClock';
import { BrowserDatabase } from './BrowserDatabase';
import { createPreviewFilePicker } from './createPreviewFilePicker';
import { createPreviewVideoPlayer } from './createPreviewVideoPlayer';
import { createSwitchedFetch } from './createSwitchedFetch';
import { createPhoneSwitches, type PhoneSwitches } from './phoneSwitches';
import { PreviewCameraView } from './PreviewCameraView';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewFileStorage } from './PreviewFileStorage';
import { PreviewFileTransfer } from './PreviewFileTransfer';
import { PreviewPushChannel } from './PreviewPushChannel';
import { previewSharing } from './previewSharing';
import { SwitchedWebSocketClient } from './SwitchedWebSocketClient';

export interface PreviewPhone {
  services: AppServices;
  switches: PhoneSwitches;
  pushChannel: PreviewPushChannel;
  /** The last URL that the app asked the system to open, or "Settings". */
  lastOpenedLink: ObservableValue<string>;
}

/** Creates the browser's stand-ins. Phones with different names share no storage. */
export function createPreviewPhone(phoneName: string, serverUrl: string): PreviewPhone {
  const switches = createPhoneSwitches(phoneName);
  const fetch = createSwitchedFetch(switches.online);
  const webSocketClient = new SwitchedWebSocketClient(switches.online);
  const pushChannel = new PreviewPushChannel(webSocketClient, switches.notificationPermission);
  const fileStorage = new PreviewFileStorage(phoneName);
  const keychain = new BrowserDatabase<string>(`${phoneName}/keychain`);
  const lastOpenedLink = new ObservableValue('');

  const promptBiometrics = async (): Promise<BiometricResult> =>
    switches.biometricMatch.getValue() ? 'success' : 'failed';
  const requestCameraPermission = async (): Promise<PermissionStatus> =>
    switches.cameraPermission.getValue() ? 'granted' : 'denied';

  const services: AppServices = {
    buildConfig: { isHttpAllowed: true, suggestedServerUrl: serverUrl },
    clock: systemClock,
    appLifecycle: {
      isForeground: switches.foreground.getValue,
      subscribe: switches.foreground.subscribe,
      // A browser never suspends the preview, so it never wakes it either.
      setBackgroundRefreshHandler: () => undefined,
    },
    keyValueStore: new BrowserDatabase<string>(`${phoneName}/keyValues`),
    historyStore: new BrowserDatabase<string>(`${phoneName}/history`),
    credentialStore: {
      readSecret: () => keychain.getItem('secret'),
      writeSecret: secret => keychain.setItem('secret', secret),
      deleteSecret: () => keychain.removeItem('secret'),
    },
    biometrics: {
      getBiometryType: async () => 'fingerprint',
      enableUnlock: promptBiometrics,
      disableUnlock: async () => undefined,
      authenticateUser: promptBiometrics,
    },
    connectivity: {
      isOnline: switches.online.getValue,
      subscribe: switches.online.subscribe,
      // The switch alone decides whether the phone is online.
      monitorServer: () => undefined,
    },
    fetch,
    webSocketClient,
    pushChannel,
    camera: {
      requestCameraPermission,
      requestMicrophonePermission: requestCameraPermission,
      View: PreviewCameraView,
    },
    filePicker: createPreviewFilePicker(switches.photoLibraryPermission),
    fileStorage,
    fileTransfer: new PreviewFileTransfer(fetch, fileStorage),
    sharing: previewSharing,
    systemLinks: {
      openUrl: async url => lastOpenedLink.setValue(url),
      openSettings: async () => lastOpenedLink.setValue('Settings'),
    },
    VideoPlayer: createPreviewVideoPlayer(fetch),
    DateTimePicker: PreviewDateTimePicker,
  };
  return { services, switches, pushChannel, lastOpenedLink };
}
