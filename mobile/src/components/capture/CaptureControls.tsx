import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from './RecordButton';

import { Chip } from '~/atoms/Chip';
import { Touchable } from '~/atoms/Touchable';
import type { Capture } from '~/hooks/useCapture';
import { spacing } from '~/theme/layout';

interface CaptureControlsProps {
  capture: Capture;
  /** Stacks the controls, for the trailing edge of a landscape screen. */
  isVertical: boolean;
}

export function CaptureControls({ capture, isVertical }: CaptureControlsProps): ReactElement {
  const { cameraFacing, countdownSeconds, phase } = capture;
  const isIdle = phase.status === 'idle';
  const hasCountdown = countdownSeconds > 0;

  return (
    <View style={[styles.controls, isVertical ? styles.column : styles.row]}>
      <View style={styles.slot}>
        {isIdle && (
          <Touchable
            aria-label={`Countdown: ${hasCountdown ? `${countdownSeconds} seconds` : 'off'}`}
            onPress={capture.selectNextCountdown}
            style={styles.option}>
            <Chip
              isOverVideo
              icon="timer-outline"
              label={hasCountdown ? `${countdownSeconds} s` : 'Timer'}
              color={hasCountdown ? 'accent' : 'text'}
            />
          </Touchable>
        )}
      </View>
      <RecordButton
        status={phase.status}
        onPress={isIdle ? () => capture.start(countdownSeconds) : capture.stop}
      />
      <View style={styles.slot}>
        {isIdle && (
          <Touchable
            aria-label={`Flip to the ${cameraFacing === 'back' ? 'front' : 'back'} camera`}
            onPress={capture.flipCamera}
            style={styles.option}>
            <Chip isOverVideo icon="camera-flip-outline" label="Flip" color="text" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', paddingBottom: spacing.lg },
  column: { flexDirection: 'column-reverse', width: 128 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  option: { maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
});
