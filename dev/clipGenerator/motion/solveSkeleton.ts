import { HANDS, type Hand } from '@sideon/core/catalog/types';
import { clamp } from '@sideon/core/math/arithmetic';
import { toRadians } from '@sideon/core/math/geometry';
import type { Point3D } from '@sideon/core/pose/types';

import { getSideSign } from './skeleton';
import type { BodyPose, Footing, FootPlacement, Skeleton } from './types';
import {
  addScaled,
  addVectors,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  normalizeVector,
  orthogonalizeVector,
  rotateYaw,
  scaleVector,
  UP,
} from '../vector';

// Segment lengths in metres of an adult who is about 1.75 m tall.
const TORSO_LENGTH = 0.5;
const SHOULDER_HALF_WIDTH = 0.18;
const HIP_HALF_WIDTH = 0.1;
const UPPER_ARM_LENGTH = 0.3;
const FOREARM_LENGTH = 0.26;
const THIGH_LENGTH = 0.43;
const SHIN_LENGTH = 0.43;
const NECK_LENGTH = 0.2;
const ANKLE_HEIGHT = 0.09;
const ANKLE_TO_TOE = 0.17;

/** A leg that cannot reach the floor rises onto its toes by at most this height. */
const MAX_HEEL_LIFT = 0.09;
const MAX_LEG_REACH = 0.9998 * (THIGH_LENGTH + SHIN_LENGTH);
/** Beyond this fraction of its length the arm straightens gradually, so the elbow never snaps. */
const ARM_EASE_START = 0.88;
/** The hips and the head follow these fractions of the shoulder turn. */
const HIP_TURN_RATIO = 0.6;
const HEAD_TURN_RATIO = 0.3;
const OFF_ELBOW_SWIVEL_DEG = 15;

const FORWARD: Point3D = { x: 0, y: 0, z: 1 };
const LEFT: Point3D = { x: 1, y: 0, z: 0 };

type Face = Pick<Skeleton, 'nose' | 'left_ear' | 'right_ear'>;
type Arm = Record<'shoulder' | 'elbow' | 'wrist', Point3D>;
type Leg = Record<'hip' | 'knee' | 'ankle' | 'heel' | 'toe', Point3D>;

/** Unit axes of the chest. */
interface ChestAxes {
  left: Point3D;
  up: Point3D;
  facing: Point3D;
}

/**
 * Builds a right-handed skeleton with constant bone lengths. `hipFloorPoint` is the point of the
 * floor under the hips. A wrist target beyond the arm's reach gives a straight arm toward it.
 */
export function solveSkeleton(pose: BodyPose, footing: Footing, hipFloorPoint: Point3D): Skeleton {
  const hipAxis = rotateYaw(LEFT, pose.shoulderTurnDeg * HIP_TURN_RATIO);
  const getHip = (center: Point3D, side: Hand): Point3D =>
    addScaled(center, [hipAxis, getSideSign(side) * HIP_HALF_WIDTH]);
  const footDistances = HANDS.map((side) =>
    getFloorDistance(getHip(hipFloorPoint, side), footing[side])
  );
  const hipCenter = { ...hipFloorPoint, y: getHipHeight(footDistances, pose.kneeFlexionDeg) };
  const chest = getChestAxes(pose);
  const shoulderCenter = addScaled(hipCenter, [chest.up, TORSO_LENGTH]);

  const wristOffset = { x: -pose.wristSide, y: pose.wristHeight, z: pose.wristForward };
  const offWristOffset = { x: -pose.offWristSide, y: pose.offWristHeight, z: pose.offWristForward };
  const head = solveHead(shoulderCenter, chest, pose.shoulderTurnDeg);
  const leftArm = solveArm(
    'left',
    shoulderCenter,
    chest,
    addVectors(hipCenter, offWristOffset),
    OFF_ELBOW_SWIVEL_DEG
  );
  const rightArm = solveArm(
    'right',
    shoulderCenter,
    chest,
    addVectors(hipCenter, wristOffset),
    pose.elbowSwivelDeg
  );
  const leftLeg = solveLeg(getHip(hipCenter, 'left'), footing.left);
  const rightLeg = solveLeg(getHip(hipCenter, 'right'), footing.right);
  return {
    nose: head.nose,
    left_ear: head.left_ear,
    right_ear: head.right_ear,
    left_shoulder: leftArm.shoulder,
    right_shoulder: rightArm.shoulder,
    left_elbow: leftArm.elbow,
    right_elbow: rightArm.elbow,
    left_wrist: leftArm.wrist,
    right_wrist: rightArm.wrist,
    left_hip: leftLeg.hip,
    right_hip: rightLeg.hip,
    left_knee: leftLeg.knee,
    right_knee: rightLeg.knee,
    left_ankle: leftLeg.ankle,
    right_ankle: rightLeg.ankle,
    left_heel: leftLeg.heel,
    right_heel: rightLeg.heel,
    left_toe: leftLeg.toe,
    right_toe: rightLeg.toe,
  };
}

/** Places the nose and the ears on a head whose centre and unit axes are given. */
export function getFaceJoints(center: Point3D, up: Point3D, facing: Point3D): Face {
  const left = getCrossProduct(up, facing);
  return {
    nose: addScaled(center, [facing, 0.105], [up, -0.015]),
    left_ear: addScaled(center, [left, 0.078]),
    right_ear: addScaled(center, [left, -0.078]),
  };
}

