import type { MeasurementName } from '@sideon/core/metrics/types';

/**
 * A fault is clear when it is past its threshold by twice these values. They are fixed, so that
 * widening one of the app's margins cannot improve the detection figure.
 */
export const REFERENCE_MARGINS: Record<MeasurementName, number> = {
  stanceWidthAtContact: 0.08,
  strideLengthAtContact: 0.08,
  kneeFlexionAtContactDeg: 7,
  wristHeightAtReady: 0.08,
  shoulderTurnAtBackswingDeg: 10,
  hipForwardDisplacement: 0.05,
  trunkForwardOffsetAtContact: 0.08,
  wristForwardOffsetAtContact: 0.1,
  wristHeightAtContact: 0.1,
  wristSideReachAtContact: 0.1,
  wristRearwardOffsetAtBackswing: 0.08,
  elbowFlexionAtContactDeg: 12,
  elbowHeightAtContact: 0.08,
  trunkLeanForwardAtContactDeg: 5,
  trunkLeanSideAtContactDeg: 5,
  headVerticalDisplacement: 0.05,
  offHandHeightAtBackswing: 0.1,
  wristReachAfterContact: 0.08,
  wristHeightAtFinish: 0.1,
  wristLateralOffsetAtFinish: 0.1,
};
