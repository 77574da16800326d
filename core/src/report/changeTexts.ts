import type { MeasurementName } from '../metrics/types';

/** What the later stroke does differently, for a measurement that increased or decreased. */
export const CHANGE_TEXTS: Record<MeasurementName, { increase: string; decrease: string }> = {
  stanceWidthAtContact: {
    increase: 'Your feet are wider apart than before.',
    decrease: 'Your feet are closer together than before.',
  },
  strideLengthAtContact: {
    increase: 'Your stride is longer than before.',
    decrease: 'Your stride is shorter than before.',
  },
  kneeFlexionAtContactDeg: {
    increase: 'Your knees bend more than before.',
    decrease: 'Your knees bend less than before.',
  },
  wristHeightAtReady: {
    increase: 'You wait with your paddle hand higher than before.',
    decrease: 'You wait with your paddle hand lower than before.',
  },
  shoulderTurnAtBackswingDeg: {
    increase: 'Your shoulders turn farther than before.',
    decrease: 'Your shoulders turn less than before.',
  },
  // Signed measurements are worded so that they also hold when both values are negative.
  hipForwardDisplacement: {
    increase: 'Your hips end the swing farther forward than before.',
    decrease: 'Your hips end the swing farther back than before.',
  },
  trunkForwardOffsetAtContact: {
    increase: 'Your weight is farther forward as you hit.',
    decrease: 'Your weight is farther back as you hit.',
  },
  wristForwardOffsetAtContact: {
    increase: 'Your paddle hand is farther forward around contact.',
    decrease: 'Your paddle hand is farther back around contact.',
  },
  wristHeightAtContact: {
    increase: 'Your paddle hand is higher around contact.',
    decrease: 'Your paddle hand is lower around contact.',
  },
  wristSideReachAtContact: {
    increase: 'Your paddle hand is farther out to the side around contact.',
    decrease: 'Your paddle hand is closer to your body around contact.',
  },
  wristRearwardOffsetAtBackswing: {
    increase: 'Your backswing is longer than before.',
    decrease: 'Your backswing is shorter than before.',
  },
  elbowFlexionAtContactDeg: {
    increase: 'Your arm is more bent as you hit.',
    decrease: 'Your arm is straighter as you hit.',
  },
  elbowHeightAtContact: {
    increase: 'Your elbow is higher as you hit.',
    decrease: 'Your elbow is lower as you hit.',
  },
  trunkLeanForwardAtContactDeg: {
    increase: 'Your chest is farther forward over your hips as you hit.',
    decrease: 'Your chest is farther back over your hips as you hit.',
  },
  trunkLeanSideAtContactDeg: {
    increase: 'You lean to the side more than before.',
    decrease: 'You lean to the side less than before.',
  },
  headVerticalDisplacement: {
    increase: 'Your head comes out of the shot higher than before.',
    decrease: 'Your head stays lower through the shot than before.',
  },
  offHandHeightAtBackswing: {
    increase: 'Your free hand is higher as you prepare.',
    decrease: 'Your free hand is lower as you prepare.',
  },
  wristReachAfterContact: {
    increase: 'Your hand travels farther toward the net after the hit.',
    decrease: 'Your hand stops shorter after the hit.',
  },
  wristHeightAtFinish: {
    increase: 'Your hand finishes higher than before.',
    decrease: 'Your hand finishes lower than before.',
  },
  wristLateralOffsetAtFinish: {
    increase: 'Your hand finishes farther toward your free side.',
    decrease: 'Your hand finishes farther toward your paddle side.',
  },
};
