import type { ShotTypeId } from '@sideon/core/catalog/types';

import type { BodyPose, StrokeControls, SwingStyle } from './types';

/** In real side-on footage the ball is met this long after the wrist's top forward speed. */
const PADDLE_LAG_MS = 40;

type WristOffset = [forward: number, height: number, side: number];
type TrunkAngles = [shoulderTurnDeg: number, leanForwardDeg: number, leanSideDeg: number];

function createPose(
  [wristForward, wristHeight, wristSide]: WristOffset,
  [offWristForward, offWristHeight, offWristSide]: WristOffset,
  [shoulderTurnDeg, leanForwardDeg, leanSideDeg]: TrunkAngles,
  kneeFlexionDeg: number,
  hipForward: number
): BodyPose {
  return {
    wristForward,
    wristHeight,
    wristSide,
    offWristForward,
    offWristHeight,
    offWristSide,
    elbowSwivelDeg: 15,
    shoulderTurnDeg,
    leanForwardDeg,
    leanSideDeg,
    kneeFlexionDeg,
    hipForward,
  };
}

function createControls(
  [stanceWidth, strideLength]: [width: number, length: number],
  [forwardSwingMs, followThroughMs]: [beforeContactMs: number, afterContactMs: number],
  paddleLagMs = PADDLE_LAG_MS
): StrokeControls {
  return {
    stanceWidth,
    strideLength,
    travel: 0,
    kneeFlexionScale: 1,
    followThroughScale: 1,
    paddleLagMs,
    forwardSwingMs,
    followThroughMs,
  };
}

export const READY_POSE = createPose([0.4, 0.22, 0.1], [0.38, 0.22, -0.1], [0, 16, 0], 36, 0);

/**
 * A sound right-handed stroke of each shot. The columns of a pose are: hitting wrist, other wrist,
 * trunk angles, knee flexion, hip offset.
 */
export const SWING_STYLES: Record<ShotTypeId, SwingStyle> = {
  serve: {
    ready: createPose([0.2, 0.05, 0.28], [0.36, 0.2, 0.1], [25, 8, 5], 22, -0.03),
    backswing: createPose([-0.42, 0.1, 0.22], [0.36, 0.2, 0.22], [62, 5, 12], 42, -0.13),
    contact: createPose([0.16, 0.05, 0.28], [0.18, 0.18, -0.28], [18, 14, 10], 42, 0.03),
    finish: createPose([0.48, 0.66, -0.04], [-0.02, 0.08, -0.33], [-25, 8, 0], 24, 0.13),
    stroke: createControls([0.3, 0.48], [300, 380]),
  },
  return: {
    ready: READY_POSE,
    backswing: createPose([-0.28, 0.18, 0.36], [0.22, 0.32, 0.36], [68, 10, 10], 54, -0.12),
    contact: createPose([0.2, 0.06, 0.42], [0.22, 0.24, -0.28], [14, 14, 10], 50, 0.04),
    finish: createPose([0.54, 0.6, -0.06], [0.04, 0.2, -0.34], [-32, 10, 0], 38, 0.15),
    stroke: createControls([0.38, 0.5], [260, 360]),
  },
  forehand_drive: {
    ready: READY_POSE,
    backswing: createPose([-0.36, 0.2, 0.36], [0.2, 0.36, 0.42], [80, 10, 10], 56, -0.12),
    contact: createPose([0.2, 0.07, 0.44], [0.22, 0.26, -0.28], [12, 14, 10], 52, 0.05),
    finish: createPose([0.44, 0.62, -0.22], [0.02, 0.26, -0.34], [-48, 10, -2], 40, 0.15),
    stroke: createControls([0.4, 0.52], [240, 340]),
  },
  backhand_drive: {
    ready: READY_POSE,
    backswing: createPose([-0.14, 0.16, -0.36], [-0.22, 0.2, -0.3], [-90, 10, -10], 56, -0.12),
    contact: createPose([0.3, 0.07, -0.34], [-0.26, 0.14, -0.2], [-52, 14, -10], 52, 0.05),
    finish: createPose([0.66, 0.66, 0.1], [-0.42, 0.2, -0.2], [-25, 8, -2], 38, 0.14),
    stroke: createControls([0.3, -0.58], [240, 340]),
  },
  third_shot_drop: {
    ready: READY_POSE,
    backswing: createPose([0.02, 0.04, 0.34], [0.34, 0.16, -0.1], [32, 22, 8], 64, -0.08),
    contact: createPose([0.33, -0.03, 0.3], [0.3, 0.14, -0.3], [10, 24, 6], 62, 0.03),
    finish: createPose([0.64, 0.34, 0.14], [0.2, 0.14, -0.34], [-8, 18, 2], 50, 0.11),
    stroke: createControls([0.48, 0.34], [300, 360]),
  },
  dink: {
    ready: createPose([0.48, 0.2, 0.1], [0.44, 0.2, -0.12], [0, 24, 0], 46, 0),
    backswing: createPose([0.26, 0, 0.28], [0.38, 0.12, -0.3], [14, 30, 4], 66, -0.05),
    contact: createPose([0.44, -0.03, 0.22], [0.34, 0.12, -0.34], [4, 30, 3], 66, -0.01),
    finish: createPose([0.66, 0.2, 0.14], [0.32, 0.12, -0.34], [-4, 28, 1], 62, 0.03),
    stroke: createControls([0.62, 0.12], [280, 300]),
  },
  volley: {
    ready: createPose([0.42, 0.28, 0.1], [0.4, 0.27, -0.1], [0, 16, 0], 40, 0),
    backswing: createPose([0.2, 0.3, 0.38], [0.38, 0.3, -0.1], [24, 14, 3], 48, -0.04),
    contact: createPose([0.38, 0.28, 0.3], [0.32, 0.26, -0.24], [6, 17, 3], 48, 0),
    finish: createPose([0.64, 0.32, 0.18], [0.28, 0.24, -0.28], [-6, 18, 1], 46, 0.04),
    stroke: createControls([0.6, 0.14], [170, 170]),
  },
  overhead: {
    ready: createPose([0.3, 0.4, 0.22], [0.36, 0.4, -0.05], [15, 6, 0], 28, 0),
    backswing: createPose([-0.36, 0.54, 0.3], [0.32, 0.98, 0.1], [82, -10, 2], 42, -0.13),
    contact: createPose([0.24, 1.05, 0.16], [0.2, 0.3, -0.16], [8, 6, -12], 20, 0.04),
    finish: createPose([0.46, 0.02, -0.16], [-0.06, 0.14, -0.3], [-42, 24, -6], 36, 0.15),
    stroke: createControls([0.32, 0.5], [260, 340], 0),
  },
};

/** Both hands hold the paddle, so the contact is nearer the body and the shoulders turn further. */
export const TWO_HANDED_BACKHAND_STYLE: SwingStyle = {
  ready: READY_POSE,
  backswing: createPose([-0.18, 0.16, -0.34], [0, 0, 0], [-90, 10, -10], 56, -0.12),
  contact: createPose([0.18, 0.1, -0.34], [0, 0, 0], [-28, 14, -10], 52, 0.05),
  finish: createPose([0.42, 0.62, 0.18], [0, 0, 0], [42, 8, 0], 38, 0.14),
  stroke: createControls([0.34, -0.5], [240, 340]),
};
