import { clamp } from './arithmetic';
import type { Point3D } from '../pose/types';

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function subtractPoints(first: Point3D, second: Point3D): Point3D {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function interpolatePoints(start: Point3D, end: Point3D, fraction: number): Point3D {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

export function getMidpoint(first: Point3D, second: Point3D): Point3D {
  return interpolatePoints(first, second, 0.5);
}

/** Distance in the image plane, ignoring z. */
export function getImageDistance(first: Point3D, second: Point3D): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getDistance(first: Point3D, second: Point3D): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

/** Returns 0 for a straight limb and 180 for a fully folded one. */
export function getFlexionDeg(proximal: Point3D, joint: Point3D, distal: Point3D): number {
  const upper = subtractPoints(joint, proximal);
  const lower = subtractPoints(distal, joint);
  const cosine =
    (upper.x * lower.x + upper.y * lower.y + upper.z * lower.z) /
    (getDistance(proximal, joint) * getDistance(joint, distal));
  return toDegrees(Math.acos(clamp(cosine, -1, 1)));
}

/**
 * An azimuth is a horizontal direction in radians: 0 points to the image's right, and PI / 2 away
 * from the camera. Returns the component of the vector along that direction.
 */
export function projectOnAzimuth(vector: Point3D, azimuthRad: number): number {
  return vector.x * Math.cos(azimuthRad) + vector.z * Math.sin(azimuthRad);
}

/** Returns the angle between two azimuths, from 0 to 180. */
export function getAzimuthDifferenceDeg(firstRad: number, secondRad: number): number {
  return toDegrees(Math.acos(Math.cos(firstRad - secondRad)));
}

/** Returns the equivalent angle between -PI and PI. */
export function wrapAngle(angleRad: number): number {
  return Math.atan2(Math.sin(angleRad), Math.cos(angleRad));
}

export function interpolateAzimuths(startRad: number, endRad: number, fraction: number): number {
  return startRad + wrapAngle(endRad - startRad) * fraction;
}
