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

/** Finds the swings of a track and selects one. Throws an AnalysisError when there is none. */
export function locateSwing(
  track: PoseTrack,
  setup: StrokeSetup,
  selection: ContactSelection | null
): LocatedSwing {
  const segments = splitIntoSegments(track);
  if (segments.length === 0) {
    throw new AnalysisError('no_person', 'No frame of the track has joints.');
  }

  const otherHand = getOppositeHand(setup.hittingHand);
  const declaredHandSwings = detectSwings(segments, setup);
  const otherHandSwings = detectSwings(segments, { ...setup, hittingHand: otherHand });
  const isWrongHand = isOtherHandSwinging(declaredHandSwings, otherHandSwings);
  const swingingHand = isWrongHand ? otherHand : setup.hittingHand;
  const candidates = isWrongHand ? otherHandSwings : declaredHandSwings;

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
