import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand';

import type { DevSettings } from './devSettings';
import { FakeBilling } from '../standIns/FakeBilling';
import { FakeNetworkMonitor } from '../standIns/FakeNetworkMonitor';

/** The dev menu sets the billing state, and a purchase in the app updates the dev menu. */
export function createConfigurableBilling(settingsStore: StoreApi<DevSettings>): FakeBilling {
  const billing = new FakeBilling(settingsStore.getState().billingState);
  billing.subscribeToUpdates(() => settingsStore.setState({ billingState: billing.getState() }));
  settingsStore.subscribe(({ billingState }) => {
    if (billingState !== billing.getState()) {
      billing.setState(billingState);
    }
  });
  return billing;
}

export function createConfigurableNetwork(
  settingsStore: StoreApi<DevSettings>
): FakeNetworkMonitor {
  const network = new FakeNetworkMonitor(settingsStore.getState().isOnline);
  settingsStore.subscribe(({ isOnline }) => {
    if (isOnline !== network.getOnline()) {
      network.setOnline(isOnline);
    }
  });
  return network;
}

export function getBackendUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`;
}

/** Sends requests to the fixed-report server unless the writer mode is 'backend'. */
export function routeByWriterMode(
  httpClient: AxiosInstance,
  settingsStore: StoreApi<DevSettings>,
  hostname: string
): void {
  httpClient.interceptors.request.use((config) => {
    const { writerMode } = settingsStore.getState();
    config.baseURL =
      writerMode === 'backend'
        ? getBackendUrl(hostname)
        : `http://${hostname}:${process.env.EXPO_PUBLIC_FIXED_REPORT_PORT}/${writerMode}`;
    return config;
  });
}
