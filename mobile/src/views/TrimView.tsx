import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import { Notice } from '~/components/feedback/Notice';
import { FooterActions } from '~/components/layout/FooterActions';
import { VideoStage } from '~/components/player/VideoStage';
import { SetupSummary } from '~/components/setup/SetupSummary';
import { OverviewBar } from '~/components/trim/OverviewBar';
import { TrimHandles } from '~/components/trim/TrimHandles';
import { WindowLength } from '~/components/trim/WindowLength';
import { useStartAnalysis } from '~/hooks/useStartAnalysis';
import { useTrim } from '~/hooks/useTrim';
import type { Analysis } from '~/services/analysis/types';
import { spacing } from '~/theme/layout';
import { getStrokeSetup } from '~/utils/getStrokeSetup';

const MIN_STAGE_HEIGHT = 160;

interface TrimViewProps {
  analysis: Analysis;
  videoUri: string;
}

export function TrimView({ analysis, videoUri }: TrimViewProps): ReactElement {
  const trim = useTrim(analysis, videoUri);
  const start = useStartAnalysis(analysis.id);
  const [setup, setSetup] = useState(getStrokeSetup(analysis));
  const { committedWindow, playback } = trim;

  function analyzeWindow(): void {
    start.run({ ...setup, trimStartMs: committedWindow.startMs, trimEndMs: committedWindow.endMs });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.preview}>
          <VideoStage analysis={analysis} playback={playback} style={StyleSheet.absoluteFill} />
          <SetupSummary setup={setup} onChange={setSetup} />
          <Touchable
            aria-label={playback.isPlaying ? 'Pause' : 'Play'}
            onPress={trim.togglePreview}
            style={styles.playButton}>
            <Chip
              label={playback.isPlaying ? 'Pause' : 'Play'}
              icon={playback.isPlaying ? 'pause' : 'play'}
              color="text"
              isOverVideo
            />
          </Touchable>
        </View>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.instruction}>
            Drag to frame one shot
          </AppText>
          <WindowLength initialWindow={committedWindow} liveWindow={trim.liveWindow} />
        </View>
        <TrimHandles trim={trim} videoUri={videoUri} />
        <OverviewBar trim={trim} />
        <View style={styles.hint}>
          <Notice
            icon="lightbulb-outline"
            color="textMuted"
            message="Keep your whole swing in. Shorter clips finish faster."
          />
        </View>
      </ScrollView>
      <FooterActions>
        <Button label="Analyze" isBusy={start.isRunning} onPress={analyzeWindow} />
      </FooterActions>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  preview: {
    flexGrow: 1,
    minHeight: MIN_STAGE_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  playButton: { justifyContent: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  hint: { paddingHorizontal: spacing.edge, paddingTop: spacing.md },
  instruction: { flex: 1 },
});
