import { getFault } from '../catalog/catalog';
import { FAULT_RULES, getFaultRule, type FaultRule } from '../catalog/faultRules';

import { createStrokeScene, type StrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import {
  analyzeScene,
  analyzeTrack,
  createNoisyTrack,
  getIssueFaultIds,
} from '~test/analysis/analyzeTrack';

/** Margins past the threshold. */
const FAULT_SEVERITY = 3;

function createFaultyScene({ faultId, shotTypeId }: FaultRule): StrokeScene {
  const angle = getFault(faultId).revealingAngle;
  return createStrokeScene({
    shotTypeId,
    angle,
    faultIds: [faultId],
    faultSeverity: FAULT_SEVERITY,
  });
}

/** Fitting a swing to a fault is slow, so one fault stands for each measurement and direction. */
const representativeRules = [
  ...new Map(FAULT_RULES.map((rule) => [`${rule.measurement} ${rule.direction}`, rule])).values(),
];

it.each(representativeRules)('finds $faultId in a swing that has it', async (rule) => {
  const scene = createFaultyScene(rule);

  expect(getIssueFaultIds(await analyzeScene(scene), scene.setup)).toContain(rule.faultId);
});

// Without the ball, the wrist's path does not show that it was met early in the swing.
it.each(['serve_late_contact', 'forehand_drive_late_contact', 'dink_late_contact'])(
  'finds %s once the player confirms the contact frame',
  async (faultId) => {
    const scene = createFaultyScene(getFaultRule(faultId));
    const selection = { kind: 'frame', tMs: scene.swing.contactMs } as const;

    const stroke = await analyzeTrack(createNoisyTrack(scene), scene.setup, selection);

    expect(getIssueFaultIds(stroke, scene.setup)).toContain(faultId);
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
