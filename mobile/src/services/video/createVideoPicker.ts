import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { VideoImportError } from './VideoImportError';
import type { SourceVideo, VideoPicker } from './types';
import { CACHE_DIRECTORY_NAMES, deleteCacheDirectory, findCacheFile } from '../storage/cacheFiles';
import { isCausedByFullDisk } from '../storage/diskSpace';

const FIRST_IOS_VERSION_WITH_PICKER_CRASH = 27.1;

/**
 * Before 58.0.5, expo-image-picker crashes on iOS 27.1 as it reads any PHPickerViewController
 * result. With allowsEditing it presents UIImagePickerController, which has a trim step.
 */
function needsLegacyPicker(): boolean {
  return (
    Platform.OS === 'ios' && parseFloat(Platform.Version) >= FIRST_IOS_VERSION_WITH_PICKER_CRASH
  );
}

/**
 * The library copies the file and then rejects if it cannot read the metadata, without saying why.
 * That copy is returned, so that the inspector names the cause.
 */
function recoverFromPickerError(error: unknown): SourceVideo {
  if (isCausedByFullDisk(error)) {
    deleteCacheDirectory(CACHE_DIRECTORY_NAMES.picker);
    throw new VideoImportError('storage_full', 'No disk space for the copy', { cause: error });
  }
  const copy = findCacheFile(CACHE_DIRECTORY_NAMES.picker);
  if (copy === null) {
    throw new VideoImportError('unavailable', `The picker failed: ${error}`, { cause: error });
  }
  return { uri: copy.uri };
}

async function pickVideo(): Promise<SourceVideo | null> {
  deleteCacheDirectory(CACHE_DIRECTORY_NAMES.picker);

  let result: ImagePickerResult;
  try {
    // The system pickers need no permission, and the default options avoid transcoding.
    result = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      allowsEditing: needsLegacyPicker(),
      shouldDownloadFromNetwork: true,
    });
  } catch (error) {
    return recoverFromPickerError(error);
  }
  if (result.canceled) {
    return null;
  }

  // mimeType and fileName can be null, and Android names every copy ".mp4".
  const [{ type, uri }] = result.assets;
  if (type !== 'video') {
    deleteCacheDirectory(CACHE_DIRECTORY_NAMES.picker);
    throw new VideoImportError('not_video', `The picked asset has the type ${type}`);
  }
  return { uri };
}

export function createVideoPicker(): VideoPicker {
  return { pickVideo };
}
