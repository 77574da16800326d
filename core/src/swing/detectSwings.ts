import { createSwingCandidate } from './createSwingCandidate';
import { DECLARED_AZIMUTHS_RAD } from './netAzimuth';
import type { Segment } from './segments';
import { findRises } from './signal';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate, SwingSearch } from './types';
import { readWristPath } from './wristPath';
import { projectOnAzimuth } from '../math/geometry';
import type { StrokeSetup } from '../stroke/types';

/** A reversal of the wrist by less than this, in torso lengths, is tracking noise. */
const REVERSAL_TOLERANCE = 0.25;
/** Movements this much weaker than the strongest are preparation, such as bouncing the ball. */
const MIN_RELATIVE_STRENGTH = 0.45;
/** Nobody hits twice within this interval. */
const MIN_SWING_INTERVAL_MS = 700;

/** A swing carries the wrist toward the net and, depending on the shot, upward or downward. */
function findCandidates(search: SwingSearch): SwingCandidate[] {
  const progress = search.wristPath.map((wrist) => ({
    tMs: wrist.tMs,
    value: projectOnAzimuth(wrist, search.axisRad) + search.liftWeight * wrist.y,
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
  // The side's axes are always searched, so that a side clip with a wrong angle is recognized.
  const axesRad = [
    ...new Set([...DECLARED_AZIMUTHS_RAD[setup.angle], ...DECLARED_AZIMUTHS_RAD.side]),
  ];
  const candidates = segments
    .flatMap((segment) => {
      // Walking, bending down and a moving camera leave the wrist still relative to the shoulders.
      const wristPath = readWristPath(segment, setup.hittingHand, 'shoulder');
      return axesRad.flatMap((axisRad) =>
        SWING_PROFILES[setup.shotTypeId].liftWeights.flatMap((liftWeight) =>
          findCandidates({ setup, segment, wristPath, axisRad, liftWeight })
        )
      );
    })
    .sort((first, second) => second.strength - first.strength);

  return candidates
    .filter(({ strength }) => strength >= MIN_RELATIVE_STRENGTH * candidates[0].strength)
    .filter((candidate) => candidates.find((other) => isSameSwing(other, candidate)) === candidate)
    .sort((first, second) => first.contactMs - second.contactMs);
}
