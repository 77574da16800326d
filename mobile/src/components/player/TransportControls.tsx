import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrameStepButton } from './FrameStepButton';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import type { ReviewPlayback } from '~/hooks/useReviewPlayback';
import { colors } from '~/theme/colors';
import { GLOW_SHADOW, radii, spacing } from '~/theme/layout';

const PLAY_BUTTON_SIZE = 56;

const PLAYBACK_SPEEDS = [
  { rate: 1, symbol: '1×', name: 'normal' },
  { rate: 0.5, symbol: '½×', name: 'half' },
  { rate: 0.25, symbol: '¼×', name: 'quarter' },
];

interface TransportControlsProps {
  playback: ReviewPlayback;
  onPlay: () => void;
  /** The control at the trailing edge, opposite the speed button. */
  children: ReactNode;
}

export function TransportControls({
  playback,
  onPlay,
  children,
}: TransportControlsProps): ReactElement {
  const { controls, isPlaying } = playback;
  const speedIndex = PLAYBACK_SPEEDS.findIndex(({ rate }) => rate === playback.rate);
  const speed = PLAYBACK_SPEEDS[speedIndex];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Speed: ${speed.name}`}
        onPress={() =>
          controls.setRate(PLAYBACK_SPEEDS[(speedIndex + 1) % PLAYBACK_SPEEDS.length].rate)
        }
        style={styles.roundButton}>
        <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3}>
          {speed.symbol}
        </AppText>
      </Touchable>
      <FrameStepButton playback={playback} direction={-1} />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? controls.pause : onPlay}
        style={[styles.roundButton, styles.playButton]}>
        <Icon name={isPlaying ? 'pause' : 'play'} color="background" size={32} />
      </Touchable>
      <FrameStepButton playback={playback} direction={1} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.edge,
  },
  roundButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSelected,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    backgroundColor: colors.accent,
    boxShadow: GLOW_SHADOW,
  },
});
