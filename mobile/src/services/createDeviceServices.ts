import { create as createHttpClient } from 'axios';

import type { AppServices } from './AppServices';
import type { Billing } from './billing/types';
import { createCameraPermissions } from './camera/createCameraPermissions';
import { createScreenRotation } from './camera/createScreenRotation';
import { createStartSound } from './camera/createStartSound';
import { createVideoRecorder } from './camera/createVideoRecorder';
import { createNetworkMonitor } from './network/createNetworkMonitor';
import { createGlContextProvider } from './pose/createGlContextProvider';
import { createFrameDecoder } from './pose/device/createFrameDecoder';
import { createModelLoader } from './pose/device/createModelLoader';
import { createSecureStorage } from './storage/createSecureStorage';
import { createSettingsStorage } from './storage/createSettingsStorage';
import { openLocalOnlyDatabase } from './storage/openLocalOnlyDatabase';
import { createAppLifecycle } from './system/createAppLifecycle';
import { createBackgroundScheduler } from './system/createBackgroundScheduler';
import { createSystemSettings } from './system/createSystemSettings';
import { createVideoInspector } from './video/createVideoInspector';
import { createVideoPicker } from './video/createVideoPicker';
import { createVideoStorage } from './video/createVideoStorage';

interface DeviceServiceOptions {
  backendUrl: string;
  billing: Billing;
}

export function createDeviceServices({ backendUrl, billing }: DeviceServiceOptions): AppServices {
  const appLifecycle = createAppLifecycle();
  return {
    appLifecycle,
    backgroundScheduler: createBackgroundScheduler(),
    billing,
    cameraPermissions: createCameraPermissions(),
    frameDecoder: createFrameDecoder(appLifecycle),
    glContextProvider: createGlContextProvider(),
    modelLoader: createModelLoader(),
    networkMonitor: createNetworkMonitor(),
    openDatabase: openLocalOnlyDatabase,
    reportHttpClient: createHttpClient({ baseURL: backendUrl }),
    screenRotation: createScreenRotation(),
    secureStorage: createSecureStorage(),
    settingsStorage: createSettingsStorage(),
    startSound: createStartSound(),
    systemSettings: createSystemSettings(),
    videoInspector: createVideoInspector(appLifecycle),
    videoPicker: createVideoPicker(),
    videoRecorder: createVideoRecorder(),
    videoStorage: createVideoStorage(),
  };
}
