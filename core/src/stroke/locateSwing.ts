import { AnalysisError } from './AnalysisError';
import { findSwingingHand, type HandSwings } from './findSwingingHand';
import type { ContactSelection, StrokeSetup } from './types';
import type { Hand } from '../catalog/types';
import { findVisibilityCause } from '../metrics/jointVisibility';
import type { PoseTrack } from '../pose/types';
import { createSwingAtFrame } from '../swing/createSwingAtFrame';
import { splitIntoSegments, type Segment } from '../swing/segments';
import { selectBestSwing, selectNearestSwing } from '../swing/selectSwing';
import type { SwingCandidate } from '../swing/types';

/** A contact frame this close to a detected swing, in real time, corrects that swing. */
const MAX_CORRECTION_MS = 600;

export interface LocatedSwing extends HandSwings {
  /** One of the candidates. */
  selected: SwingCandidate;
}

function applyManualContact(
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
  return {
    selected,
    candidates: candidates.sort((first, second) => first.contactMs - second.contactMs),
  };
}

/**
 * Finds the swings of a track and selects one. coarseHand is as for findSwingingHand. Throws an
 * AnalysisError when there is no swing.
 */
export function locateSwing(
  track: PoseTrack,
  setup: StrokeSetup,
  selection: ContactSelection | null,
  coarseHand: Hand | null
): LocatedSwing {
  const segments = splitIntoSegments(track);
  if (segments.length === 0) {
    throw new AnalysisError('no_person', 'No frame of the track has joints.');
  }

  const { candidates, swingingHand } = findSwingingHand(segments, setup, coarseHand);
  if (selection?.kind === 'frame') {
    const swingSetup = { ...setup, hittingHand: swingingHand };
    return { ...applyManualContact(segments, candidates, swingSetup, selection.tMs), swingingHand };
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
