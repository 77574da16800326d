import type { Angle } from '@sideon/core/catalog/types';
import { MEASUREMENT_NAMES, type Measurements } from '@sideon/core/metrics/types';
import type { StrokeReading } from '@sideon/core/stroke/types';

import { scoreFaults, scoreMeasurements, type ReferenceResult } from './scoreFaults';

function createMeasurements(headRise: number): Measurements {
  const entries = MEASUREMENT_NAMES.map((name) => [name, null]);
  return { ...Object.fromEntries(entries), headVerticalDisplacement: headRise };
}

/** A forehand drive, whose head may rise by 0.35. A null estimate is a failed analysis. */
function createResult(
  truth: number,
  estimate: number | null,
  angle: Angle = 'side'
): ReferenceResult {
  return {
    setup: { shotTypeId: 'forehand_drive', angle, hittingHand: 'right', isTwoHanded: false },
    trueMeasurements: createMeasurements(truth),
    stroke:
      estimate === null ? null : ({ measurements: createMeasurements(estimate) } as StrokeReading),
  };
}

it('counts a found fault as false only when the 3D value is sound', () => {
  const { falseFaults } = scoreFaults([createResult(0.3, 0.6), createResult(0.36, 0.6)]);

  expect(falseFaults).toEqual({ count: 1, total: 2 });
});

it('expects only clear faults to be detected', () => {
  const { detectedFaults } = scoreFaults([createResult(0.4, 0.2), createResult(0.6, 0.6)]);

  expect(detectedFaults).toEqual({ count: 1, total: 1 });
});

it('expects no detection from an angle that does not reveal the fault', () => {
  expect(scoreFaults([createResult(0.6, 0.2, 'behind')]).detectedFaults.total).toBe(0);
});

it('counts a failed analysis as a missed fault', () => {
  expect(scoreFaults([createResult(0.6, null)]).detectedFaults).toEqual({ count: 0, total: 1 });
});

it("reports a measurement's error over the clips in which it was read", () => {
  const scores = scoreMeasurements([createResult(0.25, 0.5), createResult(0.25, null)]);

  expect(scores.find(({ name }) => name === 'headVerticalDisplacement')).toMatchObject({
    readClips: { count: 1, total: 2 },
    medianError: 0.25,
  });
});
