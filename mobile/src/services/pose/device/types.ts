import type { TimeRange } from '@sideon/core/pose/types';

import type { FrameImage } from '../../video/saveFrameImages';

/** Writes frames to the cache for one reader. Calls do not overlap, and times ascend. */
export interface BatchDecoder {
  /** Leaves no file behind when it rejects. */
  decodeBatch(timesMs: number[]): Promise<FrameImage[]>;
  close(): Promise<void>;
}

/** One way of decoding a video file. */
export interface DecodingBackend {
  /** Presentation times in any order. The list covers the range and can exceed it. */
  readFrameTimes(range: TimeRange): Promise<number[]>;
  createBatchDecoder(): BatchDecoder;
  close(): void;
}
