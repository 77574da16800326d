import type { StrokeMotion } from './strokeMotion';
import { interpolatePoints, subtractPoints, toRadians } from '../math/geometry';
import { filterByTime, findMaximum, getMedian } from '../math/statistics';
import type { Point } from '../pose/types';
import { samplePath } from '../swing/jointPath';
import type { SwingTiming } from '../swing/types';

/** A standing body's weight rests this far along the line from the ankles to the toes. */
const MIDFOOT_FRACTION = 0.35;
/** The centre of mass lies this far along the line from the hips to the shoulders. */
const CENTER_OF_MASS_FRACTION = 0.25;
/** Posture alone tilts the line from the feet to the centre of mass by up to the first angle, and usually by less than the second. */
const MAX_POSTURE_TILT_RAD = toRadians(12);
const ROLL_ERROR_RAD = toRadians(6);
/** Long enough that a foot's travel exceeds its tracking noise, and shorter than a step. */
const DRIFT_INTERVAL_MS = 150;

/** The camera's tilt and motion, as far as a pose reveals them. */
export interface CameraEstimate {
  /** Clockwise rotation of the true vertical in the image; 0 unless the tilt is beyond doubt. */
  rollRad: number;
  /** Other rotations that would explain the player's posture. */
  alternativeRollsRad: number[];
  /** Apparent velocity of the ground in torso lengths a millisecond. */
  drift: Point;
}

/** A standing body keeps its centre of mass over its feet on average, which gives the vertical. */
function estimateRollRad(motion: StrokeMotion): number {
  const hips = motion.getPath('hips');
  const shoulders = motion.getPath('shoulders');
  const toes = motion.getPath('toes');
  const rollsRad = motion.getPath('ankles').flatMap((ankles, index) => {
    const centerOfMass = interpolatePoints(hips[index], shoulders[index], CENTER_OF_MASS_FRACTION);
    const upright = subtractPoints(
      centerOfMass,
      interpolatePoints(ankles, toes[index], MIDFOOT_FRACTION)
    );
    return ankles.isVisible ? [Math.atan2(upright.x, upright.y)] : [];
  });
  return rollsRad.length > 0 ? getMedian(rollsRad) : 0;
}

/** One foot is planted most of the time, so the slower foot moves with the ground. */
function estimateDrift(motion: StrokeMotion, timing: SwingTiming, timeScale: number): Point {
  const intervalMs = DRIFT_INTERVAL_MS * timeScale;
  const anklePaths = [motion.getPath('hitting_ankle'), motion.getPath('off_ankle')];
  const shifts = filterByTime(motion.getPath('ankles'), timing.backswingMs, timing.finishMs)
    .filter(({ isVisible }) => isVisible)
    .map(({ tMs }) =>
      findMaximum(
        anklePaths.map((path) =>
          subtractPoints(
            samplePath(path, tMs + intervalMs / 2),
            samplePath(path, tMs - intervalMs / 2)
          )
        ),
        ({ x, y }) => -Math.hypot(x, y)
      )
    );
  if (shifts.length === 0) {
    return { x: 0, y: 0 };
  }
  return {
    x: getMedian(shifts.map(({ x }) => x)) / intervalMs,
    y: getMedian(shifts.map(({ y }) => y)) / intervalMs,
  };
}

export function estimateCamera(
  motion: StrokeMotion,
  timing: SwingTiming,
  timeScale: number
): CameraEstimate {
  const drift = estimateDrift(motion, timing, timeScale);
  const rollRad = estimateRollRad(motion);
  return Math.abs(rollRad) > MAX_POSTURE_TILT_RAD
    ? { drift, rollRad, alternativeRollsRad: [rollRad - ROLL_ERROR_RAD, rollRad + ROLL_ERROR_RAD] }
    : { drift, rollRad: 0, alternativeRollsRad: [rollRad] };
}
