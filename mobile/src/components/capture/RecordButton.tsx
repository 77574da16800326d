import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '~/atoms/Touchable';
import type { CapturePhase } from '~/services/camera/createCaptureStore';
import { colors } from '~/theme/colors';
import { radii } from '~/theme/layout';

const BUTTON_SIZE = 80;

const LABELS: Partial<Record<CapturePhase['status'], string>> = {
  idle: 'Record',
  countdown: 'Cancel countdown',
  waiting_for_camera: 'Cancel recording',
  recording: 'Stop recording',
};

interface RecordButtonProps {
  status: CapturePhase['status'];
  onPress: () => void;
}

export function RecordButton({ status, onPress }: RecordButtonProps): ReactElement {
  const label = LABELS[status];
  if (label === undefined) {
    return (
      <View style={styles.ring}>
        <ActivityIndicator aria-hidden color={colors.text} />
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.ring}>
      <View
        style={[
          status === 'idle' ? styles.disc : styles.square,
          (status === 'idle' || status === 'recording') && styles.red,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  disc: { width: 62, height: 62, borderRadius: radii.pill },
  square: { width: 32, height: 32, borderRadius: 6, backgroundColor: colors.text },
  red: { backgroundColor: colors.danger },
});
