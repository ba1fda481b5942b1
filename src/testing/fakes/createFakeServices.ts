import type { AppServices, BuildConfig } from '../../services/AppServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakePushChannel } from './FakePushChannel';
import { FakeSharing } from './FakeSharing';
import { FakeSystemLinks } from './FakeSystemLinks';
import { FakeVideoPlayer } from './FakeVideoPlayer';
import { FakeWebSocketClient } from './FakeWebSocketClient';
import { InMemoryCredentialStore } from './InMemoryCredentialStore';
import { InMemoryFileStorage } from './InMemoryFileStorage';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';
import { rejectWithNetworkError } from './rejectWithNetworkError';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates one simulated phone, which shares no state with any other. */
export function createFakeServices(fetch: AppServices['fetch'] = rejectWithNetworkError) {
  const buildConfig: BuildConfig = { isHttpAllowed: false };
  const fileStorage = new InMemoryFileStorage();
  return {
    buildConfig,
    clock: new FakeClock(),
    appLifecycle: new FakeAppLifecycle(),
    keyValueStore: new InMemoryKeyValueStore(),
    historyStore: new InMemoryKeyValueStore(),
    credentialStore: new InMemoryCredentialStore(),
    biometrics: new FakeBiometrics(),
    connectivity: new FakeConnectivity(),
    fetch,
    webSocketClient: new FakeWebSocketClient(),
    pushChannel: new FakePushChannel(),
    camera: new FakeCamera(fileStorage),
    filePicker: new FakeFilePicker(),
    fileStorage,
    fileTransfer: new FakeFileTransfer(fileStorage),
    sharing: new FakeSharing(),
    systemLinks: new FakeSystemLinks(),
    VideoPlayer: FakeVideoPlayer,
    DateTimePicker: FakeDateTimePicker,
  } satisfies AppServices;
}
