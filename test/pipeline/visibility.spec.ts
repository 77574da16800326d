import type { PoseExtractor, PoseTrack } from '@sideon/core/pose/types';

import { expect, test } from './support/fixtures';
import { CONTACT_TOLERANCE_MS, getContactErrorMs } from './support/results';
import { getIssueFaultIds } from '../analysis/analyzeTrack';
import { CONTACT_MS, createFaultyScene, createShortScene, LONG_BACKSWING } from './support/scenes';

import { getOppositeJointName } from '~dev/clipGenerator/motion/skeleton';

/** Exchanges left and right in two of every seven frames. */
function swapSides(track: PoseTrack): PoseTrack {
  const frames = track.frames.map((frame) => {
    const joints = frame.joints.map(({ name }) => ({
      ...frame.joints.find((joint) => joint.name === getOppositeJointName(name))!,
      name,
    }));
    return frame.frameIndex % 7 >= 5 ? { ...frame, joints } : frame;
  });
  return { ...track, frames };
}

function addSideSwaps(extractor: PoseExtractor): PoseExtractor {
  return {
    extractPoseFrames: async (window, playerPoint) =>
      swapSides(await extractor.extractPoseFrames(window, playerPoint)),
    // swapSides is its own inverse: the models get the track that they produced.
    refinePoseFrames: async (track, range) =>
      swapSides(await extractor.refinePoseFrames(swapSides(track), range)),
  };
}

test('hides stance, weight transfer and balance when the legs are outside the frame', async ({
  analyzeScene,
}) => {
  const scene = createShortScene({
    camera: { distance: 2.2, height: 1.3, target: { x: 0, y: 1.3, z: 0.1 } },
  });

  const { stroke } = await analyzeScene(scene, scene.setup);

  const reason = expect.stringMatching(/feet|legs/i);
  expect(stroke.hidden).toEqual(
    expect.arrayContaining([
      { metric: 'stance', reason },
      { metric: 'weight_transfer', reason },
      { metric: 'balance', reason },
    ])
  );
});

test('fails with insufficient_visibility when only the head and shoulders are in the frame', async ({
  analyzeScene,
}) => {
  const scene = createShortScene({
    angle: 'front',
    camera: { distance: 1.3, height: 1.7, target: { x: 0, y: 1.7, z: 0 } },
  });

  const analysis = analyzeScene(scene, scene.setup);

  await expect(analysis).rejects.toMatchObject({ code: 'insufficient_visibility' });
});

test('reports no fault in a sound swing whose hitting arm is behind the body', async ({
  analyzeScene,
}) => {
  const scene = createShortScene({ camera: { side: 'left' } });

  const analysis = await analyzeScene(scene, scene.setup);

  expect(getIssueFaultIds(analysis.stroke, scene.setup)).toEqual([]);
});

test('reads a swing whose wrist is blurred at contact', async ({ analyzeScene }) => {
  const scene = createFaultyScene();

  const analysis = await analyzeScene(scene, scene.setup, { exposureMs: 30 });

  expect(getContactErrorMs(analysis, CONTACT_MS)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
  expect(getIssueFaultIds(analysis.stroke, scene.setup)).toEqual([LONG_BACKSWING]);
});

test('reads a swing in which left and right swap between frames', async ({ analyzeScene }) => {
  const scene = createFaultyScene();

  const analysis = await analyzeScene(scene, scene.setup, { wrapExtractor: addSideSwaps });

  expect(getContactErrorMs(analysis, CONTACT_MS)).toBeLessThanOrEqual(CONTACT_TOLERANCE_MS);
  expect(getIssueFaultIds(analysis.stroke, scene.setup)).toEqual([LONG_BACKSWING]);
});
