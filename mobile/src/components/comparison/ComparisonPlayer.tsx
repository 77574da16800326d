import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { IconButton } from '~/atoms/IconButton';
import { Scrubber } from '~/components/player/Scrubber';
import { SkeletonStage } from '~/components/player/SkeletonStage';
import { TransportControls } from '~/components/player/TransportControls';
import type { AnalysisReview } from '~/hooks/useAnalysisReview';
import type { VideoPlayback } from '~/hooks/usePlayback';
import { useReviewPlayback } from '~/hooks/useReviewPlayback';
import { useStageHeight } from '~/hooks/useStageHeight';
import { colors } from '~/theme/colors';
import { spacing } from '~/theme/layout';
import { getFramesInRange, getPlayerBounds } from '~/utils/overlay/videoGeometry';
import { formatDay } from '~/utils/text/formatDate';
import { linkControls } from '~/utils/timeline/linkControls';
import { describeContactOffset, getAlignedRange, getSwingRange } from '~/utils/timeline/swingTimes';

/** Two panes side by side suit a standing player, whatever the clips' own shape. */
const PANE_PAIR_SIZE = { width: 1, height: 1 };

interface PaneProps {
  review: AnalysisReview;
  playback: VideoPlayback;
  label: string;
}

function Pane({ review, playback, label }: PaneProps): ReactElement {
  const { track, result } = review;
  const swingRange = getSwingRange({ swing: result.stroke.swing, track });

  return (
    <View style={styles.fill}>
      <AppText variant="captionStrong" isCentered style={styles.paneLabel}>
        {label}
      </AppText>
      <SkeletonStage
        review={review}
        playback={playback}
        focusBox={getPlayerBounds(getFramesInRange(track.frames, swingRange))}
        style={styles.fill}
      />
    </View>
  );
}

interface ComparisonPlayerProps {
  earlier: AnalysisReview;
  earlierUri: string;
  later: AnalysisReview;
  laterUri: string;
}

/** Both clips under one set of controls, aligned at contact. */
export function ComparisonPlayer({
  earlier,
  earlierUri,
  later,
  laterUri,
}: ComparisonPlayerProps): ReactElement {
  const earlierPlayback = useReviewPlayback(earlierUri, earlier);
  const laterPlayback = useReviewPlayback(laterUri, later);
  const stageHeight = useStageHeight(PANE_PAIR_SIZE);

  const earlierSwing = earlier.result.stroke.swing;
  const laterSwing = later.result.stroke.swing;
  const offsetMs = earlierSwing.contactMs - laterSwing.contactMs;
  const controls = linkControls(laterPlayback.controls, earlierPlayback.controls, offsetMs);
  const playback = { ...laterPlayback, controls };
  const range = getAlignedRange(
    { swing: laterSwing, track: later.track },
    { swing: earlierSwing, track: earlier.track }
  );
  const isOneDay = isSameDay(earlier.analysis.createdAt, later.analysis.createdAt);

  return (
    <View>
      <View style={[styles.panes, { height: stageHeight }]}>
        <Pane
          review={earlier}
          playback={earlierPlayback}
          label={isOneDay ? 'Earlier' : formatDay(earlier.analysis.createdAt)}
        />
        <Pane
          review={later}
          playback={laterPlayback}
          label={isOneDay ? 'Later' : formatDay(later.analysis.createdAt)}
        />
      </View>
      <Scrubber
        playback={playback}
        range={range}
        markerTimesMs={[laterSwing.contactMs]}
        valueText={describeContactOffset(playback.pausedAtMs - laterSwing.contactMs)}
      />
      <AppText variant="caption" color="textMuted" isCentered style={styles.caption}>
        Lined up at contact
      </AppText>
      <TransportControls playback={playback} onPlay={() => controls.play(range, false)}>
        <IconButton
          icon="target"
          label="Go to contact"
          color="accent"
          onPress={() => controls.seek(laterSwing.contactMs)}
        />
      </TransportControls>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row', gap: 2 },
  paneLabel: { paddingVertical: spacing.xs, backgroundColor: colors.surfaceSelected },
  caption: { marginBottom: spacing.md },
});
