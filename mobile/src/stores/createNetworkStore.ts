import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from './types';

import type { AppServices } from '~/services/AppServices';
import { checkIsOnline } from '~/services/network/checkIsOnline';

export function createNetworkStore({
  appLifecycle,
  networkMonitor,
}: Pick<AppServices, 'appLifecycle' | 'networkMonitor'>): StoreApi<NetworkState> {
  // Online is assumed until the first answer, so that no offline notice flashes at launch.
  const store = createStore<NetworkState>(() => ({ isOnline: true }));

  async function refreshState(): Promise<void> {
    store.setState({ isOnline: await checkIsOnline(networkMonitor) });
  }

  networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));
  // A suspended app receives no network event.
  appLifecycle.subscribe(refreshState);
  void refreshState();
  return store;
}
