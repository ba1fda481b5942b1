import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { AppLifecycle } from '../AppLifecycle';
import { ObservableValue } from '../ObservableValue';

/** The shortest interval that either platform accepts. */
const REFRESH_INTERVAL_MINUTES = 15;

export class DeviceAppLifecycle implements AppLifecycle {
  private readonly state = new ObservableValue(AppState.currentState !== 'background');

  readonly isForeground = this.state.getValue;
  readonly subscribe = this.state.subscribe;

  constructor() {
    AppState.addEventListener('change', status => this.state.setValue(status !== 'background'));
  }

  setBackgroundRefreshHandler(handler: () => Promise<void>): void {
    // The system grants fewer refreshes to an app that leaves a task unfinished.
    const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
    const runTask = async (taskId: string) => {
      await Promise.allSettled([handler()]);
      finishTask(taskId);
    };

    // Android runs the headless task when the app's process was not alive.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => void runTask(taskId),
      finishTask,
    ).catch(() => {
      // iOS rejects when the user has turned Background App Refresh off; the app syncs on open.
    });
  }
}
