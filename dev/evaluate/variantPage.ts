import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
  type VideoSample,
} from 'mediabunny';

import { fetchBlob } from '../standIns/browser/fetchBlob';

export interface VideoVariant {
  isMirrored: boolean;
  /** Frames are dropped or repeated to reach this rate; null keeps the video's own. */
  fps: number | null;
}

function mirrorSample(sample: VideoSample): OffscreenCanvas {
  const canvas = new OffscreenCanvas(sample.displayWidth, sample.displayHeight);
  const context = canvas.getContext('2d')!;
  context.setTransform(-1, 0, 0, 1, canvas.width, 0);
  sample.draw(context, 0, 0);
  return canvas;
}

/** Encodes a variant of the video as an H.264 MP4 and returns it in base64. */
export async function encodeVariant(videoUrl: string, variant: VideoVariant): Promise<string> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(await fetchBlob(videoUrl)), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    video: {
      codec: 'avc',
      bitrate: QUALITY_HIGH,
      frameRate: variant.fps ?? undefined,
      process: variant.isMirrored ? mirrorSample : undefined,
    },
    audio: { discard: true },
  });
  await conversion.execute();
  return btoa(
    Array.from(new Uint8Array(target.buffer!), (byte) => String.fromCharCode(byte)).join('')
  );
}
