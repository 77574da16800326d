import { createSwingCandidate } from './createSwingCandidate';
import { getSwingProgress } from './getSwingProgress';
import { DECLARED_AZIMUTHS_RAD } from './netAzimuth';
import type { Segment } from './segments';
import { findRises } from './signal';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate, SwingSearch } from './types';
import { readWristPath } from './wristPath';
import type { StrokeSetup } from '../stroke/types';

/** A reversal of the wrist by less than this, in torso lengths, is tracking noise. */
const REVERSAL_TOLERANCE = 0.25;
/** Movements this much weaker than the strongest are preparation, such as bouncing the ball. */
const MIN_RELATIVE_STRENGTH = 0.45;
/** Nobody hits twice within this interval. */
const MIN_SWING_INTERVAL_MS = 700;

function listSearches(segment: Segment, setup: StrokeSetup): SwingSearch[] {
  const { liftWeights, sweepWeights } = SWING_PROFILES[setup.shotTypeId];
  // Walking, bending down and a moving camera leave the wrist still relative to the shoulders.
  const wristPath = readWristPath(segment, setup.hittingHand, 'shoulder');
  // The side's axes are always searched, so that a side clip with a wrong angle is recognized.
  const axesRad = [
    ...new Set([...DECLARED_AZIMUTHS_RAD[setup.angle], ...DECLARED_AZIMUTHS_RAD.side]),
  ];
  return axesRad.flatMap((axisRad) =>
    (DECLARED_AZIMUTHS_RAD.side.includes(axisRad) ? [0] : sweepWeights).flatMap((sweepWeight) =>
      liftWeights.map((liftWeight) => ({
        setup,
        segment,
        wristPath,
        axisRad,
        liftWeight,
        sweepWeight,
      }))
    )
  );
}

function findCandidates(search: SwingSearch): SwingCandidate[] {
  const progress = search.wristPath.map((wrist) => ({
    tMs: wrist.tMs,
    value: getSwingProgress(search, wrist),
  }));
  return findRises(progress, REVERSAL_TOLERANCE).flatMap(
    (rise) => createSwingCandidate(search, rise) ?? []
  );
}

function isSameSwing(first: SwingCandidate, second: SwingCandidate): boolean {
  return Math.abs(first.contactMs - second.contactMs) < MIN_SWING_INTERVAL_MS * first.timeScale;
}

/** Returns the swings of setup.hittingHand in time order. */
export function detectSwings(segments: readonly Segment[], setup: StrokeSetup): SwingCandidate[] {
  const candidates = segments
    .flatMap((segment) => listSearches(segment, setup))
    .flatMap(findCandidates)
    .sort((first, second) => second.strength - first.strength);

  return candidates
    .filter(({ strength }) => strength >= MIN_RELATIVE_STRENGTH * candidates[0].strength)
    .filter((candidate) => candidates.find((other) => isSameSwing(other, candidate)) === candidate)
    .sort((first, second) => first.contactMs - second.contactMs);
}
