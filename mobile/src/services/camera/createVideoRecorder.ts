import type { CameraHandle, Recording, VideoRecorder } from './types';
import { CACHE_DIRECTORY_NAMES, findCacheFile } from '../storage/cacheFiles';
import { BYTES_PER_MEGABYTE, hasFreeBytes, isCausedByFullDisk } from '../storage/diskSpace';
import { VideoImportError } from '../video/VideoImportError';
import type { SourceVideo } from '../video/types';

/** Left free so that the file can be finalized and analyzed. Android discards it on a full disk. */
const RESERVED_BYTES = 100 * BYTES_PER_MEGABYTE;

/** The reserve and about 30 s of 720p video. */
const MIN_START_BYTES = RESERVED_BYTES + 50 * BYTES_PER_MEGABYTE;

const POLL_INTERVAL_MS = 500;

async function recordVideo(camera: CameraHandle): Promise<SourceVideo> {
  try {
    // No maxDuration and no maxFileSize: the length is unlimited.
    const video = await camera.recordAsync();
    if (video === undefined) {
      throw new Error('recordAsync returned no file because the camera view is not mounted');
    }
    return video;
  } catch (error) {
    // After an interruption both platforms can reject although they wrote a playable file.
    const partialFile = findCacheFile(CACHE_DIRECTORY_NAMES.camera);
    if (partialFile !== null && partialFile.size > 0) {
      return { uri: partialFile.uri };
    }
    throw isCausedByFullDisk(error)
      ? new VideoImportError('storage_full', 'The disk is too full to record', { cause: error })
      : error;
  }
}

function startRecording(camera: CameraHandle): Recording {
  let isStopRequested = false;

  // A stop is repeated, because iOS ignores one that arrives before its file output has started.
  const timer = setInterval(() => {
    if (isStopRequested || !hasFreeBytes(RESERVED_BYTES)) {
      camera.stopRecording();
    }
  }, POLL_INTERVAL_MS);

  return {
    video: recordVideo(camera).finally(() => clearInterval(timer)),
    stop() {
      isStopRequested = true;
      camera.stopRecording();
    },
  };
}

export function createVideoRecorder(): VideoRecorder {
  return { hasFreeStorage: () => hasFreeBytes(MIN_START_BYTES), startRecording };
}
