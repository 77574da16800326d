import type { AxiosInstance } from 'axios';

import type { Billing } from './billing/types';
import type { CameraPermissions, ScreenRotation, StartSound, VideoRecorder } from './camera/types';
import type { SqlConnection } from './database/types';
import type { NetworkMonitor } from './network/types';
import type { FrameDecoder, GlContextProvider, ModelLoader } from './pose/types';
import type { KeyValueStorage } from './storage/types';
import type { AppLifecycle, BackgroundScheduler, SystemSettings } from './system/types';
import type { VideoInspector, VideoPicker, VideoStorage } from './video/types';

/** Everything that needs a device or the network. The entry point hands it to createApp. */
export interface AppServices {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  cameraPermissions: CameraPermissions;
  frameDecoder: FrameDecoder;
  glContextProvider: GlContextProvider;
  modelLoader: ModelLoader;
  networkMonitor: NetworkMonitor;
  openDatabase: () => Promise<SqlConnection>;
  /** Its baseURL is the address of the backend. */
  reportHttpClient: AxiosInstance;
  screenRotation: ScreenRotation;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  startSound: StartSound;
  systemSettings: SystemSettings;
  videoInspector: VideoInspector;
  videoPicker: VideoPicker;
  videoRecorder: VideoRecorder;
  videoStorage: VideoStorage;
}
