import { getFault } from '@sideon/core/catalog/catalog';
import { FAULT_RULES } from '@sideon/core/catalog/faultRules';
import { SHOT_TYPE_IDS } from '@sideon/core/catalog/types';
import type { JointName } from '@sideon/core/pose/types';
import { evaluateFault } from '@sideon/core/report/detectFaults';

import { createSwingMotion, type SwingOptions } from './createSwingMotion';
import { measureSwing } from './measureSwing';
import { SWING_STYLES } from './swingStyles';
import type { Motion } from './types';
import { getDistance } from '../vector';

const CONTACT_MS = 1500;
const SAMPLE_TIMES_MS = Array.from({ length: 300 }, (_, index) => index * 10);
const SOUND_FOREHAND: SwingOptions = {
  shotTypeId: 'forehand_drive',
  hittingHand: 'right',
  isTwoHanded: false,
  faultIds: [],
  faultSeverity: 2,
  contactTimesMs: [CONTACT_MS],
};

function listPresentFaultIds(overrides: Partial<SwingOptions>): string[] {
  const options = { ...SOUND_FOREHAND, ...overrides };
  const { measurements } = measureSwing(createSwingMotion(options), options, CONTACT_MS);
  return FAULT_RULES.filter(({ shotTypeId }) => shotTypeId === options.shotTypeId)
    .map(({ faultId }) => faultId)
    .filter(
      (id) =>
        evaluateFault(id, getFault(id).revealingAngle, { ...options, measurements }) === 'present'
    );
}

function getLengthRange(motion: Motion, from: JointName, to: JointName): number {
  const lengths = SAMPLE_TIMES_MS.map((tMs) => getDistance(motion(tMs)[from], motion(tMs)[to]));
  return Math.max(...lengths) - Math.min(...lengths);
}

describe.each(SHOT_TYPE_IDS)('a sound %s', (shotTypeId) => {
  const motion = createSwingMotion({ ...SOUND_FOREHAND, shotTypeId });

  it('has no fault', () => {
    expect(listPresentFaultIds({ shotTypeId })).toEqual([]);
  });

  it('keeps the length of every limb bone', () => {
    const lengthRanges = [
      getLengthRange(motion, 'right_shoulder', 'right_elbow'),
      getLengthRange(motion, 'right_elbow', 'right_wrist'),
      getLengthRange(motion, 'left_hip', 'left_knee'),
      getLengthRange(motion, 'left_knee', 'left_ankle'),
    ];

    expect(Math.max(...lengthRanges)).toBeLessThan(1e-6);
  });

  it('moves the wrist toward the net fastest just before contact', () => {
    const expectedPeakMs = CONTACT_MS - SWING_STYLES[shotTypeId].stroke.paddleLagMs;
    const speeds = SAMPLE_TIMES_MS.map(
      (tMs) => motion(tMs + 5).right_wrist.z - motion(tMs - 5).right_wrist.z
    );
    const peakMs = SAMPLE_TIMES_MS[speeds.indexOf(Math.max(...speeds))];

    expect(Math.abs(peakMs - expectedPeakMs)).toBeLessThanOrEqual(30);
  });

  it('keeps the front foot planted through contact', () => {
    const ankle = shotTypeId === 'backhand_drive' ? 'right_ankle' : 'left_ankle';
    const [before, after] = [CONTACT_MS - 100, CONTACT_MS + 100].map((tMs) => motion(tMs)[ankle]);

    expect(Math.hypot(after.x - before.x, after.z - before.z)).toBeLessThan(0.001);
  });
});

it.each(FAULT_RULES)('shows $faultId and no unrelated fault', ({ faultId, shotTypeId }) => {
  const impliedFaultId = faultId.endsWith('late_contact') ? `${shotTypeId}_long_backswing` : null;

  const presentFaultIds = listPresentFaultIds({ shotTypeId, faultIds: [faultId] });

  expect(presentFaultIds.filter((id) => id !== impliedFaultId)).toEqual([faultId]);
});

it('keeps the hands together in a two-handed backhand', () => {
  const options = { ...SOUND_FOREHAND, shotTypeId: 'backhand_drive', isTwoHanded: true } as const;

  const { left_wrist, right_wrist } = createSwingMotion(options)(CONTACT_MS);

  expect(getDistance(left_wrist, right_wrist)).toBeLessThan(0.15);
});

it('gives a left-handed swing the measurements of the right-handed one', () => {
  const [left, right] = (['left', 'right'] as const).map((hittingHand) => {
    const options = { ...SOUND_FOREHAND, hittingHand };
    return measureSwing(createSwingMotion(options), options, CONTACT_MS).measurements;
  });

  expect(Object.values(left)).toEqual(Object.values(right).map((value) => expect.closeTo(value)));
});

it("rejects another shot's fault", () => {
  expect(() => createSwingMotion({ ...SOUND_FOREHAND, faultIds: ['dink_head_rise'] })).toThrow(
    'faultId "dink_head_rise" is not a fault of shotTypeId "forehand_drive".'
  );
});
