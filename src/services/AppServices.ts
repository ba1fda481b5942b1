import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Biometrics } from './Biometrics';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { CredentialStore } from './CredentialStore';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { FileTransfer } from './FileTransfer';
import type { KeyValueStore } from './KeyValueStore';
import type { PushChannel } from './PushChannel';
import type { Sharing } from './Sharing';
import type { SystemLinks } from './SystemLinks';
import type { VideoPlayerProps } from './VideoPlayer';
import type { WebSocketClient } from './WebSocketClient';

export interface BuildConfig {
  /** False in a release build, which accepts only https server addresses. */
  isHttpAllowed: boolean;
  /** Prefills the server address on first launch. */
  suggestedServerUrl?: string;
}

/** Everything that the app needs from the phone. Each entry point supplies its own. */
export interface AppServices {
  buildConfig: BuildConfig;
  clock: Clock;
  appLifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  /** A second database for old records, so that launch never lists their keys. */
  historyStore: KeyValueStore;
  credentialStore: CredentialStore;
  biometrics: Biometrics;
  connectivity: Connectivity;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  webSocketClient: WebSocketClient;
  pushChannel: PushChannel;
  camera: Camera;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  sharing: Sharing;
  systemLinks: SystemLinks;
  /** Plays a video with the platform's controls, filling its parent. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
