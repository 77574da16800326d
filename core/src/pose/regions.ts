import type { Point, Region } from './types';
import { interpolateLinearly } from '../math/arithmetic';

/** The landmark models were trained on crops this much larger than the circle around the body. */
const REGION_PADDING_FACTOR = 1.25;

/** Returns the upright crop of a body from its hip centre and a point on the circle around it. */
export function createBodyRegion(hipCenter: Point, scalePoint: Point): Region {
  const offsetX = scalePoint.x - hipCenter.x;
  const offsetY = scalePoint.y - hipCenter.y;
  return {
    centerX: hipCenter.x,
    centerY: hipCenter.y,
    sideLength: 2 * Math.hypot(offsetX, offsetY) * REGION_PADDING_FACTOR,
    rotationRad: Math.atan2(offsetX, -offsetY),
  };
}

export function rotatePoint({ x, y }: Point, rotationRad: number): Point {
  const cosine = Math.cos(rotationRad);
  const sine = Math.sin(rotationRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts a point in fractions of the crop to pixels of the frame. */
export function mapCropToFrame(cropPoint: Point, region: Region): Point {
  const offset = rotatePoint({ x: cropPoint.x - 0.5, y: cropPoint.y - 0.5 }, region.rotationRad);
  return {
    x: region.centerX + offset.x * region.sideLength,
    y: region.centerY + offset.y * region.sideLength,
  };
}

/** Returns the shortest signed rotation from one region to the other. */
function getRotationDifference(from: Region, to: Region): number {
  const difference = to.rotationRad - from.rotationRad;
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

export function interpolateRegions(from: Region, to: Region, fraction: number): Region {
  return {
    centerX: interpolateLinearly(from.centerX, to.centerX, fraction),
    centerY: interpolateLinearly(from.centerY, to.centerY, fraction),
    sideLength: interpolateLinearly(from.sideLength, to.sideLength, fraction),
    rotationRad: from.rotationRad + getRotationDifference(from, to) * fraction,
  };
}

export function averageRegions(regions: Region[]): Region {
  return regions.reduce((mean, region, index) => interpolateRegions(mean, region, 1 / (index + 1)));
}

/** Returns the distance between the centres as a fraction of the larger side length. */
export function getCenterOffset(first: Region, second: Region): number {
  const distance = Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
  return distance / Math.max(first.sideLength, second.sideLength);
}

/** Returns the larger value divided by the smaller one. */
export function getSizeRatio(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

/** The landmark models lose no accuracy while the body is within these limits of their crop. */
const MAX_ALIGNED_CENTER_OFFSET = 0.08;
const MAX_ALIGNED_SIZE_RATIO = 1.2;
const MAX_ALIGNED_ROTATION_RAD = 0.4;

export function areRegionsAligned(first: Region, second: Region): boolean {
  return (
    getCenterOffset(first, second) <= MAX_ALIGNED_CENTER_OFFSET &&
    getSizeRatio(first.sideLength, second.sideLength) <= MAX_ALIGNED_SIZE_RATIO &&
    Math.abs(getRotationDifference(first, second)) <= MAX_ALIGNED_ROTATION_RAD
  );
}
