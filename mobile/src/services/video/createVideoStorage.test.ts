import { Platform } from 'react-native';

import { createVideoStorage } from './createVideoStorage';

import { Directory, File, Paths, disk } from '~test/libraryMocks/expoFileSystem';

const mockExcludeFromBackup = jest.fn();

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));
jest.mock('../../../modules/backup-exclusion/getBackupExclusionModule', () => ({
  getBackupExclusionModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));

const GALLERY_URI = 'file:///storage/DCIM/original.mp4';

const storage = createVideoStorage();

beforeEach(() => {
  disk.reset();
  mockExcludeFromBackup.mockClear();
});

async function storeAnalysis(analysisId: string) {
  await storage.storeThumbnail(analysisId, disk.writeCacheFile('ImageManipulator/still.jpg'));
  return storage.storeVideo(analysisId, disk.writeCacheFile('Camera/recording.mp4'));
}

test('moves a temporary video out of the cache', async () => {
  await storage.storeVideo('a', disk.writeCacheFile('Camera/recording.mp4'));

  expect(disk.listFiles()).toEqual([`${Paths.document.uri}analyses/a/video.mp4`]);
});

test.each([
  ['IMG_0001.MOV', 'video.mov'],
  ['d%C3%ADnk%20100%25.Mp4', 'video.mp4'],
  ['clip', 'video.mp4'],
])('stores %s under the ASCII name %s', async (sourceName, expectedName) => {
  const path = await storage.storeVideo('a', disk.writeCacheFile(`ImagePicker/${sourceName}`));

  expect(path).toBe(`analyses/a/${expectedName}`);
});

test('leaves a source outside the cache in place', async () => {
  await storage.storeVideo('a', disk.writeFile(GALLERY_URI));

  expect(disk.listFiles()).toContain(GALLERY_URI);
});

test('does not delete a file outside the cache as a temporary one', async () => {
  await storage.deleteTemporaryFile(disk.writeFile(GALLERY_URI));

  expect(disk.listFiles()).toEqual([GALLERY_URI]);
});

test('excludes the videos from iCloud on iOS, and calls no missing module on Android', async () => {
  await storage.storeVideo('a', disk.writeCacheFile('Camera/recording.mp4'));

  const expectedCalls = Platform.OS === 'ios' ? [[`${Paths.document.uri}analyses/`]] : [];
  expect(mockExcludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('rejects with storage_full on a full disk', async () => {
  const sourceUri = disk.writeCacheFile('ImageManipulator/still.jpg');
  disk.availableBytes = 0;

  await expect(storage.storeThumbnail('a', sourceUri)).rejects.toMatchObject({
    reason: 'storage_full',
  });
});

test('finds a video after an update has moved the documents directory', async () => {
  const path = await storeAnalysis('a');

  disk.moveContainer('file:///updated/');

  expect(await storage.resolveUri(path)).toBe('file:///updated/Documents/analyses/a/video.mp4');
});

test('resolves a missing file to null', async () => {
  expect(await storage.resolveUri('analyses/a/video.mp4')).toBeNull();
});

test('lists no analysis on a fresh install', async () => {
  expect(await storage.listAnalysisIds()).toEqual([]);
});

test('deletes the video and the thumbnail of one analysis only', async () => {
  await storeAnalysis('a');
  await storeAnalysis('b');

  await storage.deleteAnalysisFiles('a');

  expect(disk.listFiles(`${Paths.document.uri}analyses/a/`)).toEqual([]);
  expect(await storage.listAnalysisIds()).toEqual(['b']);
});

test('ignores the deletion of files that are already gone', async () => {
  await expect(storage.deleteAnalysisFiles('a')).resolves.toBeUndefined();
  await expect(storage.deleteTemporaryFile(`${Paths.cache.uri}gone.mp4`)).resolves.toBeUndefined();
});

test('purges the cache, but not the models and the recording', async () => {
  const modelUri = disk.writeCacheFile('ExponentAsset-hash.tflite');
  const recordingUri = disk.writeCacheFile('Camera/recording.mov');
  for (const name of ['ImagePicker', 'VideoThumbnails', 'ImageManipulator', 'VideoFrames']) {
    disk.writeCacheFile(`${name}/file`);
  }

  await storage.purgeTemporaryFiles();

  expect(disk.listFiles()).toEqual([modelUri, recordingUri]);
});

test('finds the video of an analysis whatever its extension', async () => {
  await storage.storeThumbnail('a', disk.writeCacheFile('ImageManipulator/still.jpg'));
  const path = await storage.storeVideo('a', disk.writeCacheFile('Camera/recording.mov'));

  expect(await storage.findVideoPath('a')).toBe(path);
});

test('finds no video and no manifest on a fresh install', async () => {
  expect(await storage.findVideoPath('a')).toBeNull();
  expect(await storage.findCameraVideo()).toBeNull();
  expect(await storage.readRecordingManifest()).toBeNull();
});

test("moves the camera's file although iOS lists it under /private", async () => {
  const uri = disk.writeCacheFile('Camera/recording.mov');
  const listedFile = new File(uri.replace('file:///', 'file:///private/'));
  jest.spyOn(Directory.prototype, 'list').mockReturnValueOnce([listedFile]);

  await storage.storeVideo('a', (await storage.findCameraVideo())!.uri);

  expect(disk.listFiles()).toEqual([`${Paths.document.uri}analyses/a/video.mov`]);
});

test("deletes the camera's files", async () => {
  disk.writeCacheFile('Camera/recording.mov');

  await storage.deleteCameraVideos();

  expect(disk.listFiles()).toEqual([]);
});

describe('the recording manifest', () => {
  beforeEach(() => storage.writeRecordingManifest('{}'));

  test('is read back', async () => {
    expect(await storage.readRecordingManifest()).toBe('{}');
  });

  test('is not listed as an analysis', async () => {
    expect(await storage.listAnalysisIds()).toEqual([]);
  });

  test('is deleted on a full disk', async () => {
    disk.availableBytes = 0;

    await storage.deleteRecordingManifest();

    expect(disk.listFiles()).toEqual([]);
  });

  test('rejects a write with storage_full on a full disk', async () => {
    disk.availableBytes = 0;

    await expect(storage.writeRecordingManifest('{}')).rejects.toMatchObject({
      reason: 'storage_full',
    });
  });
});
