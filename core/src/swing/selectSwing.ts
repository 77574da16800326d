import { samplePath } from './jointPath';
import { findMaximum, getMean } from './statistics';
import type { SwingCandidate } from './types';

/** Real-time offsets from contact at which a well-seen swing shows the wrist. */
const VISIBILITY_OFFSETS_MS = [-800, -600, -400, -200, -100, 0, 100, 200, 350, 500];
/** Swings this close to the best are equals. Taking the first keeps noise from deciding. */
const EQUAL_QUALITY_FRACTION = 0.8;

/** A swing is worth less when the wrist is hidden, or when the clip or a cut truncates it. */
function getQuality({ wristPath, contactMs, timeScale, strength }: SwingCandidate): number {
  const visibleFraction = getMean(
    VISIBILITY_OFFSETS_MS.map((offsetMs) =>
      Number(samplePath(wristPath, contactMs + offsetMs * timeScale).isVisible)
    )
  );
  return Math.sqrt(strength) * (1 + 2 * visibleFraction);
}

/** Returns the swing that the camera saw best. candidates must not be empty. */
export function selectBestSwing(candidates: readonly SwingCandidate[]): SwingCandidate {
  const minQuality = EQUAL_QUALITY_FRACTION * Math.max(...candidates.map(getQuality));
  return candidates.filter((candidate) => getQuality(candidate) >= minQuality)[0];
}

/** candidates must not be empty. */
export function selectNearestSwing(
  candidates: readonly SwingCandidate[],
  tMs: number
): SwingCandidate {
  return findMaximum(candidates, ({ contactMs }) => -Math.abs(contactMs - tMs));
}
