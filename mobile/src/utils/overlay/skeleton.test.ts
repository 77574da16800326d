import { JOINT_NAMES, type PoseFrame } from '@sideon/core/pose/types';

import {
  type Bone,
  getBoneSegments,
  getJointPathSegments,
  getJointPoints,
  groupBones,
  packJointCoordinates,
} from './skeleton';

import { createPoseFrame } from '~test/pose/createPoseFrame';

const VIDEO_RECT = { x: -100, y: 20, width: 400, height: 200 };

function getBoneNames(bones: Bone[]): string[] {
  return bones.map((bone) => bone.map((index) => JOINT_NAMES[index]).join('-'));
}

function getHittingArmSegments(frame: PoseFrame) {
  const points = getJointPoints(packJointCoordinates([frame]), 0, VIDEO_RECT);
  return getBoneSegments(points, groupBones('left', []).hittingArm);
}

test('a bone is drawn where its joints lie in the video rectangle', () => {
  const frame = createPoseFrame({
    left_elbow: { x: 0.5, y: 0.5 },
    left_wrist: { x: 0.75, y: 0.25, confidence: 0.5 },
  });

  expect(getHittingArmSegments(frame)).toEqual([
    { x: 100, y: 120 },
    { x: 200, y: 70 },
  ]);
});

test('a bone with a joint under 0.5 confidence is not drawn', () => {
  const frame = createPoseFrame({ left_elbow: {}, left_wrist: { confidence: 0.49 } });

  expect(getHittingArmSegments(frame)).toEqual([]);
});

test('nothing is drawn in a frame without a player', () => {
  expect(getHittingArmSegments({ ...createPoseFrame({}), joints: [] })).toEqual([]);
});

test.each(['left', 'right'] as const)("a %s-hander's hitting arm is on that side", (hand) => {
  expect(getBoneNames(groupBones(hand, []).hittingArm)).toEqual([
    `${hand}_shoulder-${hand}_elbow`,
    `${hand}_elbow-${hand}_wrist`,
  ]);
});

test('only bones between two highlighted joints are highlighted', () => {
  const { highlighted } = groupBones('right', ['left_knee', 'left_ankle', 'right_wrist']);

  expect(getBoneNames(highlighted)).toEqual(['left_knee-left_ankle']);
});

test('the wrist path has a gap where the wrist is hidden', () => {
  const frames = [
    createPoseFrame({ left_wrist: { x: 0.25 } }),
    createPoseFrame({}),
    createPoseFrame({ left_wrist: { x: 0.5 } }),
    createPoseFrame({ left_wrist: { x: 0.75 } }),
  ];

  const segments = getJointPathSegments(frames, 'left_wrist', VIDEO_RECT);

  expect(segments.map(({ x }) => x)).toEqual([100, 200]);
});
