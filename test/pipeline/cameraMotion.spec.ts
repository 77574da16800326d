import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';

import { expect, test } from './support/fixtures';
import { getIssueFaultIds } from '../analysis/analyzeTrack';
import { CONTACT_MS, createShortScene } from './support/scenes';

import { createCamera } from '~dev/clipGenerator/scene/camera';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';

const PAN_DEG_PER_SECOND = 14;

test('does not read a pan toward the net as the player falling back', async ({ analyzeScene }) => {
  const strokeScene = createShortScene({ shotTypeId: 'third_shot_drop' });
  const scene = overrideFrames(strokeScene, (_frame, tMs) => ({
    camera: createCamera('side', { panDeg: (PAN_DEG_PER_SECOND * (tMs - CONTACT_MS)) / 1000 }),
  }));

  const analysis = await analyzeScene(scene, strokeScene.setup);

  expect(getIssueFaultIds(analysis.stroke, strokeScene.setup)).toEqual([]);
});

const TILTED_VIEWS = [
  { shotTypeId: 'volley', angle: 'side', measurement: 'trunkLeanForwardAtContactDeg' },
  { shotTypeId: 'serve', angle: 'behind', measurement: 'trunkLeanSideAtContactDeg' },
] as const;

for (const { shotTypeId, angle, measurement } of TILTED_VIEWS) {
  test(`corrects or hides the trunk lean that a tilted ${angle} camera distorts`, async ({
    analyzeScene,
  }) => {
    const scene = createShortScene({ shotTypeId, angle, camera: { rollDeg: -20 } });

    const { stroke } = await analyzeScene(scene, scene.setup);

    const leanDeg = stroke.measurements[measurement];
    const errorDeg = leanDeg === null ? 0 : Math.abs(leanDeg - scene.measurements[measurement]);
    expect(errorDeg).toBeLessThan(2 * MEASUREMENT_DEFINITIONS[measurement].margin);
  });
}
