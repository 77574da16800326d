import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import { MEASUREMENT_NAMES, type MeasurementName } from '@sideon/core/metrics/types';
import type { StrokeAnalysis } from '@sideon/core/stroke/types';

import { expect, test } from './support/fixtures';
import { getIssueFaultIds } from '../analysis/analyzeTrack';
import { createFaultyScene, LONG_BACKSWING } from './support/scenes';

const FRAME_INTERVALS_MS = [17, 33, 50, 25, 42];

const scene = createFaultyScene();
let plainAnalysis: StrokeAnalysis;

/** Measurements that only one analysis could read, or that differ by more than their margin. */
function listDifferingMeasurements({ stroke }: StrokeAnalysis): MeasurementName[] {
  return MEASUREMENT_NAMES.filter((name) => {
    const [value, plainValue] = [
      stroke.measurements[name],
      plainAnalysis.stroke.measurements[name],
    ];
    return value === null || plainValue === null
      ? value !== plainValue
      : Math.abs(value - plainValue) > MEASUREMENT_DEFINITIONS[name].margin;
  });
}

function listIrregularFrameTimes(): number[] {
  const frameTimesMs: number[] = [];
  for (let tMs = 0; tMs < scene.durationMs;) {
    frameTimesMs.push(tMs);
    tMs += FRAME_INTERVALS_MS[frameTimesMs.length % FRAME_INTERVALS_MS.length];
  }
  return frameTimesMs;
}

test.beforeAll(async ({ analyzeScene }) => {
  plainAnalysis = await analyzeScene(scene, scene.setup);
});

test('finds the fault in the plain clip', () => {
  expect(getIssueFaultIds(plainAnalysis.stroke, scene.setup)).toEqual([LONG_BACKSWING]);
});

for (const rotation of [90, 180, 270] as const) {
  test(`gives the plain clip's measurements with ${rotation} degrees of rotation metadata`, async ({
    analyzeScene,
  }) => {
    const analysis = await analyzeScene(scene, scene.setup, { rotation });

    expect(listDifferingMeasurements(analysis)).toEqual([]);
  });
}

test("gives the plain clip's measurements at a variable frame rate", async ({ analyzeScene }) => {
  const frameTimesMs = listIrregularFrameTimes();

  const analysis = await analyzeScene(scene, scene.setup, { frameTimesMs });

  expect(listDifferingMeasurements(analysis)).toEqual([]);
});
