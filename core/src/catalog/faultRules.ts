import { SHOT_TYPE_IDS, type ShotTypeId } from './types';
import type { MeasurementName } from '../metrics/types';

export interface FaultRule {
  faultId: string;
  shotTypeId: ShotTypeId;
  /** Priority within the shot; rank 1 is fixed first. */
  rank: number;
  measurement: MeasurementName;
  /** Side of the threshold on which the fault is present. */
  direction: 'below' | 'above';
  threshold: number;
  /** Threshold for a two-handed stroke; null when the fault does not apply to one. */
  twoHandedThreshold: number | null;
}

type RuleRow = [
  faultId: string,
  measurement: MeasurementName,
  direction: FaultRule['direction'],
  threshold: number,
  twoHandedThreshold?: number | null,
];

/** Rows are in rank order: base and preparation, then weight, contact, arm and finish. */
const RULE_ROWS: Record<ShotTypeId, RuleRow[]> = {
  serve: [
    ['serve_low_knee_flexion', 'kneeFlexionAtContactDeg', 'below', 20],
    ['serve_low_shoulder_turn', 'shoulderTurnAtBackswingDeg', 'below', 25],
    ['serve_no_weight_transfer', 'hipForwardDisplacement', 'below', 0.15],
    ['serve_lateral_trunk_lean', 'trunkLeanSideAtContactDeg', 'above', 30],
    ['serve_late_contact', 'wristForwardOffsetAtContact', 'below', 0.1],
    ['serve_wide_contact', 'wristSideReachAtContact', 'above', 1.15],
    ['serve_high_elbow_flexion', 'elbowFlexionAtContactDeg', 'above', 65],
    ['serve_low_finish', 'wristHeightAtFinish', 'below', 0.55],
  ],
  return: [
    ['return_backward_travel', 'hipForwardDisplacement', 'below', -0.1],
    ['return_excess_forward_travel', 'hipForwardDisplacement', 'above', 2],
    ['return_low_knee_flexion', 'kneeFlexionAtContactDeg', 'below', 25],
    ['return_low_shoulder_turn', 'shoulderTurnAtBackswingDeg', 'below', 30],
    ['return_long_backswing', 'wristRearwardOffsetAtBackswing', 'above', 1],
    ['return_lateral_trunk_lean', 'trunkLeanSideAtContactDeg', 'above', 30],
    ['return_late_contact', 'wristForwardOffsetAtContact', 'below', 0.2],
    ['return_short_follow_through', 'wristReachAfterContact', 'below', 0.55],
  ],
  forehand_drive: [
    ['forehand_drive_low_shoulder_turn', 'shoulderTurnAtBackswingDeg', 'below', 40],
    ['forehand_drive_low_knee_flexion', 'kneeFlexionAtContactDeg', 'below', 25],
    ['forehand_drive_rear_weight', 'trunkForwardOffsetAtContact', 'below', -0.15],
    ['forehand_drive_long_backswing', 'wristRearwardOffsetAtBackswing', 'above', 1.15],
    ['forehand_drive_close_contact', 'wristSideReachAtContact', 'below', 0.55],
    ['forehand_drive_late_contact', 'wristForwardOffsetAtContact', 'below', 0.25],
    ['forehand_drive_head_rise', 'headVerticalDisplacement', 'above', 0.35],
    ['forehand_drive_short_follow_through', 'wristReachAfterContact', 'below', 0.6],
  ],
  backhand_drive: [
    ['backhand_drive_low_shoulder_turn', 'shoulderTurnAtBackswingDeg', 'below', 50],
    ['backhand_drive_short_stride', 'strideLengthAtContact', 'below', 0.5, 0.3],
    ['backhand_drive_rear_weight', 'trunkForwardOffsetAtContact', 'below', -0.15],
    ['backhand_drive_lateral_trunk_lean', 'trunkLeanSideAtContactDeg', 'above', 30],
    ['backhand_drive_late_contact', 'wristForwardOffsetAtContact', 'below', 0.45, 0.2],
    ['backhand_drive_raised_elbow', 'elbowHeightAtContact', 'above', -0.2, null],
    ['backhand_drive_short_follow_through', 'wristReachAfterContact', 'below', 0.6, 0.45],
  ],
  third_shot_drop: [
    ['third_shot_drop_backward_travel', 'hipForwardDisplacement', 'below', -0.1],
    ['third_shot_drop_excess_forward_travel', 'hipForwardDisplacement', 'above', 1.4],
    ['third_shot_drop_low_knee_flexion', 'kneeFlexionAtContactDeg', 'below', 35],
    ['third_shot_drop_long_backswing', 'wristRearwardOffsetAtBackswing', 'above', 0.45],
    ['third_shot_drop_wide_contact', 'wristSideReachAtContact', 'above', 1.2],
    ['third_shot_drop_late_contact', 'wristForwardOffsetAtContact', 'below', 0.35],
    ['third_shot_drop_short_follow_through', 'wristReachAfterContact', 'below', 0.5],
    ['third_shot_drop_cross_body_finish', 'wristLateralOffsetAtFinish', 'above', 0.55],
  ],
  dink: [
    ['dink_narrow_stance', 'stanceWidthAtContact', 'below', 0.7],
    ['dink_low_knee_flexion', 'kneeFlexionAtContactDeg', 'below', 35],
    ['dink_excess_trunk_lean', 'trunkLeanForwardAtContactDeg', 'above', 55],
    ['dink_lateral_trunk_lean', 'trunkLeanSideAtContactDeg', 'above', 30],
    ['dink_long_backswing', 'wristRearwardOffsetAtBackswing', 'above', -0.1],
    ['dink_late_contact', 'wristForwardOffsetAtContact', 'below', 0.55],
    ['dink_head_rise', 'headVerticalDisplacement', 'above', 0.3],
    ['dink_cross_body_finish', 'wristLateralOffsetAtFinish', 'above', 0.45],
  ],
  volley: [
    ['volley_low_ready_wrist', 'wristHeightAtReady', 'below', 0.1],
    ['volley_narrow_stance', 'stanceWidthAtContact', 'below', 0.7],
    ['volley_long_backswing', 'wristRearwardOffsetAtBackswing', 'above', 0],
    ['volley_backward_trunk_lean', 'trunkLeanForwardAtContactDeg', 'below', -3],
    ['volley_late_contact', 'wristForwardOffsetAtContact', 'below', 0.45],
    ['volley_raised_elbow', 'elbowHeightAtContact', 'above', -0.2],
    ['volley_cross_body_finish', 'wristLateralOffsetAtFinish', 'above', 0.65],
  ],
  overhead: [
    ['overhead_low_shoulder_turn', 'shoulderTurnAtBackswingDeg', 'below', 45],
    ['overhead_backward_travel', 'hipForwardDisplacement', 'below', -0.3],
    ['overhead_low_off_hand', 'offHandHeightAtBackswing', 'below', 1],
    ['overhead_late_contact', 'wristForwardOffsetAtContact', 'below', 0],
    ['overhead_low_contact', 'wristHeightAtContact', 'below', 1.55],
    ['overhead_high_elbow_flexion', 'elbowFlexionAtContactDeg', 'above', 60],
    ['overhead_lateral_trunk_lean', 'trunkLeanSideAtContactDeg', 'above', 35],
    ['overhead_short_follow_through', 'wristLateralOffsetAtFinish', 'below', -0.3],
  ],
};

