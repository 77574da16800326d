import { getAppearanceDistance } from './appearance';
import type { Pose } from './estimatePose';
import { getSizeRatio } from './regions';

/** What tells one person from another, wherever they stand. */
export type Identity = Pick<Pose, 'appearance' | 'pixelsPerMeter'>;

/** One person's clothes stay within this distance as they turn and move through shadow. */
const APPEARANCE_TOLERANCE = 0.22;
/** One person's apparent size stays within this ratio over a few steps. */
const SIZE_RATIO_TOLERANCE = 1.6;

/** Returns a dissimilarity that is at most 1 for the same person. */
export function getIdentityDistance(first: Identity, second: Identity): number {
  return Math.hypot(
    getAppearanceDistance(first.appearance, second.appearance) / APPEARANCE_TOLERANCE,
    Math.log(getSizeRatio(first.pixelsPerMeter, second.pixelsPerMeter)) /
      Math.log(SIZE_RATIO_TOLERANCE)
  );
}

export function isSamePerson(first: Identity, second: Identity): boolean {
  return getIdentityDistance(first, second) <= 1;
}
