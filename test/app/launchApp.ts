import type { Report } from '@sideon/core/report/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import { FakePhone } from '../fakes/FakePhone';

import type { AppServices } from '~/services/AppServices';
import type { Analysis, AnalysisStatus } from '~/services/analysis/types';
import * as strokeAnalysisModule from '~/services/pose/runStrokeAnalysis';
import type { SourceVideo, VideoMetadata } from '~/services/video/types';
import { createAppStores } from '~/stores/createAppStores';
import type { AnalysisState, AppStores } from '~/stores/types';
import * as logErrorModule from '~/utils/logError';

export const FOREHAND_SETUP: StrokeSetup = {
  shotTypeId: 'forehand_drive',
  angle: 'side',
  hittingHand: 'right',
  isTwoHanded: false,
};

/** Differs from FOREHAND_SETUP and from the default settings in every field. */
export const BACKHAND_SETUP: StrokeSetup = {
  shotTypeId: 'backhand_drive',
  angle: 'behind',
  hittingHand: 'left',
  isTwoHanded: true,
};

export interface AnalysisOptions {
  /** 'queued' needs a phone that is offline, and 'failed' an analyzer or a server that fails. */
  status?: AnalysisStatus;
  setup?: Partial<StrokeSetup>;
  video?: Partial<VideoMetadata>;
  faultIds?: string[];
}

/** Also silences logError, and installs fake timers so that no retry timer outlives the test. */
export async function createPhone(databaseContent?: Uint8Array): Promise<FakePhone> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllTimers();
  jest.spyOn(logErrorModule, 'logError').mockReset().mockReturnValue();
  return FakePhone.create(databaseContent);
}

/** Lets the app run until it waits for a timer, a closed gate or the user. */
export async function waitUntilIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Kills the running app and returns the next run's services, with generated poses for inference. */
export function startProcess(phone: FakePhone): AppServices {
  const services = phone.startProcess();
  const analyzer = phone.process.guardService(phone.analyzer);
  jest
    .spyOn(strokeAnalysisModule, 'runStrokeAnalysis')
    .mockImplementation((_services, job) => analyzer.analyzeVideo(job));
  return services;
}

/** The app's real stores and services without a view. */
export class HeadlessApp {
  readonly stores: AppStores;

  /** Kills the running app. Nothing is loaded yet. */
  constructor(readonly phone: FakePhone) {
    this.stores = createAppStores(startProcess(phone));
  }

  get state(): AnalysisState {
    return this.stores.analysisStore.getState();
  }

  getAnalysis(analysisId: string): Analysis {
    const analysis = this.state.analyses.find(({ id }) => id === analysisId);
    if (!analysis) {
      throw new Error(`Analysis ${analysisId} is not listed.`);
    }
    return analysis;
  }

  getStatuses(): AnalysisStatus[] {
    return this.state.analyses.map(({ status }) => status);
  }

  async loadReport(analysisId: string): Promise<Report | null> {
    const { completed } = await this.state.loadResults(analysisId);
    return completed?.report ?? null;
  }

  /** Imports a video and, unless the status is 'draft', analyzes it. Resolves with its id. */
  async addAnalysis(options: AnalysisOptions = {}): Promise<string> {
    const { status = 'done', setup, video, faultIds = [] } = options;
    const source = this.phone.files.addSourceVideo(video);
    const { id } = await this.state.createDraft(source, { ...FOREHAND_SETUP, ...setup });
    if (status !== 'draft') {
      this.phone.analyzer.faultIds = faultIds;
      await this.runAnalysis(id);
    }
    expect(this.getAnalysis(id)).toMatchObject({ status });
    return id;
  }

  /** Leaves a recording of BACKHAND_SETUP in the camera's directory, before any attempt to save it. */
  async recordVideo(
    ...content: Parameters<FakePhone['files']['addCameraVideo']>
  ): Promise<{ analysisId: string; video: SourceVideo }> {
    const analysisId = await this.state.prepareRecording(BACKHAND_SETUP);
    return { analysisId, video: this.phone.files.addCameraVideo(...content) };
  }

  async runAnalysis(...parameters: Parameters<AnalysisState['startAnalysis']>): Promise<void> {
    await this.state.startAnalysis(...parameters);
    await waitUntilIdle();
  }
}

/** Launches the app as its root component does. A second launch on one phone is a restart. */
export async function launchApp(phone?: FakePhone): Promise<HeadlessApp> {
  const app = new HeadlessApp(phone ?? (await createPhone()));
  await Promise.all([
    app.state.loadAnalyses(),
    app.stores.settingsStore.getState().loadSettings(),
    app.stores.membershipStore.getState().refreshEntitlement(),
  ]);
  await waitUntilIdle();
  return app;
}
