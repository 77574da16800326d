import { estimateContactMs } from './estimateContact';
import { getSwingProgress } from './getSwingProgress';
import { samplePath, type JointPath } from './jointPath';
import { estimateNetAzimuthRad, findDeclaredAzimuthRad, getForwardAzimuthRad } from './netAzimuth';
import { sliceSegment } from './segments';
import { findSteepestHalf, type Signal } from './signal';
import { getGazeFactor, getRotationFactor } from './swingPlausibility';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate, SwingSearch, UntimedSwing } from './types';
import { getDistance } from '../math/geometry';
import { filterByTime, getMean } from '../math/statistics';

/** Torso lengths a second. Gestures are slower; a dink is about one and a half times as fast. */
const MIN_SPEED = 2.2;
/** A jump of the tracked wrist can look faster than this, so more speed adds no strength. */
const MAX_CREDITED_SPEED = 8;
/** The faster half of a swing's travel takes at most this long in real time. */
const MAX_HALF_SWING_MS = 330;
/** Travel later than this after the faster half is a drift of the model's depth, not the swing. */
const MAX_FOLLOW_THROUGH_MS = 400;
/** 240 fps played at 30 fps slows a swing by 8. */
const MAX_TIME_SCALE = 10;
/** Travel that the model's depth can add to a slow gesture, in torso lengths. */
const SLOW_DEPTH_NOISE = 0.2;
const MIN_DRIFT_TIME_SCALE = 1.5;
const MAX_DRIFT_VISIBLE_FRACTION = 0.5;

/** From a diagonal the image shows only part of the forward travel, and the depth the rest. */
function getTravel(search: SwingSearch, swingPath: JointPath, swing: UntimedSwing): number {
  const [start, end] = [swingPath[0], swingPath[swingPath.length - 1]];
  const forwardRad = search.setup.angle === 'side' ? getForwardAzimuthRad(swing) : search.axisRad;
  return Math.max(
    ...[search, { ...search, axisRad: forwardRad }].map(
      (axisSearch) => getSwingProgress(axisSearch, end) - getSwingProgress(axisSearch, start)
    )
  );
}

function isSwingSized({ setup }: SwingSearch, travel: number, speed: number): boolean {
  const { minTravel, minSlowMotionTravel } = SWING_PROFILES[setup.shotTypeId];
  const depthNoise = setup.angle === 'side' ? 0 : SLOW_DEPTH_NOISE;
  return travel >= (speed >= MIN_SPEED ? minTravel : minSlowMotionTravel + depthNoise);
}

/** The model's guess of a hidden wrist wanders as far and as slowly as a swing in slow motion. */
function isHiddenDrift(swingPath: JointPath, timeScale: number): boolean {
  const visibleFraction = getMean(swingPath.map(({ isVisible }) => Number(isVisible)));
  return timeScale >= MIN_DRIFT_TIME_SCALE && visibleFraction < MAX_DRIFT_VISIBLE_FRACTION;
}

/** A swing sweeps inward from beside the body. The same travel outward is a backswing. */
function isOutwardSweep({ sweepWeight }: SwingSearch, swingPath: JointPath): boolean {
  return sweepWeight * swingPath[0].x > 0;
}

/** Returns the swing that a rise in the wrist's progress represents, or null if it is none. */
export function createSwingCandidate(search: SwingSearch, rise: Signal): SwingCandidate | null {
  const { setup, segment, wristPath } = search;
  const steepestHalf = findSteepestHalf(rise);
  const halfSwingMs = steepestHalf.endMs - steepestHalf.startMs;
  const timeScale = Math.max(1, halfSwingMs / MAX_HALF_SWING_MS);
  const gazeMs = steepestHalf.endMs + SWING_PROFILES[setup.shotTypeId].gazeDelayMs * timeScale;
  const netAzimuthRad = estimateNetAzimuthRad(segment, gazeMs, timeScale);
  const gazeFactor = getGazeFactor(search, netAzimuthRad);
  if (timeScale > MAX_TIME_SCALE || gazeFactor <= 0) {
    return null;
  }

  const declaredAzimuthRad = findDeclaredAzimuthRad(setup.angle, netAzimuthRad);
  const swing = { segment, wristPath, declaredAzimuthRad, netAzimuthRad, timeScale };
  const [startMs, endMs] = [rise[0].tMs, rise[rise.length - 1].tMs];
  const swingPath = filterByTime(wristPath, startMs, endMs);
  // The player's size in the image changes along a segment.
  const localSegment = sliceSegment(segment, startMs, endMs);
  const localScale = segment.torsoLengthPx / localSegment.torsoLengthPx;
  const travel = getTravel(search, swingPath, swing) * localScale;
  const speed = travel / 2 / (halfSwingMs / 1000);
  if (
    !isSwingSized(search, travel, speed) ||
    isHiddenDrift(swingPath, timeScale) ||
    isOutwardSweep(search, swingPath)
  ) {
    return null;
  }

  const contactMs = estimateContactMs(search, swing, {
    startMs,
    endMs: Math.min(endMs, steepestHalf.endMs + MAX_FOLLOW_THROUGH_MS * timeScale),
  });
  const isBelowShoulders = samplePath(wristPath, contactMs).y < 0;
  if (setup.shotTypeId === 'overhead' && isBelowShoulders) {
    return null;
  }

  const strength =
    getDistance(swingPath[0], swingPath[swingPath.length - 1]) *
    localScale *
    Math.sqrt(Math.min(speed, MAX_CREDITED_SPEED)) *
    gazeFactor *
    getRotationFactor(localSegment.frames, setup);
  return { ...swing, contactMs, strength };
}
