import type { TimeRange } from '@sideon/core/pose/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { Platform } from 'react-native';

import { createPrefetchingReader } from './createPrefetchingReader';
import { createSequentialBackend } from './createSequentialBackend';
import { openPlayerBackend } from './openPlayerBackend';
import type { DecodingBackend } from './types';
import { getVideoFramesModule } from '../../../../modules/video-frames/getVideoFramesModule';
import { isCausedByFullDisk } from '../../storage/diskSpace';
import { retryAfterInactivity } from '../../system/retryAfterInactivity';
import type { AppLifecycle } from '../../system/types';
import type { FrameDecoder, OpenedVideo } from '../types';

async function openBackend(videoUri: string): Promise<DecodingBackend> {
  const canDecodeByIndex =
    Platform.OS === 'android' && (await getVideoFramesModule().countIndexedFrames(videoUri)) > 0;
  return canDecodeByIndex ? createSequentialBackend(videoUri) : openPlayerBackend(videoUri);
}

function selectFrameTimes(timesMs: number[], { startMs, endMs }: TimeRange): number[] {
  const timesInRangeMs = timesMs.filter((tMs) => tMs >= startMs && tMs < endMs);
  return [...new Set(timesInRangeMs)].sort((first, second) => first - second);
}

export function createFrameDecoder(appLifecycle: AppLifecycle): FrameDecoder {
  async function runDecoding<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await retryAfterInactivity(appLifecycle, operation);
    } catch (error) {
      const code = isCausedByFullDisk(error) ? 'storage_full' : 'video_unreadable';
      throw new AnalysisError(code, `Decoding failed: ${error}`, { cause: error });
    }
  }

  async function openVideo(videoUri: string): Promise<OpenedVideo> {
    const backend = await runDecoding(() => openBackend(videoUri));
    return {
      getFrameTimes: async (range) =>
        selectFrameTimes(await runDecoding(() => backend.readFrameTimes(range)), range),
      openReader(timesMs) {
        const decoder = backend.createBatchDecoder();
        return createPrefetchingReader(timesMs, {
          decodeBatch: (batchTimesMs) => runDecoding(() => decoder.decodeBatch(batchTimesMs)),
          close: () => decoder.close(),
        });
      },
      close: async () => backend.close(),
    };
  }

  return { openVideo };
}
