import { type Phase, PHASES, type Swing } from '@sideon/core/swing/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import type { VideoPlayback } from '~/hooks/usePlayback';
import { spacing } from '~/theme/layout';

const PHASE_LABELS: Record<Phase, string> = {
  ready: 'Ready',
  backswing: 'Backswing',
  contact: 'Contact',
  finish: 'Finish',
};

interface PhaseButtonsProps {
  swing: Swing;
  playback: VideoPlayback;
}

/** The labels are spaced evenly, because a swing's markers can lie a few points apart. */
export function PhaseButtons({ swing, playback }: PhaseButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {PHASES.map((phase) => {
        const tMs = swing[`${phase}Ms`];
        const isCurrent = !playback.isPlaying && playback.pausedAtMs === tMs;
        return (
          <Touchable
            key={phase}
            aria-label={`Go to ${phase}`}
            aria-selected={isCurrent}
            onPress={() => playback.controls.seek(tMs)}
            style={styles.button}>
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'accent' : 'textMuted'}>
              {PHASE_LABELS[phase]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  button: { flexGrow: 1, alignItems: 'center', padding: spacing.xs },
});
