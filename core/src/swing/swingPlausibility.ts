import { DECLARED_AZIMUTHS_RAD, measureChestRotationDeg } from './netAzimuth';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingSearch } from './types';
import { clamp } from '../math/arithmetic';
import { getAzimuthDifferenceDeg } from '../math/geometry';
import type { PoseFrame } from '../pose/types';
import type { StrokeSetup } from '../stroke/types';

/**
 * From the side, a movement away from where the player looks is a backswing or a recovery. Its
 * strength falls to 0 between these angles; an oblique camera explains anything below the first.
 */
const OBLIQUE_GAZE_OFFSET_DEG = 75;
const MAX_GAZE_OFFSET_DEG = 120;
/** From the front or behind the model can mistake the face's direction, so it rules nothing out. */
const MIN_DEPTH_GAZE_FACTOR = 0.5;
/** A swing that contradicts the declared angle counts less, and only if the player looks along it. */
const MAX_UNDECLARED_GAZE_OFFSET_DEG = 40;
const UNDECLARED_AXIS_FACTOR = 0.6;
/** Chest rotation that is beyond doubt, and the factor by which its direction changes strength. */
const CLEAR_ROTATION_DEG = 45;
const ROTATION_STRENGTH_FACTOR = 1.5;

/** Returns a factor of at most 1 for the swing's strength; 0 or less rules the swing out. */
export function getGazeFactor({ setup, axisRad }: SwingSearch, gazeAzimuthRad: number): number {
  const offsetDeg = getAzimuthDifferenceDeg(axisRad, gazeAzimuthRad);
  if (!DECLARED_AZIMUTHS_RAD[setup.angle].includes(axisRad)) {
    return offsetDeg <= MAX_UNDECLARED_GAZE_OFFSET_DEG ? UNDECLARED_AXIS_FACTOR : 0;
  }
  if (setup.angle !== 'side') {
    return Math.max(MIN_DEPTH_GAZE_FACTOR, Math.cos(axisRad - gazeAzimuthRad));
  }
  const rangeDeg = MAX_GAZE_OFFSET_DEG - OBLIQUE_GAZE_OFFSET_DEG;
  return Math.min(1, (MAX_GAZE_OFFSET_DEG - offsetDeg) / rangeDeg);
}

/** Returns a factor above 1 when the chest turns as the shot requires, and below 1 otherwise. */
export function getRotationFactor(frames: readonly PoseFrame[], setup: StrokeSetup): number {
  const rotationDeg =
    SWING_PROFILES[setup.shotTypeId].rotationSign *
    measureChestRotationDeg(frames, setup.hittingHand);
  return ROTATION_STRENGTH_FACTOR ** clamp(rotationDeg / CLEAR_ROTATION_DEG, -1, 1);
}
