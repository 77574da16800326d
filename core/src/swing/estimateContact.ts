import { projectOnAzimuth } from './geometry';
import type { JointPath } from './jointPath';
import { getForwardAzimuthRad } from './netAzimuth';
import {
  differentiateSignal,
  findHighestRise,
  getCrossingMs,
  getPeakMs,
  getRiseHeight,
} from './signal';
import { filterByTime, getWeightedMean } from './statistics';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate } from './types';
import type { ShotTypeId } from '../catalog/types';

/** The wrist tops out this long, at most, before an overhead's downward swing gathers pace. */
const OVERHEAD_LOOKBACK_MS = 200;
/** Wrist heights within this distance of the highest count as the top of the reach. */
const OVERHEAD_PEAK_DEPTH = 0.1;
/** A swing toward or away from the lens shows only in the model's depth, which is noisy. */
const MIN_FORWARD_CUE_RELIABILITY = 0.3;
/** The paddle trails the wrist, so it reaches the ball this long after the wrist's top speed. */
export const PADDLE_LAG_MS = 40;

type UntimedSwing = Omit<SwingCandidate, 'contactMs' | 'strength'>;

/** A time that indicates contact, weighted by the travel on which it rests. */
interface ContactCue {
  value: number;
  weight: number;
}

/** The wrist moves toward the net fastest just before contact. */
function findForwardCue(swing: UntimedSwing, swingPath: JointPath): ContactCue | null {
  const { declaredAzimuthRad, timeScale } = swing;
  const rise = findHighestRise(
    swingPath.map((wrist) => ({
      tMs: wrist.tMs,
      value: projectOnAzimuth(wrist, declaredAzimuthRad),
    }))
  );
  if (!rise) {
    return null;
  }
  const speeds = differentiateSignal(rise);
  const peakSpeed = Math.max(...speeds.map(({ value }) => value));
  const inPlaneFraction = Math.abs(Math.cos(getForwardAzimuthRad(swing)));
  const reliability = Math.max(inPlaneFraction, MIN_FORWARD_CUE_RELIABILITY);
  return {
    value: getPeakMs(speeds, peakSpeed / 2) + PADDLE_LAG_MS * timeScale,
    weight: reliability * getRiseHeight(rise),
  };
}

/** The wrist drops below the ball and meets it early on the way up. Every angle shows this. */
function findLiftCue(swingPath: JointPath, shotTypeId: ShotTypeId): ContactCue | null {
  const { liftFractionAtContact, liftWeight } = SWING_PROFILES[shotTypeId];
  const rise = findHighestRise(swingPath.map(({ tMs, y }) => ({ tMs, value: y })));
  return (
    rise && {
      value: getCrossingMs(rise, liftFractionAtContact),
      weight: liftWeight * getRiseHeight(rise),
    }
  );
}

/** Estimates contact from the wrist's path through one swing, since the ball is not tracked. */
export function estimateContactMs(
  swing: UntimedSwing,
  swingPath: JointPath,
  shotTypeId: ShotTypeId
): number {
  const startMs = swingPath[0].tMs;
  const endMs = swingPath[swingPath.length - 1].tMs;
  if (shotTypeId === 'overhead') {
    const lookbackMs = OVERHEAD_LOOKBACK_MS * swing.timeScale;
    const heights = filterByTime(swing.wristPath, startMs - lookbackMs, endMs).map(
      ({ tMs, y }) => ({ tMs, value: y })
    );
    return getPeakMs(heights, OVERHEAD_PEAK_DEPTH);
  }

  const cues = [findForwardCue(swing, swingPath), findLiftCue(swingPath, shotTypeId)].filter(
    (cue) => cue !== null
  );
  return cues.length > 0 ? getWeightedMean(cues) : (startMs + endMs) / 2;
}
