import type { JointPath } from './jointPath';
import { isSquareView } from './netAzimuth';
import {
  differentiateSignal,
  findHighestRise,
  getCrossingMs,
  getPeakMs,
  getRiseHeight,
  type Signal,
} from './signal';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingSearch, UntimedSwing } from './types';
import { readWristPath } from './wristPath';
import { getDistance, projectOnAzimuth } from '../math/geometry';
import { filterByTime, getWeightedMean } from '../math/statistics';
import type { TimeRange } from '../pose/types';

/** The trunk starts a swing, and an overhead tops out, up to this long before the arm speeds up. */
const LOOKBACK_MS = 200;
/** Wrist heights within this distance of the highest count as the top of the reach. */
const OVERHEAD_PEAK_DEPTH = 0.1;
/** Forward speed times contact best, unless the swing runs along the lens and only depth shows it. */
const FORWARD_CUE_WEIGHT = 4;
const DEPTH_CUE_WEIGHT = 0.5;
/** Speeds within this fraction of the highest count as the peak. */
const SPEED_PEAK_DEPTH = 0.2;
/** The paddle trails the wrist, so it reaches the ball this long after the wrist's top speed. */
const PADDLE_LAG_MS = 40;
/** Fraction of its downward travel that the wrist of a high-to-low swing has made at contact. */
const DROP_FRACTION_AT_CONTACT = 0.7;
/** Fraction of its travel across the body that the wrist has made at contact. */
const SWEEP_FRACTION_AT_CONTACT = 0.15;
/** Least fraction of its forward travel that the wrist has made at contact. */
const MIN_FORWARD_FRACTION_AT_CONTACT = 0.3;
/** Noise in the model's depth can fake a shorter forward travel than this, in torso lengths. */
const MIN_RELIABLE_FORWARD_TRAVEL = 1.1;

/** A time that indicates contact, weighted by the travel on which it rests. */
interface ContactCue {
  value: number;
  weight: number;
}

/** The wrist moves toward the net fastest just before contact. */
function getForwardCue({ setup }: SwingSearch, swing: UntimedSwing, rise: Signal): ContactCue {
  const speeds = differentiateSignal(rise);
  const peakSpeed = Math.max(...speeds.map(({ value }) => value));
  const isInImagePlane = setup.angle === 'side' && isSquareView(swing);
  const reliability = isInImagePlane ? FORWARD_CUE_WEIGHT : DEPTH_CUE_WEIGHT;
  return {
    value: getPeakMs(speeds, peakSpeed * SPEED_PEAK_DEPTH) + PADDLE_LAG_MS * swing.timeScale,
    weight: reliability * getRiseHeight(rise),
  };
}

/** A wrist that starts to rise early still cannot meet the ball before it swings forward. */
function getEarliestContactMs(forwardRise: Signal | null): number {
  return forwardRise && getRiseHeight(forwardRise) >= MIN_RELIABLE_FORWARD_TRAVEL
    ? getCrossingMs(forwardRise, MIN_FORWARD_FRACTION_AT_CONTACT)
    : -Infinity;
}

/** A low-to-high swing meets the ball early on the way up. Every angle shows vertical travel. */
function findVerticalCue(
  { setup, liftWeight }: SwingSearch,
  swingPath: JointPath,
  earliestMs: number
): ContactCue | null {
  const rise = findHighestRise(
    swingPath.map(({ tMs, y }) => ({ tMs, value: Math.sign(liftWeight) * y }))
  );
  const fraction =
    liftWeight > 0
      ? SWING_PROFILES[setup.shotTypeId].liftFractionAtContact
      : DROP_FRACTION_AT_CONTACT;
  return (
    rise && {
      value: Math.max(earliestMs, getCrossingMs(rise, fraction)),
      weight: Math.abs(liftWeight) * getRiseHeight(rise),
    }
  );
}

/** The wrist's arc points at the net where it is widest, and turns inward from there. */
function findSweepCue({ sweepWeight }: SwingSearch, swingPath: JointPath): ContactCue | null {
  const rise = findHighestRise(swingPath.map(({ tMs, x }) => ({ tMs, value: sweepWeight * x })));
  return (
    rise && { value: getCrossingMs(rise, SWEEP_FRACTION_AT_CONTACT), weight: getRiseHeight(rise) }
  );
}

/** Returns the middle of the path's highest part, by distance, so that a pause there counts little. */
function findTopOfReachMs(path: JointPath): number {
  const minHeight = Math.max(...path.map(({ y }) => y)) - OVERHEAD_PEAK_DEPTH;
  return getWeightedMean(
    path.map((wrist, index) => ({
      value: wrist.tMs,
      weight:
        Math.max(0, wrist.y - minHeight) *
        getDistance(path[index - 1] ?? wrist, path[index + 1] ?? wrist),
    }))
  );
}

/** Estimates contact from the wrist's path through one swing, since the ball is not tracked. */
export function estimateContactMs(
  search: SwingSearch,
  swing: UntimedSwing,
  { startMs, endMs }: TimeRange
): number {
  const { setup, segment } = search;
  const lookbackMs = LOOKBACK_MS * swing.timeScale;
  // Relative to the hips, the wrist's path includes what the trunk adds to the swing.
  const swingPath = readWristPath(
    { ...segment, frames: filterByTime(segment.frames, startMs - lookbackMs, endMs) },
    setup.hittingHand,
    'hip'
  );
  if (setup.shotTypeId === 'overhead') {
    return findTopOfReachMs(swingPath);
  }

  const forwardRise = findHighestRise(
    swingPath.map((wrist) => ({ tMs: wrist.tMs, value: projectOnAzimuth(wrist, search.axisRad) }))
  );
  const cues = [
    forwardRise && getForwardCue(search, swing, forwardRise),
    findVerticalCue(search, swingPath, getEarliestContactMs(forwardRise)),
    findSweepCue(search, swingPath),
  ].filter((cue) => cue !== null);
  return cues.length > 0 ? getWeightedMean(cues) : (startMs + endMs) / 2;
}
