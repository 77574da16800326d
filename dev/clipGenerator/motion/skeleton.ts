import type { Hand } from '@sideon/core/catalog/types';
import { getMidpoint } from '@sideon/core/math/geometry';
import { JOINT_NAMES, type JointName, type Point3D } from '@sideon/core/pose/types';

import type { Motion, Skeleton } from './types';
import { addVectors, rotateYaw, scaleVector } from '../vector';

export function createSkeleton(getJoint: (name: JointName) => Point3D): Skeleton {
  return Object.fromEntries(JOINT_NAMES.map((name) => [name, getJoint(name)])) as Skeleton;
}

export function getHipCenter(skeleton: Skeleton): Point3D {
  return getMidpoint(skeleton.left_hip, skeleton.right_hip);
}

export function getShoulderCenter(skeleton: Skeleton): Point3D {
  return getMidpoint(skeleton.left_shoulder, skeleton.right_shoulder);
}

export function getOppositeJointName(name: JointName): JointName {
  return name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')) as JointName;
}

/** Sign of x on the given side of a player who faces the net. */
export function getSideSign(side: Hand): number {
  return side === 'left' ? 1 : -1;
}

/** Turns a right-handed motion into its left-handed mirror image, and the reverse. */
export function mirrorMotion(motion: Motion): Motion {
  return (tMs) => {
    const skeleton = motion(tMs);
    return createSkeleton((name) => {
      const joint = skeleton[getOppositeJointName(name)];
      return { ...joint, x: -joint.x };
    });
  };
}

interface Placement {
  x?: number;
  z?: number;
  yawDeg?: number;
  bodyScale?: number;
}

/** Scales and turns a motion about the origin, then moves it along the floor. */
export function transformMotion(
  motion: Motion,
  { x = 0, z = 0, yawDeg = 0, bodyScale = 1 }: Placement
): Motion {
  return (tMs) => {
    const skeleton = motion(tMs);
    return createSkeleton((name) =>
      addVectors(rotateYaw(scaleVector(skeleton[name], bodyScale), yawDeg), { x, y: 0, z })
    );
  };
}
