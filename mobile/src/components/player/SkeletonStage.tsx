import type { Box } from '@sideon/core/pose/types';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SkeletonOverlay } from './SkeletonOverlay';
import { VideoStage } from './VideoStage';

import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import type { VideoPlayback } from '~/hooks/usePlayback';

interface SkeletonStageProps {
  review: AnalysisReview;
  playback: VideoPlayback;
  focusBox: Box;
  style: StyleProp<ViewStyle>;
}

/** A result's video with its plain skeleton. */
export function SkeletonStage({ review, ...stageProps }: SkeletonStageProps): ReactElement {
  return (
    <VideoStage analysis={review.analysis} {...stageProps}>
      {(videoRect) => (
        <SkeletonOverlay
          frames={review.track.frames}
          positionMs={stageProps.playback.positionMs}
          videoRect={videoRect}
          hittingHand={review.result.request.setup.hittingHand}
        />
      )}
    </VideoStage>
  );
}
