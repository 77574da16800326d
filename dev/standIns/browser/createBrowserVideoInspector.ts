import { CanvasSink, type InputVideoTrack } from 'mediabunny';

import { openVideoTrack } from './openVideoTrack';

import { VideoImportError } from '~/services/video/VideoImportError';
import { scaleToFit } from '~/services/video/scaleToFit';
import {
  THUMBNAIL_SIDE_LENGTH,
  type Still,
  type VideoInspector,
  type VideoMetadata,
} from '~/services/video/types';

const JPEG_QUALITY = 0.85;

/** Keeps a time that was rounded to whole milliseconds inside the frame that it came from. */
const ROUNDING_ALLOWANCE_MS = 1;

/** A header may overstate the duration by a few frames; more than this means missing data. */
const MAX_MISSING_SECONDS = 0.5;

async function withVideoTrack<Result>(
  videoUri: string,
  readTrack: (track: InputVideoTrack) => Promise<Result>
): Promise<Result> {
  try {
    const track = await openVideoTrack(videoUri);
    return await readTrack(track).finally(() => track.input.dispose());
  } catch (error) {
    throw error instanceof VideoImportError
      ? error
      : new VideoImportError('corrupt', `The file cannot be decoded: ${error}`, { cause: error });
  }
}

async function readMetadata(track: InputVideoTrack): Promise<VideoMetadata> {
  const duration = await track.computeDuration();
  const declaredDuration = (await track.getDurationFromMetadata()) ?? duration;
  if (declaredDuration - duration > MAX_MISSING_SECONDS) {
    throw new VideoImportError('corrupt', `The file ends at ${duration} of ${declaredDuration} s`);
  }
  const firstFrame = await new CanvasSink(track).getCanvas(await track.getFirstTimestamp());
  if (firstFrame === null) {
    throw new VideoImportError('corrupt', 'The file has no decodable first frame');
  }
  const { width, height } = firstFrame.canvas;
  return { width, height, durationMs: Math.round(duration * 1000) };
}

async function encodeJpeg(source: HTMLCanvasElement | OffscreenCanvas): Promise<Blob> {
  const canvas = new OffscreenCanvas(source.width, source.height);
  canvas.getContext('2d')?.drawImage(source, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function readImages(
  track: InputVideoTrack,
  timesMs: number[],
  maxSideLength: number
): Promise<Blob[]> {
  const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  const sink = new CanvasSink(track, { ...scaleToFit(size, maxSideLength), fit: 'fill' });
  const firstTimestamp = await track.getFirstTimestamp();
  const timestamps = timesMs.map((tMs) =>
    Math.max(firstTimestamp, (tMs + ROUNDING_ALLOWANCE_MS) / 1000)
  );

  const images: Blob[] = [];
  for await (const frame of sink.canvasesAtTimestamps(timestamps)) {
    if (frame === null) {
      throw new VideoImportError('corrupt', `No frame at ${timesMs[images.length]} ms`);
    }
    images.push(await encodeJpeg(frame.canvas));
  }
  return images;
}

async function createStills(
  videoUri: string,
  timesMs: number[],
  maxSideLength: number
): Promise<Still[]> {
  const images = await withVideoTrack(videoUri, (track) =>
    readImages(track, timesMs, maxSideLength)
  );
  return images.map((image) => {
    const uri = URL.createObjectURL(image);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  });
}

/** Decodes with WebCodecs. It imports nothing from React Native, so the commands use it too. */
export function createBrowserVideoInspector(): VideoInspector {
  return {
    inspectVideo: (videoUri) => withVideoTrack(videoUri, readMetadata),
    async createThumbnail(videoUri, tMs) {
      const [thumbnail] = await createStills(videoUri, [tMs], THUMBNAIL_SIDE_LENGTH);
      return thumbnail;
    },
    createStills,
  };
}
