import type { ShotTypeId } from '../catalog/types';

/** How the wrist moves in a shot. Lengths are in torso lengths. */
export interface SwingProfile {
  /** Weight of upward against forward travel: positive for low to high, negative for downward. */
  liftWeight: number;
  /** Least travel that counts as a swing. */
  minTravel: number;
  /** Fraction of its upward travel that the wrist has made at contact. */
  liftFractionAtContact: number;
}

const FULL_SWING: SwingProfile = { liftWeight: 1, minTravel: 0.7, liftFractionAtContact: 0.2 };
/** A soft shot meets the ball near the bottom of the arc and lifts afterwards. */
const SOFT_SWING: SwingProfile = { liftWeight: 1, minTravel: 0.45, liftFractionAtContact: 0.1 };

export const SWING_PROFILES: Record<ShotTypeId, SwingProfile> = {
  serve: FULL_SWING,
  return: FULL_SWING,
  forehand_drive: FULL_SWING,
  backhand_drive: FULL_SWING,
  third_shot_drop: SOFT_SWING,
  dink: SOFT_SWING,
  volley: { liftWeight: 0.3, minTravel: 0.4, liftFractionAtContact: 0.2 },
  overhead: { liftWeight: -1, minTravel: 0.8, liftFractionAtContact: 1 },
};
