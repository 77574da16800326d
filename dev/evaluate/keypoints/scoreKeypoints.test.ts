import type { Joint, JointName } from '@sideon/core/pose/types';

import { type ImageLabel, scoreKeypoints } from './scoreKeypoints';

/** The unit, from the left shoulder to the right hip, is 100 pixels. */
const LABEL: ImageLabel = {
  file: 'player.jpg',
  width: 1000,
  height: 500,
  joints: [
    { name: 'left_shoulder', x: 500, y: 100, isVisible: true },
    { name: 'right_hip', x: 500, y: 200, isVisible: true },
    { name: 'left_wrist', x: 600, y: 200, isVisible: false },
    { name: 'nose', x: 500, y: 60, isVisible: true },
  ],
};

function createJoints(offsetsX: Partial<Record<JointName, number>>): Joint[] {
  return LABEL.joints.map(({ name, x, y }) => ({
    name: name as JointName,
    x: (x + (offsetsX[name as JointName] ?? 0)) / LABEL.width,
    y: y / LABEL.height,
    confidence: 1,
  }));
}

it('counts a joint as correct only within 0.2 units', () => {
  expect(scoreKeypoints([LABEL], [createJoints({ left_shoulder: 19, right_hip: 21 })]).pck).toBe(
    0.5
  );
});

it('ignores occluded joints and the head', () => {
  expect(scoreKeypoints([LABEL], [createJoints({ left_wrist: 90, nose: 90 })]).pck).toBe(1);
});

it('counts the joints of a missed player as wrong', () => {
  expect(scoreKeypoints([LABEL, LABEL], [createJoints({}), []])).toEqual({
    imageCount: 2,
    foundRatio: 0.5,
    pck: 0.5,
  });
});

it('does not count another person as found', () => {
  const joints = createJoints({ left_shoulder: 300, right_hip: 300 });

  expect(scoreKeypoints([LABEL], [joints]).foundRatio).toBe(0);
});
