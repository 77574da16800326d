import { AnalysisError } from './AnalysisError';
import { isOtherHandSwinging } from './findSetupMismatch';
import type { ContactSelection, StrokeSetup } from './types';
import type { Hand } from '../catalog/types';
import { findVisibilityCause } from '../metrics/jointVisibility';
import type { PoseTrack } from '../pose/types';
import { createSwingAtFrame } from '../swing/createSwingAtFrame';
import { detectSwings } from '../swing/detectSwings';
import { getOppositeHand } from '../swing/jointRoles';
import { splitIntoSegments, type Segment } from '../swing/segments';
import { selectBestSwing, selectNearestSwing } from '../swing/selectSwing';
import type { SwingCandidate } from '../swing/types';

/** A contact frame this close to a detected swing, in real time, corrects that swing. */
const MAX_CORRECTION_MS = 600;

export interface LocatedSwing {
  selected: SwingCandidate;
  /** In time order, the selected one included. */
  candidates: SwingCandidate[];
  /** The declared hand, unless the pose plainly shows the other one swinging. */
  swingingHand: Hand;
}

function fixContact(
  segments: readonly Segment[],
  detected: readonly SwingCandidate[],
  setup: StrokeSetup,
  tMs: number
): Pick<LocatedSwing, 'selected' | 'candidates'> {
  const swing = createSwingAtFrame(segments, setup, tMs);
  const corrected = detected.find(
    ({ segment, contactMs, timeScale }) =>
      segment === swing.segment && Math.abs(contactMs - tMs) <= MAX_CORRECTION_MS * timeScale
  );
  const selected = corrected ? { ...corrected, contactMs: swing.contactMs } : swing;
  const candidates = [...detected.filter((candidate) => candidate !== corrected), selected];
  return { selected, candidates: candidates.sort((a, b) => a.contactMs - b.contactMs) };
}

function detectSwingingHand(
  segments: readonly Segment[],
  setup: StrokeSetup,
  isHandInDoubt: boolean
): Pick<LocatedSwing, 'candidates' | 'swingingHand'> {
  const declaredHandSwings = detectSwings(segments, setup);
  const otherHand = getOppositeHand(setup.hittingHand);
  const otherHandSwings = isHandInDoubt
    ? detectSwings(segments, { ...setup, hittingHand: otherHand })
    : [];
  return isOtherHandSwinging(setup.shotTypeId, declaredHandSwings, otherHandSwings)
    ? { candidates: otherHandSwings, swingingHand: otherHand }
    : { candidates: declaredHandSwings, swingingHand: setup.hittingHand };
}

/**
 * Finds the swings of a track and selects one. The other hand is examined only if isHandInDoubt.
 * Throws an AnalysisError when there is no swing.
 */
export function locateSwing(
  track: PoseTrack,
  setup: StrokeSetup,
  selection: ContactSelection | null,
  isHandInDoubt: boolean
): LocatedSwing {
  const segments = splitIntoSegments(track);
  if (segments.length === 0) {
    throw new AnalysisError('no_person', 'No frame of the track has joints.');
  }

  const { candidates, swingingHand } = detectSwingingHand(segments, setup, isHandInDoubt);
  if (selection?.kind === 'frame') {
    const swingSetup = { ...setup, hittingHand: swingingHand };
    return { ...fixContact(segments, candidates, swingSetup, selection.tMs), swingingHand };
  }
  if (candidates.length === 0) {
    const wristCause = findVisibilityCause('contact_point', track.frames, setup.hittingHand);
    throw wristCause
      ? new AnalysisError('insufficient_visibility', `No swing is visible: ${wristCause}.`)
      : new AnalysisError(
          'no_swing',
          `The ${setup.hittingHand} wrist makes no ${setup.shotTypeId}.`
        );
  }
  const selected = selection
    ? selectNearestSwing(candidates, selection.tMs)
    : selectBestSwing(candidates);
  return { selected, candidates, swingingHand };
}
