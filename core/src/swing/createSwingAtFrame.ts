import { getAzimuthDifferenceDeg } from './geometry';
import { estimateGazeAzimuthRad, NET_AZIMUTHS_RAD } from './netAzimuth';
import type { Segment } from './segments';
import { filterByTime, findMaximum, findNearestInTime } from './statistics';
import type { SwingCandidate } from './types';
import { readWristPath } from './wristPath';
import type { StrokeSetup } from '../stroke/types';

const GAZE_WINDOW_MS = 500;

/** Returns a swing with contact at the frame nearest to tMs, whatever the wrist does there. */
export function createSwingAtFrame(
  segments: readonly Segment[],
  setup: StrokeSetup,
  tMs: number
): SwingCandidate {
  const segment = findMaximum(
    segments,
    ({ frames }) => -Math.abs(findNearestInTime(frames, tMs).tMs - tMs)
  );
  const contactMs = findNearestInTime(segment.frames, tMs).tMs;
  const gazeAzimuthRad = estimateGazeAzimuthRad(
    filterByTime(segment.frames, contactMs, contactMs + GAZE_WINDOW_MS)
  );
  return {
    segment,
    wristPath: readWristPath(segment, setup.hittingHand),
    netAzimuthRad: findMaximum(
      NET_AZIMUTHS_RAD[setup.angle],
      (azimuthRad) => -getAzimuthDifferenceDeg(azimuthRad, gazeAzimuthRad)
    ),
    timeScale: 1,
    contactMs,
    strength: 0,
  };
}
