import { extractPoseFrames } from './extractPoseFrames';
import type { FrameSource } from './inference';
import { refinePoseFrames } from './refinePoseFrames';
import type { ExtractionProgress, PoseExtractor } from './types';

/** onProgress is called once for each frame. */
export function createPoseExtractor(
  source: FrameSource,
  onProgress: (progress: ExtractionProgress) => void
): PoseExtractor {
  return {
    extractPoseFrames: (window, playerPoint) =>
      extractPoseFrames(source, window, playerPoint, onProgress),
    refinePoseFrames: (track, range) => refinePoseFrames(source, track, range, onProgress),
  };
}
