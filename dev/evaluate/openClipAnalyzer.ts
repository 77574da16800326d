import type { PlayerPoint, TimeRange } from '@sideon/core/pose/types';
import { detectFaults } from '@sideon/core/report/detectFaults';
import type { AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type { StrokeReading, StrokeSetup } from '@sideon/core/stroke/types';
import path from 'node:path';

import { createCachedExtractor } from './createCachedExtractor';
import { getClipErrorCode } from './getClipErrorCode';
import { openHarness, type Harness } from '../harness/openHarness';

export interface Clip {
  videoPath: string;
  setup: StrokeSetup;
  window: TimeRange;
  playerPoint: PlayerPoint | null;
}

export interface ClipOutcome {
  /** Null when the analysis failed. */
  stroke: StrokeReading | null;
  errorCode: AnalysisErrorCode | null;
  issueFaultIds: string[];
}

export type AnalyzeClip = (clip: Clip) => Promise<ClipOutcome>;

export interface ClipAnalyzer {
  analyzeClip: AnalyzeClip;
  close(): Promise<void>;
}

/** Runs the app's analysis on video files. Chromium starts only when the cache lacks a frame. */
export function openClipAnalyzer(cacheDirectory: string): ClipAnalyzer {
  let harness: Harness | null = null;

  async function analyzeClip({ videoPath, ...request }: Clip): Promise<ClipOutcome> {
    const extractor = createCachedExtractor(cacheDirectory, videoPath, async () => {
      console.error(`Extracting uncached frames of ${path.basename(videoPath)}`);
      harness ??= await openHarness();
      return harness.openVideo(videoPath);
    });
    try {
      const { stroke } = await analyzeStroke(
        extractor,
        { ...request, contactSelection: null },
        null
      );
      const { shotTypeId, angle, hittingHand, isTwoHanded } = request.setup;
      const jointSummary = { hittingHand, isTwoHanded, measurements: stroke.measurements };
      const { issueFaultIds } = detectFaults(shotTypeId, angle, jointSummary);
      return { stroke, errorCode: null, issueFaultIds };
    } catch (error) {
      return { stroke: null, errorCode: getClipErrorCode(error), issueFaultIds: [] };
    }
  }

  return { analyzeClip, close: async () => harness?.close() };
}
