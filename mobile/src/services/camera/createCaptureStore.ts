import { type StoreApi, createStore } from 'zustand/vanilla';

import type { CameraHandle, Recording } from './types';
import type { AppServices } from '../AppServices';
import { VideoImportError } from '../video/VideoImportError';
import type { SourceVideo } from '../video/types';

import { logError } from '~/utils/logError';

const COUNTDOWN_TICK_MS = 1_000;

export type CaptureFailure =
  'camera_unavailable' | 'recording_failed' | 'storage_full' | 'too_short';

export type CapturePhase =
  | { status: 'idle' }
  | { status: 'countdown'; remainingSeconds: number }
  | { status: 'waiting_for_camera' }
  | { status: 'recording'; startedAt: number }
  | { status: 'saving' }
  | { status: 'saved'; analysisId: string }
  | { status: 'failed'; failure: CaptureFailure };

export interface CaptureState {
  phase: CapturePhase;
  /** React key of the camera view. */
  cameraKey: number;
  start: (countdownSeconds: number) => void;
  /** Cancels a countdown, or ends a recording and saves it. */
  stop: () => void;
  /** Leaves the failed phase with a new camera view. */
  retry: () => void;
  /** Does nothing during a recording, which a remount would end. */
  remountCamera: () => void;
  setReadyCamera: (camera: CameraHandle) => void;
  reportCameraError: (error: unknown) => void;
}

interface CaptureDependencies extends Pick<AppServices, 'startSound' | 'videoRecorder'> {
  /** Consumes the file and resolves with the id of its draft. */
  saveVideo: (video: SourceVideo) => Promise<string>;
}

function getFailure(error: unknown): CaptureFailure {
  const reason = error instanceof VideoImportError ? error.reason : null;
  return reason === 'storage_full' || reason === 'too_short' ? reason : 'recording_failed';
}

/** One visit to the Capture screen. A recording is saved even if the screen has gone. */
export function createCaptureStore(dependencies: CaptureDependencies): StoreApi<CaptureState> {
  const { saveVideo, startSound, videoRecorder } = dependencies;
  let readyCamera: CameraHandle | null = null;
  let recording: Recording | null = null;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<CaptureState>()((set, get) => {
    function setPhase(phase: CapturePhase): void {
      clearTimeout(countdownTimer);
      set({ phase });
    }

    async function recordAndSave(camera: CameraHandle): Promise<void> {
      try {
        recording = videoRecorder.startRecording(camera);
        setPhase({ status: 'recording', startedAt: Date.now() });
        startSound.play().catch((error) => logError('The start sound failed to play.', error));
        const video = await recording.video;
        setPhase({ status: 'saving' });
        setPhase({ status: 'saved', analysisId: await saveVideo(video) });
      } catch (error) {
        logError('The recording failed.', error);
        setPhase({ status: 'failed', failure: getFailure(error) });
      } finally {
        recording = null;
      }
    }

    function countDown(remainingSeconds: number): void {
      if (remainingSeconds > 0) {
        setPhase({ status: 'countdown', remainingSeconds });
        countdownTimer = setTimeout(() => countDown(remainingSeconds - 1), COUNTDOWN_TICK_MS);
      } else if (readyCamera === null) {
        setPhase({ status: 'waiting_for_camera' });
      } else {
        void recordAndSave(readyCamera);
      }
    }

    return {
      phase: { status: 'idle' },
      cameraKey: 0,

      start(countdownSeconds) {
        if (get().phase.status !== 'idle') {
          return;
        }
        if (videoRecorder.hasFreeStorage()) {
          countDown(countdownSeconds);
        } else {
          setPhase({ status: 'failed', failure: 'storage_full' });
        }
      },

      stop() {
        const { status } = get().phase;
        if (status === 'countdown' || status === 'waiting_for_camera') {
          setPhase({ status: 'idle' });
        } else if (status === 'recording') {
          setPhase({ status: 'saving' });
          recording?.stop();
        }
      },

      retry() {
        get().remountCamera();
        setPhase({ status: 'idle' });
      },

      remountCamera() {
        if (recording === null) {
          readyCamera = null;
          set(({ cameraKey }) => ({ cameraKey: cameraKey + 1 }));
        }
      },

      setReadyCamera(camera) {
        readyCamera = camera;
        if (get().phase.status === 'waiting_for_camera') {
          countDown(0);
        }
      },

      reportCameraError(error) {
        logError('The camera reported an error.', error);
        if (recording === null) {
          setPhase({ status: 'failed', failure: 'camera_unavailable' });
        } else {
          get().stop();
        }
      },
    };
  });
}
