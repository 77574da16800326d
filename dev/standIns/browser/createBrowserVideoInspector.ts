import {
  ALL_FORMATS,
  BlobSource,
  CanvasSink,
  EncodedPacketSink,
  Input,
  type InputVideoTrack,
} from 'mediabunny';

import { fetchBlob } from './fetchBlob';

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

async function getDecodableTrack(input: Input): Promise<InputVideoTrack> {
  if (!(await input.canRead())) {
    throw new VideoImportError('not_video', 'The file is not in a known container format');
  }
  const track = await input.getPrimaryVideoTrack();
  if (track === null) {
    throw (await input.getPrimaryAudioTrack())
      ? new VideoImportError('audio_only', 'The file has an audio track but no video track')
      : new VideoImportError('corrupt', 'The container has no readable track');
  }
  if (!(await track.canDecode())) {
    const codec = await track.getCodec();
    throw new VideoImportError('undecodable', `This browser cannot decode the codec ${codec}`);
  }
  return track;
}

async function withVideoTrack<Result>(
  videoUri: string,
  readTrack: (track: InputVideoTrack) => Promise<Result>
): Promise<Result> {
  const blob = await fetchBlob(videoUri);
  if (blob.size === 0) {
    throw new VideoImportError('empty', 'The file has 0 bytes');
  }
  const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
  try {
    return await readTrack(await getDecodableTrack(input));
  } catch (error) {
    throw error instanceof VideoImportError
      ? error
      : new VideoImportError('corrupt', `The file cannot be decoded: ${error}`, { cause: error });
  } finally {
    input.dispose();
  }
}

async function readMetadata(track: InputVideoTrack): Promise<VideoMetadata> {
  const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
  const firstFrame = await new CanvasSink(track).getCanvas(await track.getFirstTimestamp());
  if (lastPacket === null || firstFrame === null) {
    throw new VideoImportError('corrupt', 'The first or the last frame is missing from the file');
  }
  return {
    width: firstFrame.canvas.width,
    height: firstFrame.canvas.height,
    durationMs: Math.round((await track.computeDuration()) * 1000),
  };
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
