import { getMidpoint, subtractPoints } from './geometry';
import { getJoint } from './segments';
import { getMean } from './statistics';
import type { Angle } from '../catalog/types';
import type { PoseFrame } from '../pose/types';

/** Directions in which the net can lie when the camera is exactly at the declared angle. */
export const NET_AZIMUTHS_RAD: Record<Angle, readonly number[]> = {
  side: [0, Math.PI],
  front: [-Math.PI / 2],
  behind: [Math.PI / 2],
};

/** Returns the mean direction of the face. A player watches the ball travel toward the net. */
export function estimateGazeAzimuthRad(frames: readonly PoseFrame[]): number {
  const azimuthsRad = frames.map((frame) => {
    const ears = getMidpoint(getJoint(frame, 'left_ear').world, getJoint(frame, 'right_ear').world);
    const gaze = subtractPoints(getJoint(frame, 'nose').world, ears);
    return Math.atan2(gaze.z, gaze.x);
  });
  return Math.atan2(getMean(azimuthsRad.map(Math.sin)), getMean(azimuthsRad.map(Math.cos)));
}

/** Returns the direction that the chest faces, from the model's 3D shoulders. */
export function getChestAzimuthRad(frame: PoseFrame): number {
  const across = subtractPoints(
    getJoint(frame, 'right_shoulder').world,
    getJoint(frame, 'left_shoulder').world
  );
  return Math.atan2(across.x, -across.z);
}
