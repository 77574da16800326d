import type { Box, PlayerCandidates } from '@sideon/core/pose/types';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import { FooterActions } from '~/components/layout/FooterActions';
import { VideoStage } from '~/components/player/VideoStage';
import { useFailureActions } from '~/hooks/useFailureActions';
import { NO_FRAME_TIMES, usePlayback } from '~/hooks/usePlayback';
import { useStageHeight } from '~/hooks/useStageHeight';
import type { Analysis } from '~/services/analysis/types';
import { colors } from '~/theme/colors';
import { radii, spacing } from '~/theme/layout';
import { getBoxCenter, getBoxLayout, getEnclosingBox } from '~/utils/overlay/videoGeometry';

interface PlayerChoiceViewProps {
  analysis: Analysis;
  candidates: PlayerCandidates;
  videoUri: string;
}

/** Asks the player to tap themselves among people of similar size. */
export function PlayerChoiceView({
  analysis,
  candidates: { tMs, boxes },
  videoUri,
}: PlayerChoiceViewProps): ReactElement {
  const playback = usePlayback(videoUri, NO_FRAME_TIMES, tMs);
  const { handlers, restartAnalysis } = useFailureActions(analysis);
  const stageHeight = useStageHeight(analysis.videoSize);
  const boxesFromLeft = [...boxes].sort((first, second) => first.x - second.x);

  function choosePlayer(box: Box): void {
    restartAnalysis({ playerPoint: { ...getBoxCenter(box), tMs } });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <VideoStage
          analysis={analysis}
          playback={playback}
          focusBox={getEnclosingBox(boxes)}
          style={[styles.stage, { minHeight: stageHeight }]}>
          {(videoRect) =>
            boxesFromLeft.map((box, index) => (
              <Touchable
                key={index}
                aria-label={`Player ${index + 1} from the left`}
                onPress={() => choosePlayer(box)}
                style={[styles.candidate, getBoxLayout(box, videoRect)]}>
                <Chip label="Me" isOverVideo />
              </Touchable>
            ))
          }
        </VideoStage>
        <View style={styles.prompt}>
          <AppText role="heading" variant="displayMedium" color="accent" isGlowing>
            Which one is you?
          </AppText>
          <AppText color="textMuted">Tap yourself, and we will follow only you.</AppText>
        </View>
      </ScrollView>
      <FooterActions>
        <Button label="Trim again" variant="outlined" onPress={handlers.trim} />
      </FooterActions>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  stage: { flexGrow: 1 },
  candidate: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.button,
    // The dark outline keeps the box legible on any court.
    boxShadow: `0 0 0 2px ${colors.background}`,
  },
  prompt: { gap: spacing.sm, padding: spacing.edge },
});
