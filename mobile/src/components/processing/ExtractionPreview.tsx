import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { SkeletonOverlay } from '~/components/player/SkeletonOverlay';
import { VideoStage } from '~/components/player/VideoStage';
import { NO_FRAME_TIMES, usePlayback } from '~/hooks/usePlayback';
import { usePreviewFrames } from '~/hooks/usePreviewFrames';
import type { Analysis } from '~/services/analysis/types';
import { getPlayerBounds } from '~/utils/overlay/videoGeometry';

interface ExtractionPreviewProps {
  analysis: Analysis;
  videoUri: string;
}

/** Fills its parent with the most recently sampled frame and its skeleton. */
export function ExtractionPreview({ analysis, videoUri }: ExtractionPreviewProps): ReactElement {
  const playback = usePlayback(videoUri, NO_FRAME_TIMES, analysis.trimStartMs);
  const frames = usePreviewFrames(analysis.id);
  const frame = frames.at(-1);
  const { seek } = playback.controls;

  useEffect(() => {
    if (frame) {
      seek(frame.tMs);
    }
  }, [frame, seek]);

  return (
    <VideoStage
      analysis={analysis}
      playback={playback}
      focusBox={getPlayerBounds(frames)}
      style={StyleSheet.absoluteFill}>
      {(videoRect) =>
        frame && (
          <SkeletonOverlay
            frames={[frame]}
            positionMs={playback.positionMs}
            videoRect={videoRect}
            hittingHand={analysis.hittingHand}
          />
        )
      }
    </VideoStage>
  );
}
