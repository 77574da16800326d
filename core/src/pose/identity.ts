import { type Color, getGarmentDistance, getMedianColor } from './appearance';
import type { Pose } from './estimatePose';
import { getSizeRatio } from './regions';
import { interpolateLinearly } from '../math/arithmetic';

/** What tells one person from another, wherever they stand. */
export interface Identity {
  shirtColor: Color;
  shortsColor: Color;
  pixelsPerMeter: number;
}

/** One person's clothes stay within this distance as they turn. */
const COLOR_TOLERANCE = 0.6;
/** A paddle can cover the shorts entirely, so they alone never rule a person out. */
const MAX_SHORTS_DISTANCE = 0.7;
/** One person's apparent size stays within this ratio over a few steps. */
const SIZE_RATIO_TOLERANCE = 1.7;
/** Weights of the newest pose in an identity. Clothes change more slowly than distance does. */
const COLOR_UPDATE_WEIGHT = 0.15;
const SIZE_UPDATE_WEIGHT = 0.4;

export function createIdentity({ appearance, pixelsPerMeter }: Pose): Identity {
  return {
    shirtColor: getMedianColor(appearance.shirt),
    shortsColor: getMedianColor(appearance.shorts),
    pixelsPerMeter,
  };
}

function updateColor(color: Color, observedColor: Color): Color {
  return color.map((value, index) =>
    interpolateLinearly(value, observedColor[index], COLOR_UPDATE_WEIGHT)
  );
}

export function updateIdentity(identity: Identity, pose: Pose): Identity {
  const observed = createIdentity(pose);
  return {
    shirtColor: updateColor(identity.shirtColor, observed.shirtColor),
    shortsColor: updateColor(identity.shortsColor, observed.shortsColor),
    pixelsPerMeter: interpolateLinearly(
      identity.pixelsPerMeter,
      pose.pixelsPerMeter,
      SIZE_UPDATE_WEIGHT
    ),
  };
}

/** Returns a dissimilarity that is at most 1 for the same person. */
export function getIdentityDistance(
  { appearance, pixelsPerMeter }: Pose,
  identity: Identity
): number {
  return Math.hypot(
    getGarmentDistance(appearance.shirt, identity.shirtColor) / COLOR_TOLERANCE,
    Math.min(
      getGarmentDistance(appearance.shorts, identity.shortsColor) / COLOR_TOLERANCE,
      MAX_SHORTS_DISTANCE
    ),
    Math.log(getSizeRatio(pixelsPerMeter, identity.pixelsPerMeter)) / Math.log(SIZE_RATIO_TOLERANCE)
  );
}

export function matchesIdentity(pose: Pose, identity: Identity): boolean {
  return getIdentityDistance(pose, identity) <= 1;
}
