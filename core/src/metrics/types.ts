import type { Metric } from '../catalog/types';

/** Names ending in Deg are in degrees; all others are in torso lengths. */
export const MEASUREMENT_NAMES = [
  'stanceWidthAtContact',
  'strideLengthAtContact',
  'kneeFlexionAtContactDeg',
  'wristHeightAtReady',
  'shoulderTurnAtBackswingDeg',
  'hipForwardDisplacement',
  'trunkForwardOffsetAtContact',
  'wristForwardOffsetAtContact',
  'wristHeightAtContact',
  'wristSideReachAtContact',
  'wristRearwardOffsetAtBackswing',
  'elbowFlexionAtContactDeg',
  'elbowHeightAtContact',
  'trunkLeanForwardAtContactDeg',
  'trunkLeanSideAtContactDeg',
  'headVerticalDisplacement',
  'offHandHeightAtBackswing',
  'wristReachAfterContact',
  'wristHeightAtFinish',
  'wristLateralOffsetAtFinish',
] as const;
export type MeasurementName = (typeof MEASUREMENT_NAMES)[number];

/** A value is null when the measurement could not be read. */
export type Measurements = Record<MeasurementName, number | null>;

export interface MetricReading {
  metric: Metric;
  visible: boolean;
  /** The metric's primary measurement. */
  value: number | null;
  note: string;
}

export interface HiddenMetric {
  metric: Metric;
  /** User-facing text: what was hidden and where to put the phone next time. */
  reason: string;
}

/** Why a measurement or a metric could not be read. */
export const HIDDEN_CAUSES = [
  'angle',
  'wrong_hand',
  'wrong_grip',
  'wrong_angle',
  'oblique_view',
  'camera_motion',
  'clip_starts_late',
  'clip_ends_early',
  'legs_out_of_frame',
  'legs_covered',
  'arm_out_of_frame',
  'arm_covered',
  'upper_body_hidden',
  'ambiguous',
] as const;
export type HiddenCause = (typeof HIDDEN_CAUSES)[number];

export type MeasurementResult =
  { value: number; cause: null } | { value: null; cause: HiddenCause };
