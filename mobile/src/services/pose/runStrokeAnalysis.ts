import type { PoseTrack } from '@sideon/core/pose/types';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';

import type { PoseServices } from './withFrameSource';
import { type ExtractionJob, withPoseExtractor } from './withPoseExtractor';

export interface StrokeAnalysisJob extends ExtractionJob {
  request: StrokeRequest;
  /** Frames from an earlier run on the same window and player, or null to extract them. */
  storedTrack: PoseTrack | null;
}

/** Analyzes one stroke in a video. Rejects with an AnalysisError, or an AbortError on abort. */
export function runStrokeAnalysis(
  services: PoseServices,
  job: StrokeAnalysisJob
): Promise<StrokeAnalysis> {
  return withPoseExtractor(services, job, (extractor) =>
    analyzeStroke(extractor, job.request, job.storedTrack)
  );
}
