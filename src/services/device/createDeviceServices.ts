import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { AppServices } from '../AppServices';
import { StandardWebSocketClient } from '../StandardWebSocketClient';
import { systemClock } from '../systemClock';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { DeviceFileTransfer } from './DeviceFileTransfer';
import { deviceSharing } from './deviceSharing';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keychainBiometrics } from './keychainBiometrics';
import { keychainCredentialStore } from './keychainCredentialStore';
import { NetInfoConnectivity } from './NetInfoConnectivity';
import { NotifyKitPushChannel } from './NotifyKitPushChannel';
import { visionCamera } from './visionCamera';

/** Call once per process: several adapters register native listeners. */
export function createDeviceServices(): AppServices {
  const appLifecycle = new DeviceAppLifecycle();
  const webSocketClient = new StandardWebSocketClient();
  return {
    buildConfig: { isHttpAllowed: __DEV__ },
    clock: systemClock,
    appLifecycle,
    keyValueStore: createAsyncStorage('uptower'),
    historyStore: createAsyncStorage('uptower-history'),
    credentialStore: keychainCredentialStore,
    biometrics: keychainBiometrics,
    connectivity: new NetInfoConnectivity(),
    fetch: (input, init) => fetch(input, init),
    webSocketClient,
    pushChannel: new NotifyKitPushChannel(webSocketClient, appLifecycle),
    camera: visionCamera,
    filePicker: deviceFilePicker,
    fileStorage: deviceFileStorage,
    fileTransfer: new DeviceFileTransfer(systemClock),
    sharing: deviceSharing,
    systemLinks: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    VideoPlayer: DeviceVideoPlayer,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
