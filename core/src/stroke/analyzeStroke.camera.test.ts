import type { StrokeReading } from './types';
import type { Metric } from '../catalog/types';

import { createCamera } from '~dev/clipGenerator/scene/camera';
import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import { overrideFrames } from '~dev/clipGenerator/scene/sceneEffects';
import {
  analyzeScene,
  analyzeTrack,
  createNoisyTrack,
  getHiddenMetrics,
  getIssueFaultIds,
} from '~test/analysis/analyzeTrack';
import { editJoints } from '~test/analysis/editTrack';

function getReason({ hidden }: StrokeReading, metric: Metric): string | undefined {
  return hidden.find((entry) => entry.metric === metric)?.reason;
}

const scene = createStrokeScene();
const track = createNoisyTrack(scene);

describe('visibility', () => {
  it('hides stance, weight transfer and balance when the legs are cropped out', async () => {
    const stroke = await analyzeTrack(
      editJoints(track, /ankle|heel|toe/, { confidence: 0, y: 1 }),
      scene.setup
    );

    expect(getHiddenMetrics(stroke)).toEqual(['stance', 'weight_transfer', 'balance']);
    expect(getReason(stroke, 'stance')).toContain('legs were out of the frame');
  });

  it('hides the arm metrics when the hitting arm is behind the body', async () => {
    const stroke = await analyzeTrack(
      editJoints(track, /right_wrist/, { confidence: 0.3 }),
      scene.setup
    );

    expect(getHiddenMetrics(stroke)).toEqual(['contact_point', 'extension', 'follow_through']);
    expect(getReason(stroke, 'extension')).toContain('the side where you meet the ball');
  });

  it('reads a two-handed backhand from the other arm when the dominant one is hidden', async () => {
    const backhand = createStrokeScene({ shotTypeId: 'backhand_drive', isTwoHanded: true });
    const hiddenTrack = editJoints(createNoisyTrack(backhand), /right_wrist/, { confidence: 0.3 });

    expect(getHiddenMetrics(await analyzeTrack(hiddenTrack, backhand.setup))).toEqual([]);
  });

  it('leaves no measurement of a hidden metric', async () => {
    const stroke = await analyzeTrack(editJoints(track, /ankle/, { confidence: 0 }), scene.setup);

    expect(stroke.measurements.trunkLeanForwardAtContactDeg).toBeNull();
  });

  it('hides the contact point when the wrist is hidden only around contact', async () => {
    const range = { startMs: 1450, endMs: 1750 };

    const stroke = await analyzeTrack(
      editJoints(track, /right_wrist/, { confidence: 0.3 }, range),
      scene.setup
    );

    expect(getHiddenMetrics(stroke)).toContain('contact_point');
  });

  it('reads the contact point through two blurred frames', async () => {
    const blur = { x: 0.3, heatmapPeak: 0.1 };
    const blurredTrack = editJoints(track, /right_wrist/, blur, { startMs: 1600, endMs: 1640 });

    const stroke = await analyzeTrack(blurredTrack, scene.setup);

    expect(getHiddenMetrics(stroke)).toEqual([]);
    expect(getIssueFaultIds(stroke, scene.setup)).toEqual([]);
  });

  it('hides the follow-through when the clip ends at contact', async () => {
    const shortTrack = createNoisyTrack(scene, { window: { startMs: 0, endMs: 1680 } });

    expect(getReason(await analyzeTrack(shortTrack, scene.setup), 'follow_through')).toContain(
      'clip ends'
    );
  });

  it('hides the shoulder turn when the clip starts after the backswing', async () => {
    const lateTrack = createNoisyTrack(scene, { window: { startMs: 1480, endMs: 3000 } });

    expect(getReason(await analyzeTrack(lateTrack, scene.setup), 'shoulder_turn')).toContain(
      'clip starts'
    );
  });

  it('fails with insufficient_visibility when the wrist swings outside the frame', async () => {
    const range = { startMs: 0, endMs: scene.swing.finishMs };
    const croppedTrack = editJoints(track, /right_wrist/, { confidence: 0, y: 1 }, range);

    await expect(analyzeTrack(croppedTrack, scene.setup)).rejects.toMatchObject({
      code: 'insufficient_visibility',
    });
  });

  it('fails with insufficient_visibility when no joint is visible', async () => {
    const analysis = analyzeTrack(editJoints(track, /./, { confidence: 0.3 }), scene.setup);

    await expect(analysis).rejects.toMatchObject({ code: 'insufficient_visibility' });
  });
});

