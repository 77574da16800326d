import type { TimeRange } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import {
  EncodedPacketSink,
  type InputVideoTrack,
  type VideoSample,
  VideoSampleSink,
} from 'mediabunny';

import { openVideoTrack } from '../browser/openVideoTrack';

import {
  type DecodedFrame,
  type FrameDecoder,
  type FrameReader,
  MAX_FRAME_SIDE_LENGTH,
  type OpenedVideo,
} from '~/services/pose/types';
import { scaleToFit } from '~/services/video/scaleToFit';

/** Packets are stored in decoding order, which differs from presentation order by under this. */
const MAX_REORDER_MS = 1_000;

function rejectAsUnreadable(cause: unknown): never {
  throw new AnalysisError('video_unreadable', `The video cannot be decoded: ${String(cause)}`, {
    cause,
  });
}

async function getFrameTimes(track: InputVideoTrack, range: TimeRange): Promise<number[]> {
  const options = { metadataOnly: true };
  const sink = new EncodedPacketSink(track);
  const firstPacket = await sink.getKeyPacket(range.startMs / 1000, options);
  const timesMs = new Set<number>();
  for await (const packet of sink.packets(firstPacket ?? undefined, undefined, options)) {
    const timeMs = packet.microsecondTimestamp / 1000;
    if (timeMs > range.endMs + MAX_REORDER_MS) {
      break;
    }
    if (timeMs >= range.startMs && timeMs < range.endMs) {
      timesMs.add(timeMs);
    }
  }
  return [...timesMs].sort((first, second) => first - second);
}

/** Applies the rotation metadata and the size limit. It takes ownership of the sample. */
function createDecodedFrame(sample: VideoSample): DecodedFrame {
  const uprightSize = { width: sample.displayWidth, height: sample.displayHeight };
  const { width, height } = scaleToFit(uprightSize, MAX_FRAME_SIDE_LENGTH);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
  sample.draw(context, 0, 0, width, height);
  sample.close();
  const bitmap = canvas.transferToImageBitmap();
  return { width, height, textureSource: bitmap, release: () => bitmap.close() };
}

function openReader(track: InputVideoTrack, timesMs: number[]): FrameReader {
  const sink = new VideoSampleSink(track, { hardwareAcceleration: 'prefer-software' });
  // The sink returns the last frame at or before a time, and timesMs is rounded to microseconds.
  const samples = sink.samplesAtTimestamps(timesMs.map((timeMs) => (timeMs + 0.01) / 1000));

  async function readNextFrame(): Promise<DecodedFrame> {
    const { value: sample } = await samples.next();
    if (!sample) {
      throw new Error('The decoder returned no frame for a requested time.');
    }
    return createDecodedFrame(sample);
  }

  return {
    readNextFrame: () => readNextFrame().catch(rejectAsUnreadable),
    async close() {
      await samples.return();
    },
  };
}

async function openVideo(videoUri: string): Promise<OpenedVideo> {
  const track = await openVideoTrack(videoUri);
  return {
    getFrameTimes: (range) => getFrameTimes(track, range).catch(rejectAsUnreadable),
    openReader: (timesMs) => openReader(track, timesMs),
    close: async () => track.input.dispose(),
  };
}

/** Decodes with WebCodecs. A videoUri is any URL that fetch accepts, usually an object URL. */
export function createBrowserFrameDecoder(): FrameDecoder {
  return { openVideo: (videoUri) => openVideo(videoUri).catch(rejectAsUnreadable) };
}
