import { projectOnAzimuth } from './geometry';
import type { JointPath } from './jointPath';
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
/** The model's depth is much noisier than its image position. */
const DEPTH_CUE_WEIGHT = 0.3;
/** The paddle trails the wrist, so it reaches the ball this long after the wrist's top speed. */
const PADDLE_LAG_MS = 30;

type ContactSearch = Pick<SwingCandidate, 'netAzimuthRad' | 'timeScale' | 'wristPath'> & {
  shotTypeId: ShotTypeId;
};

/** A time that indicates contact, weighted by the travel on which it rests. */
interface ContactCue {
  value: number;
  weight: number;
}

/** The wrist moves toward the net fastest just before contact. */
function findForwardCue(swingPath: JointPath, search: ContactSearch): ContactCue | null {
  const { netAzimuthRad, timeScale } = search;
  const rise = findHighestRise(
    swingPath.map((wrist) => ({ tMs: wrist.tMs, value: projectOnAzimuth(wrist, netAzimuthRad) }))
  );
  if (!rise) {
    return null;
  }
  const speeds = differentiateSignal(rise);
  const peakSpeed = Math.max(...speeds.map(({ value }) => value));
  const reliability = Math.max(Math.abs(Math.cos(netAzimuthRad)), DEPTH_CUE_WEIGHT);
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
export function estimateContactMs(swingPath: JointPath, search: ContactSearch): number {
  const startMs = swingPath[0].tMs;
  const endMs = swingPath[swingPath.length - 1].tMs;
  if (search.shotTypeId === 'overhead') {
    const lookbackMs = OVERHEAD_LOOKBACK_MS * search.timeScale;
    const heights = filterByTime(search.wristPath, startMs - lookbackMs, endMs).map(
      ({ tMs, y }) => ({ tMs, value: y })
    );
    return getPeakMs(heights, OVERHEAD_PEAK_DEPTH);
  }

  const cues = [
    findForwardCue(swingPath, search),
    findLiftCue(swingPath, search.shotTypeId),
  ].filter((cue) => cue !== null);
  return cues.length > 0 ? getWeightedMean(cues) : (startMs + endMs) / 2;
}
