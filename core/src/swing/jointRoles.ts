import type { Hand } from '../catalog/types';
import type { JointName } from '../pose/types';

type BodyPart = 'ear' | 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle' | 'heel' | 'toe';

/** A joint named by its side relative to the paddle hand, so that one rule serves both hands. */
export type JointRole = 'nose' | `${'hitting' | 'off'}_${BodyPart}`;

export const SHOULDERS = ['hitting_shoulder', 'off_shoulder'] as const;
export const HIPS = ['hitting_hip', 'off_hip'] as const;
export const ANKLES = ['hitting_ankle', 'off_ankle'] as const;
export const HITTING_ARM = ['hitting_wrist', 'hitting_elbow', 'hitting_shoulder'] as const;

export function getOppositeHand(hand: Hand): Hand {
  return hand === 'right' ? 'left' : 'right';
}

export function getJointName(role: JointRole, hittingHand: Hand): JointName {
  return role
    .replace('hitting_', `${hittingHand}_`)
    .replace('off_', `${getOppositeHand(hittingHand)}_`) as JointName;
}
