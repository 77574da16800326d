import type { ShotTypeId } from '../catalog/types';

/** How the wrist moves in a shot. Lengths are in torso lengths. */
export interface SwingProfile {
  /**
   * Weight of upward against forward travel, for each path that the shot can take: positive for low
   * to high, negative for high to low.
   */
  liftWeights: readonly number[];
  /** Fraction of its upward travel that the wrist has made at contact. */
  liftFractionAtContact: number;
  /**
   * Weight of travel to the image's right when the swing runs along the lens. The model's depth misses
   * most of a short forward travel, so a shot with little lift shows only as a sweep across the body.
   */
  sweepWeights: readonly number[];
  /** Least travel that counts as a swing. */
  minTravel: number;
  /** The same for a slow movement, which only its size tells apart from a gesture. */
  minSlowMotionTravel: number;
  /** 1 when the chest turns as in a forehand, -1 as in a backhand, 0 when the shot can be either. */
  rotationSign: number;
  /**
   * Real time from the end of the wrist's fastest travel until the face points at the net. In a
   * volley the eyes stay on the paddle; an overhead's fastest travel is its downswing, after contact.
   */
  gazeDelayMs: number;
}

/** A weaker swing could be a gesture, so it does not contradict the declared hand or angle. */
export const MIN_EVIDENCE_STRENGTH = 1.5;

const FULL_SWING: SwingProfile = {
  liftWeights: [1],
  liftFractionAtContact: 0.25,
  sweepWeights: [0],
  minTravel: 0.8,
  minSlowMotionTravel: 1.2,
  rotationSign: 0,
  gazeDelayMs: 0,
};

/** A soft shot meets the ball near the bottom of the arc and lifts afterwards. */
const SOFT_SWING: SwingProfile = {
  ...FULL_SWING,
  liftFractionAtContact: 0.1,
  minTravel: 0.65,
  minSlowMotionTravel: 0.8,
};

export const SWING_PROFILES: Record<ShotTypeId, SwingProfile> = {
  serve: { ...FULL_SWING, rotationSign: 1 },
  return: FULL_SWING,
  forehand_drive: { ...FULL_SWING, rotationSign: 1 },
  backhand_drive: { ...FULL_SWING, rotationSign: -1 },
  third_shot_drop: SOFT_SWING,
  dink: SOFT_SWING,
  volley: {
    ...FULL_SWING,
    liftWeights: [0.3, -0.7],
    sweepWeights: [1, -1],
    minTravel: 0.5,
    minSlowMotionTravel: 0.9,
    gazeDelayMs: 200,
  },
  overhead: { ...FULL_SWING, liftWeights: [-1], rotationSign: 1, gazeDelayMs: -150 },
};
