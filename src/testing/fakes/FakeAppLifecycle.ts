import type { AppLifecycle } from '../../services/AppLifecycle';
import { ObservableValue } from '../../services/ObservableValue';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly state = new ObservableValue(true);
  private backgroundRefreshHandler: (() => Promise<void>) | null = null;

  readonly isForeground = this.state.getValue;
  readonly setForeground = this.state.setValue;
  readonly subscribe = this.state.subscribe;

  setBackgroundRefreshHandler(handler: () => Promise<void>): void {
    this.backgroundRefreshHandler = handler;
  }

  async runBackgroundRefresh(): Promise<void> {
    await this.backgroundRefreshHandler?.();
  }
}
