import type { SetupMismatch } from './types';
import { ANGLES, type Angle } from '../catalog/types';
import { isSameSwing } from '../swing/detectSwings';
import { getAzimuthDifferenceDeg } from '../swing/geometry';
import { DECLARED_AZIMUTHS_RAD } from '../swing/netAzimuth';
import { findMaximum } from '../swing/statistics';
import type { SwingCandidate } from '../swing/types';

/** An oblique camera is up to about 60 degrees off, and the estimate errs by 10 or more. */
const MIN_ANGLE_MISMATCH_DEG = 70;
/** In a correctly declared stroke the free arm's movement is at most as strong as the swing. */
const MIN_SIMULTANEOUS_STRENGTH_RATIO = 1.5;
/** At another moment the free arm may be tossing a ball, which can be stronger than a dink. */
const MIN_SEPARATE_STRENGTH_RATIO = 2.5;
/** Above a gesture, so that a clip without a swing suggests nothing. */
const MIN_OTHER_HAND_STRENGTH = 1.5;

export function isOtherHandSwinging(
  declaredHandSwings: readonly SwingCandidate[],
  otherHandSwings: readonly SwingCandidate[]
): boolean {
  const isOutweighed = (declared: SwingCandidate): boolean =>
    otherHandSwings.some(
      (other) =>
        other.strength / declared.strength >=
        (isSameSwing(other, declared)
          ? MIN_SIMULTANEOUS_STRENGTH_RATIO
          : MIN_SEPARATE_STRENGTH_RATIO)
    );
  return (
    otherHandSwings.some(({ strength }) => strength >= MIN_OTHER_HAND_STRENGTH) &&
    declaredHandSwings.every(isOutweighed)
  );
}

export function findAngleMismatch(swing: SwingCandidate): SetupMismatch | null {
  if (
    getAzimuthDifferenceDeg(swing.declaredAzimuthRad, swing.netAzimuthRad) < MIN_ANGLE_MISMATCH_DEG
  ) {
    return null;
  }
  const getYawErrorDeg = (angle: Angle): number =>
    Math.min(
      ...DECLARED_AZIMUTHS_RAD[angle].map((azimuthRad) =>
        getAzimuthDifferenceDeg(azimuthRad, swing.netAzimuthRad)
      )
    );
  return { field: 'angle', suggestedValue: findMaximum(ANGLES, (angle) => -getYawErrorDeg(angle)) };
}
