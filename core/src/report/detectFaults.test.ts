import { detectFaults, evaluateFault } from './detectFaults';
import type { JointSummary } from './types';
import { getFault } from '../catalog/catalog';
import { FAULT_RULES, getFaultRule } from '../catalog/faultRules';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';
import { MEASUREMENT_NAMES, type Measurements } from '../metrics/types';

/** Places each fault's measurement this many margins past its threshold; all others are hidden. */
function createSummary(marginCounts: Record<string, number>, isTwoHanded = false): JointSummary {
  const measurements = Object.fromEntries(
    MEASUREMENT_NAMES.map((name) => [name, null])
  ) as Measurements;
  for (const [faultId, marginCount] of Object.entries(marginCounts)) {
    const { measurement, direction, threshold } = getFaultRule(faultId);
    const offset = marginCount * MEASUREMENT_DEFINITIONS[measurement].margin;
    measurements[measurement] = direction === 'above' ? threshold + offset : threshold - offset;
  }
  return { hittingHand: 'right', isTwoHanded, measurements };
}

describe.each(FAULT_RULES)('$faultId', ({ faultId, shotTypeId }) => {
  const { revealingAngle } = getFault(faultId);

  it('is reported when its measurement is clearly faulty', () => {
    const faults = detectFaults(shotTypeId, revealingAngle, createSummary({ [faultId]: 2 }));

    expect(faults.issueFaultIds).toEqual([faultId]);
  });

  it('is absent when its measurement is clearly sound', () => {
    const faults = detectFaults(shotTypeId, revealingAngle, createSummary({ [faultId]: -2 }));

    expect(faults.issueFaultIds).toEqual([]);
    expect(faults.absentFaultIds).toContain(faultId);
  });

  it.each([-0.9, 0.9])('is uncertain at %d margins from its threshold', (marginCount) => {
    const summary = createSummary({ [faultId]: marginCount });

    expect(evaluateFault(faultId, revealingAngle, summary)).toBe('uncertain');
  });

  it('is neither reported nor absent when its measurement is hidden', () => {
    const faults = detectFaults(shotTypeId, revealingAngle, createSummary({}));

    expect(faults).toEqual({ issueFaultIds: [], absentFaultIds: [] });
  });
});

describe('detectFaults', () => {
  it('reports the three best-ranked faults in rank order', () => {
    const summary = createSummary({
      serve_low_finish: 2,
      serve_late_contact: 2,
      serve_low_shoulder_turn: 2,
      serve_low_knee_flexion: 2,
    });

    expect(detectFaults('serve', 'side', summary).issueFaultIds).toEqual([
      'serve_low_knee_flexion',
      'serve_low_shoulder_turn',
      'serve_late_contact',
    ]);
  });

  it('reports one fault for each metric', () => {
    const summary = createSummary({ overhead_late_contact: 2, overhead_low_contact: 2 });

    expect(detectFaults('overhead', 'side', summary).issueFaultIds).toEqual([
      'overhead_late_contact',
    ]);
  });
});

describe('evaluateFault', () => {
  it('ignores a measurement that the angle cannot show', () => {
    const summary = createSummary({ serve_low_shoulder_turn: 2 });

    expect(evaluateFault('serve_low_shoulder_turn', 'behind', summary)).toBe('unreadable');
  });

  it('allows a two-handed backhand a later contact', () => {
    const summary = createSummary({ backhand_drive_late_contact: 1.5 }, true);

    expect(evaluateFault('backhand_drive_late_contact', 'side', summary)).toBe('uncertain');
  });

  it('does not judge the elbow of a two-handed backhand', () => {
    const summary = createSummary({ backhand_drive_raised_elbow: 2 }, true);

    expect(evaluateFault('backhand_drive_raised_elbow', 'front', summary)).toBe('unreadable');
  });
});
