import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';

import { getSideSign } from '~dev/clipGenerator/motion/skeleton';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';
import { getSmoothStep } from '~dev/clipGenerator/vector';
import { analyzeTrack, createNoisyTrack, getHiddenMetrics } from '~test/analysis/analyzeTrack';
import { editJoints, editWorldPositions } from '~test/analysis/editTrack';

const CONTACT_TOLERANCE_MS = 100;

describe.each(['front', 'behind'] as const)('a volley from the %s angle', (angle) => {
  const scene = createStrokeScene({
    shotTypeId: 'volley',
    angle,
    faultIds: ['volley_cross_body_finish'],
  });
  const flatTrack = editWorldPositions(createNoisyTrack(scene), /wrist/, () => ({ z: 0 }));

  it('is timed by its sweep when the depth shows no forward travel', async () => {
    const { swing } = await analyzeTrack(flatTrack, scene.setup);

    expect(Math.abs(swing.contactMs - scene.swing.contactMs)).toBeLessThan(CONTACT_TOLERANCE_MS);
  });
});

it('does not take an outward movement for a volley', async () => {
  const scene = createStrokeScene({ shotTypeId: 'volley', angle: 'front', contactTimesMs: [9000] });
  const outwardScene = overrideFrames(scene, ({ figures: [player] }, tMs) => {
    const { right_wrist: wrist } = player.skeleton;
    const x = wrist.x + getSideSign('right') * 0.5 * getSmoothStep(tMs, 1400, 1650);
    const skeleton = { ...player.skeleton, right_wrist: { ...wrist, x } };
    return { figures: [{ ...player, skeleton }] };
  });

  const analysis = analyzeTrack(createNoisyTrack(outwardScene), scene.setup);

  await expect(analysis).rejects.toMatchObject({ code: 'no_swing' });
});

it('ignores a drift of the depth long after the swing', async () => {
  const scene = createStrokeScene({ shotTypeId: 'volley', angle: 'behind' });
  const driftStartMs = scene.swing.contactMs + 500;
  const track = editWorldPositions(createNoisyTrack(scene), /wrist/, ({ z }, tMs) => ({
    z: z / 2 + (tMs > driftStartMs ? 0.15 : 0),
  }));

  const { swing } = await analyzeTrack(track, scene.setup);

  expect(Math.abs(swing.contactMs - scene.swing.contactMs)).toBeLessThan(CONTACT_TOLERANCE_MS);
});

describe('a wrist that is hidden at the backswing', () => {
  const scene = createStrokeScene();

  async function measureBackswing(hiddenDurationMs: number): Promise<number | null> {
    const { backswingMs } = scene.swing;
    const range = {
      startMs: backswingMs - hiddenDurationMs / 2,
      endMs: backswingMs + hiddenDurationMs / 2,
    };
    const track = editJoints(createNoisyTrack(scene), /right_wrist/, { heatmapPeak: 0 }, range);
    return (await analyzeTrack(track, scene.setup)).measurements.wristRearwardOffsetAtBackswing;
  }

  it('is measured in the nearest visible frame after a short occlusion', async () => {
    const { margin } = MEASUREMENT_DEFINITIONS.wristRearwardOffsetAtBackswing;

    const offset = (await measureBackswing(160)) ?? NaN;

    expect(Math.abs(offset - scene.measurements.wristRearwardOffsetAtBackswing)).toBeLessThan(
      2 * margin
    );
  });

  it('is not measured after a long occlusion', async () => {
    expect(await measureBackswing(360)).toBeNull();
  });
});

it.each([
  { shotTypeId: 'volley', startOffsetMs: 0, endOffsetMs: 330 },
  { shotTypeId: 'overhead', startOffsetMs: 330, endOffsetMs: 800 },
] as const)(
  'does not take a turned head for an oblique camera in the $shotTypeId',
  async ({ shotTypeId, startOffsetMs, endOffsetMs }) => {
    const scene = createStrokeScene({ shotTypeId });
    const { contactMs } = scene.swing;
    const range = { startMs: contactMs + startOffsetMs, endMs: contactMs + endOffsetMs };
    const noseTowardCamera = { world: { x: 0, y: -0.6, z: -2 } };
    const track = editJoints(createNoisyTrack(scene), /nose/, noseTowardCamera, range);

    expect(getHiddenMetrics(await analyzeTrack(track, scene.setup))).toEqual([]);
  }
);
