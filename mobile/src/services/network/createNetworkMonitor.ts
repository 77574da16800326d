import { type NetworkState, addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './types';

/** On Android, isConnected is also true behind a captive portal; iOS sets both alike. */
function isOnlineState(state: NetworkState): boolean {
  return state.isInternetReachable === true;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: async () => isOnlineState(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
      return () => subscription.remove();
    },
  };
}
