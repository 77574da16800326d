import type { Angle, Hand } from '@sideon/core/catalog/types';
import { toRadians } from '@sideon/core/math/geometry';

import { PADDLE_DISTANCE, solveJoints } from './solveJoints';
import type { FigurePose, Limb, Point, Skeleton, ViewBox } from './types';
import type { Vector } from './vector';

/** Camera bearing. The side view is slightly oblique so that a square trunk still has a width. */
const CAMERA_YAW_DEG: Record<Angle, number> = { side: -10, behind: 90, front: -90 };

/** Room around the outermost joints for the head, the paddle and the glow. */
const VIEW_MARGIN = 0.42;
const GROUND_MARGIN = 0.24;
/** A crouching figure is not enlarged to the height of a standing one. */
const MIN_VIEW_HEIGHT = 3.55;

/** Returns the joints of pose as the camera at angle sees a player who hits with hittingHand. */
export function projectPose(pose: FigurePose, angle: Angle, hittingHand: Hand): Skeleton<Point> {
  const yaw = toRadians(CAMERA_YAW_DEG[angle]);
  const handSign = hittingHand === 'right' ? 1 : -1;
  const ballSideSign = pose.isBackhand && angle !== 'side' ? -1 : 1;

  function projectJoint([forward, up, side]: Vector): Point {
    const x = forward * Math.cos(yaw) + side * ballSideSign * Math.sin(yaw);
    return { x: x * handSign, y: -up };
  }
  function projectLimb({ root, middle, end }: Limb<Vector>): Limb<Point> {
    return { root: projectJoint(root), middle: projectJoint(middle), end: projectJoint(end) };
  }

  const joints = solveJoints(pose);
  return {
    head: projectJoint(joints.head),
    neck: projectJoint(joints.neck),
    pelvis: projectJoint(joints.pelvis),
    hittingArm: projectLimb(joints.hittingArm),
    offArm: projectLimb(joints.offArm),
    leadLeg: projectLimb(joints.leadLeg),
    trailLeg: projectLimb(joints.trailLeg),
    leadToe: projectJoint(joints.leadToe),
    trailToe: projectJoint(joints.trailToe),
    paddle: projectJoint(joints.paddle),
  };
}

/** The paddle is drawn at full length, however far it points toward the camera. */
function getPaddleCenter({ hittingArm: { end: wrist }, paddle }: Skeleton<Point>): Point {
  const scale = PADDLE_DISTANCE / Math.hypot(paddle.x - wrist.x, paddle.y - wrist.y);
  return { x: wrist.x + (paddle.x - wrist.x) * scale, y: wrist.y + (paddle.y - wrist.y) * scale };
}

/** Returns a box that contains every skeleton and the ground. */
export function getViewBox(skeletons: Skeleton<Point>[]): ViewBox {
  const extremities = skeletons.flatMap((skeleton) => [
    skeleton.head,
    getPaddleCenter(skeleton),
    skeleton.hittingArm.middle,
    skeleton.offArm.end,
    skeleton.leadLeg.end,
    skeleton.trailLeg.end,
  ]);
  const left = Math.min(...extremities.map((point) => point.x)) - VIEW_MARGIN;
  const right = Math.max(...extremities.map((point) => point.x)) + VIEW_MARGIN;
  const top = Math.min(...extremities.map((point) => point.y)) - VIEW_MARGIN;
  const height = Math.max(GROUND_MARGIN - top, MIN_VIEW_HEIGHT);
  return { x: left, y: GROUND_MARGIN - height, width: right - left, height };
}
