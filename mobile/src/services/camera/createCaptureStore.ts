import { type StoreApi, createStore } from 'zustand/vanilla';

import type { CameraHandle, Recording } from './types';
import type { AppServices } from '../AppServices';
import { UnsavedRecordingError } from '../analysis/UnsavedRecordingError';
import { VideoImportError } from '../video/VideoImportError';
import type { SourceVideo } from '../video/types';

import { logError } from '~/utils/logError';

const COUNTDOWN_TICK_MS = 1_000;

export type CaptureFailure =
  'camera_unavailable' | 'recording_failed' | 'storage_full' | 'too_short';

export type CapturePhase =
  | { status: 'idle' }
  | { status: 'preparing' }
  | { status: 'countdown'; remainingSeconds: number }
  | { status: 'waiting_for_camera'; analysisId: string }
  | { status: 'recording'; startedAt: number }
  | { status: 'saving' }
  | { status: 'saved'; analysisId: string }
  | { status: 'unsaved'; analysisId: string }
  | { status: 'failed'; failure: CaptureFailure };

export interface CaptureState {
  phase: CapturePhase;
  /** React key of the camera view. */
  cameraKey: number;
  start: (countdownSeconds: number) => void;
  /** Cancels a countdown, or ends a recording and saves it. */
  stop: () => void;
  /** Leaves the failed or unsaved phase with a new camera view. */
  retryCapture: () => void;
  /** Saves the recording of the unsaved phase. It never rejects; the phase has the outcome. */
  retrySave: () => Promise<void>;
  /** Does nothing during a recording, which a remount would end. */
  remountCamera: () => void;
  setReadyCamera: (camera: CameraHandle) => void;
  reportCameraError: (error: unknown) => void;
}

interface CaptureDependencies extends Pick<AppServices, 'startSound' | 'videoRecorder'> {
  /** Resolves with the id that the recording's draft will have. */
  prepareRecording: () => Promise<string>;
  saveRecording: (analysisId: string, video?: SourceVideo) => Promise<void>;
}

function getErrorPhase(error: unknown): CapturePhase {
  if (error instanceof UnsavedRecordingError) {
    return { status: 'unsaved', analysisId: error.analysisId };
  }
  const reason = error instanceof VideoImportError ? error.reason : null;
  const failure = reason === 'storage_full' || reason === 'too_short' ? reason : 'recording_failed';
  return { status: 'failed', failure };
}

/** One visit to the Capture screen. A recording is saved even if the screen has gone. */
export function createCaptureStore(dependencies: CaptureDependencies): StoreApi<CaptureState> {
  const { prepareRecording, saveRecording, startSound, videoRecorder } = dependencies;
  let readyCamera: CameraHandle | null = null;
  let recording: Recording | null = null;
  let countdownTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<CaptureState>()((set, get) => {
    function setPhase(phase: CapturePhase): void {
      clearTimeout(countdownTimer);
      set({ phase });
    }

    function handleError(error: unknown): void {
      logError('The recording failed.', error);
      setPhase(getErrorPhase(error));
    }

    async function saveVideo(analysisId: string, video?: SourceVideo): Promise<void> {
      await saveRecording(analysisId, video);
      setPhase({ status: 'saved', analysisId });
    }

    async function recordAndSave(camera: CameraHandle, analysisId: string): Promise<void> {
      try {
        recording = videoRecorder.startRecording(camera);
        setPhase({ status: 'recording', startedAt: Date.now() });
        startSound.play().catch((error) => logError('The start sound failed to play.', error));
        const video = await recording.video;
        setPhase({ status: 'saving' });
        await saveVideo(analysisId, video);
      } catch (error) {
        handleError(error);
      } finally {
        recording = null;
      }
    }

    function countDown(remainingSeconds: number, analysisId: string): void {
      if (remainingSeconds > 0) {
        setPhase({ status: 'countdown', remainingSeconds });
        countdownTimer = setTimeout(
          () => countDown(remainingSeconds - 1, analysisId),
          COUNTDOWN_TICK_MS
        );
      } else if (readyCamera === null) {
        setPhase({ status: 'waiting_for_camera', analysisId });
      } else {
        void recordAndSave(readyCamera, analysisId);
      }
    }

    /** The outcome is dropped when the phase was left, also when a later start has entered it again. */
    async function prepareAndCountDown(countdownSeconds: number): Promise<void> {
      const phase: CapturePhase = { status: 'preparing' };
      setPhase(phase);
      try {
        const analysisId = await prepareRecording();
        if (get().phase === phase) {
          countDown(countdownSeconds, analysisId);
        }
      } catch (error) {
        if (get().phase === phase) {
          handleError(error);
        }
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
          void prepareAndCountDown(countdownSeconds);
        } else {
          setPhase({ status: 'failed', failure: 'storage_full' });
        }
      },

      stop() {
        const { status } = get().phase;
        if (status === 'preparing' || status === 'countdown' || status === 'waiting_for_camera') {
          setPhase({ status: 'idle' });
        } else if (status === 'recording') {
          setPhase({ status: 'saving' });
          recording?.stop();
        }
      },

      retryCapture() {
        get().remountCamera();
        setPhase({ status: 'idle' });
      },

      async retrySave() {
        const { phase } = get();
        if (phase.status === 'unsaved') {
          await saveVideo(phase.analysisId).catch(handleError);
        }
      },

      remountCamera() {
        if (recording === null) {
          readyCamera = null;
          set(({ cameraKey }) => ({ cameraKey: cameraKey + 1 }));
        }
      },

      setReadyCamera(camera) {
        readyCamera = camera;
        const { phase } = get();
        if (phase.status === 'waiting_for_camera') {
          countDown(0, phase.analysisId);
        }
      },

      reportCameraError(error) {
        logError('The camera reported an error.', error);
        if (recording !== null) {
          get().stop();
        } else if (get().phase.status !== 'saved' && get().phase.status !== 'unsaved') {
          setPhase({ status: 'failed', failure: 'camera_unavailable' });
        }
      },
    };
  });
}
