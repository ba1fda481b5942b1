import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { flushPromises } from '../../testing/flushPromises';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(() => Promise.resolve()),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const backgroundFetch = jest.mocked(BackgroundFetch);

function setRefreshHandler(handler: () => Promise<void>) {
  new DeviceAppLifecycle().setBackgroundRefreshHandler(handler);
  const [, startTask, expireTask] = backgroundFetch.configure.mock.lastCall ?? [];
  const [runHeadlessTask] = backgroundFetch.registerHeadlessTask.mock.lastCall ?? [];
  return { startTask, expireTask, runHeadlessTask };
}

beforeEach(() => jest.clearAllMocks());

it('counts a system prompt as the foreground', () => {
  const listener = jest.fn();
  new DeviceAppLifecycle().subscribe(listener);
  const emitStatus = jest.mocked(AppState).addEventListener.mock.lastCall?.[1];

  emitStatus?.('inactive');
  emitStatus?.('active');
  emitStatus?.('background');
  emitStatus?.('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('runs the handler when Android starts the app without a screen', async () => {
  const handler = jest.fn(() => Promise.resolve());

  await setRefreshHandler(handler).runHeadlessTask?.({ taskId: 'refresh', timeout: false });

  expect(handler).toHaveBeenCalledTimes(1);
  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

it('finishes the task when the handler fails', async () => {
  setRefreshHandler(() => Promise.reject(new Error('offline'))).startTask?.('refresh');
  await flushPromises();

  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

it('keeps a slow task running until the system expires it', async () => {
  const { startTask, expireTask } = setRefreshHandler(() => new Promise(() => undefined));

  startTask?.('refresh');
  await flushPromises();
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  expireTask?.('refresh');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

it('runs nothing when background refresh is denied', async () => {
  backgroundFetch.configure.mockRejectedValueOnce(new Error('denied'));
  const handler = jest.fn(() => Promise.resolve());

  setRefreshHandler(handler);
  await flushPromises();

  expect(handler).not.toHaveBeenCalled();
});
