import type { Landmark, StrokeMotion } from './strokeMotion';
import type { Hand } from '../catalog/types';
import { projectOnAzimuth } from '../math/geometry';
import { filterByTime } from '../math/statistics';
import type { Point, Point3D } from '../pose/types';
import { samplePath } from '../swing/jointPath';
import type { SwingTiming } from '../swing/types';

/** A quantity over an interval needs its joints in this fraction of the interval's frames. */
const MIN_VISIBLE_FRACTION = 0.6;

/** A swing's motion with one set of assumptions about its timing and about the camera. */
export interface StrokeView extends SwingTiming {
  motion: StrokeMotion;
  hittingHand: Hand;
  timeScale: number;
  forwardAzimuthRad: number;
  rollRad: number;
  drift: Point;
}

/** Torso lengths along the axes of the court. */
export interface CourtVector {
  /** Toward the net. */
  forward: number;
  up: number;
  /** Toward the player's non-hitting side. */
  lateral: number;
}

/**
 * Returns a landmark's position along the camera's axes, corrected for roll and drift. An invisible
 * landmark has NaN coordinates, so any formula that uses it yields NaN.
 */
export function getPosition(view: StrokeView, landmark: Landmark, tMs: number): Point3D {
  const sample = samplePath(view.motion.getPath(landmark), tMs);
  if (!sample.isVisible) {
    return { x: NaN, y: NaN, z: NaN };
  }
  const x = sample.x - view.drift.x * (tMs - view.contactMs);
  const y = sample.y - view.drift.y * (tMs - view.contactMs);
  const cosine = Math.cos(view.rollRad);
  const sine = Math.sin(view.rollRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z: sample.z };
}

function getCourtVector(view: StrokeView, start: Point3D, end: Point3D): CourtVector {
  const vector = { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
  const quarterTurnRad = view.hittingHand === 'right' ? Math.PI / 2 : -Math.PI / 2;
  return {
    forward: projectOnAzimuth(vector, view.forwardAzimuthRad),
    up: vector.y,
    lateral: projectOnAzimuth(vector, view.forwardAzimuthRad + quarterTurnRad),
  };
}

/** Returns where a landmark is relative to an origin at one time. */
export function getOffset(
  view: StrokeView,
  origin: Landmark,
  landmark: Landmark,
  tMs: number
): CourtVector {
  return getCourtVector(view, getPosition(view, origin, tMs), getPosition(view, landmark, tMs));
}

/** Returns how far a landmark moves between two times. */
export function getDisplacement(
  view: StrokeView,
  landmark: Landmark,
  startMs: number,
  endMs: number
): CourtVector {
  const start = getPosition(view, landmark, startMs);
  return getCourtVector(view, start, getPosition(view, landmark, endMs));
}

/** Converts a real-time offset from contact to a time in the clip, which may be in slow motion. */
export function getTimeFromContact(view: StrokeView, offsetMs: number): number {
  return view.contactMs + offsetMs * view.timeScale;
}

/** Evaluates a quantity at each frame of an interval. Returns none when too many are NaN. */
export function sampleInterval(
  view: StrokeView,
  startMs: number,
  endMs: number,
  getValue: (tMs: number) => number
): number[] {
  const frames = filterByTime(view.motion.frames, startMs, endMs);
  const values = frames.map(({ tMs }) => getValue(tMs)).filter(Number.isFinite);
  const coveredMs = frames.length > 0 ? frames[frames.length - 1].tMs - frames[0].tMs : 0;
  const isReadable =
    values.length >= MIN_VISIBLE_FRACTION * frames.length && coveredMs >= (endMs - startMs) / 2;
  return isReadable ? values : [];
}
