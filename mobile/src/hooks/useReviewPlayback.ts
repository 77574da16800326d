import { useState } from 'react';

import type { AnalysisReview } from './useAnalysisReview';
import { usePlayback, type VideoPlayback } from './usePlayback';

import { getSteppedTime } from '~/utils/timeline/frameTimes';

export interface ReviewPlayback extends VideoPlayback {
  /** Time of the frame that is frameCount frames from the displayed one. */
  getStepTime: (frameCount: number) => number;
}

/** Opens a result's video on its contact frame. Mount the caller with the result's id as its key. */
export function useReviewPlayback(videoUri: string, review: AnalysisReview): ReviewPlayback {
  // A reload of the same result gives equal frames, which must not restart playback.
  const [frameTimesMs] = useState(() => review.track.frames.map(({ tMs }) => tMs));
  const playback = usePlayback(videoUri, frameTimesMs, review.result.stroke.swing.contactMs);

  return {
    ...playback,
    getStepTime: (frameCount) =>
      getSteppedTime(frameTimesMs, playback.controls.getTimeMs(), frameCount),
  };
}
