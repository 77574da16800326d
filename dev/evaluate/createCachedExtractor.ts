import { filterByTime } from '@sideon/core/math/statistics';
import type { PoseExtractor, PoseFrame, PoseTrack, TimeRange } from '@sideon/core/pose/types';
import { AnalysisError, type AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getClipErrorCode } from './getClipErrorCode';
import { getCachedJson, hashContent, writeCacheFile } from './jsonCache';

interface CacheEntry {
  /** The Lite track, or the code with which its extraction failed. */
  extraction: PoseTrack | AnalysisErrorCode;
  /** Result of refining each frame, by tMs. */
  refinedFrames: Record<number, PoseFrame>;
}

/**
 * Returns an extractor for one analysis of one video that stores its results under cacheDirectory.
 * Heavy frames are stored individually, so a moved swing costs only the frames that are new.
 * openExtractor is called only on a cache miss.
 */
export function createCachedExtractor(
  cacheDirectory: string,
  videoPath: string,
  openExtractor: () => Promise<PoseExtractor>
): PoseExtractor {
  let entryPath: string;
  let entry: CacheEntry;

  async function refineMissingFrames(track: PoseTrack, range: TimeRange): Promise<void> {
    const missingFrames = filterByTime(track.frames, range.startMs, range.endMs).filter(
      ({ tMs }) => !(tMs in entry.refinedFrames)
    );
    if (missingFrames.length === 0) {
      return;
    }
    const frames = track.frames.map((frame) => entry.refinedFrames[frame.tMs] ?? frame);
    const refinedTrack = await (
      await openExtractor()
    ).refinePoseFrames({ ...track, frames }, range);
    for (const { frameIndex, tMs } of missingFrames) {
      entry.refinedFrames[tMs] = refinedTrack.frames[frameIndex];
    }
    await writeCacheFile(entryPath, JSON.stringify(entry));
  }

  return {
    async extractPoseFrames(window, playerPoint) {
      const key = hashContent(readFileSync(videoPath), JSON.stringify([window, playerPoint]));
      entryPath = path.join(cacheDirectory, `${path.parse(videoPath).name}_${key}.json`);
      entry = await getCachedJson<CacheEntry>(entryPath, async () => ({
        extraction: await (
          await openExtractor()
        )
          .extractPoseFrames(window, playerPoint)
          .catch(getClipErrorCode),
        refinedFrames: {},
      }));
      if (typeof entry.extraction === 'string') {
        throw new AnalysisError(entry.extraction, `Extraction of ${videoPath} failed.`);
      }
      return entry.extraction;
    },

    async refinePoseFrames(track, range) {
      await refineMissingFrames(track, range);
      const frames = track.frames.map((frame) => {
        const isInRange = frame.tMs >= range.startMs && frame.tMs <= range.endMs;
        return isInRange && entry.refinedFrames[frame.tMs].isRefined
          ? entry.refinedFrames[frame.tMs]
          : frame;
      });
      return { ...track, frames };
    },
  };
}
