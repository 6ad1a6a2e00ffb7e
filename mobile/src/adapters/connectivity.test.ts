import { addEventListener, configure } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('turns the reachability probe off', () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports %j as isOnline %p', (state, isOnline) => {
  const listener = jest.fn();
  createConnectivity().observeOnline(listener);

  addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
