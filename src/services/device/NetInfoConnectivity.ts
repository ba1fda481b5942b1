import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../Connectivity';
import { ObservableValue } from '../ObservableValue';

const UNREACHABLE_PROBE_INTERVAL_MS = 10_000;

/** A Wi-Fi login page also answers 200, but not with JSON. */
function isHealthResponse(response: Response): Promise<boolean> {
  const contentType = response.headers.get('Content-Type') ?? '';
  return Promise.resolve(response.ok && contentType.includes('json'));
}

export class NetInfoConnectivity implements Connectivity {
  private readonly state = new ObservableValue(true);

  readonly isOnline = this.state.getValue;
  readonly subscribe = this.state.subscribe;

  constructor() {
    // NetInfo would otherwise probe a Google address until the server's is known.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => this.state.setValue(isConnected !== false));
  }

  monitorServer(serverUrl: string): void {
    // `configure` removes every earlier listener.
    NetInfo.configure({
      // Android's own check is for the internet, which a site's local network may not have.
      useNativeReachability: false,
      reachabilityShouldRun: () => true,
      reachabilityUrl: `${serverUrl}/healthz`,
      reachabilityMethod: 'GET',
      reachabilityTest: isHealthResponse,
      reachabilityShortTimeout: UNREACHABLE_PROBE_INTERVAL_MS,
    });
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      this.state.setValue(isConnected !== false && isInternetReachable !== false),
    );
  }
}
