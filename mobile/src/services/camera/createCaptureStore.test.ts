import { createCaptureStore } from './createCaptureStore';
import type { CameraHandle, Recording } from './types';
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
  const saveVideo = jest.fn(async () => 'draft-id');
  const { getState } = createCaptureStore({
    videoRecorder: { hasFreeStorage: () => true, startRecording },
    startSound: { play: playSound },
    saveVideo,
  });
  getState().setReadyCamera(createCamera());
  return { getState, startRecording, playSound, saveVideo };
}

beforeEach(() => jest.useFakeTimers());

test('counts down in whole seconds', () => {
  const { getState } = createCapture();

  getState().start(5);
  jest.advanceTimersByTime(2_000);

  expect(getState().phase).toEqual({ status: 'countdown', remainingSeconds: 3 });
});

test('plays the sound when the recording starts, not before', () => {
  const { getState, playSound } = createCapture();
  getState().start(5);

  jest.advanceTimersByTime(4_999);
  expect(playSound).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(playSound).toHaveBeenCalledTimes(1);
});

test('records although the sound fails', async () => {
  const { getState, playSound } = createCapture();
  playSound.mockRejectedValue(new Error('No audio session'));

  getState().start(0);
  await jest.runAllTimersAsync();

  expect(getState().phase.status).toBe('recording');
});

test('never records after a cancelled countdown', () => {
  const { getState, startRecording } = createCapture();
  getState().start(5);

  getState().stop();
  jest.runAllTimers();

  expect(startRecording).not.toHaveBeenCalled();
});

test('starts one recording on a double tap', () => {
  const { getState, startRecording } = createCapture();

  getState().start(0);
  getState().start(0);

  expect(startRecording).toHaveBeenCalledTimes(1);
});

test('waits for the new camera when the phone was turned during the countdown', () => {
  const { getState, startRecording } = createCapture();
  const newCamera = createCamera();
  getState().start(5);
  getState().remountCamera();
  jest.runAllTimers();

  getState().setReadyCamera(newCamera);

  expect(startRecording.mock.calls).toEqual([[newCamera]]);
});

test('keeps the camera mounted when the phone is turned during a recording', () => {
  const { getState } = createCapture();
  const { cameraKey } = getState();
  getState().start(0);

  getState().remountCamera();

  expect(getState().cameraKey).toBe(cameraKey);
});

test('saves a recording that the system ends', async () => {
  const { getState, startRecording, saveVideo } = createCapture();
  getState().start(0);

  startRecording.mock.results[0].value.stop();
  await jest.runAllTimersAsync();

  expect(saveVideo).toHaveBeenCalledWith(VIDEO);
});

test('saves a recording during which the camera reports an error', async () => {
  const { getState } = createCapture();
  getState().start(0);

  getState().reportCameraError({ message: 'Camera session was reset' });
  await jest.runAllTimersAsync();

  expect(getState().phase).toEqual({ status: 'saved', analysisId: 'draft-id' });
});

test.each([
  ['too_short', 'too_short'],
  ['storage_full', 'storage_full'],
  ['corrupt', 'recording_failed'],
] as const)('reports a %s video as %s', async (reason, failure) => {
  const { getState, saveVideo } = createCapture();
  saveVideo.mockRejectedValue(new VideoImportError(reason, 'Rejected'));
  getState().start(0);

  getState().stop();
  await jest.runAllTimersAsync();

  expect(getState().phase).toEqual({ status: 'failed', failure });
});
