import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import { ConfirmDialog } from '~/components/dialog/ConfirmDialog';
import { ChoiceChips } from '~/components/input/ChoiceChips';
import { FooterActions } from '~/components/layout/FooterActions';
import { FrameStepButton } from '~/components/player/FrameStepButton';
import { Scrubber } from '~/components/player/Scrubber';
import { SkeletonStage } from '~/components/player/SkeletonStage';
import { StrokeSetupFields } from '~/components/setup/StrokeSetupFields';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import { useCorrection } from '~/hooks/useCorrection';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useStageHeight } from '~/hooks/useStageHeight';
import { spacing } from '~/theme/layout';
import { getPlayerBounds } from '~/utils/overlay/videoGeometry';
import { formatSeconds } from '~/utils/text/formatDuration';
import { snapToFrame } from '~/utils/timeline/frameTimes';
import { describeContactMove, getTrackRange } from '~/utils/timeline/swingTimes';

interface CorrectionViewProps {
  review: AnalysisReview;
  videoUri: string;
}

export function CorrectionView({ review, videoUri }: CorrectionViewProps): ReactElement {
  const { analysis, result, track } = review;
  const { swing, detectedSwings } = result.stroke;
  const correction = useCorrection(review, videoUri);
  const discardConfirmation = useDiscardConfirmation(correction.hasEdits);
  const stageHeight = useStageHeight(analysis.videoSize);
  const playerBounds = useMemo(() => getPlayerBounds(track.frames), [track]);

  const { playback } = correction;
  const contactTimesMs = detectedSwings.map(({ contactMs }) => contactMs);
  const contactText = describeContactMove(playback.pausedAtMs - swing.contactMs);

  return (
    <>
      <ScrollView>
        <SkeletonStage
          review={review}
          playback={playback}
          focusBox={playerBounds}
          style={{ height: stageHeight }}
        />
        {correction.isContactMoved && (
          <Touchable
            aria-label="Reset contact"
            onPress={() => playback.controls.seek(swing.contactMs)}
            style={styles.resetButton}>
            <Chip label="Reset contact" icon="undo" isOverVideo />
          </Touchable>
        )}
        <Scrubber
          playback={playback}
          range={getTrackRange(track)}
          markerTimesMs={contactTimesMs}
          valueText={contactText}
        />
        <View style={styles.stepper}>
          <FrameStepButton playback={playback} direction={-1} />
          <View aria-live="polite" style={styles.contact}>
            <AppText variant="bodyStrong" isCentered>
              Stop on the contact frame
            </AppText>
            <AppText variant="caption" color="accent" isCentered>
              {contactText}
            </AppText>
          </View>
          <FrameStepButton playback={playback} direction={1} />
        </View>
        {contactTimesMs.length > 1 && (
          <>
            <AppText role="heading" variant="title" style={styles.swingHeading}>
              Which swing?
            </AppText>
            <ChoiceChips
              label="Swing"
              options={contactTimesMs.map((tMs, index) => ({
                value: tMs,
                label: `Swing ${index + 1} at ${formatSeconds(tMs)}`,
              }))}
              value={snapToFrame(contactTimesMs, playback.pausedAtMs)}
              onChange={playback.controls.seek}
            />
          </>
        )}
        <View style={styles.fields}>
          <StrokeSetupFields setup={correction.setup} onChange={correction.setSetup} />
        </View>
      </ScrollView>
      <FooterActions>
        <Button
          label="Update the report"
          isDisabled={!correction.hasEdits}
          isBusy={correction.isSubmitting}
          onPress={correction.submitCorrection}
        />
      </FooterActions>
      <ConfirmDialog
        title="Discard your corrections?"
        message="The report stays as it is."
        confirmLabel="Discard"
        {...discardConfirmation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.md,
    justifyContent: 'center',
  },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  contact: { flex: 1 },
  swingHeading: { paddingHorizontal: spacing.edge, paddingTop: spacing.edge },
  fields: { gap: spacing.lg, padding: spacing.edge },
});
