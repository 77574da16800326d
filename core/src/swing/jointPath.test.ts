import { readJointPath, samplePath, type PathSample } from './jointPath';
import { splitIntoSegments } from './segments';
import { getImageDistance } from '../math/geometry';
import type { PoseTrack } from '../pose/types';

import { createPoseTrack } from '~dev/clipGenerator/createPoseTrack';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { editJoints } from '~test/analysis/editTrack';

const track = createPoseTrack(createStrokeScene());

function getWrist(poseTrack: PoseTrack, tMs: number): PathSample {
  return samplePath(readJointPath(splitIntoSegments(poseTrack)[0], 'right_wrist'), tMs);
}

it('interpolates a wrist that is blurred for two frames', () => {
  const range = { startMs: 1600, endMs: 1640 };
  const wrist = getWrist(
    editJoints(track, /right_wrist/, { x: 0.1, heatmapPeak: 0.1 }, range),
    1600
  );

  expect(wrist.isVisible).toBe(true);
  expect(getImageDistance(wrist, getWrist(track, 1600))).toBeLessThan(0.15);
});

it('replaces a confident wrist that jumps away for one frame', () => {
  const range = { startMs: 1600, endMs: 1600 };
  const wrist = getWrist(editJoints(track, /right_wrist/, { x: 0.1 }, range), 1600);

  expect(getImageDistance(wrist, getWrist(track, 1600))).toBeLessThan(0.15);
});

it('does not invent a wrist that is hidden for 300 ms', () => {
  const range = { startMs: 1450, endMs: 1750 };

  expect(getWrist(editJoints(track, /wrist/, { confidence: 0.2 }, range), 1600).isVisible).toBe(
    false
  );
});

it('marks a time after the last frame as invisible', () => {
  expect(getWrist(track, 5000).isVisible).toBe(false);
});
