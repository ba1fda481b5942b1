import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { NetInfoConnectivity } from './NetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected, isInternetReachable } as NetInfoState);
}

function monitorServer() {
  const connectivity = new NetInfoConnectivity();
  connectivity.monitorServer('https://uptower.test');
  return { connectivity, configuration: netInfo.configure.mock.lastCall?.[0] };
}

it('probes nothing, and trusts the link, until the server is known', () => {
  const connectivity = new NetInfoConnectivity();

  emitState(true, false);

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  expect(connectivity.isOnline()).toBe(true);
});

it('probes the health endpoint of the server', () => {
  expect(monitorServer().configuration?.reachabilityUrl).toBe('https://uptower.test/healthz');
});

it.each([
  ['a reachable server', true, true, true],
  ['unknown reachability', null, null, true],
  ['an unreachable server', true, false, false],
  ['no network', false, false, false],
])('derives the state for %s', (_name, isConnected, isReachable, expectedIsOnline) => {
  const { connectivity } = monitorServer();

  emitState(isConnected, isReachable);

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

it.each([
  ['application/json', true],
  ['text/html', false],
])('takes a 200 of type %s for our server: %s', async (contentType, expectedResult) => {
  const response = new Response('', { headers: { 'Content-Type': contentType } });

  expect(await monitorServer().configuration?.reachabilityTest?.(response)).toBe(expectedResult);
});
