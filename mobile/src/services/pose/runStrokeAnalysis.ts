import { createPoseExtractor } from '@sideon/core/pose/createPoseExtractor';
import type { ExtractionProgress, PoseExtractor, PoseTrack } from '@sideon/core/pose/types';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';

import { type PoseServices, withFrameSource } from './withFrameSource';

export interface StrokeAnalysisJob {
  videoUri: string;
  request: StrokeRequest;
  /** Frames from an earlier run on the same window and player, or null to extract them. */
  storedTrack: PoseTrack | null;
  signal: AbortSignal;
  /** Called once for each frame. */
  onProgress: (progress: ExtractionProgress) => void;
}

/** Analyzes one stroke in a video. Rejects with an AnalysisError, or an AbortError on abort. */
export function runStrokeAnalysis(
  services: PoseServices,
  { videoUri, request, storedTrack, signal, onProgress }: StrokeAnalysisJob
): Promise<StrokeAnalysis> {
  return withFrameSource(services, videoUri, signal, (source) => {
    const { extractPoseFrames, refinePoseFrames } = createPoseExtractor(source, onProgress);
    const extractor: PoseExtractor = {
      // Freeing the first pass's models before the Heavy ones load lowers the peak memory.
      extractPoseFrames: (window, playerPoint) =>
        extractPoseFrames(window, playerPoint).finally(() => source.disposeIdleModels()),
      refinePoseFrames,
    };
    return analyzeStroke(extractor, request, storedTrack);
  });
}
