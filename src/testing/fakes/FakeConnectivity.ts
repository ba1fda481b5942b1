import type { Connectivity } from '../../services/Connectivity';
import { ObservableValue } from '../../services/ObservableValue';

export class FakeConnectivity implements Connectivity {
  monitoredServerUrl: string | null = null;
  private readonly state = new ObservableValue(true);

  readonly isOnline = this.state.getValue;
  readonly setOnline = this.state.setValue;
  readonly subscribe = this.state.subscribe;

  monitorServer(serverUrl: string): void {
    this.monitoredServerUrl = serverUrl;
  }
}
