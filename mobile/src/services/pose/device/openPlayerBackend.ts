import type { DecodingBackend } from './types';
import { getVideoFramesModule } from '../../../../modules/video-frames/getVideoFramesModule';
import { loadVideoPlayer } from '../../video/loadVideoPlayer';
import { saveFrameImages } from '../../video/saveFrameImages';
import { MAX_FRAME_SIDE_LENGTH } from '../types';

/** Decodes with expo-video, which is fast on iOS but builds a codec for each frame on Android. */
export async function openPlayerBackend(videoUri: string): Promise<DecodingBackend> {
  const { player } = await loadVideoPlayer(videoUri);
  return {
    readFrameTimes: ({ startMs, endMs }) =>
      getVideoFramesModule().readFrameTimes(videoUri, startMs, endMs),
    createBatchDecoder: () => ({
      decodeBatch: (timesMs) => saveFrameImages(player, timesMs, MAX_FRAME_SIDE_LENGTH),
      close: () => Promise.resolve(),
    }),
    close: () => player.release(),
  };
}
