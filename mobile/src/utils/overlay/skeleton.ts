import type { Hand } from '@sideon/core/catalog/types';
import {
  type Box,
  JOINT_NAMES,
  type JointName,
  MIN_JOINT_CONFIDENCE,
  type Point,
  type PoseFrame,
} from '@sideon/core/pose/types';

/** The JOINT_NAMES indices of a bone's two ends. */
export type Bone = [number, number];

/** One frame's joints in JOINT_NAMES order and view coordinates; null where not visible. */
export type JointPoints = (Point | null)[];

export interface BoneGroups {
  body: Bone[];
  hittingArm: Bone[];
  highlighted: Bone[];
}

const JOINT_COUNT = JOINT_NAMES.length;

const BONE_NAMES: [JointName, JointName][] = [
  ['left_shoulder', 'right_shoulder'],
  ['left_hip', 'right_hip'],
  ...(['left', 'right'] as const).flatMap((side): [JointName, JointName][] => [
    [`${side}_shoulder`, `${side}_elbow`],
    [`${side}_elbow`, `${side}_wrist`],
    [`${side}_shoulder`, `${side}_hip`],
    [`${side}_hip`, `${side}_knee`],
    [`${side}_knee`, `${side}_ankle`],
    [`${side}_ankle`, `${side}_toe`],
  ]),
];

/** Joints that get a dot. Dots on the face and the feet would cover more than they show. */
export const DOTTED_JOINT_INDICES = JOINT_NAMES.flatMap((name, index) =>
  /shoulder|elbow|wrist|hip|knee|ankle/.test(name) ? [index] : []
);

/** Assigns each bone to one group. A bone is highlighted when both of its ends are. */
export function groupBones(hittingHand: Hand, highlightedJointNames: JointName[]): BoneGroups {
  const groups: BoneGroups = { body: [], hittingArm: [], highlighted: [] };
  for (const names of BONE_NAMES) {
    const bone: Bone = [JOINT_NAMES.indexOf(names[0]), JOINT_NAMES.indexOf(names[1])];
    if (names.every((name) => highlightedJointNames.includes(name))) {
      groups.highlighted.push(bone);
    } else if (names.includes(`${hittingHand}_elbow`)) {
      groups.hittingArm.push(bone);
    } else {
      groups.body.push(bone);
    }
  }
  return groups;
}

/**
 * Packs x and y of every joint of every frame, with NaN for a joint that is not visible. A worklet
 * receives one buffer in a single copy, whereas it would copy each joint object separately.
 */
export function packJointCoordinates(frames: PoseFrame[]): Float32Array {
  const coordinates = new Float32Array(frames.length * JOINT_COUNT * 2).fill(NaN);
  frames.forEach(({ joints }, frameIndex) => {
    joints.forEach(({ x, y, confidence }, jointIndex) => {
      if (confidence >= MIN_JOINT_CONFIDENCE) {
        const offset = (frameIndex * JOINT_COUNT + jointIndex) * 2;
        coordinates[offset] = x;
        coordinates[offset + 1] = y;
      }
    });
  });
  return coordinates;
}

export function getJointPoints(
  coordinates: Float32Array,
  frameIndex: number,
  videoRect: Box
): JointPoints {
  'worklet';
  const points: JointPoints = [];
  for (let jointIndex = 0; jointIndex < JOINT_COUNT; jointIndex++) {
    const offset = (frameIndex * JOINT_COUNT + jointIndex) * 2;
    const x = videoRect.x + coordinates[offset] * videoRect.width;
    const y = videoRect.y + coordinates[offset + 1] * videoRect.height;
    points.push(Number.isNaN(x) ? null : { x, y });
  }
  return points;
}

/** The two end points of each bone whose ends are both visible, as one flat list. */
export function getBoneSegments(points: JointPoints, bones: Bone[]): Point[] {
  'worklet';
  return bones.flatMap((bone) => {
    const start = points[bone[0]];
    const end = points[bone[1]];
    return start && end ? [start, end] : [];
  });
}

export function getVisiblePoints(points: JointPoints, jointIndices: number[]): Point[] {
  'worklet';
  return jointIndices.flatMap((index) => points[index] ?? []);
}

/** Segments that join one joint's positions in consecutive frames, with gaps where it is hidden. */
export function getJointPathSegments(
  frames: PoseFrame[],
  jointName: JointName,
  videoRect: Box
): Point[] {
  const coordinates = packJointCoordinates(frames);
  const jointIndex = JOINT_NAMES.indexOf(jointName);
  const path = frames.map((_, index) => getJointPoints(coordinates, index, videoRect)[jointIndex]);
  return getBoneSegments(
    path,
    path.slice(1).map((_, index) => [index, index + 1])
  );
}
