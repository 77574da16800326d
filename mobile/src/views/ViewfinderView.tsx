import { getShotType } from '@sideon/core/catalog/catalog';
import { ANGLE_LABELS } from '@sideon/core/catalog/labels';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '~/atoms/AppText';
import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { CameraPreview } from '~/components/capture/CameraPreview';
import { CaptureControls } from '~/components/capture/CaptureControls';
import { CountdownDial } from '~/components/capture/CountdownDial';
import { EdgeShade } from '~/components/capture/EdgeShade';
import { FilmingHelpSheet } from '~/components/capture/FilmingHelpSheet';
import { FramingGuide } from '~/components/capture/FramingGuide';
import { RecordingClock } from '~/components/capture/RecordingClock';
import type { Capture } from '~/hooks/useCapture';
import type { CapturePhase } from '~/services/camera/createCaptureStore';
import { colors } from '~/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '~/theme/layout';

interface ViewfinderViewProps {
  setup: StrokeSetup;
  capture: Capture;
  onClose: () => void;
}

function getHint(status: CapturePhase['status']): string {
  switch (status) {
    case 'idle':
      return 'Keep head and feet inside the corners';
    case 'countdown':
      return 'Walk into position and wait for the beep';
    case 'preparing':
    case 'waiting_for_camera':
      return 'Starting the camera…';
    default:
      return 'Saving your video…';
  }
}

function StatusLine({ phase }: { phase: CapturePhase }): ReactElement {
  return (
    <View style={styles.status}>
      {phase.status === 'recording' ? (
        <RecordingClock startedAt={phase.startedAt} />
      ) : (
        <Chip isOverVideo color="text" label={getHint(phase.status)} />
      )}
    </View>
  );
}

/** The camera with its heads-up display. It is the one screen that also has a landscape layout. */
export function ViewfinderView({ setup, capture, onClose }: ViewfinderViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { phase } = capture;
  const isLandscape = width > height;
  const isIdle = phase.status === 'idle';

  return (
    <View style={styles.screen}>
      {capture.isCameraEnabled && (
        <CameraPreview
          key={`${capture.cameraKey}-${capture.cameraFacing}`}
          facing={capture.cameraFacing}
          onReady={capture.setReadyCamera}
          onError={capture.reportCameraError}
        />
      )}
      <EdgeShade />
      <SafeAreaView style={[styles.fill, isLandscape && styles.row]}>
        <View style={styles.fill}>
          <View style={styles.header}>
            {isIdle && <IconButton icon="close" label="Close camera" onPress={onClose} />}
            <View style={styles.fill}>
              {isLandscape ? (
                <StatusLine phase={phase} />
              ) : (
                <AppText role="heading" variant="displaySmall" isCentered>
                  {getShotType(setup.shotTypeId).name} · {ANGLE_LABELS[setup.angle]}
                </AppText>
              )}
            </View>
            {isIdle && (
              <IconButton
                icon="help-circle-outline"
                label="Filming help"
                onPress={() => setIsHelpVisible(true)}
              />
            )}
          </View>
          {!isLandscape && <StatusLine phase={phase} />}
          <View style={[styles.guideArea, isLandscape && styles.landscapeGuideArea]}>
            <FramingGuide color={phase.status === 'recording' ? 'danger' : 'accent'}>
              {phase.status === 'countdown' && (
                <CountdownDial remainingSeconds={phase.remainingSeconds} />
              )}
            </FramingGuide>
          </View>
        </View>
        <CaptureControls capture={capture} isVertical={isLandscape} />
      </SafeAreaView>
      <FilmingHelpSheet
        setup={setup}
        isVisible={isHelpVisible}
        onDismiss={() => setIsHelpVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    margin: spacing.xs,
  },
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.sm,
  },
  guideArea: { flex: 1, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
  landscapeGuideArea: { paddingTop: 0, paddingRight: 0 },
});
