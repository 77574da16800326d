import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAnalysisStore, useSettingsStore } from './useStores';

import { useAppContext } from '~/contexts/AppContext';
import type { RouteParameters } from '~/navigation/types';
import { type CaptureState, createCaptureStore } from '~/services/camera/createCaptureStore';
import type { Settings } from '~/stores/types';
import { logError } from '~/utils/logError';

/** 0 is no countdown. Walking 15 feet and taking a stance takes about 10 seconds. */
const COUNTDOWN_OPTIONS_SECONDS = [0, 5, 10, 15];

type CameraSettings = Pick<Settings, 'cameraFacing' | 'countdownSeconds'>;

export interface Capture extends CaptureState, CameraSettings {
  /** False while another screen covers this one. */
  isCameraEnabled: boolean;
  flipCamera: () => void;
  selectNextCountdown: () => void;
}

/** Runs the camera, and replaces the screen with Trim once a recording is saved as a draft. */
export function useCapture(setup: StrokeSetup): Capture {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const isFocused = useIsFocused();
  const { appLifecycle, screenRotation, startSound, videoRecorder } = useAppContext().services;
  const prepareRecording = useAnalysisStore((state) => state.prepareRecording);
  const saveRecording = useAnalysisStore((state) => state.saveRecording);
  const { cameraFacing, countdownSeconds } = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  const [store] = useState(() =>
    createCaptureStore({
      startSound,
      videoRecorder,
      prepareRecording: () => prepareRecording(setup),
      saveRecording,
    })
  );
  const state = useStore(store);
  const { phase, remountCamera, stop } = state;
  // An unsaved recording also becomes a draft when the player returns from freeing space.
  const draftId = useAnalysisStore(({ analyses }) =>
    phase.status === 'saved' || phase.status === 'unsaved'
      ? analyses.find(({ id }) => id === phase.analysisId)?.id
      : undefined
  );

  // Android's back button ends a recording like the stop button, so that it is never lost.
  usePreventRemove(phase.status === 'recording' || phase.status === 'saving', stop);

  // Stopping at once lets iOS finalize the file before it suspends the app.
  useEffect(() => {
    return appLifecycle.subscribe((isActive) => {
      if (!isActive) {
        stop();
      }
    });
  }, [appLifecycle, stop]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const restorePortrait = screenRotation.allowRotation(remountCamera);
    return () => {
      stop();
      remountCamera();
      restorePortrait();
    };
  }, [isFocused, remountCamera, screenRotation, stop]);

  useEffect(() => {
    if (draftId !== undefined) {
      navigation.replace('Trim', { analysisId: draftId });
    }
  }, [draftId, navigation]);

  function saveSettings(changes: Partial<CameraSettings>): void {
    updateSettings(changes).catch((error) => logError('Saving a camera setting failed.', error));
  }

  return {
    ...state,
    cameraFacing,
    countdownSeconds,
    isCameraEnabled: isFocused,
    flipCamera() {
      saveSettings({ cameraFacing: cameraFacing === 'back' ? 'front' : 'back' });
      // iOS reports readiness only once for each view.
      remountCamera();
    },
    selectNextCountdown() {
      const nextSeconds = COUNTDOWN_OPTIONS_SECONDS.find((seconds) => seconds > countdownSeconds);
      saveSettings({ countdownSeconds: nextSeconds ?? 0 });
    },
  };
}
