import { create as createHttpClient } from 'axios';

import {
  createConfigurableBilling,
  createConfigurableNetwork,
  routeByWriterMode,
} from './connectStandIns';
import { createDevSettingsStore } from './devSettings';
import { ignoreInterruptedPlayback } from './ignoreInterruptedPlayback';
import { registerDevApp } from './registerDevApp';
import { createBrowserScreenRotation } from '../standIns/browser/createBrowserScreenRotation';
import { createBrowserVideoInspector } from '../standIns/browser/createBrowserVideoInspector';
import { createBrowserVideoPicker } from '../standIns/browser/createBrowserVideoPicker';
import { createBrowserVideoRecorder } from '../standIns/browser/createBrowserVideoRecorder';
import { createBrowserVideoStorage } from '../standIns/browser/createBrowserVideoStorage';
import { createBrowserFrameDecoder } from '../standIns/pose/createBrowserFrameDecoder';
import { createBrowserModelLoader } from '../standIns/pose/createBrowserModelLoader';

import { createCameraPermissions } from '~/services/camera/createCameraPermissions';
import { createStartSound } from '~/services/camera/createStartSound';
import { createGlContextProvider } from '~/services/pose/createGlContextProvider';
import { createSettingsStorage } from '~/services/storage/createSettingsStorage';
import { openDatabase } from '~/services/storage/openDatabase';
import { createAppLifecycle } from '~/services/system/createAppLifecycle';
import type { BackgroundScheduler, SystemSettings } from '~/services/system/types';

/** A page has no background task; the queue drains in the foreground only. */
const backgroundScheduler: BackgroundScheduler = {
  setTaskHandler: () => undefined,
  registerTask: async () => undefined,
};

const systemSettings: SystemSettings = {
  openAppSettings: async () => window.alert('On a phone this opens the settings of SideOn.'),
};

/** Hands in a stand-in for each adapter that a browser lacks. */
export function startInBrowser(): void {
  ignoreInterruptedPlayback();
  const settingsStore = createDevSettingsStore(window.localStorage);
  const networkMonitor = createConfigurableNetwork(settingsStore);
  const reportHttpClient = createHttpClient();
  networkMonitor.blockRequestsWhileOffline(reportHttpClient);
  routeByWriterMode(reportHttpClient, settingsStore, window.location.hostname);

  const services = {
    appLifecycle: createAppLifecycle(),
    backgroundScheduler,
    billing: createConfigurableBilling(settingsStore),
    cameraPermissions: createCameraPermissions(),
    frameDecoder: createBrowserFrameDecoder(),
    glContextProvider: createGlContextProvider(),
    modelLoader: createBrowserModelLoader(`${process.env.EXPO_PUBLIC_POSE_ASSET_URL}`),
    networkMonitor,
    openDatabase,
    reportHttpClient,
    screenRotation: createBrowserScreenRotation(),
    secureStorage: createSettingsStorage(),
    settingsStorage: createSettingsStorage(),
    startSound: createStartSound(),
    systemSettings,
    videoInspector: createBrowserVideoInspector(),
    videoPicker: createBrowserVideoPicker(),
    videoRecorder: createBrowserVideoRecorder(),
    videoStorage: createBrowserVideoStorage(),
  };
  registerDevApp(services, settingsStore);
}
