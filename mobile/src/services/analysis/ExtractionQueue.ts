import type { PoseTrack } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';
import pLimit from 'p-limit';

import type { AnalysisRepository } from './AnalysisRepository';
import { ProgressEstimator } from './ProgressEstimator';
import { createStrokeRequest, hasSameTrack } from './analysisInputs';
import { createFailureEvent } from './createFailureEvent';
import type { AnalysisRecord, ExtractedResult, RunProgress } from './types';

import type { AppServices } from '~/services/AppServices';
import { checkIsOnline } from '~/services/network/checkIsOnline';
import type { StrokeAnalysisJob } from '~/services/pose/runStrokeAnalysis';
import { logError } from '~/utils/logError';

export interface ExtractionDependencies extends Pick<
  AppServices,
  'networkMonitor' | 'videoStorage'
> {
  analyzeVideo: (job: StrokeAnalysisJob) => Promise<StrokeAnalysis>;
  createId: () => string;
}

/** Receives null when the analysis is no longer being extracted. */
type ProgressListener = (analysisId: string, progress: RunProgress | null) => void;

/**
 * Runs an extraction for each analysis whose status is 'extracting', and aborts it when the status
 * changes. They run one at a time, because one extraction already uses every core.
 */
export class ExtractionQueue {
  private readonly limit = pLimit(1);
  private readonly controllersById = new Map<string, AbortController>();

  constructor(
    private readonly repository: AnalysisRepository,
    private readonly dependencies: ExtractionDependencies,
    private readonly onProgress: ProgressListener
  ) {}

  start(): void {
    this.repository.subscribe(() => {
      this.abortEndedRuns();
      this.enqueueStartedRuns();
    });
  }

  private abortEndedRuns(): void {
    this.controllersById.forEach((controller, analysisId) => {
      if (this.repository.findRecord(analysisId)?.status !== 'extracting') {
        this.controllersById.delete(analysisId);
        controller.abort();
        this.onProgress(analysisId, null);
      }
    });
  }

  private enqueueStartedRuns(): void {
    for (const record of this.repository.getRecords()) {
      if (record.status === 'extracting' && !this.controllersById.has(record.id)) {
        const controller = new AbortController();
        this.controllersById.set(record.id, controller);
        void this.limit(() => this.runExtraction(record, controller.signal));
      }
    }
  }

  private async runExtraction(record: AnalysisRecord, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    try {
      const result = await this.extractResult(record, signal);
      const isOnline = await checkIsOnline(this.dependencies.networkMonitor);
      const event = { type: 'framesExtracted', result, isOnline } as const;
      await this.repository.applyEvent(record.id, event, signal);
    } catch (error) {
      if (!signal.aborted && !(error instanceof AnalysisError)) {
        logError(`The extraction of analysis ${record.id} failed.`, error);
      }
      const event = createFailureEvent(error, 'extraction_interrupted');
      await this.repository.applyEvent(record.id, event, signal);
    }
  }

  private async extractResult(
    record: AnalysisRecord,
    signal: AbortSignal
  ): Promise<ExtractedResult> {
    const { analyzeVideo, createId, videoStorage } = this.dependencies;
    const videoUri = await videoStorage.resolveUri(record.videoPath);
    if (videoUri === null) {
      throw new AnalysisError('video_missing', `No file exists at videoPath ${record.videoPath}.`);
    }
    const request = createStrokeRequest(record);
    const estimator = new ProgressEstimator();
    const { track, stroke } = await analyzeVideo({
      videoUri,
      request,
      storedTrack: await this.loadReusableTrack(record.id, request),
      signal,
      onProgress: (progress) => {
        const runProgress = estimator.addProgress(progress, Date.now());
        if (runProgress && !signal.aborted) {
          this.onProgress(record.id, runProgress);
        }
      },
    });
    return { id: createId(), request, track, stroke };
  }

  private async loadReusableTrack(
    analysisId: string,
    request: StrokeRequest
  ): Promise<PoseTrack | null> {
    const { pending, completed } = await this.repository.loadResults(analysisId);
    const reusable = [pending, completed].find(
      (result) => result !== null && hasSameTrack(result.request, request)
    );
    return reusable ? this.repository.loadTrack(reusable.id) : null;
  }
}
