import { getMeasurementEvidence } from './getMeasurementEvidence';

const stroke = { swing: { readyMs: 100, backswingMs: 600, contactMs: 900, finishMs: 1300 } };

it("points at the frame of the measurement's phase", () => {
  expect(getMeasurementEvidence('wristRearwardOffsetAtBackswing', stroke, 'right').tMs).toBe(600);
});

it('focuses on the hitting arm of a left-handed player', () => {
  const evidence = getMeasurementEvidence('elbowFlexionAtContactDeg', stroke, 'left');

  expect(evidence.focusJointName).toBe('left_elbow');
});

it('focuses on the other arm for the free hand', () => {
  const evidence = getMeasurementEvidence('offHandHeightAtBackswing', stroke, 'left');

  expect(evidence.focusJointName).toBe('right_wrist');
});
