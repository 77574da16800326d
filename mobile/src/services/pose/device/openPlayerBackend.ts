import type { DecodingBackend } from './types';
import { getVideoFramesModule } from '../../../../modules/video-frames/getVideoFramesModule';
import { loadVideoPlayer } from '../../video/loadVideoPlayer';
import { saveFrameImages } from '../../video/saveFrameImages';
import { MAX_FRAME_SIDE_LENGTH } from '../types';

/**
 * AVAssetReader can report the start of its range as the time of a sample that began earlier.
 * Reading from this much before startMs keeps that false time outside the requested range.
 */
const START_MARGIN_MS = 10;

/** Decodes with expo-video, which is fast on iOS but builds a codec for each frame on Android. */
export async function openPlayerBackend(videoUri: string): Promise<DecodingBackend> {
  const { player } = await loadVideoPlayer(videoUri);
  return {
    readFrameTimes: ({ startMs, endMs }) =>
      getVideoFramesModule().readFrameTimes(
        videoUri,
        Math.max(0, startMs - START_MARGIN_MS),
        endMs
      ),
    createBatchDecoder: () => ({
      decodeBatch: (timesMs) => saveFrameImages(player, timesMs, MAX_FRAME_SIDE_LENGTH),
      close: () => Promise.resolve(),
    }),
    close: () => player.release(),
  };
}
