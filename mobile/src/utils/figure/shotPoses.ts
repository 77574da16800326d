import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { Phase } from '@sideon/core/swing/types';

import type { FigurePose } from './types';

type PoseChanges = Partial<FigurePose>;

/** The ready position, from which every shot starts. */
const READY_POSE: FigurePose = {
  isBackhand: false,
  travel: 0,
  stride: 0.6,
  stanceWidth: 1.2,
  leadFootLift: 0,
  trailFootLift: 0.06,
  kneeFlexionDeg: 42,
  hipShift: -0.1,
  forwardLeanDeg: 18,
  sideLeanDeg: 0,
  shoulderTurnDeg: 8,
  wristTarget: [0.68, -0.35, -0.1],
  elbowDirection: [-0.4, -1, 0.25],
  paddleBias: [0, 0.9, 0],
  offWristTarget: [0.45, -0.5, 0.05],
};

const DRIVE_CONTACT: PoseChanges = {
  stride: 1.55,
  kneeFlexionDeg: 32,
  hipShift: 0.14,
  forwardLeanDeg: 12,
  shoulderTurnDeg: 22,
  wristTarget: [0.95, -0.48, 0.36],
  paddleBias: [0.2, 0.3, 0.4],
  offWristTarget: [-0.85, -0.6, -0.35],
};

const DRIVE_BACKSWING: PoseChanges = {
  hipShift: -0.15,
  forwardLeanDeg: 8,
  shoulderTurnDeg: 70,
  wristTarget: [-0.48, -0.75, 0.4],
  elbowDirection: [0.3, -1, -0.5],
  paddleBias: [-0.9, 1.3, 0],
  offWristTarget: [0.85, -0.2, 0.4],
};

const DRIVE_FINISH: PoseChanges = {
  kneeFlexionDeg: 16,
  hipShift: 0.24,
  trailFootLift: 0.15,
  shoulderTurnDeg: -50,
  wristTarget: [1.05, 0.2, -0.15],
  paddleBias: [0, 0.5, 0],
  offWristTarget: [-0.55, -0.7, -0.3],
};

/** contact changes the ready position; backswing and finish change contact. */
const SHOT_POSES: Record<ShotTypeId, Record<Exclude<Phase, 'ready'>, PoseChanges>> = {
  serve: {
    contact: {
      ...DRIVE_CONTACT,
      stride: 1.3,
      stanceWidth: 0.9,
      forwardLeanDeg: 14,
      wristTarget: [0.68, -0.9, 0.18],
      paddleBias: [0.2, -0.1, 0.1],
      offWristTarget: [0.8, -0.12, -0.45],
    },
    backswing: { ...DRIVE_BACKSWING, wristTarget: [-0.6, -0.92, 0.2], paddleBias: [-0.5, 0, 0] },
    finish: { ...DRIVE_FINISH, wristTarget: [0.9, 0.4, -0.2] },
  },
  return: { contact: DRIVE_CONTACT, backswing: DRIVE_BACKSWING, finish: DRIVE_FINISH },
  forehand_drive: { contact: DRIVE_CONTACT, backswing: DRIVE_BACKSWING, finish: DRIVE_FINISH },
  backhand_drive: {
    contact: {
      ...DRIVE_CONTACT,
      isBackhand: true,
      shoulderTurnDeg: 60,
      wristTarget: [0.7, -0.6, 0.62],
      elbowDirection: [0, -1, -0.4],
      paddleBias: [0.1, 0.7, 0.3],
      offWristTarget: [-0.85, -0.55, 0.1],
    },
    backswing: {
      ...DRIVE_BACKSWING,
      shoulderTurnDeg: 85,
      wristTarget: [-0.75, -0.7, 0.35],
      elbowDirection: [1, -1, 0],
      paddleBias: [-0.2, 0.9, 0],
      offWristTarget: [-0.15, -0.6, 0.3],
    },
    finish: {
      ...DRIVE_FINISH,
      shoulderTurnDeg: 45,
      wristTarget: [1.02, 0.38, 0],
      offWristTarget: [-0.9, -0.58, 0],
    },
  },
  third_shot_drop: {
    contact: {
      stride: 1.5,
      kneeFlexionDeg: 52,
      hipShift: 0.02,
      forwardLeanDeg: 26,
      shoulderTurnDeg: 25,
      wristTarget: [0.72, -0.8, 0.25],
      paddleBias: [0.4, 0, 0.2],
      offWristTarget: [-0.95, -0.45, -0.35],
    },
    backswing: { wristTarget: [0.05, -1.05, 0.25], paddleBias: [0, -0.3, 0] },
    finish: {
      hipShift: 0.15,
      kneeFlexionDeg: 36,
      wristTarget: [1.05, -0.25, 0.2],
      paddleBias: [0, 0.5, 0],
    },
  },
  dink: {
    contact: {
      stride: 0.85,
      stanceWidth: 1.6,
      kneeFlexionDeg: 70,
      hipShift: -0.22,
      forwardLeanDeg: 30,
      shoulderTurnDeg: 12,
      wristTarget: [0.72, -0.82, 0.1],
      paddleBias: [0.1, -0.2, 0.2],
      offWristTarget: [-0.92, -0.42, -0.42],
    },
    backswing: { wristTarget: [0.45, -0.95, 0.1] },
    finish: { wristTarget: [1, -0.48, 0.1], paddleBias: [0, -0.2, 0.2] },
  },
  volley: {
    contact: {
      stride: 0.8,
      stanceWidth: 1.5,
      kneeFlexionDeg: 46,
      shoulderTurnDeg: 15,
      wristTarget: [0.97, -0.15, 0.3],
      paddleBias: [-0.2, 1.1, 0.2],
      offWristTarget: [0.3, -0.62, -0.35],
    },
    backswing: { wristTarget: [0.8, -0.3, 0.15] },
    finish: { wristTarget: [1.03, -0.2, 0.3] },
  },
  overhead: {
    contact: {
      stride: 1.2,
      stanceWidth: 0.9,
      trailFootLift: 0.18,
      kneeFlexionDeg: 18,
      hipShift: 0.18,
      forwardLeanDeg: 8,
      sideLeanDeg: -4,
      shoulderTurnDeg: -55,
      wristTarget: [0.45, 1.05, 0.15],
      elbowDirection: [1, -0.2, 0.5],
      paddleBias: [0, 0.2, 0],
      offWristTarget: [-0.35, -0.8, -0.35],
    },
    backswing: {
      trailFootLift: 0,
      kneeFlexionDeg: 32,
      hipShift: -0.18,
      forwardLeanDeg: -8,
      shoulderTurnDeg: 75,
      wristTarget: [-0.42, 0.5, 0.15],
      elbowDirection: [-1, -0.6, 0.2],
      paddleBias: [-0.3, 0.3, 0],
      offWristTarget: [0.6, 0.95, 0],
    },
    finish: {
      hipShift: 0.35,
      forwardLeanDeg: 24,
      wristTarget: [0.45, -0.75, -0.75],
      elbowDirection: [0.2, -1, 0.5],
      paddleBias: [0, -0.3, 0],
      offWristTarget: [-0.5, -0.4, -0.5],
    },
  },
};

/** Returns a sound posture for one phase of a shot. */
export function getShotPose(shotTypeId: ShotTypeId, phase: Phase): FigurePose {
  if (phase === 'ready') {
    return READY_POSE;
  }
  const poses = SHOT_POSES[shotTypeId];
  return { ...READY_POSE, ...poses.contact, ...poses[phase] };
}
