import { create as createHttpClient } from 'axios';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeCameraPermissions } from './FakeCameraPermissions';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeProcess } from './FakeProcess';
import { FakeReportServer } from './FakeReportServer';
import { FakeStrokeAnalyzer } from './FakeStrokeAnalyzer';
import { FakeVideoFiles } from './FakeVideoFiles';
import { FakeVideoPicker } from './FakeVideoPicker';
import { FakeVideoRecorder } from './FakeVideoRecorder';
import { SqlJsDatabase } from './SqlJsDatabase';
import { FakeBilling } from '../../dev/standIns/FakeBilling';
import { FakeNetworkMonitor } from '../../dev/standIns/FakeNetworkMonitor';

import type { AppServices } from '~/services/AppServices';

/** Everything that outlives one run of the app. At first it is online and has a paid membership. */
export class FakePhone {
  readonly analyzer = new FakeStrokeAnalyzer();
  readonly appLifecycle = new FakeAppLifecycle();
  readonly backgroundScheduler = new FakeBackgroundScheduler();
  readonly billing = new FakeBilling('paid');
  readonly cameraPermissions = new FakeCameraPermissions();
  readonly files = new FakeVideoFiles();
  readonly network = new FakeNetworkMonitor();
  readonly picker = new FakeVideoPicker(this.files);
  readonly recorder = new FakeVideoRecorder(this.files);
  readonly secureStorage = new FakeKeyValueStorage();
  readonly server = new FakeReportServer();
  readonly settingsStorage = new FakeKeyValueStorage();
  readonly startSound = { play: async (): Promise<void> => {} };
  readonly systemSettings = { openAppSettings: async (): Promise<void> => {} };
  process = new FakeProcess();

  private constructor(readonly database: SqlJsDatabase) {}

  static async create(databaseContent?: Uint8Array): Promise<FakePhone> {
    return new FakePhone(await SqlJsDatabase.create(databaseContent));
  }

  /** Kills the running app, and returns the services for the next run. */
  startProcess(): AppServices {
    this.process.kill();
    this.database.reopen();
    this.server.dropConnections();
    const process = new FakeProcess();
    this.process = process;

    const reportHttpClient = createHttpClient({
      baseURL: 'https://backend.test',
      adapter: process.guardService(this.server).handleRequest,
    });
    this.network.blockRequestsWhileOffline(reportHttpClient);
    return {
      appLifecycle: process.guardService(this.appLifecycle),
      backgroundScheduler: process.guardService(this.backgroundScheduler),
      billing: process.guardService(this.billing),
      cameraPermissions: this.cameraPermissions,
      frameDecoder: { openVideo: rejectInference },
      glContextProvider: { createContext: rejectInference, destroyContext: rejectInference },
      modelLoader: { parallelInstanceCount: 1, loadModel: rejectInference },
      networkMonitor: process.guardService(this.network),
      openDatabase: async () => process.guardService(this.database),
      reportHttpClient,
      screenRotation: { allowRotation: () => () => {} },
      secureStorage: process.guardService(this.secureStorage),
      settingsStorage: process.guardService(this.settingsStorage),
      startSound: this.startSound,
      systemSettings: this.systemSettings,
      videoInspector: process.guardService(this.files),
      videoPicker: this.picker,
      videoRecorder: this.recorder,
      videoStorage: process.guardService(this.files),
    };
  }
}

async function rejectInference(): Promise<never> {
  throw new Error('FakePhone has no pose inference; FakeStrokeAnalyzer replaces it.');
}