function getChestAxes({ leanSideDeg, leanForwardDeg, shoulderTurnDeg }: BodyPose): ChestAxes {
  const up = normalizeVector({
    x: -Math.tan(toRadians(leanSideDeg)),
    y: 1,
    z: Math.tan(toRadians(leanForwardDeg)),
  });
  const left = orthogonalizeVector(rotateYaw(LEFT, shoulderTurnDeg), up);
  return { left, up, facing: getCrossProduct(left, up) };
}

function solveHead(shoulderCenter: Point3D, chest: ChestAxes, turnDeg: number): Face {
  const up = normalizeVector(addScaled(chest.up, [UP, 1.5]));
  const facing = orthogonalizeVector(rotateYaw(FORWARD, turnDeg * HEAD_TURN_RATIO), up);
  const neckDirection = normalizeVector(addScaled(chest.up, [up, 1], [facing, 0.25]));
  return getFaceJoints(addScaled(shoulderCenter, [neckDirection, NECK_LENGTH]), up, facing);
}

function solveArm(
  side: Hand,
  shoulderCenter: Point3D,
  chest: ChestAxes,
  target: Point3D,
  swivelDeg: number
): Arm {
  const sideSign = getSideSign(side);
  const shoulder = addScaled(shoulderCenter, [chest.left, sideSign * SHOULDER_HALF_WIDTH]);
  const direction = getDirection(shoulder, target);
  const wrist = addScaled(shoulder, [direction, limitArmReach(getDistance(shoulder, target))]);

  // With the arm in its neutral direction the elbow points down. Rotating that along the shortest
  // arc to the actual direction keeps the elbow from flipping anywhere in the arm's range.
  const neutral = normalizeVector(addScaled(chest.facing, [chest.left, sideSign * 0.7]));
  const down = scaleVector(chest.up, -1);
  const restingBend = addScaled(down, [
    addVectors(neutral, direction),
    -getDotProduct(down, direction) / (1 + getDotProduct(neutral, direction)),
  ]);
  const bend = addScaled(scaleVector(restingBend, Math.cos(toRadians(swivelDeg))), [
    getCrossProduct(direction, restingBend),
    sideSign * Math.sin(toRadians(swivelDeg)),
  ]);
  return {
    shoulder,
    elbow: solveMiddleJoint(shoulder, wrist, UPPER_ARM_LENGTH, FOREARM_LENGTH, bend),
    wrist,
  };
}

function limitArmReach(distance: number): number {
  const armLength = UPPER_ARM_LENGTH + FOREARM_LENGTH;
  const easeStart = ARM_EASE_START * armLength;
  const easeRange = 0.995 * armLength - easeStart;
  return distance < easeStart
    ? Math.max(distance, 0.3 * armLength)
    : easeStart + easeRange * Math.tanh((distance - easeStart) / easeRange);
}

function solveLeg(hip: Point3D, foot: FootPlacement): Leg {
  const flatAnkleHeight = ANKLE_HEIGHT + foot.lift;
  const lowestAnkleHeight = hip.y - getVerticalReach(MAX_LEG_REACH, getFloorDistance(hip, foot));
  const target = { x: foot.x, y: Math.max(flatAnkleHeight, lowestAnkleHeight), z: foot.z };
  const reach = Math.min(getDistance(hip, target), MAX_LEG_REACH);
  const ankle = addScaled(hip, [getDirection(hip, target), reach]);

  const heading = rotateYaw(FORWARD, foot.yawDeg);
  const pitchSine = clamp((ankle.y - flatAnkleHeight) / ANKLE_TO_TOE, 0, 0.8);
  const footAxis = addScaled(scaleVector(heading, Math.sqrt(1 - pitchSine ** 2)), [UP, -pitchSine]);
  const sole = addScaled(ankle, [orthogonalizeVector(UP, footAxis), -0.055]);
  return {
    hip,
    knee: solveMiddleJoint(hip, ankle, THIGH_LENGTH, SHIN_LENGTH, heading),
    ankle,
    heel: addScaled(sole, [footAxis, -0.05]),
    toe: addScaled(sole, [footAxis, ANKLE_TO_TOE]),
  };
}

/** The nearer foot sets the knee flexion, unless the farther foot would then leave the floor. */
function getHipHeight(footDistances: number[], kneeFlexionDeg: number): number {
  const bentLegReach = (THIGH_LENGTH + SHIN_LENGTH) * Math.cos(toRadians(kneeFlexionDeg) / 2);
  return (
    ANKLE_HEIGHT +
    Math.min(
      getVerticalReach(bentLegReach, Math.min(...footDistances)),
      getVerticalReach(MAX_LEG_REACH, Math.max(...footDistances)) + MAX_HEEL_LIFT
    )
  );
}

function getVerticalReach(reach: number, floorDistance: number): number {
  return Math.sqrt(Math.max(reach ** 2 - floorDistance ** 2, (reach / 2) ** 2));
}

function getFloorDistance(hip: Point3D, foot: FootPlacement): number {
  return Math.hypot(foot.x - hip.x, foot.z - hip.z);
}

/** Two-bone inverse kinematics: the elbow or knee, displaced toward `bendDirection`. */
function solveMiddleJoint(
  root: Point3D,
  end: Point3D,
  upperLength: number,
  lowerLength: number,
  bendDirection: Point3D
): Point3D {
  const distance = getDistance(root, end);
  const axis = getDirection(root, end);
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(upperLength ** 2 - axialOffset ** 2);
  return addScaled(
    root,
    [axis, axialOffset],
    [orthogonalizeVector(bendDirection, axis), radialOffset]
  );
}
