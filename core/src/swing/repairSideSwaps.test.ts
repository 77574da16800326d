import { repairSideSwaps } from './repairSideSwaps';
import { ANGLES, SHOT_TYPE_IDS } from '../catalog/types';

import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { createNoisyTrack } from '~test/analysis/analyzeTrack';
import { swapJoints } from '~test/analysis/editTrack';

const WHOLE_BODY = /./;
const LEGS = /hip|knee|ankle|heel|toe/;

describe.each(ANGLES)('from the %s angle', (angle) => {
  const track = createNoisyTrack(createStrokeScene({ angle }));

  it.each([
    ['the whole body in one frame', WHOLE_BODY, { startMs: 1600, endMs: 1600 }],
    ['the whole body for 400 ms', WHOLE_BODY, { startMs: 1300, endMs: 1700 }],
    ['the whole body at the start', WHOLE_BODY, { startMs: 0, endMs: 100 }],
    ['only the legs', LEGS, { startMs: 1400, endMs: 1600 }],
  ])('undoes a swap of %s', (_description, namePattern, range) => {
    expect(repairSideSwaps(swapJoints(track, namePattern, range))).toEqual(track);
  });

  it.each(SHOT_TYPE_IDS)('leaves a correctly tracked %s unchanged', (shotTypeId) => {
    const soundTrack = createNoisyTrack(createStrokeScene({ shotTypeId, angle }));

    expect(repairSideSwaps(soundTrack)).toEqual(soundTrack);
  });
});
