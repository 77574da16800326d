import { SHOT_TYPE_IDS } from '@sideon/core/catalog/types';
import { PHASES } from '@sideon/core/swing/types';

import { getShotPose } from './shotPoses';
import { solveJoints } from './solveJoints';
import type { FigurePose } from './types';
import { getLength, subtractVectors } from './vector';

const READY_POSE = getShotPose('dink', 'ready');

function getBoneLengths(pose: FigurePose) {
  const { hittingArm, offArm, leadLeg, trailLeg } = solveJoints(pose);
  return [hittingArm, offArm, leadLeg, trailLeg]
    .flatMap(({ root, middle, end }) => [
      subtractVectors(middle, root),
      subtractVectors(end, middle),
    ])
    .map((bone) => getLength(bone).toFixed(6));
}

test.each(SHOT_TYPE_IDS)('bones keep their length in every phase of the %s', (shotTypeId) => {
  for (const phase of PHASES) {
    expect(getBoneLengths(getShotPose(shotTypeId, phase))).toEqual(getBoneLengths(READY_POSE));
  }
});

test('a wrist target out of reach does not stretch the arm', () => {
  expect(getBoneLengths({ ...READY_POSE, wristTarget: [5, 0, 0] })).toEqual(
    getBoneLengths(READY_POSE)
  );
});
