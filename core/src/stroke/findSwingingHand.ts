import type { StrokeSetup } from './types';
import type { Hand, ShotTypeId } from '../catalog/types';
import { filterByTime } from '../math/statistics';
import { findVisibilityCause } from '../metrics/jointVisibility';
import { detectSwings } from '../swing/detectSwings';
import { samplePath } from '../swing/jointPath';
import { getOppositeHand } from '../swing/jointRoles';
import type { Segment } from '../swing/segments';
import { getSwingQuality } from '../swing/selectSwing';
import { MIN_EVIDENCE_STRENGTH, SWING_PROFILES } from '../swing/swingProfiles';
import type { SwingCandidate } from '../swing/types';

/** Where the chest's rotation tells the hands apart, the free arm hardly outweighs the swing. */
const MIN_RATIO_WITH_ROTATION = 1.5;
/** Otherwise it can: it counterbalances a backhand volley, or tosses the ball for a dink. */
const MIN_RATIO_WITHOUT_ROTATION = 2.3;

/** Real-time interval either side of contact that contains a swing. */
const HALF_SWING_WINDOW_MS = 700;

export interface HandSwings {
  /** The declared hand, unless the pose plainly shows the other one swinging. */
  swingingHand: Hand;
  /** That hand's swings in time order. */
  candidates: SwingCandidate[];
}

function getMinQualityRatio(shotTypeId: ShotTypeId): number {
  return SWING_PROFILES[shotTypeId].rotationSign === 0
    ? MIN_RATIO_WITHOUT_ROTATION
    : MIN_RATIO_WITH_ROTATION;
}

/** A wrist outside the image is clamped to its edge, so its travel there is not a swing. */
function isWristCropped(swing: SwingCandidate, hand: Hand): boolean {
  const { segment, wristPath, contactMs, timeScale } = swing;
  const halfWindowMs = HALF_SWING_WINDOW_MS * timeScale;
  const frames = filterByTime(segment.frames, contactMs - halfWindowMs, contactMs + halfWindowMs);
  return (
    !samplePath(wristPath, contactMs).isVisible &&
    findVisibilityCause('contact_point', frames, hand) === 'arm_out_of_frame'
  );
}

function detectSwingsInFrame(segments: readonly Segment[], setup: StrokeSetup): SwingCandidate[] {
  return detectSwings(segments, setup).filter((swing) => !isWristCropped(swing, setup.hittingHand));
}

/**
 * Overrules the declared hand when the other one's swing is much stronger. coarseHand is the result
 * for the same frames before their refinement, which can withdraw a suspicion but not raise one.
 */
export function findSwingingHand(
  segments: readonly Segment[],
  setup: StrokeSetup,
  coarseHand: Hand | null
): HandSwings {
  const declared = {
    swingingHand: setup.hittingHand,
    candidates: detectSwingsInFrame(segments, setup),
  };
  if (coarseHand === setup.hittingHand) {
    return declared;
  }

  const otherHand = getOppositeHand(setup.hittingHand);
  const otherSwings = detectSwingsInFrame(segments, { ...setup, hittingHand: otherHand });
  const minRatio = coarseHand ? 1 : getMinQualityRatio(setup.shotTypeId);
  const minQuality = minRatio * Math.max(0, ...declared.candidates.map(getSwingQuality));
  const isOtherHandStronger = otherSwings.some(
    (swing) => swing.strength >= MIN_EVIDENCE_STRENGTH && getSwingQuality(swing) > minQuality
  );
  return isOtherHandStronger ? { swingingHand: otherHand, candidates: otherSwings } : declared;
}
