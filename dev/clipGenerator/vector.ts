import { clamp } from '@sideon/core/math/arithmetic';
import { subtractPoints, toRadians } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';

export const UP: Point3D = { x: 0, y: 1, z: 0 };

export function addVectors(a: Point3D, b: Point3D): Point3D {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function scaleVector(vector: Point3D, factor: number): Point3D {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns origin plus each vector multiplied by its factor. */
export function addScaled(origin: Point3D, ...terms: [Point3D, number][]): Point3D {
  return terms.reduce(
    (sum, [vector, factor]) => addVectors(sum, scaleVector(vector, factor)),
    origin
  );
}

export function getDotProduct(a: Point3D, b: Point3D): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Point3D, b: Point3D): Point3D {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getLength(vector: Point3D): number {
  return getDotProduct(vector, vector) ** 0.5;
}

export function getDistance(a: Point3D, b: Point3D): number {
  return getLength(subtractPoints(a, b));
}

export function normalizeVector(vector: Point3D): Point3D {
  return scaleVector(vector, 1 / getLength(vector));
}

export function getDirection(from: Point3D, to: Point3D): Point3D {
  return normalizeVector(subtractPoints(to, from));
}

/** Returns the unit vector nearest to `vector` that is perpendicular to the unit vector `axis`. */
export function orthogonalizeVector(vector: Point3D, axis: Point3D): Point3D {
  return normalizeVector(addScaled(vector, [axis, -getDotProduct(vector, axis)]));
}

/** A positive angle turns +z toward -x: a person who faces the net turns to their right. */
export function rotateYaw(vector: Point3D, yawDeg: number): Point3D {
  const sine = Math.sin(toRadians(yawDeg));
  const cosine = Math.cos(toRadians(yawDeg));
  return {
    x: vector.x * cosine - vector.z * sine,
    y: vector.y,
    z: vector.x * sine + vector.z * cosine,
  };
}

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. */
export function getSmoothStep(value: number, start: number, end: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
