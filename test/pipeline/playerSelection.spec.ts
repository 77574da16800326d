import { expect, test } from './support/fixtures';
import {
  CONTACT_TOLERANCE_MS,
  getContactErrorMs,
  listMisplacedFrameTimes,
} from './support/results';
import { CONTACT_MS, createShortScene } from './support/scenes';

import { createSampleScene } from '~dev/clipGenerator/createSampleScene';
import { createWalkMotion } from '~dev/clipGenerator/motion/createWalkMotion';
import { transformMotion } from '~dev/clipGenerator/motion/skeleton';
import { addFigure } from '~dev/clipGenerator/scene/sceneEffects';
import { SAMPLE_CLIPS } from '~dev/sampleClips/sampleClips';

test('finds a player whose height is a tenth of the frame width', async ({ analyzeScene }) => {
  const scene = createShortScene({ camera: { distance: 12.5, panDeg: 14 } });

  const analysis = await analyzeScene(scene, scene.setup);

  expect(getContactErrorMs(analysis, CONTACT_MS)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
});

const PASSER_BY_PATHS = [
  { description: 'behind the player', x: 1.8, z: 1.5 },
  { description: 'between the player and the camera', x: -1.2, z: 3.6 },
];

for (const { description, x, z } of PASSER_BY_PATHS) {
  test(`stays on the player while someone walks ${description}`, async ({ analyzeScene }) => {
    const strokeScene = createShortScene({ durationMs: 3400, camera: { distance: 4.4 } });
    const walk = transformMotion(createWalkMotion(1.4), { x, z, yawDeg: 180 });
    const scene = addFigure(strokeScene, walk, { outfit: 'white', paddleHand: null });

    const analysis = await analyzeScene(scene, strokeScene.setup);

    expect(listMisplacedFrameTimes(analysis.track, scene)).toEqual([]);
  });
}

test.describe('two players of similar size', () => {
  const scene = createSampleScene('twoPlayers');
  const { setup, playerPoint } = SAMPLE_CLIPS.twoPlayers;

  test('fails with multiple_players and both candidates', async ({ analyzeScene }) => {
    await expect(analyzeScene(scene, setup)).rejects.toMatchObject({
      code: 'multiple_players',
      details: { playerCandidates: { boxes: [expect.anything(), expect.anything()] } },
    });
  });

  test('follows the one at playerPoint', async ({ analyzeScene }) => {
    const analysis = await analyzeScene(scene, setup, { playerPoint });

    expect(listMisplacedFrameTimes(analysis.track, scene)).toEqual([]);
  });
});
