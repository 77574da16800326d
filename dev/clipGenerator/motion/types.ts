import type { JointName, Point3D } from '@sideon/core/pose/types';
import type { Phase } from '@sideon/core/swing/types';

/**
 * Joint positions in metres. The floor is y = 0, y is up and the net is toward +z, so a player
 * who faces the net has +x on their left.
 */
export type Skeleton = Record<JointName, Point3D>;

/** Returns the skeleton at a time. */
export type Motion = (tMs: number) => Skeleton;

/**
 * Upper-body controls of a right-handed player. Lengths are in metres. "Forward" is toward the
 * net and "side" is toward the hitting side, whichever way the body is turned.
 */
export interface BodyPose {
  /** The three wrist controls are offsets from the hip midpoint. */
  wristForward: number;
  wristHeight: number;
  wristSide: number;
  offWristForward: number;
  offWristHeight: number;
  offWristSide: number;
  /** Outward rotation of the hitting elbow about the shoulder-to-wrist line. */
  elbowSwivelDeg: number;
  /** 0 is chest to the net; positive moves the hitting shoulder back. */
  shoulderTurnDeg: number;
  leanForwardDeg: number;
  leanSideDeg: number;
  /** Flexion of the knee that is bent more. */
  kneeFlexionDeg: number;
  /** Offset of the hips from the centre of the stance. */
  hipForward: number;
}

/** Controls that apply to the whole stroke. */
export interface StrokeControls {
  stanceWidth: number;
  /** Positive when the foot opposite the hitting arm is in front. */
  strideLength: number;
  /** Distance that the player steps toward the net during the stroke. */
  travel: number;
  /** Multiplies the knee flexion of every pose. */
  kneeFlexionScale: number;
  /** 1 plays the follow-through in full; less shortens its path and duration alike. */
  followThroughScale: number;
  /** Time by which the wrist's top speed precedes contact, because the paddle trails the wrist. */
  paddleLagMs: number;
  forwardSwingMs: number;
  followThroughMs: number;
}

export type SwingStyle = Record<Phase, BodyPose> & { stroke: StrokeControls };

export interface FootPlacement {
  x: number;
  z: number;
  yawDeg: number;
  /** Height of the sole above the floor. */
  lift: number;
}

export interface Footing {
  left: FootPlacement;
  right: FootPlacement;
}
