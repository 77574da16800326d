import { expect, test } from './support/fixtures';
import { CONTACT_TOLERANCE_MS, getContactErrorMs } from './support/results';
import { getIssueFaultIds } from '../analysis/analyzeTrack';
import { CONTACT_MS, createFaultyScene, createShortScene, LONG_BACKSWING } from './support/scenes';

import { createSampleScene } from '~dev/clipGenerator/createSampleScene';
import { animateSwing } from '~dev/clipGenerator/motion/animateSwing';
import { SWING_STYLES } from '~dev/clipGenerator/motion/swingStyles';
import type { Motion } from '~dev/clipGenerator/motion/types';
import { createCamera } from '~dev/clipGenerator/scene/camera';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';
import { SAMPLE_CLIPS } from '~dev/sampleClips/sampleClips';

const BOUNCE_PERIOD_MS = 500;
const BOUNCE_COUNT = 3;

/** A serve before which the hitting hand moves up and down to bounce the ball. */
function createServeWithBounces(contactMs: number): Motion {
  const { serve } = SWING_STYLES;
  return (tMs) => {
    const cycleCount = Math.min(tMs / BOUNCE_PERIOD_MS, BOUNCE_COUNT);
    const lift = Math.sin(Math.PI * cycleCount) ** 2;
    const ready = {
      ...serve.ready,
      wristHeight: 0.05 + 0.3 * lift,
      wristForward: 0.2 + 0.1 * lift,
    };
    return animateSwing({ ...serve, ready }, false, [contactMs])(tMs);
  };
}

test('fails with no_swing when the player only walks', async ({ analyzeScene }) => {
  const analysis = analyzeScene(createSampleScene('noSwing'), SAMPLE_CLIPS.noSwing.setup);

  await expect(analysis).rejects.toMatchObject({ code: 'no_swing' });
});

test('does not take ball bounces before a serve for swings', async ({ analyzeScene }) => {
  const contactMs = 2600;
  const scene = createShortScene({
    shotTypeId: 'serve',
    motion: createServeWithBounces(contactMs),
    contactTimesMs: [contactMs],
    durationMs: 3400,
  });

  const analysis = await analyzeScene(scene, scene.setup);

  expect(analysis.stroke.detectedSwings).toHaveLength(1);
  expect(getContactErrorMs(analysis, contactMs)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
});

test('selects the complete one of several swings', async ({ analyzeScene }) => {
  const scene = createShortScene({ contactTimesMs: [300, 3100, 5900], durationMs: 6100 });

  const analysis = await analyzeScene(scene, scene.setup);

  expect(getContactErrorMs(analysis, 3100)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
});

test('does not take a jump cut for a swing', async ({ analyzeScene }) => {
  const [cutMs, contactMs] = [900, 2200];
  const strokeScene = createFaultyScene({ contactTimesMs: [contactMs], durationMs: 3000 });
  const firstCamera = createCamera('side', { distance: 4.6, panDeg: 16 });
  const scene = overrideFrames(strokeScene, ({ camera }, tMs) => ({
    camera: tMs < cutMs ? firstCamera : camera,
  }));

  const analysis = await analyzeScene(scene, strokeScene.setup);

  expect(getContactErrorMs(analysis, contactMs)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
  expect(getIssueFaultIds(analysis.stroke, strokeScene.setup)).toEqual([LONG_BACKSWING]);
});

test('reads a swing played at a quarter of its speed', async ({ analyzeScene }) => {
  const slowdown = 4;
  const { setup, durationMs, getFrame } = createFaultyScene();
  const scene = {
    durationMs: durationMs * slowdown,
    getFrame: (tMs: number) => getFrame(tMs / slowdown),
  };

  const analysis = await analyzeScene(scene, setup);

  expect(getContactErrorMs(analysis, CONTACT_MS * slowdown)).toBeLessThanOrEqual(
    CONTACT_TOLERANCE_MS * slowdown
  );
  expect(getIssueFaultIds(analysis.stroke, setup)).toEqual([LONG_BACKSWING]);
});
