import type { Hand } from '@sideon/core/catalog/types';

import type { Footing, FootPlacement } from './types';
import { getSmoothStep } from '../vector';

/** Each foot is planted for one step and in the air for the next. */
const STEP_MS = 270;
/** The lead foot lands here, before the 0.3 s in which knee flexion is measured. */
const LEAD_LANDING_MS = -330;
const LIFT_PER_STEP_LENGTH = 0.15;

/** Returns where a foot would be if it could slide. */
export type FootPath = (side: Hand, tMs: number) => Omit<FootPlacement, 'lift'>;

/** Follows the path with alternating steps. A foot stays down while its path does not move. */
export function getFooting(path: FootPath, leadSide: Hand, tMs: number): Footing {
  const getFootPlacement = (side: Hand): FootPlacement => {
    const firstLandingMs = side === leadSide ? LEAD_LANDING_MS : LEAD_LANDING_MS + STEP_MS;
    const cycleMs = 2 * STEP_MS;
    const landingMs = firstLandingMs + Math.floor((tMs - firstLandingMs) / cycleMs) * cycleMs;
    const from = path(side, landingMs + STEP_MS / 2);
    const to = path(side, landingMs + STEP_MS / 2 + cycleMs);
    const progress = getSmoothStep(tMs, landingMs + STEP_MS, landingMs + cycleMs);
    const stepLength = Math.hypot(to.x - from.x, to.z - from.z);
    return {
      x: from.x + (to.x - from.x) * progress,
      z: from.z + (to.z - from.z) * progress,
      yawDeg: from.yawDeg + (to.yawDeg - from.yawDeg) * progress,
      lift: LIFT_PER_STEP_LENGTH * stepLength * Math.sin(Math.PI * progress),
    };
  };
  return { left: getFootPlacement('left'), right: getFootPlacement('right') };
}
