import { toRadians } from '@sideon/core/math/geometry';

import type { FigurePose, Limb, Skeleton } from './types';
import {
  addVectors,
  getLength,
  getPerpendicularComponent,
  scaleVector,
  setLength,
  subtractVectors,
  type Vector,
} from './vector';

/** Proportions in torso lengths. Both bones of a limb have the same length. */
const LEG_BONE_LENGTH = 0.84;
const ARM_BONE_LENGTH = 0.57;
const SHOULDER_HALF_WIDTH = 0.33;
const HIP_HALF_WIDTH = 0.18;
const HEAD_DISTANCE = 0.36;
const FOOT_LENGTH = 0.26;
const ANKLE_HEIGHT = 0.1;
export const PADDLE_DISTANCE = 0.46;

/** The hips turn less than the shoulders. */
const HIP_TURN_RATIO = 0.6;
/** The head stays more upright than the trunk. */
const HEAD_UPRIGHT_BIAS: Vector = [0.1, 0.5, 0];

/** Two-bone inverse kinematics: reaches for target and bends toward bendDirection. */
function solveLimb(
  root: Vector,
  target: Vector,
  boneLength: number,
  bendDirection: Vector
): Limb<Vector> {
  const toTarget = subtractVectors(target, root);
  const reach = Math.min(getLength(toTarget), 2 * boneLength);
  const bendDistance = Math.sqrt(boneLength ** 2 - (reach / 2) ** 2);
  const bend = setLength(getPerpendicularComponent(bendDirection, toTarget), bendDistance);
  return {
    root,
    middle: addVectors(addVectors(root, setLength(toTarget, reach / 2)), bend),
    end: addVectors(root, setLength(toTarget, reach)),
  };
}

/** Returns the offset from the trunk's midline to its joint on the ball's side. */
function getLateralOffset(turnDeg: number, halfWidth: number, trunk: Vector): Vector {
  const turn = toRadians(turnDeg);
  const direction: Vector = [-Math.sin(turn), 0, Math.cos(turn)];
  return setLength(getPerpendicularComponent(direction, trunk), halfWidth);
}

/** Returns the pelvis height at which the leg to ankle spans legSpan. */
function getPelvisHeight(hipAtGround: Vector, ankle: Vector, legSpan: number): number {
  const [forward, up, side] = subtractVectors(ankle, hipAtGround);
  return up + Math.sqrt(legSpan ** 2 - forward ** 2 - side ** 2);
}

function getToe(ankle: Vector, side: number): Vector {
  const drop = Math.min(ankle[1], FOOT_LENGTH * 0.9);
  const horizontal = setLength([1, 0, 0.5 * side], Math.sqrt(FOOT_LENGTH ** 2 - drop ** 2));
  return addVectors(ankle, addVectors(horizontal, [0, -drop, 0]));
}

function solveLowerBody(
  pose: FigurePose,
  trunk: Vector
): Pick<Skeleton<Vector>, 'pelvis' | 'leadLeg' | 'trailLeg' | 'leadToe' | 'trailToe'> {
  const { travel, stride, stanceWidth, leadFootLift, trailFootLift } = pose;
  const leadAnkle: Vector = [travel + stride / 2, ANKLE_HEIGHT + leadFootLift, -stanceWidth / 2];
  const trailAnkle: Vector = [travel - stride / 2, ANKLE_HEIGHT + trailFootLift, stanceWidth / 2];

  const hipOffset = getLateralOffset(pose.shoulderTurnDeg * HIP_TURN_RATIO, HIP_HALF_WIDTH, trunk);
  const pelvisAtGround: Vector = [travel + pose.hipShift, 0, 0];
  const legSpan = 2 * LEG_BONE_LENGTH * Math.cos(toRadians(pose.kneeFlexionDeg) / 2);
  const pelvisHeight = Math.min(
    getPelvisHeight(subtractVectors(pelvisAtGround, hipOffset), leadAnkle, legSpan),
    getPelvisHeight(addVectors(pelvisAtGround, hipOffset), trailAnkle, legSpan)
  );
  const pelvis = addVectors(pelvisAtGround, [0, pelvisHeight, 0]);

  return {
    pelvis,
    leadLeg: solveLimb(
      subtractVectors(pelvis, hipOffset),
      leadAnkle,
      LEG_BONE_LENGTH,
      [1, 0, -0.3]
    ),
    trailLeg: solveLimb(addVectors(pelvis, hipOffset), trailAnkle, LEG_BONE_LENGTH, [1, 0, 0.3]),
    leadToe: getToe(leadAnkle, -1),
    trailToe: getToe(trailAnkle, 1),
  };
}

function solveArm(shoulder: Vector, wristTarget: Vector, elbowDirection: Vector): Limb<Vector> {
  return solveLimb(shoulder, addVectors(shoulder, wristTarget), ARM_BONE_LENGTH, elbowDirection);
}

/** Returns the 3D joint positions of pose. Bone lengths are the same for every pose. */
export function solveJoints(pose: FigurePose): Skeleton<Vector> {
  const trunk = setLength(
    [Math.tan(toRadians(pose.forwardLeanDeg)), 1, Math.tan(toRadians(pose.sideLeanDeg))],
    1
  );
  const lowerBody = solveLowerBody(pose, trunk);
  const neck = addVectors(lowerBody.pelvis, trunk);

  // In a backhand the hitting shoulder is the one away from the ball.
  const hittingSide = pose.isBackhand ? -1 : 1;
  const shoulderOffset = scaleVector(
    getLateralOffset(pose.shoulderTurnDeg, SHOULDER_HALF_WIDTH, trunk),
    hittingSide
  );
  const hittingShoulder = addVectors(neck, shoulderOffset);
  const offShoulder = subtractVectors(neck, shoulderOffset);
  const hittingArm = solveArm(hittingShoulder, pose.wristTarget, pose.elbowDirection);
  const forearm = setLength(subtractVectors(hittingArm.end, hittingArm.middle), 1);
  const paddleOffset = setLength(addVectors(forearm, pose.paddleBias), PADDLE_DISTANCE);

  return {
    ...lowerBody,
    neck,
    head: addVectors(neck, setLength(addVectors(trunk, HEAD_UPRIGHT_BIAS), HEAD_DISTANCE)),
    hittingArm,
    offArm: solveArm(offShoulder, pose.offWristTarget, [-1, -0.35, -0.4 * hittingSide]),
    paddle: addVectors(hittingArm.end, paddleOffset),
  };
}
