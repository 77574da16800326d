import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '~/App';
import { createStoreBilling } from '~/services/billing/createStoreBilling';
import { createDeviceServices } from '~/services/createDeviceServices';

// app.config.js refuses to build without a valid address.
const backendUrl: string = Constants.expoConfig?.extra?.backendUrl;

registerRootComponent(
  createApp(createDeviceServices({ backendUrl, billing: createStoreBilling() }))
);
