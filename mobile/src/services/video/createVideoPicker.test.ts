import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { createVideoPicker } from './createVideoPicker';

import { disk } from '~test/libraryMocks/expoFileSystem';

jest.mock('expo-file-system', () => require('~test/libraryMocks/expoFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const { pickVideo } = createVideoPicker();

beforeEach(() => disk.reset());
afterEach(() => jest.restoreAllMocks());

/** Like the library, it copies the file into the cache and reports no name or MIME type. */
function simulatePick(type: 'video' | 'image') {
  launchPicker.mockImplementation(async () => {
    const uri = disk.writeCacheFile('ImagePicker/copy.mp4');
    return { canceled: false, assets: [{ type, uri, width: 0, height: 0, fileName: null }] };
  });
}

function simulateFailureAfterCopy(message: string) {
  launchPicker.mockImplementation(async () => {
    disk.writeCacheFile('ImagePicker/copy.mp4');
    throw new Error(message);
  });
}

test('returns the copy of the picked video', async () => {
  simulatePick('video');

  expect(await pickVideo()).toEqual({ uri: disk.listFiles()[0] });
});

test('offers only videos, including those in iCloud, without an editing step', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('27.0.1');
  simulatePick('video');

  await pickVideo();

  expect(launchPicker).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    allowsEditing: false,
    shouldDownloadFromNetwork: true,
  });
});

test.each(['27.1', '27.1.1', '28.0'])(
  'selects the legacy picker on iOS only, at system version %s',
  async (systemVersion) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
    simulatePick('video');

    await pickVideo();

    expect(launchPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsEditing: Platform.OS === 'ios' })
    );
  }
);

test('resolves with null when cancelled', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickVideo()).toBeNull();
});

test('rejects an image and deletes its copy', async () => {
  simulatePick('image');

  await expect(pickVideo()).rejects.toMatchObject({ reason: 'not_video' });
  expect(disk.listFiles()).toEqual([]);
});

test('returns a copy whose metadata the library cannot read, for the inspector to judge', async () => {
  simulateFailureAfterCopy('Failed to extract metadata from video file');

  expect(await pickVideo()).toEqual({ uri: disk.listFiles()[0] });
});

test('rejects with storage_full and deletes the partial copy', async () => {
  simulateFailureAfterCopy('write failed: ENOSPC (No space left on device)');

  await expect(pickVideo()).rejects.toMatchObject({ reason: 'storage_full' });
  expect(disk.listFiles()).toEqual([]);
});

test('rejects a failed download as unavailable, and never returns an earlier copy', async () => {
  disk.writeCacheFile('ImagePicker/earlier.mp4');
  launchPicker.mockRejectedValue(new Error('Failed to read picked video'));

  await expect(pickVideo()).rejects.toMatchObject({ reason: 'unavailable' });
});
