import type { Box, Size } from '@sideon/core/pose/types';
import { VideoView } from 'expo-video';
import type { ReactElement, ReactNode } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { VideoPlayback } from '~/hooks/usePlayback';
import { useStoredUri } from '~/hooks/useStoredUri';
import type { Analysis } from '~/services/analysis/types';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { getVideoRect, WHOLE_FRAME } from '~/utils/overlay/videoGeometry';

interface VideoStageProps {
  analysis: Analysis;
  playback: VideoPlayback;
  /** The part of the frame to zoom to. */
  focusBox?: Box;
  /** Must give the stage its size. */
  style: StyleProp<ViewStyle>;
  /** Draws over the video; videoRect is where the whole frame lies in the stage. */
  children?: (videoRect: Box) => ReactNode;
}

/** Zooms with a transform, so that the native video surface never outgrows the stage. */
function getVideoStyle(stageSize: Size, videoSize: Size, videoRect: Box): ViewStyle {
  const { x, y, width, height } = getVideoRect(stageSize, videoSize, WHOLE_FRAME);
  return {
    position: 'absolute',
    left: x,
    top: y,
    width,
    height,
    transform: [
      { translateX: videoRect.x + videoRect.width / 2 - stageSize.width / 2 },
      { translateY: videoRect.y + videoRect.height / 2 - stageSize.height / 2 },
      { scale: videoRect.width / width },
    ],
  };
}

/** Shows a clip of any aspect ratio over a blurred copy of its thumbnail. */
export function VideoStage({
  analysis: { videoSize, thumbnailPath },
  playback,
  focusBox = WHOLE_FRAME,
  style,
  children,
}: VideoStageProps): ReactElement {
  const [stageSize, handleLayout] = useLayoutSize();
  const thumbnail = useStoredUri(thumbnailPath);
  const videoRect = getVideoRect(stageSize, videoSize, focusBox);
  const hasLayout = videoRect.width > 0;

  return (
    <View testID="video-stage" onLayout={handleLayout} style={[styles.stage, style]}>
      {thumbnail.status === 'ready' && (
        <Image aria-hidden source={{ uri: thumbnail.uri }} blurRadius={16} style={styles.blurred} />
      )}
      <View style={hasLayout && getVideoStyle(stageSize, videoSize, videoRect)}>
        <VideoView
          player={playback.videoPlayer}
          contentFit="fill"
          // Android's default SurfaceView ignores clipping and transforms.
          surfaceType="textureView"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          style={styles.video}
        />
      </View>
      {hasLayout && playback.loadStatus === 'ready' && children?.(videoRect)}
      {playback.loadStatus === 'failed' && (
        <View role="alert" style={styles.failure}>
          <Icon name="video-off-outline" color="textMuted" size={32} />
          <AppText isCentered>This video won't play. Go back and open it again.</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.background },
  blurred: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  video: { width: '100%', height: '100%' },
  failure: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.edge,
    backgroundColor: colors.surface,
  },
});
