import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraHandle } from '~/services/camera/types';

interface CameraPreviewProps {
  facing: 'back' | 'front';
  onReady: (camera: CameraHandle) => void;
  onError: (error: unknown) => void;
}

export function CameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  // Auto-lock would end a long recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function reportReady(): void {
    if (cameraRef.current !== null) {
      onReady(cameraRef.current);
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      aria-label="Camera preview"
      mode="video"
      facing={facing}
      mute
      // The front camera's preview is mirrored, but a mirrored file would swap the player's hands.
      mirror={false}
      // The analysis reads at most 1280 pixels, and larger frames only slow decoding down.
      videoQuality="720p"
      // Stabilization crops the file to less than the preview shows.
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={reportReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
