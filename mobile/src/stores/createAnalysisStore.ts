import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AnalysisState } from './types';

import type { AppServices } from '~/services/AppServices';
import { AnalysisFiles } from '~/services/analysis/AnalysisFiles';
import { AnalysisRepository } from '~/services/analysis/AnalysisRepository';
import { type ExtractionDependencies, ExtractionQueue } from '~/services/analysis/ExtractionQueue';
import { ReportQueue } from '~/services/analysis/ReportQueue';
import type { RunProgress } from '~/services/analysis/types';
import { Database } from '~/services/database/Database';
import { createReportWriter } from '~/services/reportWriter/createReportWriter';
import { logError } from '~/utils/logError';

/** Home appears with this many rows, a full screen, however long the history is. */
const FIRST_PAGE_SIZE = 10;

type AnalysisServiceName =
  'appLifecycle' | 'backgroundScheduler' | 'openDatabase' | 'reportHttpClient' | 'videoInspector';

export interface AnalysisDependencies
  extends ExtractionDependencies, Pick<AppServices, AnalysisServiceName> {
  checkIsMember: () => Promise<boolean>;
}

/** Also sets the background task's handler, which loads the store itself and needs no view. */
export function createAnalysisStore(dependencies: AnalysisDependencies): StoreApi<AnalysisState> {
  const repository = new AnalysisRepository(new Database(dependencies.openDatabase));
  const files = new AnalysisFiles(repository, dependencies);
  const extractionQueue = new ExtractionQueue(repository, dependencies, publishProgress);
  const reportWriter = createReportWriter(dependencies.reportHttpClient);
  const reportQueue = new ReportQueue(repository, reportWriter, dependencies);
  let launchPromise: Promise<void> | null = null;

  function publishRecords(): void {
    const analyses = repository.getRecords();
    const previousSummaries = store.getState().reportSummaries;
    const summaries = analyses.flatMap((record) => record.reportSummary ?? []);
    store.setState({
      analyses,
      reportSummaries: shallow(summaries, previousSummaries) ? previousSummaries : summaries,
    });
  }

  function publishProgress(analysisId: string, progress: RunProgress | null): void {
    const { [analysisId]: _replaced, ...others } = store.getState().progressById;
    store.setState({ progressById: progress ? { ...others, [analysisId]: progress } : others });
  }

  /** Nothing waits for it, because decoding can wait until the app is in the foreground. */
  function startRecordingRecovery(): void {
    files
      .recoverRecording()
      .catch((error: unknown) => logError('Recovering the pending recording failed.', error));
  }

  async function runLaunch(): Promise<void> {
    store.setState({ loadStatus: 'loading' });
    await repository.loadRecords(FIRST_PAGE_SIZE);
    store.setState({ loadStatus: 'ready' });
    await repository.loadRecords();
    extractionQueue.start();
    reportQueue.start();
    void dependencies.backgroundScheduler
      .registerTask()
      .catch((error: unknown) => logError('Registering the background task failed.', error));
    await files
      .purgeOrphans()
      .catch((error: unknown) => logError('Purging orphaned files failed.', error));
    startRecordingRecovery();
    dependencies.appLifecycle.subscribe((isActive) => {
      if (isActive) {
        startRecordingRecovery();
      }
    });
  }

  async function loadAnalyses(): Promise<void> {
    launchPromise ??= runLaunch();
    try {
      await launchPromise;
    } catch (error) {
      logError('Loading the analyses failed.', error);
      launchPromise = null;
      store.setState({ loadStatus: 'failed' });
    }
  }

  /** Delays an action until every record is loaded, since it would otherwise miss the older ones. */
  function deferUntilLaunched<Arguments extends unknown[], Result>(
    action: (...parameters: Arguments) => Promise<Result>
  ): (...parameters: Arguments) => Promise<Result> {
    return async (...parameters) => {
      if (launchPromise === null) {
        throw new Error(`The analyses are not loaded: loadStatus ${store.getState().loadStatus}.`);
      }
      await launchPromise;
      return action(...parameters);
    };
  }

  const store = createStore<AnalysisState>(() => ({
    loadStatus: 'loading',
    analyses: [],
    reportSummaries: [],
    progressById: {},
    loadAnalyses,
    createDraft: deferUntilLaunched((source, setup) => files.createDraft(source, setup)),
    prepareRecording: deferUntilLaunched((setup) => files.prepareRecording(setup)),
    saveRecording: deferUntilLaunched((analysisId, source) =>
      files.saveRecording(analysisId, source)
    ),
    startAnalysis: deferUntilLaunched(async (analysisId, changes = {}) => {
      if (!(await dependencies.checkIsMember())) {
        return 'membership_required';
      }
      await repository.applyEvent(analysisId, { type: 'runStarted', changes });
      return 'started';
    }),
    cancelAnalysis: deferUntilLaunched((analysisId) =>
      repository.applyEvent(analysisId, { type: 'runCancelled' })
    ),
    deleteAnalysis: deferUntilLaunched(async (analysisId) => {
      await files.deleteAnalysis(analysisId);
      // The freed space may be what an unsaved recording lacked.
      startRecordingRecovery();
    }),
    deleteAllAnalyses: deferUntilLaunched(() => files.deleteAllAnalyses()),
    loadResults: deferUntilLaunched((analysisId) => repository.loadResults(analysisId)),
    loadTrack: deferUntilLaunched((resultId) => repository.loadTrack(resultId)),
  }));

  repository.subscribe(publishRecords);
  dependencies.backgroundScheduler.setTaskHandler(async () => {
    await loadAnalyses();
    await reportQueue.drainQueue();
  });
  return store;
}
