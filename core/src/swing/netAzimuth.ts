import { getJoint, type Segment } from './segments';
import type { SwingCandidate } from './types';
import type { Angle, Hand } from '../catalog/types';
import {
  getAzimuthDifferenceDeg,
  getMidpoint,
  subtractPoints,
  toDegrees,
  wrapAngle,
} from '../math/geometry';
import { filterByTime, findMaximum, findNearestInTime, getMean } from '../math/statistics';
import type { PoseFrame } from '../pose/types';

/** Directions in which the net can lie when the camera is exactly at the declared angle. */
export const DECLARED_AZIMUTHS_RAD: Record<Angle, readonly number[]> = {
  side: [0, Math.PI],
  front: [-Math.PI / 2],
  behind: [Math.PI / 2],
};

/** Further from the declared angle than this, lengths along and across the court mix. */
const MAX_SQUARE_YAW_ERROR_DEG = 40;
const GAZE_WINDOW_MS = 500;

type SwingAzimuths = Pick<SwingCandidate, 'declaredAzimuthRad' | 'netAzimuthRad'>;

/** Returns the direction, of those that the angle allows, that is nearest to an azimuth. */
export function findDeclaredAzimuthRad(angle: Angle, azimuthRad: number): number {
  return findMaximum(DECLARED_AZIMUTHS_RAD[angle], (declaredRad) =>
    Math.cos(declaredRad - azimuthRad)
  );
}

export function isSquareView({ declaredAzimuthRad, netAzimuthRad }: SwingAzimuths): boolean {
  return getAzimuthDifferenceDeg(declaredAzimuthRad, netAzimuthRad) <= MAX_SQUARE_YAW_ERROR_DEG;
}

/** The declared direction is more precise than the estimate, unless the view is oblique. */
export function getForwardAzimuthRad(swing: SwingAzimuths): number {
  return isSquareView(swing) ? swing.declaredAzimuthRad : swing.netAzimuthRad;
}

function getMeanAzimuthRad(azimuthsRad: readonly number[]): number {
  return Math.atan2(getMean(azimuthsRad.map(Math.sin)), getMean(azimuthsRad.map(Math.cos)));
}

/** A player watches the ball leave, so the face's direction after hitMs is that of the net. */
export function estimateNetAzimuthRad(segment: Segment, hitMs: number, timeScale: number): number {
  const startMs = findNearestInTime(segment.frames, hitMs).tMs;
  const frames = filterByTime(segment.frames, startMs, startMs + GAZE_WINDOW_MS * timeScale);
  return getMeanAzimuthRad(
    frames.map((frame) => {
      const gaze = subtractPoints(
        getJoint(frame, 'nose').world,
        getMidpoint(getJoint(frame, 'left_ear').world, getJoint(frame, 'right_ear').world)
      );
      return Math.atan2(gaze.z, gaze.x);
    })
  );
}

/** Returns the direction that the chest faces, from the model's 3D shoulders. */
export function getChestAzimuthRad(frame: PoseFrame): number {
  const across = subtractPoints(
    getJoint(frame, 'right_shoulder').world,
    getJoint(frame, 'left_shoulder').world
  );
  return Math.atan2(across.x, -across.z);
}

/** Returns how far the chest turns through the frames, positive in the direction of a forehand. */
export function measureChestRotationDeg(frames: readonly PoseFrame[], hittingHand: Hand): number {
  // Comparing thirds averages out the frames in which the model mistakes the chest for the back.
  const [startRad, middleRad, endRad] = [0, 1, 2].map((third) =>
    getMeanAzimuthRad(
      frames
        .slice(
          Math.floor((third * frames.length) / 3),
          Math.ceil(((third + 1) * frames.length) / 3)
        )
        .map(getChestAzimuthRad)
    )
  );
  const rotationRad = wrapAngle(middleRad - startRad) + wrapAngle(endRad - middleRad);
  return toDegrees(hittingHand === 'right' ? rotationRad : -rotationRad);
}
