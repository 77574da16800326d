import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createVideoInspector } from './createVideoInspector';

import { FakeAppLifecycle } from '~test/fakes/FakeAppLifecycle';
import { Paths, disk } from '~test/libraryMocks/expoFileSystem';
import { type MockVideo, mockVideos } from '~test/libraryMocks/mockVideos';

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => require('~test/libraryMocks/expoImageManipulator'));
jest.mock('expo-video', () => require('~test/libraryMocks/expoVideo'));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const inspector = createVideoInspector(new FakeAppLifecycle());

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  mockVideos.reset();
});

describe('inspectVideo', () => {
  test('reports the upright size of a rotated video, which its track does not', async () => {
    const metadata = await inspector.inspectVideo(mockVideos.addVideo({ rotation: 90 }));

    expect(metadata).toEqual({ width: 1080, height: 1920, durationMs: 2_000 });
  });

  test('accepts a file whose audio track outlasts its video track', async () => {
    const uri = mockVideos.addVideo({ durationMs: 2_023, videoTrackEndMs: 2_000 });

    expect(await inspector.inspectVideo(uri)).toMatchObject({ durationMs: 2_023 });
  });

  test('releases the player and the trial frames', async () => {
    await inspector.inspectVideo(mockVideos.addVideo());

    expect(mockVideos.nativeObjects.size).toBe(0);
  });

  test('names an empty file', async () => {
    const uri = disk.writeFile('file:///videos/empty.mp4', 0);

    await expect(inspector.inspectVideo(uri)).rejects.toMatchObject({ reason: 'empty' });
  });

  test.each<[string, Partial<MockVideo>, string]>([
    ['an unparsable file', { content: 'garbage' }, 'corrupt'],
    ['a truncated file', { readableUntilMs: 500 }, 'corrupt'],
    ['a file without a duration', { durationMs: NaN }, 'corrupt'],
    ['an audio file', { content: 'audio' }, 'audio_only'],
    ['an unsupported codec', { content: 'unsupported_codec' }, 'undecodable'],
  ])('names %s', async (_description, video, reason) => {
    await expect(inspector.inspectVideo(mockVideos.addVideo(video))).rejects.toMatchObject({
      reason,
    });
    expect(mockVideos.nativeObjects.size).toBe(0);
  });

  test('times out on a file that never loads', async () => {
    const inspection = inspector.inspectVideo(mockVideos.addVideo({ content: 'hanging' }));
    const assertion = expect(inspection).rejects.toMatchObject({ reason: 'load_timeout' });

    await jest.runAllTimersAsync();

    await assertion;
  });

  test('does not reject a recording because the app was in the background', async () => {
    const appLifecycle = new FakeAppLifecycle();
    appLifecycle.setActive(false);
    mockVideos.isDecoderInvalidated = true;
    const inspection = createVideoInspector(appLifecycle).inspectVideo(mockVideos.addVideo());
    await jest.runAllTimersAsync();

    mockVideos.isDecoderInvalidated = false;
    appLifecycle.setActive(true);

    expect(await inspection).toMatchObject({ durationMs: 2_000 });
  });
});

describe('createStills', () => {
  test('returns the exact frames, also for a time at the end of the file', async () => {
    const stills = await inspector.createStills(mockVideos.addVideo(), [440, 1_240, 2_000], 320);

    const shownTimesMs = stills.map(({ uri }) => mockVideos.frameTimesByUri.get(uri));
    expect(shownTimesMs).toEqual([440, 1_240, 1_960]);
  });

  test('leaves no file once the stills are released', async () => {
    const stills = await inspector.createStills(mockVideos.addVideo(), [0, 40], 320);

    stills.forEach((still) => still.release());

    expect(disk.listFiles(Paths.cache.uri)).toEqual([]);
  });
});

describe('createThumbnail', () => {
  beforeEach(() => {
    jest.mocked(getThumbnailAsync).mockImplementation(async (_uri, { time = 0 } = {}) => ({
      uri: mockVideos.writeImage('VideoThumbnails', time),
      width: 1920,
      height: 1080,
    }));
  });

  test('asks for a whole millisecond, as the native side requires', async () => {
    const { uri } = await inspector.createThumbnail(mockVideos.addVideo(), 999.5);

    expect(mockVideos.frameTimesByUri.get(uri)).toBe(1_000);
  });

  test('keeps only the scaled-down file', async () => {
    const { uri } = await inspector.createThumbnail(mockVideos.addVideo(), 0);

    expect(disk.listFiles(Paths.cache.uri)).toEqual([uri]);
  });
});
