import { samplePath } from './jointPath';
import type { SwingCandidate } from './types';
import { findMaximum, getMean } from '../math/statistics';

/** Real-time offsets from contact at which a well-seen swing shows the wrist. */
const SAMPLE_OFFSETS_MS = [-800, -600, -400, -200, -100, 0, 100, 200, 350, 500];
/** Swings this close to the best are equals. Taking the first keeps noise from deciding. */
const EQUAL_QUALITY_FRACTION = 0.75;

/** A swing is worth less when the wrist is hidden, and much less when a cut truncates it. */
export function getSwingQuality({
  wristPath,
  contactMs,
  timeScale,
  strength,
}: SwingCandidate): number {
  const timesMs = SAMPLE_OFFSETS_MS.map((offsetMs) => contactMs + offsetMs * timeScale);
  const recordedFraction = getMean(
    timesMs.map((tMs) =>
      Number(tMs >= wristPath[0].tMs && tMs <= wristPath[wristPath.length - 1].tMs)
    )
  );
  const visibleFraction = getMean(
    timesMs.map((tMs) => Number(samplePath(wristPath, tMs).isVisible))
  );
  return strength * recordedFraction ** 2 * (1 + visibleFraction);
}

/** Returns the swing that the camera saw best. candidates must not be empty. */
export function selectBestSwing(candidates: readonly SwingCandidate[]): SwingCandidate {
  const minQuality = EQUAL_QUALITY_FRACTION * Math.max(...candidates.map(getSwingQuality));
  return candidates.filter((candidate) => getSwingQuality(candidate) >= minQuality)[0];
}

/** candidates must not be empty. */
export function selectNearestSwing(
  candidates: readonly SwingCandidate[],
  tMs: number
): SwingCandidate {
  return findMaximum(candidates, ({ contactMs }) => -Math.abs(contactMs - tMs));
}
