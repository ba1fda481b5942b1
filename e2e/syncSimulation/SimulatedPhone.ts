import { setImmediate } from 'node:timers/promises';

import type { DevAccount } from '../../dev/accounts';
import type { RootState } from '../../src/redux/store';
import type { RuntimeServices } from '../../src/services/RuntimeServices';
import { getRuntime, type Runtime } from '../../src/sync/runtime';
import type { Workspace } from '../../src/sync/Workspace';
import { FakeAppLifecycle } from '../../src/testing/fakes/FakeAppLifecycle';
import { FakeBiometrics } from '../../src/testing/fakes/FakeBiometrics';
import { FakeClock } from '../../src/testing/fakes/FakeClock';
import { FakeConnectivity } from '../../src/testing/fakes/FakeConnectivity';
import { FakeFileTransfer } from '../../src/testing/fakes/FakeFileTransfer';
import { FakePushChannel } from '../../src/testing/fakes/FakePushChannel';
import { FakeWebSocketClient } from '../../src/testing/fakes/FakeWebSocketClient';
import { InMemoryCredentialStore } from '../../src/testing/fakes/InMemoryCredentialStore';
import { InMemoryFileStorage } from '../../src/testing/fakes/InMemoryFileStorage';
import { CrashingStore } from './CrashingStore';
import { SimulatedNetwork } from './SimulatedNetwork';

/** The fakes use no real timer, so one macrotask lets every app run until it must wait. */
export function waitUntilBlocked(): Promise<void> {
  return setImmediate();
}

/** One run of the app. Only stored data and the phone's own state pass to the next. */
class AppProcess {
  readonly writeBudget = { remainingCount: Infinity };
  readonly services;

  constructor(
    readonly network: SimulatedNetwork,
    previous?: {
      clock: FakeClock;
      connectivity: FakeConnectivity;
      credentialStore: InMemoryCredentialStore;
      historyStore: CrashingStore;
      keyValueStore: CrashingStore;
    },
  ) {
    const fileStorage = new InMemoryFileStorage();
    this.services = {
      appLifecycle: new FakeAppLifecycle(),
      biometrics: new FakeBiometrics(),
      clock: new FakeClock(previous?.clock.now() ?? Date.now()),
      connectivity: new FakeConnectivity(),
      credentialStore: new InMemoryCredentialStore(),
      fetch: network.fetch,
      fileStorage,
      fileTransfer: new FakeFileTransfer(fileStorage),
      historyStore: new CrashingStore(this.writeBudget, previous?.historyStore),
      keyValueStore: new CrashingStore(this.writeBudget, previous?.keyValueStore),
      pushChannel: new FakePushChannel(),
      webSocketClient: new FakeWebSocketClient(),
    } satisfies RuntimeServices;
    this.services.credentialStore.secret = previous?.credentialStore.secret ?? null;
    this.services.connectivity.setOnline(previous?.connectivity.isOnline() ?? true);
  }
}

/** The app's real runtime, without screens, on fake services. */
export class SimulatedPhone {
  process: AppProcess;

  constructor(
    readonly name: string,
    /** The people who use this phone. */
    readonly accounts: DevAccount[],
    private readonly removesIdempotencyKeys: boolean,
  ) {
    this.process = new AppProcess(new SimulatedNetwork(removesIdempotencyKeys));
  }

  get runtime(): Runtime {
    return getRuntime(this.process.services);
  }

  get workspace(): Workspace {
    return this.runtime.sessions.getWorkspace();
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get isSignedIn(): boolean {
    return this.state.session.token !== undefined;
  }

  get hasCrashed(): boolean {
    return this.process.writeBudget.remainingCount < 0;
  }

  /** Kills the app and launches it again. The old process's timers and requests never complete. */
  async restart(): Promise<void> {
    const network = new SimulatedNetwork(this.removesIdempotencyKeys);
    this.process = new AppProcess(network, this.process.services);
    await this.runtime.ready;
  }

  /** Resolves to whether `operation` finished, which it does not when the app crashes in it. */
  async run(operation: Promise<unknown>): Promise<boolean> {
    const isFinished = await Promise.race([
      operation.then(() => true),
      waitUntilBlocked().then(() => false),
    ]);
    if (!isFinished && !this.hasCrashed) {
      throw new Error(`an operation on ${this.name} waited for the network or a timer`);
    }
    return isFinished;
  }
}
