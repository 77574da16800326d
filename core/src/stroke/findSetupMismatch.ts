import type { SetupMismatch } from './types';
import { ANGLES, type Angle } from '../catalog/types';
import type { CameraEstimate } from '../metrics/estimateCamera';
import { getAzimuthDifferenceDeg } from '../swing/geometry';
import { NET_AZIMUTHS_RAD } from '../swing/netAzimuth';
import { findMaximum } from '../swing/statistics';
import type { SwingCandidate } from '../swing/types';

/** An oblique camera is up to about 60 degrees off, and the estimate errs by 10 or more. */
const MIN_ANGLE_MISMATCH_DEG = 70;
/** The free arm of a real stroke can move as much as the paddle arm, but not this much more. */
const MIN_OTHER_HAND_STRENGTH_RATIO = 2;
/** Well above a gesture, so that a clip without a swing suggests nothing. */
const MIN_OTHER_HAND_STRENGTH = 1.5;

function getMaxStrength(candidates: readonly SwingCandidate[]): number {
  return Math.max(0, ...candidates.map(({ strength }) => strength));
}

export function isOtherHandSwinging(
  declaredHandSwings: readonly SwingCandidate[],
  otherHandSwings: readonly SwingCandidate[]
): boolean {
  const otherStrength = getMaxStrength(otherHandSwings);
  return (
    otherStrength >= MIN_OTHER_HAND_STRENGTH &&
    otherStrength >= MIN_OTHER_HAND_STRENGTH_RATIO * getMaxStrength(declaredHandSwings)
  );
}

export function findAngleMismatch(camera: CameraEstimate): SetupMismatch | null {
  if (camera.yawErrorDeg < MIN_ANGLE_MISMATCH_DEG) {
    return null;
  }
  const getYawErrorDeg = (angle: Angle): number =>
    Math.min(
      ...NET_AZIMUTHS_RAD[angle].map((azimuthRad) =>
        getAzimuthDifferenceDeg(azimuthRad, camera.netAzimuthRad)
      )
    );
  return { field: 'angle', suggestedValue: findMaximum(ANGLES, (angle) => -getYawErrorDeg(angle)) };
}
