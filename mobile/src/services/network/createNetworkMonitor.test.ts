import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  ['a validated network', { isConnected: true, isInternetReachable: true }, true],
  ['a captive portal', { isConnected: true, isInternetReachable: false }, false],
  ['airplane mode', { isConnected: false, isInternetReachable: false }, false],
])('with %s, isOnline follows reachability', async (_description, state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await createNetworkMonitor().isOnline()).toBe(expected);
});

test('forwards a change to the listener', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledWith(true);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });

  createNetworkMonitor().subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
