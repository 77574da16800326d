import { createVideoRecorder } from './createVideoRecorder';

import { disk } from '~test/libraryMocks/expoFileSystem';

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));

const ONE_HOUR_MS = 3_600_000;

const recorder = createVideoRecorder();

/** As on iOS, it ignores a stop that arrives before the recording has started. */
function createCamera({ startDelayMs = 0 } = {}) {
  const startsAt = Date.now() + startDelayMs;
  let finish: (video: { uri: string }) => void;
  return {
    recordAsync: jest.fn(() => new Promise<{ uri: string }>((resolve) => (finish = resolve))),
    stopRecording: jest.fn(() => {
      if (Date.now() >= startsAt) {
        finish({ uri: 'file:///recording.mov' });
      }
    }),
  };
}

function createFailingCamera(message: string, { writtenByteCount = 0 } = {}) {
  return {
    async recordAsync(): Promise<never> {
      disk.writeCacheFile('Camera/partial.mov', writtenByteCount);
      throw new Error(message);
    },
    stopRecording: jest.fn(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  disk.reset();
});

test('sets no limit on the length of a recording', async () => {
  const camera = createCamera();

  recorder.startRecording(camera);
  jest.advanceTimersByTime(ONE_HOUR_MS);

  expect(camera.recordAsync).toHaveBeenCalledWith();
  expect(camera.stopRecording).not.toHaveBeenCalled();
});

test('resolves with the file after a stop, and leaves no timer', async () => {
  const recording = recorder.startRecording(createCamera());

  recording.stop();

  expect(await recording.video).toEqual({ uri: 'file:///recording.mov' });
  expect(jest.getTimerCount()).toBe(0);
});

test('ends a recording that was stopped before it had started', async () => {
  const recording = recorder.startRecording(createCamera({ startDelayMs: 300 }));

  recording.stop();
  jest.advanceTimersByTime(1_000);

  expect(await recording.video).toEqual({ uri: 'file:///recording.mov' });
});

test('ends and keeps a recording before the disk is full', async () => {
  const recording = recorder.startRecording(createCamera());

  disk.availableBytes = 90_000_000;
  jest.advanceTimersByTime(1_000);

  expect(await recording.video).toEqual({ uri: 'file:///recording.mov' });
});

test('keeps the file of a recording that rejects after an interruption', async () => {
  const camera = createFailingCamera('Recording failed', { writtenByteCount: 5_000 });

  const { uri } = await recorder.startRecording(camera).video;

  expect(uri).toMatch(/Camera\/partial\.mov$/);
});

test('rejects when nothing was written', async () => {
  const { video } = recorder.startRecording(createFailingCamera('Camera is not ready'));

  await expect(video).rejects.toThrow('Camera is not ready');
});

test('names a full disk', async () => {
  const { video } = recorder.startRecording(createFailingCamera('ENOSPC'));

  await expect(video).rejects.toMatchObject({ reason: 'storage_full' });
});

test.each([
  [149_000_000, false],
  [150_000_000, true],
])('with %d free bytes, hasFreeStorage is %s', (availableBytes, expected) => {
  disk.availableBytes = availableBytes;

  expect(recorder.hasFreeStorage()).toBe(expected);
});
