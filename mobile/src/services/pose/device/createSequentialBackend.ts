import type { BatchDecoder, DecodingBackend } from './types';
import { getVideoFramesModule } from '../../../../modules/video-frames/getVideoFramesModule';
import { type FrameImage, collectFrameImages } from '../../video/saveFrameImages';
import { MAX_FRAME_SIDE_LENGTH } from '../types';

/** Decodes with the video-frames module, which keeps one Android codec between nearby frames. */
export function createSequentialBackend(videoUri: string): DecodingBackend {
  const videoFrames = getVideoFramesModule();
  // A frame's index is its position in timesMs, so the table always starts with the file.
  let table = { endMs: -Infinity, timesMs: [] as number[] };

  async function loadFrameTimes(endMs: number): Promise<number[]> {
    if (endMs > table.endMs) {
      const timesMs = await videoFrames.readFrameTimes(videoUri, 0, endMs);
      table = { endMs, timesMs: timesMs.sort((first, second) => first - second) };
    }
    return table.timesMs;
  }

  async function saveFrame(decoderId: number, tMs: number): Promise<FrameImage> {
    // The last match, because samples that an edit list cuts off can share the first frame's time.
    const frameIndex = (await loadFrameTimes(tMs)).lastIndexOf(tMs);
    if (frameIndex === -1) {
      throw new Error(`No frame has the presentation time ${tMs} ms`);
    }
    return videoFrames.saveFrame(decoderId, frameIndex, MAX_FRAME_SIDE_LENGTH);
  }

  function createBatchDecoder(): BatchDecoder {
    let decoderId: number | null = null;
    return {
      async decodeBatch(timesMs) {
        const openDecoderId = decoderId ?? (await videoFrames.openDecoder(videoUri));
        decoderId = openDecoderId;
        return collectFrameImages(timesMs, (tMs) => saveFrame(openDecoderId, tMs));
      },
      async close() {
        if (decoderId !== null) {
          await videoFrames.closeDecoder(decoderId);
        }
      },
    };
  }

  return {
    readFrameTimes: ({ endMs }) => loadFrameTimes(endMs),
    createBatchDecoder,
    close: () => undefined,
  };
}
