import type { ExtractionProgress } from '@sideon/core/pose/types';

import { ProgressEstimator } from './ProgressEstimator';
import type { RunProgress } from './types';

interface ProgressStage {
  stage: ExtractionProgress['stage'];
  frameCount: number;
  getFrameTimeMs: (frameIndex: number) => number;
}

const TRACKING_STAGE: ProgressStage = {
  stage: 'tracking',
  frameCount: 300,
  getFrameTimeMs: () => 10,
};
const REFINING_STAGE: ProgressStage = {
  stage: 'refining',
  frameCount: 45,
  getFrameTimeMs: () => 50,
};

function simulateRun(...stages: ProgressStage[]): (RunProgress & { timeMs: number })[] {
  const estimator = new ProgressEstimator();
  let timeMs = 0;
  return stages.flatMap(({ stage, frameCount, getFrameTimeMs }) =>
    Array.from({ length: frameCount }).flatMap((_, frameIndex) => {
      timeMs += getFrameTimeMs(frameIndex);
      const counts = { completedFrameCount: frameIndex + 1, totalFrameCount: frameCount };
      const update = estimator.addProgress({ stage, ...counts, latestFrame: null }, timeMs);
      return update ? [{ ...update, timeMs }] : [];
    })
  );
}

it('gives ten updates a second, and one for the last frame', () => {
  expect(simulateRun(TRACKING_STAGE)).toHaveLength(31);
});

it('rises to 1 over both stages without falling', () => {
  const fractions = simulateRun(TRACKING_STAGE, REFINING_STAGE).map(
    (update) => update.completedFraction
  );

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('gives refining the whole bar when stored frames are reused', () => {
  expect(simulateRun(REFINING_STAGE)[0].completedFraction).toBeCloseTo(1 / 45);
});

it('gives no remaining time for the first frame', () => {
  expect(simulateRun(TRACKING_STAGE)[0].remainingMs).toBeNull();
});

it('includes refining in the remaining time while tracking', () => {
  const updates = simulateRun(TRACKING_STAGE, REFINING_STAGE);
  const { timeMs, remainingMs } = updates[10];

  expect(remainingMs).toBe(updates[updates.length - 1].timeMs - timeMs);
});

it('does not extrapolate the time during which the app was inactive', () => {
  const getFrameTimeMs = (frameIndex: number): number => (frameIndex === 150 ? 600_000 : 10);

  expect(simulateRun({ ...TRACKING_STAGE, getFrameTimeMs }).at(-1)?.remainingMs).toBeLessThan(
    5_000
  );
});
