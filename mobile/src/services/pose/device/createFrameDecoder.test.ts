import { Platform } from 'react-native';

import { createFrameDecoder } from './createFrameDecoder';
import type { DecodedFrame, FrameReader } from '../types';

import { FakeAppLifecycle } from '~test/fakes/FakeAppLifecycle';
import { Paths, disk } from '~test/libraryMocks/expoFileSystem';
import { type MockVideo, mockVideos } from '~test/libraryMocks/mockVideos';

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => require('~test/libraryMocks/expoImageManipulator'));
jest.mock('expo-video', () => require('~test/libraryMocks/expoVideo'));
jest.mock('../../../../modules/video-frames/getVideoFramesModule', () =>
  require('~test/libraryMocks/videoFramesModule')
);

const TEN_FRAME_TIMES_MS = [400, 440, 480, 520, 560, 600, 640, 680, 720, 760];

let appLifecycle: FakeAppLifecycle;

beforeEach(() => {
  disk.reset();
  mockVideos.reset();
  appLifecycle = new FakeAppLifecycle();
});

function openVideo(changes?: Partial<MockVideo>) {
  return createFrameDecoder(appLifecycle).openVideo(mockVideos.addVideo(changes));
}

function getImageUri(frame: DecodedFrame) {
  return (frame.textureSource as { localUri: string }).localUri;
}

/** Returns the time of the picture that each frame really shows. */
async function readShownTimes(reader: FrameReader, frameCount: number) {
  const timesMs = [];
  while (timesMs.length < frameCount) {
    timesMs.push(mockVideos.frameTimesByUri.get(getImageUri(await reader.readNextFrame())));
  }
  return timesMs;
}

function waitForPendingDecodes() {
  return new Promise((resolve) => setTimeout(resolve));
}

test('lists the real times of a variable-rate range in ascending order', async () => {
  const video = await openVideo({ frameTimesMs: [0, 30, 100, 133.4, 210, 300, 310] });

  expect(await video.getFrameTimes({ startMs: 100, endMs: 300 })).toEqual([100, 133.4, 210]);
});

test('lists no time for the frame that began before the range', async () => {
  const video = await openVideo();

  expect(await video.getFrameTimes({ startMs: 410, endMs: 500 })).toEqual([440, 480]);
});

test('reads exactly the requested frames across batches', async () => {
  const reader = (await openVideo()).openReader(TEN_FRAME_TIMES_MS);

  expect(await readShownTimes(reader, 10)).toEqual(TEN_FRAME_TIMES_MS);
});

test('reads exact frames at 240 frames a second', async () => {
  const frameTimesMs = Array.from({ length: 20 }, (_, index) => (index * 1000) / 240);
  const timesMs = [frameTimesMs[1], frameTimesMs[9], frameTimesMs[17]];
  const reader = (await openVideo({ frameTimesMs })).openReader(timesMs);

  expect(await readShownTimes(reader, 3)).toEqual(timesMs);
});

test('keeps a batch exact when its last frame ends the file', async () => {
  const video = await openVideo({ durationMs: 1_961 });
  const reader = video.openReader([1_880, 1_920, 1_960]);

  expect(await readShownTimes(reader, 2)).toEqual([1_880, 1_920]);
});

test('reads exact frames after samples that an edit list cuts off', async () => {
  const video = await openVideo({ frameTimesMs: [-80, -40, 0, 40, 80] });

  expect(await readShownTimes(video.openReader([0, 80]), 2)).toEqual([0, 80]);
});

test('reads a container without a sample table', async () => {
  const reader = (await openVideo({ hasSampleTable: false })).openReader([400, 800]);

  expect(await readShownTimes(reader, 2)).toEqual([400, 800]);
});

test('decodes sequentially on Android and with expo-video on iOS', async () => {
  const frame = await (await openVideo()).openReader([0]).readNextFrame();

  const directoryName = Platform.OS === 'android' ? 'VideoFrames' : 'ImageManipulator';
  expect(getImageUri(frame)).toContain(`${Paths.cache.uri}${directoryName}/`);
});

test('returns a rotated frame upright and scaled down', async () => {
  const frame = await (await openVideo({ rotation: 90 })).openReader([0]).readNextFrame();

  expect(frame).toMatchObject({ width: 720, height: 1280 });
});

test('decodes ahead of the reader by a bounded number of frames', async () => {
  const video = await openVideo();
  const reader = video.openReader(await video.getFrameTimes({ startMs: 0, endMs: 2_000 }));

  await reader.readNextFrame();
  await waitForPendingDecodes();

  expect(disk.listFiles(Paths.cache.uri)).toHaveLength(8);
});

test('leaves no file and no native object after closing part-way', async () => {
  const video = await openVideo();
  const reader = video.openReader(TEN_FRAME_TIMES_MS);

  (await reader.readNextFrame()).release();
  await reader.close();
  await video.close();

  expect(disk.listFiles(Paths.cache.uri)).toEqual([]);
  expect(mockVideos.nativeObjects.size).toBe(0);
});

test('closes a reader without frames', async () => {
  const reader = (await openVideo()).openReader([]);

  await expect(reader.close()).resolves.toBeUndefined();
});

test('rejects a file that is not a video with video_unreadable', async () => {
  await expect(openVideo({ content: 'garbage' })).rejects.toMatchObject({
    code: 'video_unreadable',
  });
});

test('rejects a truncated batch with video_unreadable and keeps none of its files', async () => {
  const reader = (await openVideo({ readableUntilMs: 480 })).openReader(TEN_FRAME_TIMES_MS);

  await expect(reader.readNextFrame()).rejects.toMatchObject({ code: 'video_unreadable' });
  expect(disk.listFiles(Paths.cache.uri)).toEqual([]);
});

test('rejects with storage_full when a frame cannot be written', async () => {
  const video = await openVideo();
  disk.availableBytes = 0;

  await expect(video.openReader([0]).readNextFrame()).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('repeats a batch that failed in the background once the app returns', async () => {
  const video = await openVideo();
  appLifecycle.setActive(false);
  mockVideos.isDecoderInvalidated = true;
  const reader = video.openReader([400]);
  await waitForPendingDecodes();

  mockVideos.isDecoderInvalidated = false;
  appLifecycle.setActive(true);

  expect(await readShownTimes(reader, 1)).toEqual([400]);
});
