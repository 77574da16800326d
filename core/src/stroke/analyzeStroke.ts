import { locateSwing } from './locateSwing';
import { readStroke } from './readStroke';
import type { StrokeAnalysis, StrokeRequest } from './types';
import type { PoseExtractor, PoseTrack } from '../pose/types';
import { repairSideSwaps } from '../swing/repairSideSwaps';

/** The Heavy model runs from the backswing to the finish: about 42 frames at 30 fps. */
const REFINEMENT_LEAD_MS = 800;
const REFINEMENT_LAG_MS = 600;

/**
 * Finds the swings in the window, refines the frames of one and measures it. storedTrack, when
 * given, replaces the extraction. Rejects with an AnalysisError.
 */
export async function analyzeStroke(
  extractor: PoseExtractor,
  request: StrokeRequest,
  storedTrack: PoseTrack | null
): Promise<StrokeAnalysis> {
  const { setup, window, playerPoint, contactSelection } = request;
  const coarseTrack = repairSideSwaps(
    storedTrack ?? (await extractor.extractPoseFrames(window, playerPoint))
  );
  const coarseSwing = locateSwing(coarseTrack, setup, contactSelection, null);
  const { contactMs } = coarseSwing.selected;

  const track = repairSideSwaps(
    await extractor.refinePoseFrames(coarseTrack, {
      startMs: Math.max(window.startMs, contactMs - REFINEMENT_LEAD_MS),
      endMs: Math.min(window.endMs, contactMs + REFINEMENT_LAG_MS),
    })
  );
  const selection = contactSelection ?? { kind: 'swing', tMs: contactMs };
  const located = locateSwing(track, setup, selection, coarseSwing.swingingHand);
  return { track, stroke: readStroke(track, request, located) };
}
