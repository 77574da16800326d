import { estimateContactMs } from './estimateContact';
import { getAzimuthDifferenceDeg, getDistance } from './geometry';
import { samplePath, type JointPath } from './jointPath';
import { estimateNetAzimuthRad, measureChestRotationDeg } from './netAzimuth';
import { sliceSegment, type Segment } from './segments';
import { findSteepestHalf, getRiseHeight, type Signal } from './signal';
import { smoothPath } from './smoothPath';
import { filterByTime } from './statistics';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate } from './types';
import { WRIST_SMOOTHING_MS } from './wristPath';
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
/** Height above the shoulders that the wrist reaches even in a low overhead. */
const MIN_OVERHEAD_HEIGHT = 0.1;
/** Chest rotation that is beyond doubt, and the factor by which its direction changes strength. */
const CLEAR_ROTATION_DEG = 45;
const ROTATION_STRENGTH_FACTOR = 1.5;

export interface SwingSearch {
  setup: StrokeSetup;
  segment: Segment;
  wristPath: JointPath;
  declaredAzimuthRad: number;
}

function getGazeFactor(swingAzimuthRad: number, gazeAzimuthRad: number): number {
  const offsetDeg = getAzimuthDifferenceDeg(swingAzimuthRad, gazeAzimuthRad);
  return Math.min(
    1,
    (MAX_GAZE_OFFSET_DEG - offsetDeg) / (MAX_GAZE_OFFSET_DEG - OBLIQUE_GAZE_OFFSET_DEG)
  );
}

function getRotationFactor(frames: Segment['frames'], setup: StrokeSetup): number {
  const rotationDeg =
    SWING_PROFILES[setup.shotTypeId].rotationSign *
    measureChestRotationDeg(frames, setup.hittingHand);
  return ROTATION_STRENGTH_FACTOR ** Math.max(-1, Math.min(1, rotationDeg / CLEAR_ROTATION_DEG));
}

/** Returns the swing that a rise in the wrist's progress represents, or null if it is none. */
export function createSwingCandidate(search: SwingSearch, rise: Signal): SwingCandidate | null {
  const { setup, segment, declaredAzimuthRad } = search;
  const { minTravel, minSlowMotionTravel } = SWING_PROFILES[setup.shotTypeId];
  const startMs = rise[0].tMs;
  const endMs = rise[rise.length - 1].tMs;
  // The player's size in the image changes along a segment.
  const localSegment = sliceSegment(segment, startMs, endMs);
  const localScale = segment.torsoLengthPx / localSegment.torsoLengthPx;
  const travel = getRiseHeight(rise) * localScale;
  const steepestHalf = findSteepestHalf(rise);
  const halfSwingMs = steepestHalf.endMs - steepestHalf.startMs;
  const speed = travel / 2 / (halfSwingMs / 1000);
  const timeScale = Math.max(1, halfSwingMs / MAX_HALF_SWING_MS);
  if (
    travel < (speed >= MIN_SPEED ? minTravel : minSlowMotionTravel) ||
    timeScale > MAX_TIME_SCALE
  ) {
    return null;
  }

  const netAzimuthRad = estimateNetAzimuthRad(segment, steepestHalf.endMs, timeScale);
  const gazeFactor = setup.angle === 'side' ? getGazeFactor(declaredAzimuthRad, netAzimuthRad) : 1;
  if (gazeFactor <= 0) {
    return null;
  }

  const wristPath =
    timeScale > 1
      ? smoothPath(search.wristPath, WRIST_SMOOTHING_MS * Math.sqrt(timeScale))
      : search.wristPath;
  const swing = { segment, wristPath, declaredAzimuthRad, netAzimuthRad, timeScale };
  const swingPath = filterByTime(wristPath, startMs, endMs);
  const contactMs = estimateContactMs(swing, swingPath, setup.shotTypeId);
  if (setup.shotTypeId === 'overhead' && samplePath(wristPath, contactMs).y < MIN_OVERHEAD_HEIGHT) {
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
