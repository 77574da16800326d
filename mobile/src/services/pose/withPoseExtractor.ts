import { extractPoseFrames } from '@sideon/core/pose/extractPoseFrames';
import { refinePoseFrames } from '@sideon/core/pose/refinePoseFrames';
import type { ExtractionProgress, PoseExtractor } from '@sideon/core/pose/types';

import { type PoseServices, withFrameSource } from './withFrameSource';

export interface ExtractionJob {
  videoUri: string;
  signal: AbortSignal;
  /** Called once for each frame. */
  onProgress: (progress: ExtractionProgress) => void;
}

/** Lends task an extractor for the video, and releases everything however the task ends. */
export function withPoseExtractor<Result>(
  services: PoseServices,
  { videoUri, signal, onProgress }: ExtractionJob,
  task: (extractor: PoseExtractor) => Promise<Result>
): Promise<Result> {
  return withFrameSource(services, videoUri, signal, (source) =>
    task({
      async extractPoseFrames(window, playerPoint) {
        const track = await extractPoseFrames(source, window, playerPoint, onProgress);
        // Freeing this pass's models before the Heavy ones load lowers the peak memory.
        source.disposeIdleModels();
        return track;
      },
      refinePoseFrames: (track, range) => refinePoseFrames(source, track, range, onProgress),
    })
  );
}
