import type { PoseExtractor } from '@sideon/core/pose/types';
import type { StrokeAnalysis, StrokeRequest } from '@sideon/core/stroke/types';
import path from 'node:path';

import type * as ExtractionPage from './extractionPage';
import { openBrowserModule } from './openBrowserModule';

export interface HarnessVideo extends PoseExtractor {
  durationMs: number;
  /** Runs the app's whole on-device pipeline. */
  analyzeStroke(request: StrokeRequest): Promise<StrokeAnalysis>;
}

/** The app's pose extraction, running in headless Chromium and called from Node. */
export interface Harness {
  /** Rejects with AnalysisError('video_unreadable') for a file that the app would not import. */
  openVideo(videoPath: string): Promise<HarnessVideo>;
  close(): Promise<void>;
}

export async function openHarness(): Promise<Harness> {
  const { call, createFileUrl, close } = await openBrowserModule<typeof ExtractionPage>(
    path.join(__dirname, 'extractionPage.ts')
  );
  return {
    async openVideo(videoPath) {
      const videoUrl = await createFileUrl(videoPath);
      return {
        durationMs: await call('getDurationMs', videoUrl),
        extractPoseFrames: (window, playerPoint) =>
          call('extractPoseFrames', videoUrl, window, playerPoint),
        refinePoseFrames: (track, range) => call('refinePoseFrames', videoUrl, track, range),
        analyzeStroke: (request) => call('analyzeStroke', videoUrl, request),
      };
    },
    close,
  };
}
