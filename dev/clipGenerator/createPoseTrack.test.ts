import type { JointName, PoseTrack, TrackedJoint } from '@sideon/core/pose/types';

import { createPoseTrack } from './createPoseTrack';
import { createStrokeScene } from './scene/createStrokeScene';

function getFirstJoint(track: PoseTrack, jointName: JointName): TrackedJoint {
  return track.frames[0].joints.find(({ name }) => name === jointName)!;
}

it('samples the window at the frame rate', () => {
  const window = { startMs: 1000, endMs: 1100 };

  const { frames } = createPoseTrack(createStrokeScene(), { fps: 20, window });

  expect(frames.map(({ tMs }) => tMs)).toEqual([1000, 1050, 1100]);
});

it.each([
  ['behind', 1],
  ['front', -1],
] as const)('from %s, orders the shoulders with sign %d along x', (angle, expectedSign) => {
  const track = createPoseTrack(createStrokeScene({ angle }));

  const offset = getFirstJoint(track, 'right_shoulder').x - getFirstJoint(track, 'left_shoulder').x;

  expect(Math.sign(offset)).toBe(expectedSign);
});

it.each(['left', 'right'] as const)('films a %s-handed forehand from the hitting side', (hand) => {
  const track = createPoseTrack(createStrokeScene({ hittingHand: hand }));

  expect(getFirstJoint(track, `${hand}_shoulder`).world.z).toBeLessThan(0);
});

it('gives a joint outside the frame confidence 0', () => {
  const track = createPoseTrack(createStrokeScene({ camera: { distance: 1.8 } }));

  expect(getFirstJoint(track, 'right_ankle').confidence).toBe(0);
});

it('repeats the noise for an equal seed', () => {
  const scene = createStrokeScene();
  const options = { noiseMeters: 0.02, seed: 7 };

  expect(createPoseTrack(scene, options)).toEqual(createPoseTrack(scene, options));
});