export const FAULT_RULES: readonly FaultRule[] = SHOT_TYPE_IDS.flatMap((shotTypeId) =>
  RULE_ROWS[shotTypeId].map(
    ([faultId, measurement, direction, threshold, twoHandedThreshold = threshold], index) => ({
      faultId,
      shotTypeId,
      rank: index + 1,
      measurement,
      direction,
      threshold,
      twoHandedThreshold,
    })
  )
);

export function getFaultRule(faultId: string): FaultRule {
  const rule = FAULT_RULES.find((candidate) => candidate.faultId === faultId);
  if (!rule) {
    throw new Error(`No fault rule has faultId "${faultId}".`);
  }
  return rule;
}

/** Returns the shot's rules in rank order. */
export function getFaultRulesForShot(shotTypeId: ShotTypeId): FaultRule[] {
  return FAULT_RULES.filter((rule) => rule.shotTypeId === shotTypeId);
}

/** Returns how far a value lies on the faulty side of the threshold; null if none applies. */
export function getThresholdExcess(
  rule: FaultRule,
  value: number,
  isTwoHanded: boolean
): number | null {
  const threshold = isTwoHanded ? rule.twoHandedThreshold : rule.threshold;
  if (threshold === null) {
    return null;
  }
  return rule.direction === 'above' ? value - threshold : threshold - value;
}
