import type { SetupMismatch } from './types';
import { ANGLES, type Angle } from '../catalog/types';
import { getAzimuthDifferenceDeg } from '../math/geometry';
import { findMaximum } from '../math/statistics';
import { findDeclaredAzimuthRad } from '../swing/netAzimuth';
import { MIN_EVIDENCE_STRENGTH } from '../swing/swingProfiles';
import type { SwingCandidate } from '../swing/types';

/** Players film "the side" from up to 60 degrees off, and the estimate errs by 10 or more. */
const MIN_MISMATCH_DEG: Record<Angle, number> = { side: 70, front: 55, behind: 55 };

/** Returns the angle that fits the pose, if the pose plainly contradicts the declared one. */
export function findAngleMismatch(
  declaredAngle: Angle,
  { netAzimuthRad, strength }: SwingCandidate
): SetupMismatch | null {
  const getYawErrorDeg = (angle: Angle): number =>
    getAzimuthDifferenceDeg(findDeclaredAzimuthRad(angle, netAzimuthRad), netAzimuthRad);
  if (
    strength < MIN_EVIDENCE_STRENGTH ||
    getYawErrorDeg(declaredAngle) < MIN_MISMATCH_DEG[declaredAngle]
  ) {
    return null;
  }
  return { field: 'angle', suggestedValue: findMaximum(ANGLES, (angle) => -getYawErrorDeg(angle)) };
}
