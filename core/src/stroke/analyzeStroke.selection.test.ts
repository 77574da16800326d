import { analyzeStroke } from './analyzeStroke';
import { SHOT_TYPE_IDS } from '../catalog/types';

import { createWalkMotion } from '~dev/clipGenerator/motion/createWalkMotion';
import { createCamera } from '~dev/clipGenerator/scene/camera';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';
import {
  analyzeScene,
  analyzeTrack,
  createNoisyTrack,
  createRequest,
  createTrackExtractor,
} from '~test/analysis/analyzeTrack';
import { editJoints } from '~test/analysis/editTrack';

/** Matches a time within 50 ms. */
function expectNear(tMs: number): number {
  return expect.closeTo(tMs, -2);
}

describe('a window with three swings', () => {
  const scene = createStrokeScene({ contactTimesMs: [1600, 4600, 7600], durationMs: 9000 });
  const track = createNoisyTrack(scene);

  it('lists all of them in time order', async () => {
    const { detectedSwings } = await analyzeTrack(track, scene.setup);

    expect(detectedSwings.map(({ contactMs }) => contactMs)).toEqual(
      [1600, 4600, 7600].map(expectNear)
    );
  });

  it('selects the first of equally clear swings', async () => {
    expect((await analyzeTrack(track, scene.setup)).swing.contactMs).toEqual(expectNear(1600));
  });

  it('passes over a swing whose wrist is hidden', async () => {
    const hiddenTrack = editJoints(
      track,
      /wrist/,
      { confidence: 0.2 },
      { startMs: 900, endMs: 2200 }
    );

    expect((await analyzeTrack(hiddenTrack, scene.setup)).swing.contactMs).toEqual(
      expectNear(4600)
    );
  });

  it('passes over a swing that the window truncates', async () => {
    const lateTrack = createNoisyTrack(scene, { window: { startMs: 1350, endMs: 9000 } });

    expect((await analyzeTrack(lateTrack, scene.setup)).swing.contactMs).toEqual(expectNear(4600));
  });

  it('selects and refines the swing that the player picks', async () => {
    const extractor = createTrackExtractor(track);
    const request = createRequest(track, scene.setup, { kind: 'swing', tMs: 7300 });

    const { stroke } = await analyzeStroke(extractor, request, track);

    expect(stroke.swing.contactMs).toEqual(expectNear(7600));
    expect(extractor.refinePoseFrames.mock.calls[0][1].startMs).toBeGreaterThan(6000);
  });

  it('replaces the contact of a swing with the frame that the player picks', async () => {
    const stroke = await analyzeTrack(track, scene.setup, { kind: 'frame', tMs: 4500 });

    expect(stroke.swing.contactMs).toBe(4500);
    expect(stroke.detectedSwings).toEqual([expect.anything(), stroke.swing, expect.anything()]);
  });

  it.each([0, 3200, 8967])('accepts a contact frame at %d ms, outside any swing', async (tMs) => {
    const stroke = await analyzeTrack(track, scene.setup, { kind: 'frame', tMs });

    expect(stroke.swing.contactMs).toBe(tMs);
    expect(stroke.detectedSwings).toHaveLength(4);
  });
});

describe.each(SHOT_TYPE_IDS)('a %s', (shotTypeId) => {
  it('fails with no_swing when the player only walks', async () => {
    const scene = createStrokeScene({ shotTypeId, motion: createWalkMotion(0.5) });

    await expect(analyzeScene(scene)).rejects.toMatchObject({ code: 'no_swing' });
  });

  it('fails with no_swing when the player only waits', async () => {
    const scene = createStrokeScene({ shotTypeId, contactTimesMs: [9000] });

    await expect(analyzeScene(scene)).rejects.toMatchObject({ code: 'no_swing' });
  });
});

it('does not take the slow drift of a hidden wrist for a swing in slow motion', async () => {
  const { setup, getFrame } = createStrokeScene({ shotTypeId: 'serve' });
  const slowTrack = createNoisyTrack({ durationMs: 18_000, getFrame: (tMs) => getFrame(tMs / 8) });
  const range = { startMs: 11_000, endMs: 17_000 };

  const analysis = analyzeTrack(editJoints(slowTrack, /wrist/, { confidence: 0.2 }, range), setup);

  await expect(analysis).rejects.toMatchObject({ code: 'no_swing' });
});

it('does not refine a window without a swing', async () => {
  const scene = createStrokeScene({ contactTimesMs: [9000] });
  const track = createNoisyTrack(scene);
  const extractor = createTrackExtractor(track);

  await expect(analyzeStroke(extractor, createRequest(track, scene.setup), null)).rejects.toThrow();

  expect(extractor.refinePoseFrames).not.toHaveBeenCalled();
});

it('does not take a jump cut from a backswing to a finish for a swing', async () => {
  const scene = createStrokeScene();
  const { backswingMs, finishMs } = scene.swing;
  const cutScene = overrideFrames(scene, (_frame, tMs) =>
    tMs < 1500
      ? scene.getFrame(backswingMs)
      : { ...scene.getFrame(finishMs), camera: createCamera('side', { panDeg: 8 }) }
  );

  const analysis = analyzeScene({ ...cutScene, setup: scene.setup });

  await expect(analysis).rejects.toMatchObject({ code: 'no_swing' });
});

it('does not take bouncing the ball for the serve', async () => {
  const scene = createStrokeScene({
    shotTypeId: 'serve',
    contactTimesMs: [3500],
    durationMs: 4500,
  });
  const bouncingScene = overrideFrames(scene, ({ figures: [player] }, tMs) => {
    const { right_wrist: wrist } = player.skeleton;
    const lift = tMs < 2000 ? 0.45 * Math.sin((Math.PI * tMs) / 500) ** 2 : 0;
    const skeleton = { ...player.skeleton, right_wrist: { ...wrist, y: wrist.y + lift } };
    return { figures: [{ ...player, skeleton }] };
  });

  const { detectedSwings } = await analyzeScene({ ...bouncingScene, setup: scene.setup });

  expect(detectedSwings.map(({ contactMs }) => contactMs)).toEqual([expectNear(3500)]);
});
