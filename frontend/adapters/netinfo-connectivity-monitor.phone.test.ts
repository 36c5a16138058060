import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivityMonitor } from './netinfo-connectivity-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it('disables the reachability probe', () => {
  createNetInfoConnectivityMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetInfoConnectivityMonitor().subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
