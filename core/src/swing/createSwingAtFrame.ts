import { estimateNetAzimuthRad, findDeclaredAzimuthRad } from './netAzimuth';
import type { Segment } from './segments';
import type { SwingCandidate } from './types';
import { readWristPath } from './wristPath';
import { findMaximum, findNearestInTime } from '../math/statistics';
import type { StrokeSetup } from '../stroke/types';

/** Returns a swing with contact at the frame nearest to tMs, whatever the wrist does there. */
export function createSwingAtFrame(
  segments: readonly Segment[],
  setup: StrokeSetup,
  tMs: number
): SwingCandidate {
  const segment = findMaximum(
    segments,
    ({ frames }) => -Math.abs(findNearestInTime(frames, tMs).tMs - tMs)
  );
  const contactMs = findNearestInTime(segment.frames, tMs).tMs;
  const netAzimuthRad = estimateNetAzimuthRad(segment, contactMs, 1);
  return {
    segment,
    wristPath: readWristPath(segment, setup.hittingHand, 'shoulder'),
    netAzimuthRad,
    declaredAzimuthRad: findDeclaredAzimuthRad(setup.angle, netAzimuthRad),
    timeScale: 1,
    contactMs,
    strength: 0,
  };
}
