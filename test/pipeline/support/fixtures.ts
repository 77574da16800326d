import { test as base } from '@playwright/test';
import type { Point, PoseExtractor } from '@sideon/core/pose/types';
import { analyzeStroke } from '@sideon/core/stroke/analyzeStroke';
import type { StrokeAnalysis, StrokeSetup } from '@sideon/core/stroke/types';

import { getCachedClip, type ClipOptions } from '~dev/clipGenerator/renderClip';
import type { Scene } from '~dev/clipGenerator/scene/types';
import { openHarness, type Harness } from '~dev/harness/openHarness';

interface AnalysisOptions extends ClipOptions {
  playerPoint?: Point;
  /** Changes what the real models return, for a model error that no drawing provokes reliably. */
  wrapExtractor?: (extractor: PoseExtractor) => PoseExtractor;
}

interface PipelineFixtures {
  /** Renders the scene to a video file and analyzes all of it with the real pose models. */
  analyzeScene: (
    scene: Scene,
    setup: StrokeSetup,
    options?: AnalysisOptions
  ) => Promise<StrokeAnalysis>;
}

export const test = base.extend<object, PipelineFixtures & { harness: Harness }>({
  harness: [
    async ({ browserName: _browserName }, provide) => {
      const harness = await openHarness();
      await provide(harness);
      await harness.close();
    },
    { scope: 'worker' },
  ],
  analyzeScene: [
    async ({ harness }, provide) => {
      await provide(async (scene, setup, { playerPoint, wrapExtractor, ...clipOptions } = {}) => {
        const video = await harness.openVideo(await getCachedClip('pipeline', scene, clipOptions));
        const request = {
          setup,
          window: { startMs: 0, endMs: video.durationMs },
          playerPoint: playerPoint ? { ...playerPoint, tMs: null } : null,
          contactSelection: null,
        };
        return analyzeStroke(wrapExtractor?.(video) ?? video, request, null);
      });
    },
    { scope: 'worker' },
  ],
});

export { expect } from '@playwright/test';
