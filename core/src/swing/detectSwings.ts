import { estimateContactMs } from './estimateContact';
import { getAzimuthDifferenceDeg, projectOnAzimuth } from './geometry';
import { samplePath, type JointPath } from './jointPath';
import { estimateGazeAzimuthRad, NET_AZIMUTHS_RAD } from './netAzimuth';
import { sliceSegment, type Segment } from './segments';
import { findRises, getCrossingMs, getRiseHeight, type Signal } from './signal';
import { filterByTime } from './statistics';
import { SWING_PROFILES } from './swingProfiles';
import type { SwingCandidate } from './types';
import { readWristPath } from './wristPath';
import type { StrokeSetup } from '../stroke/types';

/** A reversal of the wrist by less than this is tracking noise. */
const REVERSAL_TOLERANCE = 0.25;
/** Torso lengths a second. Gestures are slower; a dink is about twice as fast. */
const MIN_SPEED = 1.6;
/** A slower movement is a swing in slow motion only if it is longer than a gesture. */
const MIN_SLOW_MOTION_TRAVEL = 1;
/** The middle half of a swing's travel takes at most this long in real time. */
const MAX_MID_SWING_MS = 400;
/** 240 fps played at 30 fps slows a gentle swing by 8, and a fast one by less than this. */
const MAX_TIME_SCALE = 12;
/** A movement away from where the player looks is a backswing or a recovery. */
const MAX_GAZE_OFFSET_DEG = 115;
/** Height above the shoulders that the wrist reaches even in a low overhead. */
const MIN_OVERHEAD_HEIGHT = 0.15;
/** Movements this much weaker than the strongest are preparation, such as bouncing the ball. */
const MIN_RELATIVE_STRENGTH = 0.55;
/** Nobody hits twice within this interval. */
const MIN_SWING_INTERVAL_MS = 700;

interface SwingSearch {
  setup: StrokeSetup;
  segment: Segment;
  wristPath: JointPath;
  netAzimuthRad: number;
}

function createCandidate(search: SwingSearch, rise: Signal): SwingCandidate | null {
  const { setup, segment, wristPath, netAzimuthRad } = search;
  const { minTravel } = SWING_PROFILES[setup.shotTypeId];
  const startMs = rise[0].tMs;
  const endMs = rise[rise.length - 1].tMs;
  // The player's size in the image changes along a segment.
  const localSegment = sliceSegment(segment, startMs, endMs);
  const travel = (getRiseHeight(rise) * segment.torsoLengthPx) / localSegment.torsoLengthPx;
  const midSwingMs = getCrossingMs(rise, 0.75) - getCrossingMs(rise, 0.25);
  const speed = travel / 2 / (midSwingMs / 1000);
  const timeScale = Math.max(1, midSwingMs / MAX_MID_SWING_MS);
  const isSwing =
    travel >= minTravel &&
    (speed >= MIN_SPEED || (travel >= MIN_SLOW_MOTION_TRAVEL && timeScale <= MAX_TIME_SCALE));
  if (!isSwing) {
    return null;
  }

  const gazeAzimuthRad = estimateGazeAzimuthRad(localSegment.frames);
  const gazeOffsetDeg = getAzimuthDifferenceDeg(gazeAzimuthRad, netAzimuthRad);
  if (setup.angle === 'side' && gazeOffsetDeg > MAX_GAZE_OFFSET_DEG) {
    return null;
  }

  const contactMs = estimateContactMs(filterByTime(wristPath, startMs, endMs), {
    shotTypeId: setup.shotTypeId,
    netAzimuthRad,
    timeScale,
    wristPath,
  });
  if (setup.shotTypeId === 'overhead' && samplePath(wristPath, contactMs).y < MIN_OVERHEAD_HEIGHT) {
    return null;
  }
  const strength = travel * Math.sqrt(speed);
  return { segment, wristPath, netAzimuthRad, timeScale, contactMs, strength };
}

/** A swing carries the wrist toward the net and, depending on the shot, upward or downward. */
function findCandidates(search: SwingSearch): SwingCandidate[] {
  const { liftWeight } = SWING_PROFILES[search.setup.shotTypeId];
  const progress = search.wristPath.map((wrist) => ({
    tMs: wrist.tMs,
    value: projectOnAzimuth(wrist, search.netAzimuthRad) + liftWeight * wrist.y,
  }));
  return findRises(progress, REVERSAL_TOLERANCE).flatMap(
    (rise) => createCandidate(search, rise) ?? []
  );
}

function isSameSwing(first: SwingCandidate, second: SwingCandidate): boolean {
  return Math.abs(first.contactMs - second.contactMs) < MIN_SWING_INTERVAL_MS * first.timeScale;
}

/** Returns the swings of setup.hittingHand in time order. */
export function detectSwings(segments: readonly Segment[], setup: StrokeSetup): SwingCandidate[] {
  const candidates = segments
    .flatMap((segment) => {
      const wristPath = readWristPath(segment, setup.hittingHand);
      return NET_AZIMUTHS_RAD[setup.angle].flatMap((netAzimuthRad) =>
        findCandidates({ setup, segment, wristPath, netAzimuthRad })
      );
    })
    .sort((first, second) => second.strength - first.strength);

  return candidates
    .filter(({ strength }) => strength >= MIN_RELATIVE_STRENGTH * candidates[0].strength)
    .filter((candidate) => candidates.find((other) => isSameSwing(other, candidate)) === candidate)
    .sort((first, second) => first.contactMs - second.contactMs);
}
