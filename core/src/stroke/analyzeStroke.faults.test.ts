import { getFault } from '../catalog/catalog';
import { FAULT_RULES } from '../catalog/faultRules';

import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import {
  analyzeScene,
  analyzeTrack,
  createNoisyTrack,
  getIssueFaultIds,
} from '~test/analysis/analyzeTrack';

/** Margins past the threshold. A fast wrist moves by two margins within the contact's error. */
const FAULT_SEVERITY = 3;

/** Fitting a swing to a fault is slow, so one fault stands for each measurement and direction. */
const representativeRules = FAULT_RULES.filter(
  (rule) =>
    rule ===
    FAULT_RULES.find(
      ({ measurement, direction }) =>
        measurement === rule.measurement && direction === rule.direction
    )
);

it.each(representativeRules)(
  'finds $faultId in a swing that has it',
  async ({ faultId, shotTypeId }) => {
    const scene = createStrokeScene({
      shotTypeId,
      angle: getFault(faultId).revealingAngle,
      faultIds: [faultId],
      faultSeverity: FAULT_SEVERITY,
    });

    expect(getIssueFaultIds(await analyzeScene(scene), scene.setup)).toContain(faultId);
  }
);

describe('a dink with two faults', () => {
  const faultIds = ['dink_low_knee_flexion', 'dink_long_backswing'];
  const options = { shotTypeId: 'dink', faultIds, faultSeverity: FAULT_SEVERITY } as const;
  const scene = createStrokeScene(options);

  it.each([24, 30, 60])('has the same issues at %d fps', async (fps) => {
    const stroke = await analyzeTrack(createNoisyTrack(scene, { fps }), scene.setup);

    expect(getIssueFaultIds(stroke, scene.setup)).toEqual(faultIds);
  });

  it('has the same issues at a variable frame rate', async () => {
    const track = createNoisyTrack(scene, { fps: 60 });
    const frames = track.frames.filter(({ frameIndex }) => [0, 1, 4].includes(frameIndex % 7));

    const stroke = await analyzeTrack({ ...track, frames }, scene.setup);

    expect(getIssueFaultIds(stroke, scene.setup)).toEqual(faultIds);
  });

  it('has the same issues when mirrored', async () => {
    const mirroredScene = createStrokeScene({ ...options, hittingHand: 'left' });

    expect(getIssueFaultIds(await analyzeScene(mirroredScene), mirroredScene.setup)).toEqual(
      faultIds
    );
  });

  it.each([4, 8])('has the same issues when slowed down %d times', async (slowdown) => {
    const stroke = await analyzeScene({
      setup: scene.setup,
      durationMs: 2400 * slowdown,
      getFrame: (tMs) => scene.getFrame(tMs / slowdown),
    });

    expect(getIssueFaultIds(stroke, scene.setup)).toEqual(faultIds);
  });
});
