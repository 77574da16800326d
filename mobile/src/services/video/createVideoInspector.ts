import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { TimeoutError } from 'p-timeout';

import { VideoImportError } from './VideoImportError';
import { type LoadedVideoPlayer, loadVideoPlayer } from './loadVideoPlayer';
import { saveFrameImages, saveJpeg } from './saveFrameImages';
import { scaleToFit } from './scaleToFit';
import {
  THUMBNAIL_SIDE_LENGTH,
  type Still,
  type VideoInspector,
  type VideoMetadata,
} from './types';
import { deleteCacheFile } from '../storage/cacheFiles';
import { isCausedByFullDisk } from '../storage/diskSpace';
import { retryAfterInactivity } from '../system/retryAfterInactivity';
import type { AppLifecycle } from '../system/types';

/**
 * iOS rounds the duration itself down and then requires a frame at exactly that time, which a file
 * lacks when its audio track outlasts its video track. For a later time it takes an earlier frame.
 */
const PAST_END_OFFSET_SECONDS = 0.01;

function toStill({ uri }: { uri: string }): Still {
  return { uri, release: () => deleteCacheFile(uri) };
}

function toImportError(error: unknown): VideoImportError {
  if (error instanceof VideoImportError) {
    return error;
  }
  if (error instanceof TimeoutError) {
    return new VideoImportError('load_timeout', error.message, { cause: error });
  }
  const reason = isCausedByFullDisk(error) ? 'storage_full' : 'corrupt';
  return new VideoImportError(reason, `The file cannot be decoded: ${error}`, { cause: error });
}

async function withVideoPlayer<Result>(
  videoUri: string,
  readVideo: (loadedPlayer: LoadedVideoPlayer) => Promise<Result>
): Promise<Result> {
  const loadedPlayer = await loadVideoPlayer(videoUri);
  try {
    return await readVideo(loadedPlayer);
  } finally {
    loadedPlayer.player.release();
  }
}

async function readMetadata({ player, source }: LoadedVideoPlayer): Promise<VideoMetadata> {
  // An unknown duration is NaN on iOS and negative on Android.
  if (!(source.duration > 0)) {
    throw new VideoImportError('corrupt', `The file has the duration ${source.duration}`);
  }
  // iOS lists only selectable audio tracks, so the duration is the evidence of other media.
  const track = source.availableVideoTracks.at(0);
  if (track === undefined) {
    throw new VideoImportError('audio_only', 'The file has a duration but no video track');
  }

  // A time past the duration selects a frame from the end, which a truncated file lacks.
  const timesSeconds = [0, source.duration + PAST_END_OFFSET_SECONDS];
  const frames = await player.generateThumbnailsAsync(timesSeconds).catch((error) => {
    // Android marks a track that exceeds the decoder's declared limits as unsupported, though it
    // often decodes, so the flag is only the explanation of a failure.
    throw track.isSupported
      ? error
      : new VideoImportError('undecodable', `No decoder for ${track.mimeType}`, { cause: error });
  });
  // The track's size ignores the rotation; a decoded frame is upright.
  const [{ width, height }] = frames;
  frames.forEach((frame) => frame.release());
  return { width, height, durationMs: Math.round(source.duration * 1000) };
}

async function inspectVideo(videoUri: string): Promise<VideoMetadata> {
  if (new File(videoUri).size === 0) {
    throw new VideoImportError('empty', 'The file has 0 bytes');
  }
  return withVideoPlayer(videoUri, readMetadata);
}

/** expo-video-thumbnails writes the frame at its full size, which is too large for a list. */
async function createThumbnail(videoUri: string, tMs: number): Promise<Still> {
  const frame = await getThumbnailAsync(videoUri, { time: Math.round(tMs) });
  try {
    const size = scaleToFit(frame, THUMBNAIL_SIDE_LENGTH);
    const context = ImageManipulator.manipulate(frame.uri);
    context.resize(size);
    return toStill(await saveJpeg(context));
  } finally {
    deleteCacheFile(frame.uri);
  }
}

async function createStills(
  videoUri: string,
  timesMs: number[],
  maxSideLength: number
): Promise<Still[]> {
  const images = await withVideoPlayer(videoUri, ({ player }) =>
    saveFrameImages(player, timesMs, maxSideLength)
  );
  return images.map(toStill);
}

export function createVideoInspector(appLifecycle: AppLifecycle): VideoInspector {
  async function runDecoding<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await retryAfterInactivity(appLifecycle, operation);
    } catch (error) {
      throw toImportError(error);
    }
  }

  return {
    inspectVideo: (videoUri) => runDecoding(() => inspectVideo(videoUri)),
    createThumbnail: (videoUri, tMs) => runDecoding(() => createThumbnail(videoUri, tMs)),
    createStills: (videoUri, timesMs, maxSideLength) =>
      runDecoding(() => createStills(videoUri, timesMs, maxSideLength)),
  };
}
