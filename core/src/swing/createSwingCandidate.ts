import { estimateContactMs } from './estimateContact';
import { getAzimuthDifferenceDeg, getDistance, projectOnAzimuth, subtractPoints } from './geometry';
import { samplePath, type JointPath } from './jointPath';
import {
  DECLARED_AZIMUTHS_RAD,
  estimateNetAzimuthRad,
  findDeclaredAzimuthRad,
  getForwardAzimuthRad,
  measureChestRotationDeg,
} from './netAzimuth';
import { sliceSegment, type Segment } from './segments';
import { findSteepestHalf, type Signal } from './signal';
import { filterByTime } from './statistics';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate, SwingSearch, UntimedSwing } from './types';
import type { StrokeSetup } from '../stroke/types';

/** Torso lengths a second. Gestures are slower; a dink is about one and a half times as fast. */
const MIN_SPEED = 2.2;
/** A jump of the tracked wrist can look faster than this, so more speed adds no strength. */
const MAX_CREDITED_SPEED = 8;
/** The faster half of a swing's travel takes at most this long in real time. */
const MAX_HALF_SWING_MS = 330;
/** 240 fps played at 30 fps slows a swing by 8. */
const MAX_TIME_SCALE = 10;
/**
 * From the side, a movement away from where the player looks is a backswing or a recovery. Its
 * strength falls to 0 between these angles; an oblique camera explains anything below the first.
 */
const OBLIQUE_GAZE_OFFSET_DEG = 75;
const MAX_GAZE_OFFSET_DEG = 120;
/** From the front or behind the model can mistake the face's direction, so it rules nothing out. */
const MIN_DEPTH_GAZE_FACTOR = 0.5;
/** A swing that contradicts the declared angle counts only if the player looks straight along it. */
const MAX_UNDECLARED_GAZE_OFFSET_DEG = 25;
/** Chest rotation that is beyond doubt, and the factor by which its direction changes strength. */
const CLEAR_ROTATION_DEG = 45;
const ROTATION_STRENGTH_FACTOR = 1.5;

/** Returns a factor of at most 1 for the swing's strength; 0 or less rules the swing out. */
function getGazeFactor({ setup, axisRad }: SwingSearch, gazeAzimuthRad: number): number {
  const offsetDeg = getAzimuthDifferenceDeg(axisRad, gazeAzimuthRad);
  if (!DECLARED_AZIMUTHS_RAD[setup.angle].includes(axisRad)) {
    return Number(offsetDeg <= MAX_UNDECLARED_GAZE_OFFSET_DEG);
  }
  if (setup.angle !== 'side') {
    return Math.max(MIN_DEPTH_GAZE_FACTOR, Math.cos(axisRad - gazeAzimuthRad));
  }
  const rangeDeg = MAX_GAZE_OFFSET_DEG - OBLIQUE_GAZE_OFFSET_DEG;
  return Math.min(1, (MAX_GAZE_OFFSET_DEG - offsetDeg) / rangeDeg);
}

function getRotationFactor(frames: Segment['frames'], setup: StrokeSetup): number {
  const rotationDeg =
    SWING_PROFILES[setup.shotTypeId].rotationSign *
    measureChestRotationDeg(frames, setup.hittingHand);
  return ROTATION_STRENGTH_FACTOR ** Math.max(-1, Math.min(1, rotationDeg / CLEAR_ROTATION_DEG));
}

/** From a diagonal the image shows only part of the forward travel, and the depth the rest. */
function getTravel(search: SwingSearch, swingPath: JointPath, swing: UntimedSwing): number {
  const chord = subtractPoints(swingPath[swingPath.length - 1], swingPath[0]);
  const forwardRad = search.setup.angle === 'side' ? getForwardAzimuthRad(swing) : search.axisRad;
  const forwardTravel = Math.max(
    projectOnAzimuth(chord, search.axisRad),
    projectOnAzimuth(chord, forwardRad)
  );
  return forwardTravel + search.liftWeight * chord.y;
}

/** Returns the swing that a rise in the wrist's progress represents, or null if it is none. */
export function createSwingCandidate(search: SwingSearch, rise: Signal): SwingCandidate | null {
  const { setup, segment, wristPath } = search;
  const steepestHalf = findSteepestHalf(rise);
  const halfSwingMs = steepestHalf.endMs - steepestHalf.startMs;
  const timeScale = Math.max(1, halfSwingMs / MAX_HALF_SWING_MS);
  const netAzimuthRad = estimateNetAzimuthRad(segment, steepestHalf.endMs, timeScale);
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
  const { minTravel, minSlowMotionTravel } = SWING_PROFILES[setup.shotTypeId];
  if (travel < (speed >= MIN_SPEED ? minTravel : minSlowMotionTravel)) {
    return null;
  }

  const contactMs = estimateContactMs(search, swing, swingPath);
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