describe('a moving or tilted camera', () => {
  it('hides weight transfer instead of reading a pan as falling back', async () => {
    const drop = createStrokeScene({ shotTypeId: 'third_shot_drop' });
    const panningScene = overrideFrames(drop, (_frame, tMs) => ({
      camera: createCamera('side', { panDeg: (12 * (tMs - 1600)) / 1000 }),
    }));

    const stroke = await analyzeScene({ ...panningScene, setup: drop.setup });

    expect(getIssueFaultIds(stroke, drop.setup)).toEqual([]);
    expect(getReason(stroke, 'weight_transfer')).toContain('camera seemed to move');
  });

  describe.each([-25, -15, -10, 10, 15, 25])('rolled by %d degrees', (rollDeg) => {
    it.each([
      ['volley', 'side'],
      ['forehand_drive', 'side'],
      ['dink', 'side'],
      ['serve', 'behind'],
    ] as const)('fakes no fault in a %s from the %s angle', async (shotTypeId, angle) => {
      const tiltedScene = createStrokeScene({ shotTypeId, angle, camera: { rollDeg } });

      expect(getIssueFaultIds(await analyzeScene(tiltedScene), tiltedScene.setup)).toEqual([]);
    });
  });
});

describe.each([-50, 50])('a side camera %d degrees off square', (yawDeg) => {
  const faultIds = ['dink_low_knee_flexion'];
  const obliqueScene = createStrokeScene({ shotTypeId: 'dink', faultIds, camera: { yawDeg } });

  it('still finds a fault that does not depend on the angle', async () => {
    expect(getIssueFaultIds(await analyzeScene(obliqueScene), obliqueScene.setup)).toEqual(
      faultIds
    );
  });

  it('hides the contact point without calling the angle wrong', async () => {
    const stroke = await analyzeScene(obliqueScene);

    expect(getReason(stroke, 'contact_point')).toContain('diagonal');
    expect(stroke.setupMismatch).toBeNull();
  });
});

describe('a wrong declaration', () => {
  it.each(['serve', 'forehand_drive', 'backhand_drive', 'dink', 'overhead'] as const)(
    'suggests the other hand for a %s and hides the arm metrics',
    async (shotTypeId) => {
      const rightHanded = createStrokeScene({ shotTypeId });

      const stroke = await analyzeScene({
        ...rightHanded,
        setup: { ...rightHanded.setup, hittingHand: 'left' },
      });

      expect(stroke.setupMismatch).toEqual({ field: 'hittingHand', suggestedValue: 'right' });
      expect(getHiddenMetrics(stroke)).toEqual(
        expect.arrayContaining(['contact_point', 'extension', 'follow_through'])
      );
    }
  );

  it.each([
    ['front', 'side'],
    ['behind', 'side'],
    ['side', 'front'],
    ['side', 'behind'],
  ] as const)('suggests %s for such a clip declared as %s', async (actualAngle, angle) => {
    const actualScene = createStrokeScene({ angle: actualAngle });
    const setup = { ...actualScene.setup, angle };

    const stroke = await analyzeScene({ ...actualScene, setup });

    expect(stroke.setupMismatch).toEqual({ field: 'angle', suggestedValue: actualAngle });
    expect(getIssueFaultIds(stroke, setup)).toEqual([]);
  });

  it('does not suggest a hand that is out of the frame for most of its movement', async () => {
    const range = { startMs: 0, endMs: scene.swing.finishMs };
    const croppedTrack = editJoints(track, /right_wrist/, { confidence: 0, y: 1 }, range);

    const analysis = analyzeTrack(croppedTrack, { ...scene.setup, hittingHand: 'left' });

    await expect(analysis).rejects.toMatchObject({ code: 'no_swing' });
  });

  it('fails with setup_mismatch when nothing else can be read', async () => {
    const behindScene = createStrokeScene({ angle: 'behind' });
    const croppedTrack = editJoints(createNoisyTrack(behindScene), /ankle/, { confidence: 0 });

    const analysis = analyzeTrack(croppedTrack, { ...behindScene.setup, hittingHand: 'left' });

    await expect(analysis).rejects.toMatchObject({
      code: 'setup_mismatch',
      details: { setupMismatch: { field: 'hittingHand', suggestedValue: 'right' } },
    });
  });
});
