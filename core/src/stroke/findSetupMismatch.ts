import type { SetupMismatch } from './types';
import { ANGLES, type Angle, type ShotTypeId } from '../catalog/types';
import { getAzimuthDifferenceDeg } from '../swing/geometry';
import { findDeclaredAzimuthRad } from '../swing/netAzimuth';
import { findMaximum } from '../swing/statistics';
import { SWING_PROFILES } from '../swing/swingProfiles';
import type { SwingCandidate } from '../swing/types';

/** An oblique camera is up to about 60 degrees off, and the estimate errs by 10 or more. */
const MIN_ANGLE_MISMATCH_DEG = 70;
/** Where the chest's rotation tells the hands apart, the free arm never outweighs the swing. */
const MIN_CLEAR_STRENGTH_RATIO = 1.5;
/** Otherwise it can: it counterbalances a backhand volley, or tosses the ball for a dink. */
const MIN_STRENGTH_RATIO = 2.3;
/** A movement weaker than this could be a gesture, which contradicts no declaration. */
const MIN_EVIDENCE_STRENGTH = 1.5;

export function isOtherHandSwinging(
  shotTypeId: ShotTypeId,
  declaredHandSwings: readonly SwingCandidate[],
  otherHandSwings: readonly SwingCandidate[]
): boolean {
  const [declaredStrength, otherStrength] = [declaredHandSwings, otherHandSwings].map((swings) =>
    Math.max(0, ...swings.map(({ strength }) => strength))
  );
  const minRatio =
    SWING_PROFILES[shotTypeId].rotationSign === 0 ? MIN_STRENGTH_RATIO : MIN_CLEAR_STRENGTH_RATIO;
  return otherStrength >= Math.max(MIN_EVIDENCE_STRENGTH, minRatio * declaredStrength);
}

export function findAngleMismatch(
  declaredAngle: Angle,
  { netAzimuthRad, strength }: SwingCandidate
): SetupMismatch | null {
  const getYawErrorDeg = (angle: Angle): number =>
    getAzimuthDifferenceDeg(findDeclaredAzimuthRad(angle, netAzimuthRad), netAzimuthRad);
  if (strength < MIN_EVIDENCE_STRENGTH || getYawErrorDeg(declaredAngle) < MIN_ANGLE_MISMATCH_DEG) {
    return null;
  }
  return { field: 'angle', suggestedValue: findMaximum(ANGLES, (angle) => -getYawErrorDeg(angle)) };
}
