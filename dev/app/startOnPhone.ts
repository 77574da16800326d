import Constants from 'expo-constants';
import Storage from 'expo-sqlite/kv-store';

import { createConfigurableBilling, getBackendUrl, routeByWriterMode } from './connectStandIns';
import { createDevSettingsStore } from './devSettings';
import { registerDevApp } from './registerDevApp';

import { createDeviceServices } from '~/services/createDeviceServices';

/** Every adapter is the real one, except billing. The servers run on Metro's computer. */
export function startOnPhone(): void {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const settingsStore = createDevSettingsStore({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
    removeItem: (key) => Storage.removeItemSync(key),
  });
  const services = createDeviceServices({
    backendUrl: getBackendUrl(hostname),
    billing: createConfigurableBilling(settingsStore),
  });
  routeByWriterMode(services.reportHttpClient, settingsStore, hostname);
  registerDevApp(services, settingsStore);
}
