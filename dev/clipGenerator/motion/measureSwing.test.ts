import { measureSwing } from './measureSwing';
import { solveSkeleton } from './solveSkeleton';
import { READY_POSE } from './swingStyles';
import type { BodyPose, Motion } from './types';

const SETUP = { shotTypeId: 'forehand_drive', hittingHand: 'right' } as const;
const FOOTING = {
  left: { x: 0.25, z: 0.1, yawDeg: 0, lift: 0 },
  right: { x: -0.25, z: -0.1, yawDeg: 0, lift: 0 },
};

function createStillMotion(overrides: Partial<BodyPose>): Motion {
  return () => solveSkeleton({ ...READY_POSE, ...overrides }, FOOTING, { x: 0, y: 0, z: 0 });
}

// The generated torso is 0.5 m long, so a length in torso lengths is twice that in metres.
it.each([
  ['stanceWidthAtContact', {}, 1],
  ['strideLengthAtContact', {}, 0.4],
  ['kneeFlexionAtContactDeg', { kneeFlexionDeg: 50 }, 50],
  ['shoulderTurnAtBackswingDeg', { shoulderTurnDeg: -60, leanForwardDeg: 0 }, 60],
  ['wristForwardOffsetAtContact', { wristForward: 0.3 }, 0.6],
  ['wristRearwardOffsetAtBackswing', { wristForward: -0.1 }, 0.2],
  ['wristHeightAtContact', { wristHeight: 0.35 }, 0.7],
  ['wristSideReachAtContact', { wristSide: 0.3 }, 0.6],
  ['wristLateralOffsetAtFinish', { wristForward: 0.3, wristSide: -0.1 }, 0.2],
  ['trunkLeanForwardAtContactDeg', { leanForwardDeg: -10 }, -10],
  ['trunkLeanSideAtContactDeg', { leanSideDeg: -25 }, 25],
] as const)('measures %s of the pose %j as %d', (name, overrides, expectedValue) => {
  const { measurements } = measureSwing(createStillMotion(overrides), SETUP, 0);

  expect(measurements[name]).toBeCloseTo(expectedValue);
});

it('places the backswing where the wrist is rearmost', () => {
  const motion: Motion = (tMs) =>
    createStillMotion({ wristForward: Math.abs(tMs - 700) / 4000 })(tMs);

  expect(measureSwing(motion, SETUP, 1000).swing.backswingMs).toBe(700);
});
