import { PHASES } from '@sideon/core/swing/types';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhaseButtons } from './PhaseButtons';
import { RoundToggle } from './RoundToggle';
import { Scrubber } from './Scrubber';
import { SkeletonOverlay } from './SkeletonOverlay';
import { TransportControls } from './TransportControls';
import { VideoStage } from './VideoStage';

import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import { useReviewPlayback } from '~/hooks/useReviewPlayback';
import { useStageHeight } from '~/hooks/useStageHeight';
import { spacing } from '~/theme/layout';
import type { FaultEvidence } from '~/utils/findings';
import { getFramesInRange, getPlayerBounds, WHOLE_FRAME } from '~/utils/overlay/videoGeometry';
import { describeContactOffset, getSwingRange, getTrackRange } from '~/utils/timeline/swingTimes';

export interface ReviewPlayerHandle {
  showEvidence: (evidence: FaultEvidence) => void;
}

interface ReviewPlayerProps {
  ref?: Ref<ReviewPlayerHandle>;
  review: AnalysisReview;
  videoUri: string;
  /** The player then fills its parent. */
  isFullScreen: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
}

export function ReviewPlayer({
  ref,
  review,
  videoUri,
  isFullScreen,
  onFullScreenChange,
}: ReviewPlayerProps): ReactElement {
  const { analysis, result, track } = review;
  const { swing } = result.stroke;
  const playback = useReviewPlayback(videoUri, review);
  const stageHeight = useStageHeight(analysis.videoSize);
  const playerBounds = useMemo(() => getPlayerBounds(track.frames), [track]);
  const [isSkeletonOn, setIsSkeletonOn] = useState(true);
  const [isWristPathOn, setIsWristPathOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(true);
  const [isLooping, setIsLooping] = useState(false);
  const [evidence, setEvidence] = useState<FaultEvidence>();

  useImperativeHandle(ref, () => ({
    showEvidence(nextEvidence) {
      playback.controls.seek(nextEvidence.tMs);
      setEvidence(nextEvidence);
      setIsSkeletonOn(true);
    },
  }));

  function startPlayback(shouldLoop: boolean): void {
    const range = shouldLoop ? getSwingRange({ swing, track }) : getTrackRange(track);
    playback.controls.play(range, shouldLoop);
  }

  function toggleLooping(isOn: boolean): void {
    setIsLooping(isOn);
    if (playback.isPlaying) {
      startPlayback(isOn);
    }
  }

  function toggleWristPath(isOn: boolean): void {
    setIsWristPathOn(isOn);
    setIsSkeletonOn(isOn || isSkeletonOn);
  }

  const wristPathRange = { startMs: swing.backswingMs, endMs: swing.finishMs };
  const wristPathFrames = isWristPathOn ? getFramesInRange(track.frames, wristPathRange) : [];

  return (
    <View style={isFullScreen && styles.fullScreen}>
      <View style={isFullScreen ? styles.fill : { height: stageHeight }}>
        <VideoStage
          analysis={analysis}
          playback={playback}
          focusBox={isZoomed ? playerBounds : WHOLE_FRAME}
          style={styles.fill}>
          {(videoRect) =>
            isSkeletonOn && (
              <SkeletonOverlay
                frames={track.frames}
                positionMs={playback.positionMs}
                videoRect={videoRect}
                hittingHand={result.request.setup.hittingHand}
                evidence={evidence}
                wristPathFrames={wristPathFrames}
              />
            )
          }
        </VideoStage>
        <View style={styles.topRow}>
          <View aria-live="polite" style={styles.evidence}>
            {evidence && isSkeletonOn && (
              <Touchable
                aria-label={`${evidence.label}. Clear the highlight`}
                onPress={() => setEvidence(undefined)}
                style={styles.chipButton}>
                <Chip label={evidence.label} icon="close" color="warning" isOverVideo />
              </Touchable>
            )}
          </View>
          <Touchable
            role="switch"
            aria-label="Skeleton"
            aria-checked={isSkeletonOn}
            onPress={() => setIsSkeletonOn(!isSkeletonOn)}
            style={styles.chipButton}>
            <Chip
              label={isSkeletonOn ? 'On' : 'Off'}
              icon="human"
              color={isSkeletonOn ? 'accent' : 'text'}
              isOverVideo
            />
          </Touchable>
        </View>
        <View style={styles.toggles}>
          <RoundToggle
            label="Wrist path"
            icon="gesture"
            isOn={isWristPathOn && isSkeletonOn}
            onChange={toggleWristPath}
          />
          <RoundToggle
            label="Zoom to the player"
            icon="magnify-plus-outline"
            isOn={isZoomed}
            onChange={setIsZoomed}
          />
          <RoundToggle
            label="Full screen"
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            isOn={isFullScreen}
            onChange={onFullScreenChange}
          />
        </View>
      </View>
      <Scrubber
        playback={playback}
        range={getTrackRange(track)}
        markerTimesMs={PHASES.map((phase) => swing[`${phase}Ms`])}
        valueText={describeContactOffset(playback.pausedAtMs - swing.contactMs)}
      />
      <PhaseButtons swing={swing} playback={playback} />
      <TransportControls playback={playback} onPlay={() => startPlayback(isLooping)}>
        <RoundToggle
          label="Loop the swing"
          icon="repeat"
          isOn={isLooping}
          onChange={toggleLooping}
        />
      </TransportControls>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fullScreen: { flex: 1, paddingBottom: spacing.lg },
  topRow: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  evidence: { flex: 1, alignItems: 'flex-start' },
  chipButton: { justifyContent: 'center', maxWidth: '100%' },
  toggles: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
