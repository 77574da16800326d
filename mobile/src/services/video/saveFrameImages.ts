import type { Size } from '@sideon/core/pose/types';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import type { VideoPlayer } from 'expo-video';

import { deleteCacheFile } from '../storage/cacheFiles';

/** An upright JPEG file in the cache. The receiver deletes it. */
export interface FrameImage extends Size {
  uri: string;
}

/** High enough that compression does not move a joint. */
const JPEG_QUALITY = 0.95;

/**
 * iOS returns the frame that contains a time and Android the nearest one. With this offset both
 * return the frame that starts at a rounded time, at up to 240 frames a second.
 */
const FRAME_OFFSET_MS = 1.5;

/** Releases the context. */
export async function saveJpeg(context: ImageManipulatorContext): Promise<FrameImage> {
  try {
    const image = await context.renderAsync();
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

/** Saves one image after another, and deletes them all when one fails. */
export async function collectFrameImages<Source>(
  sources: Source[],
  saveImage: (source: Source) => Promise<FrameImage>
): Promise<FrameImage[]> {
  const images: FrameImage[] = [];
  try {
    for (const source of sources) {
      images.push(await saveImage(source));
    }
    return images;
  } catch (error) {
    images.forEach(({ uri }) => deleteCacheFile(uri));
    throw error;
  }
}

/**
 * Writes the exact frame at each time to a file, because a thumbnail has no pixel accessor. It
 * leaves no file behind when it rejects.
 */
export async function saveFrameImages(
  player: VideoPlayer,
  timesMs: number[],
  maxSideLength: number
): Promise<FrameImage[]> {
  // On iOS, one time at or past the duration makes every frame of the batch inexact.
  const latestTimeMs = player.duration * 1000 - FRAME_OFFSET_MS;
  const thumbnails = await player.generateThumbnailsAsync(
    timesMs.map((tMs) => Math.min(tMs + FRAME_OFFSET_MS, latestTimeMs) / 1000),
    { maxWidth: maxSideLength, maxHeight: maxSideLength }
  );

  try {
    if (thumbnails.length !== timesMs.length) {
      throw new Error(`Expected ${timesMs.length} frames, received ${thumbnails.length}`);
    }
    return await collectFrameImages(thumbnails, (thumbnail) =>
      saveJpeg(ImageManipulator.manipulate(thumbnail))
    );
  } finally {
    thumbnails.forEach((thumbnail) => thumbnail.release());
  }
}
