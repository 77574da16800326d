import type { SwingSearch } from './types';
import { projectOnAzimuth } from '../math/geometry';
import type { Point3D } from '../pose/types';

/**
 * Returns a length that grows through a swing, which carries the wrist toward the net and,
 * depending on the shot, upward, downward or across the body.
 */
export function getSwingProgress(
  { axisRad, liftWeight, sweepWeight }: SwingSearch,
  wrist: Point3D
): number {
  return projectOnAzimuth(wrist, axisRad) + liftWeight * wrist.y + sweepWeight * wrist.x;
}
