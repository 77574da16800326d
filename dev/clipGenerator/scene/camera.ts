import type { Angle, Hand } from '@sideon/core/catalog/types';
import { subtractPoints, toRadians } from '@sideon/core/math/geometry';
import type { Point3D, Size } from '@sideon/core/pose/types';

import type { Camera } from './types';
import { getSideSign } from '../motion/skeleton';
import { addScaled, getCrossProduct, getDotProduct, rotateYaw, scaleVector, UP } from '../vector';

export const LANDSCAPE: Size = { width: 1280, height: 720 };
export const PORTRAIT: Size = { width: 720, height: 1280 };

/** A phone's main lens covers about 65 degrees along the longer side of a video frame. */
const FOCAL_LENGTH_PER_LONGER_SIDE = 0.78;

export interface CameraOptions {
  frameSize?: Size;
  /** Side of the player on which a side camera stands. */
  side?: Hand;
  /** Metres along the floor from the target. */
  distance?: number;
  height?: number;
  /** Point at the centre of the frame. */
  target?: Point3D;
  /** Rotation of the camera's position about the target, away from the square view. */
  yawDeg?: number;
  /** Rotation of the camera about the vertical through itself. */
  panDeg?: number;
  /** Rotation of the camera about its optical axis. */
  rollDeg?: number;
}

export function createCamera(angle: Angle, options: CameraOptions = {}): Camera {
  const { frameSize = LANDSCAPE, side = 'right', distance = 3.8, height = 1.15 } = options;
  const { target = { x: 0, y: 1, z: 0.15 }, yawDeg = 0, panDeg = 0, rollDeg = 0 } = options;
  const squareHeadingDeg = { behind: 0, front: 180, side: 90 * getSideSign(side) }[angle];
  const heading = rotateYaw({ x: 0, y: 0, z: 1 }, squareHeadingDeg + yawDeg);
  const position = { ...addScaled(target, [heading, -distance]), y: height };

  const pitch = Math.atan2(target.y - height, distance);
  const pannedHeading = rotateYaw(heading, panDeg);
  const forward = addScaled(scaleVector(pannedHeading, Math.cos(pitch)), [UP, Math.sin(pitch)]);
  const levelRight = getCrossProduct(pannedHeading, UP);
  const roll = toRadians(rollDeg);
  const right = addScaled(scaleVector(levelRight, Math.cos(roll)), [
    getCrossProduct(forward, levelRight),
    Math.sin(roll),
  ]);
  return {
    position,
    right,
    down: getCrossProduct(forward, right),
    forward,
    focalLengthPx: FOCAL_LENGTH_PER_LONGER_SIDE * Math.max(frameSize.width, frameSize.height),
    frameSize,
  };
}

/** Expresses a vector along the camera's axes: x right, y down, z away. */
export function toCameraAxes(camera: Camera, vector: Point3D): Point3D {
  return {
    x: getDotProduct(vector, camera.right),
    y: getDotProduct(vector, camera.down),
    z: getDotProduct(vector, camera.forward),
  };
}

/** Returns x and y in pixels, and z as the depth in metres. */
export function projectPoint(camera: Camera, point: Point3D): Point3D {
  const { x, y, z } = toCameraAxes(camera, subtractPoints(point, camera.position));
  return {
    x: camera.frameSize.width / 2 + (camera.focalLengthPx * x) / z,
    y: camera.frameSize.height / 2 + (camera.focalLengthPx * y) / z,
    z,
  };
}
