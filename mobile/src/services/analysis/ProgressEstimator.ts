import type { ExtractionProgress } from '@sideon/core/pose/types';

import type { RunProgress } from './types';

/** Ten updates a second animate the preview and leave the JavaScript thread to the extraction. */
const UPDATE_INTERVAL_MS = 100;
/** A swing lasts about 1.5 s. The real count is known only once refining starts. */
const EXPECTED_REFINED_FRAME_COUNT = 45;
/** Time of one Heavy inference in Lite inferences. */
const REFINED_FRAME_COST = 5;
/** Fewer frames give an estimate that the models' warm-up dominates. */
const MIN_TIMED_FRAME_COUNT = 10;
/** A longer gap between two frames means that the app was inactive. */
const MAX_FRAME_INTERVAL_MS = 2_000;

/** Maps both stages of one extraction onto one bar with a remaining time, and throttles updates. */
export class ProgressEstimator {
  private previous: ExtractionProgress | null = null;
  private previousTimeMs = 0;
  private lastUpdateTimeMs = 0;
  private timedMs = 0;
  private timedCost = 0;
  /** Part of the bar that belongs to tracking. It stays 0 when stored frames are reused. */
  private trackingShare = 0;
  private completedFraction = 0;

  /** Returns null when the previous update is too recent. */
  addProgress(progress: ExtractionProgress, timeMs: number): RunProgress | null {
    const isStageStart = this.previous?.stage !== progress.stage;
    this.addTiming(progress, timeMs);
    const isStageEnd = progress.completedFrameCount === progress.totalFrameCount;
    if (!isStageStart && !isStageEnd && timeMs - this.lastUpdateTimeMs < UPDATE_INTERVAL_MS) {
      return null;
    }
    this.lastUpdateTimeMs = timeMs;

    if (progress.stage === 'tracking') {
      this.trackingShare = progress.totalFrameCount / getTotalCost(progress);
    }
    this.completedFraction = Math.max(this.completedFraction, this.getFraction(progress));
    const remainingCost = getTotalCost(progress) - getCompletedCost(progress);
    return {
      ...progress,
      completedFraction: this.completedFraction,
      remainingMs:
        this.timedCost < MIN_TIMED_FRAME_COUNT
          ? null
          : Math.round((remainingCost * this.timedMs) / this.timedCost),
    };
  }

  /** Only intervals between completed frames count, which excludes loading the models. */
  private addTiming(progress: ExtractionProgress, timeMs: number): void {
    if (this.previous?.stage === progress.stage && this.previous.completedFrameCount > 0) {
      this.timedMs += Math.min(timeMs - this.previousTimeMs, MAX_FRAME_INTERVAL_MS);
      this.timedCost += Math.max(0, getCompletedCost(progress) - getCompletedCost(this.previous));
    }
    this.previous = progress;
    this.previousTimeMs = timeMs;
  }

  private getFraction({ stage, completedFrameCount, totalFrameCount }: ExtractionProgress): number {
    const stageFraction = completedFrameCount / Math.max(totalFrameCount, 1);
    return stage === 'tracking'
      ? this.trackingShare * stageFraction
      : this.trackingShare + (1 - this.trackingShare) * stageFraction;
  }
}

/** Cost of the stage and of the stage after it, in Lite inferences. */
function getTotalCost({ stage, totalFrameCount }: ExtractionProgress): number {
  return stage === 'tracking'
    ? totalFrameCount + EXPECTED_REFINED_FRAME_COUNT * REFINED_FRAME_COST
    : totalFrameCount * REFINED_FRAME_COST;
}

function getCompletedCost({ stage, completedFrameCount }: ExtractionProgress): number {
  return stage === 'tracking' ? completedFrameCount : completedFrameCount * REFINED_FRAME_COST;
}
