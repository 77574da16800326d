import { createCaptureStore } from './createCaptureStore';
import type { CameraHandle, Recording } from './types';
import { UnsavedRecordingError } from '../analysis/UnsavedRecordingError';
import { VideoImportError } from '../video/VideoImportError';
import type { SourceVideo } from '../video/types';

jest.mock('~/utils/logError');

const VIDEO = { uri: 'file:///recording.mp4' };

function createCamera(): CameraHandle {
  return { recordAsync: jest.fn(), stopRecording: jest.fn() };
}

function createRecording(): Recording {
  let finish: (video: SourceVideo) => void;
  const video = new Promise<SourceVideo>((resolve) => (finish = resolve));
  return { video, stop: () => finish(VIDEO) };
}

function createCapture() {
  const startRecording = jest.fn(createRecording);
  const playSound = jest.fn(async () => {});
  const prepareRecording = jest.fn(async () => 'draft-id');
  const saveRecording = jest.fn(async () => {});
  const { getState } = createCaptureStore({
    videoRecorder: { hasFreeStorage: () => true, startRecording },
    startSound: { play: playSound },
    prepareRecording,
    saveRecording,
  });
  getState().setReadyCamera(createCamera());
  async function startCapture(countdownSeconds: number) {
    getState().start(countdownSeconds);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { getState, startCapture, startRecording, playSound, prepareRecording, saveRecording };
}

beforeEach(() => jest.useFakeTimers());

test('counts down in whole seconds', async () => {
  const { getState, startCapture } = createCapture();

  await startCapture(5);
  jest.advanceTimersByTime(2_000);

  expect(getState().phase).toEqual({ status: 'countdown', remainingSeconds: 3 });
});

test('plays the sound when the recording starts, not before', async () => {
  const { startCapture, playSound } = createCapture();
  await startCapture(5);

  jest.advanceTimersByTime(4_999);
  expect(playSound).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(playSound).toHaveBeenCalledTimes(1);
});

test('records although the sound fails', async () => {
  const { getState, startCapture, playSound } = createCapture();
  playSound.mockRejectedValue(new Error('No audio session'));

  await startCapture(0);
  await jest.runAllTimersAsync();

  expect(getState().phase.status).toBe('recording');
});

test('never records after a cancelled countdown', async () => {
  const { getState, startCapture, startRecording } = createCapture();
  await startCapture(5);

  getState().stop();
  jest.runAllTimers();

  expect(startRecording).not.toHaveBeenCalled();
});

test('starts one recording on a double tap', async () => {
  const { getState, startRecording } = createCapture();

  getState().start(0);
  getState().start(0);
  await jest.runAllTimersAsync();

  expect(startRecording).toHaveBeenCalledTimes(1);
});

test('waits for the new camera when the phone was turned during the countdown', async () => {
  const { getState, startCapture, startRecording } = createCapture();
  const newCamera = createCamera();
  await startCapture(5);
  getState().remountCamera();
  jest.runAllTimers();

  getState().setReadyCamera(newCamera);

  expect(startRecording.mock.calls).toEqual([[newCamera]]);
});

test('keeps the camera mounted when the phone is turned during a recording', async () => {
  const { getState, startCapture } = createCapture();
  const { cameraKey } = getState();
  await startCapture(0);

  getState().remountCamera();

  expect(getState().cameraKey).toBe(cameraKey);
});

test('saves a recording that the system ends', async () => {
  const { startCapture, startRecording, saveRecording } = createCapture();
  await startCapture(0);

  startRecording.mock.results[0].value.stop();
  await jest.runAllTimersAsync();

  expect(saveRecording).toHaveBeenCalledWith('draft-id', VIDEO);
});

test('saves a recording during which the camera reports an error', async () => {
  const { getState, startCapture } = createCapture();
  await startCapture(0);

  getState().reportCameraError({ message: 'Camera session was reset' });
  await jest.runAllTimersAsync();

  expect(getState().phase).toEqual({ status: 'saved', analysisId: 'draft-id' });
});

test.each([
  ['too_short', 'too_short'],
  ['corrupt', 'recording_failed'],
] as const)('reports a %s video as %s', async (reason, failure) => {
  const { getState, startCapture, saveRecording } = createCapture();
  saveRecording.mockRejectedValue(new VideoImportError(reason, 'Rejected'));
  await startCapture(0);

  getState().stop();
  await jest.runAllTimersAsync();

  expect(getState().phase).toEqual({ status: 'failed', failure });
});

describe('the preparation', () => {
  test('holds back the camera until it is complete', async () => {
    const { startCapture, startRecording, prepareRecording } = createCapture();
    prepareRecording.mockReturnValue(new Promise(() => {}));

    await startCapture(0);

    expect(startRecording).not.toHaveBeenCalled();
  });

  test('is dropped by a stop, also when a new start follows at once', async () => {
    const { getState, startCapture, startRecording, prepareRecording } = createCapture();
    prepareRecording.mockResolvedValueOnce('dropped-id').mockReturnValue(new Promise(() => {}));
    getState().start(0);

    getState().stop();
    await startCapture(0);

    expect(startRecording).not.toHaveBeenCalled();
  });

  test('reports a full disk', async () => {
    const { getState, startCapture, prepareRecording } = createCapture();
    prepareRecording.mockRejectedValue(new VideoImportError('storage_full', 'No space'));

    await startCapture(0);

    expect(getState().phase).toEqual({ status: 'failed', failure: 'storage_full' });
  });
});

describe('an unsaved recording', () => {
  const UNSAVED_ERROR = new UnsavedRecordingError('earlier-id', 'No space');
  const UNSAVED_PHASE = { status: 'unsaved', analysisId: 'earlier-id' };

  async function createBlockedCapture() {
    const capture = createCapture();
    capture.prepareRecording.mockRejectedValue(UNSAVED_ERROR);
    await capture.startCapture(0);
    return capture;
  }

  test('is saved by a retry', async () => {
    const { getState } = await createBlockedCapture();

    await getState().retrySave();

    expect(getState().phase).toEqual({ status: 'saved', analysisId: 'earlier-id' });
  });

  test('stays unsaved when the retry fails again', async () => {
    const { getState, saveRecording } = await createBlockedCapture();
    saveRecording.mockRejectedValue(UNSAVED_ERROR);

    await getState().retrySave();

    expect(getState().phase).toEqual(UNSAVED_PHASE);
  });

  test('is reported as failed when the retry finds it unusable', async () => {
    const { getState, saveRecording } = await createBlockedCapture();
    saveRecording.mockRejectedValue(new VideoImportError('corrupt', 'No moov atom'));

    await getState().retrySave();

    expect(getState().phase).toEqual({ status: 'failed', failure: 'recording_failed' });
  });

  test('is not hidden by a late camera error', async () => {
    const { getState } = await createBlockedCapture();

    getState().reportCameraError({ message: 'Camera session was reset' });

    expect(getState().phase).toEqual(UNSAVED_PHASE);
  });
});
