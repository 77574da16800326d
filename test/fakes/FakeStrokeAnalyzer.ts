import type { PoseTrack } from '@sideon/core/pose/types';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';

import { Gate } from './Gate';
import { createSceneExtractor } from '../../dev/clipGenerator/createPoseTrack';
import { createStrokeScene } from '../../dev/clipGenerator/scene/createStrokeScene';

import type { StrokeAnalysisJob } from '~/services/pose/runStrokeAnalysis';

/** Replaces runStrokeAnalysis: the real analysis runs on generated poses instead of a video. */
export class FakeStrokeAnalyzer {
  /** The faults that the generated player shows. They must belong to the analyzed shot. */
  faultIds: string[] = [];
  /** Times of the generated swings, at least 2.8 s apart. By default one is in mid-window. */
  contactTimesMs: number[] | null = null;
  /** While set, every job rejects with it. */
  error: Error | null = null;
  /** While closed, a job waits after reporting half of its frames. */
  readonly gate = new Gate();
  readonly jobs: StrokeAnalysisJob[] = [];
  private readonly analysesByKey = new Map<string, StrokeAnalysis>();

  async analyzeVideo(job: StrokeAnalysisJob): Promise<StrokeAnalysis> {
    this.jobs.push(job);
    const analysis = await this.getAnalysis(job.request);
    reportHalfProgress(job, analysis.track);
    await this.gate.waitUntilOpen(job.signal);
    if (job.signal.aborted) {
      throw new Error('The job was aborted.');
    }
    if (this.error) {
      throw this.error;
    }
    return analysis;
  }

  async getAnalysis(request: StrokeRequest): Promise<StrokeAnalysis> {
    const { startMs, endMs } = request.window;
    const sceneOptions = {
      ...request.setup,
      faultIds: this.faultIds,
      contactTimesMs: this.contactTimesMs ?? [(startMs + endMs) / 2],
      durationMs: endMs,
    };
    const key = JSON.stringify([request, sceneOptions]);
    const analysis =
      this.analysesByKey.get(key) ??
      (await analyzeStroke(createSceneExtractor(createStrokeScene(sceneOptions)), request, null));
    this.analysesByKey.set(key, analysis);
    return analysis;
  }
}

function reportHalfProgress(job: StrokeAnalysisJob, { frames }: PoseTrack): void {
  const completedFrameCount = Math.floor(frames.length / 2);
  job.onProgress({
    stage: 'tracking',
    completedFrameCount,
    totalFrameCount: frames.length,
    latestFrame: frames[completedFrameCount - 1],
  });
}
