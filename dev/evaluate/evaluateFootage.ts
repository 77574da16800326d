import { findMaximum } from '@sideon/core/math/statistics';

import { listFootageClips, type FootageClip } from './footageClips';
import type { AnalyzeClip, ClipOutcome } from './openClipAnalyzer';
import { countRatio, type Ratio } from './ratio';

const CONTACT_TOLERANCE_MS = 100;
const MIN_READABLE_METRIC_COUNT = 6;

export interface FootageResult extends ClipOutcome {
  clip: FootageClip;
}

export interface FootageScores {
  /** Clips whose contact is within the tolerance of a label, of the labelled clips. */
  contacts: Ratio;
  realTimeSideContacts: Ratio;
  /** Side clips filmed where the ball is met that have six readable metrics, of all such clips. */
  readableClips: Ratio;
  /** Clips with a setup mismatch, of the clips that are not oblique. All are declared correctly. */
  falseMismatches: Ratio;
}

/** Returns the signed distance to the nearest label; null with no label or no analysis. */
export function getContactErrorMs({ clip, stroke }: FootageResult): number | null {
  if (!stroke || clip.labelledContactsMs.length === 0) {
    return null;
  }
  const errorsMs = clip.labelledContactsMs.map((labelMs) => stroke.swing.contactMs - labelMs);
  return findMaximum(errorsMs, (errorMs) => -Math.abs(errorMs));
}

function isContactFound(result: FootageResult): boolean {
  return Math.abs(getContactErrorMs(result) ?? Infinity) <= CONTACT_TOLERANCE_MS;
}

/**
 * A right-handed forehand is met on the camera's side when it travels to the image's right. Shots
 * that can be hit on either side count as forehands, and a failed analysis counts as well placed.
 */
function isFilmedFromBallSide({ clip: { setup }, stroke }: FootageResult): boolean {
  const isBallOnRight = (setup.hittingHand === 'right') !== (setup.shotTypeId === 'backhand_drive');
  return !stroke || stroke.netDirection === (isBallOnRight ? 'right' : 'left');
}

export function scoreFootage(results: readonly FootageResult[]): FootageScores {
  const labelledResults = results.filter(({ clip }) => clip.labelledContactsMs.length > 0);
  return {
    contacts: countRatio(labelledResults, isContactFound),
    realTimeSideContacts: countRatio(
      labelledResults.filter(({ clip }) => clip.setup.angle === 'side' && !clip.isSlowMotion),
      isContactFound
    ),
    readableClips: countRatio(
      results.filter(({ clip }) => clip.filmedAngle === 'side').filter(isFilmedFromBallSide),
      (result) => getReadableMetricCount(result) >= MIN_READABLE_METRIC_COUNT
    ),
    falseMismatches: countRatio(
      results.filter(({ clip }) => clip.filmedAngle !== 'oblique'),
      ({ stroke, errorCode }) => Boolean(stroke?.setupMismatch) || errorCode === 'setup_mismatch'
    ),
  };
}

export function getReadableMetricCount({ stroke }: ClipOutcome): number {
  return stroke?.readings.filter(({ visible }) => visible).length ?? 0;
}

export async function evaluateFootage(
  dataDirectory: string,
  analyzeClip: AnalyzeClip
): Promise<FootageResult[]> {
  const results: FootageResult[] = [];
  for (const clip of listFootageClips(dataDirectory)) {
    results.push({ clip, ...(await analyzeClip(clip)) });
  }
  return results;
}
