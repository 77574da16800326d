import type { HiddenCause } from './types';
import type { Hand, Metric } from '../catalog/types';
import { findMaximum } from '../math/statistics';
import { MIN_JOINT_CONFIDENCE, type JointName, type PoseFrame } from '../pose/types';
import {
  ANKLES,
  getJointName,
  HIPS,
  HITTING_ARM,
  SHOULDERS,
  type JointRole,
} from '../swing/jointRoles';
import { getJoint } from '../swing/segments';

const MIN_VISIBLE_FRAME_FRACTION = 0.6;
/** The extractor clamps a joint outside the image to its edge; this is a fraction of the image. */
const EDGE_TOLERANCE = 0.01;

const REQUIRED_JOINTS: Record<Metric, readonly JointRole[]> = {
  stance: [...ANKLES, ...HIPS],
  shoulder_turn: SHOULDERS,
  weight_transfer: [...ANKLES, ...HIPS],
  contact_point: ['hitting_wrist', ...SHOULDERS],
  extension: HITTING_ARM,
  balance: [...ANKLES, ...HIPS, 'nose'],
  follow_through: ['hitting_wrist', ...SHOULDERS],
};

function isJointVisible(frame: PoseFrame, name: JointName): boolean {
  return frame.joints.length > 0 && getJoint(frame, name).confidence >= MIN_JOINT_CONFIDENCE;
}

function isOutOfFrame(frame: PoseFrame, name: JointName): boolean {
  const { x, y } = getJoint(frame, name);
  return Math.min(x, y, 1 - x, 1 - y) < EDGE_TOLERANCE;
}

/** Names the cause after the joint that is hidden most often. */
export function findJointCause(
  frames: readonly PoseFrame[],
  roles: readonly JointRole[],
  hittingHand: Hand
): HiddenCause {
  const posedFrames = frames.filter(({ joints }) => joints.length > 0);
  const { name, hiddenFrames } = findMaximum(
    roles
      .map((role) => getJointName(role, hittingHand))
      .map((jointName) => ({
        name: jointName,
        hiddenFrames: posedFrames.filter((frame) => !isJointVisible(frame, jointName)),
      })),
    (joint) => joint.hiddenFrames.length
  );
  const isCropped =
    hiddenFrames.filter((frame) => isOutOfFrame(frame, name)).length > hiddenFrames.length / 2;

  if (/hip|knee|ankle/.test(name)) {
    return isCropped ? 'legs_out_of_frame' : 'legs_covered';
  }
  if (/elbow|wrist/.test(name)) {
    return isCropped ? 'arm_out_of_frame' : 'arm_covered';
  }
  return 'upper_body_hidden';
}

/**
 * A metric needs all of its joints together in 60% of the window's frames. Returns null when it has
 * them, and otherwise what hid them.
 */
export function findVisibilityCause(
  metric: Metric,
  windowFrames: readonly PoseFrame[],
  hittingHand: Hand
): HiddenCause | null {
  const names = REQUIRED_JOINTS[metric].map((role) => getJointName(role, hittingHand));
  const visibleFrameCount = windowFrames.filter((frame) =>
    names.every((name) => isJointVisible(frame, name))
  ).length;
  return visibleFrameCount / windowFrames.length >= MIN_VISIBLE_FRAME_FRACTION
    ? null
    : findJointCause(windowFrames, REQUIRED_JOINTS[metric], hittingHand);
}
