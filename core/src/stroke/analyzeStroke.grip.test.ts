import { createStrokeScene } from '~dev/clipGenerator/scene/createStrokeScene';
import {
  analyzeTrack,
  createNoisyTrack,
  getHiddenMetrics,
  getIssueFaultIds,
} from '~test/analysis/analyzeTrack';
import { editJoints } from '~test/analysis/editTrack';

const TWO_HANDED_BACKHAND = { shotTypeId: 'backhand_drive', isTwoHanded: true } as const;

describe('a two-handed backhand that is declared one-handed', () => {
  const scene = createStrokeScene(TWO_HANDED_BACKHAND);
  const setup = { ...scene.setup, isTwoHanded: false };

  it('is read from the other arm when the dominant one is hidden', async () => {
    const track = editJoints(createNoisyTrack(scene), /right_wrist/, { confidence: 0.3 });

    expect(getHiddenMetrics(await analyzeTrack(track, setup))).not.toContain('extension');
  });

  it('hides a contact point that is late only for one hand', async () => {
    // Two frames early, the wrist is between the two thresholds.
    const selection = { kind: 'frame', tMs: scene.swing.contactMs - 67 } as const;

    const { hidden } = await analyzeTrack(createNoisyTrack(scene), setup, selection);

    expect(hidden).toEqual([
      { metric: 'contact_point', reason: expect.stringContaining('two-handed') },
    ]);
  });

  it('reports a fault that holds for both grips', async () => {
    const faultIds = ['backhand_drive_rear_weight'];
    const track = createNoisyTrack(createStrokeScene({ ...TWO_HANDED_BACKHAND, faultIds }));

    expect(getIssueFaultIds(await analyzeTrack(track, setup), setup)).toEqual(faultIds);
  });
});

it('does not read a one-handed backhand from the free arm', async () => {
  const scene = createStrokeScene({ shotTypeId: 'backhand_drive' });
  const track = editJoints(createNoisyTrack(scene), /right_wrist/, { confidence: 0.3 });

  expect(getHiddenMetrics(await analyzeTrack(track, scene.setup))).toContain('extension');
});
