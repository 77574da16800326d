import { MEASUREMENT_DEFINITIONS } from './measurementDefinitions';
import type { MeasurementName } from './types';
import type { Hand } from '../catalog/types';
import type { JointName } from '../pose/types';
import type { StrokeReading } from '../stroke/types';
import { getJointName } from '../swing/jointRoles';

export interface MeasurementEvidence {
  /** Time of the frame that shows the measurement. */
  tMs: number;
  jointNames: JointName[];
  /** The member of jointNames that a label points at. */
  focusJointName: JointName;
}

export function getMeasurementEvidence(
  name: MeasurementName,
  stroke: Pick<StrokeReading, 'swing'>,
  hittingHand: Hand
): MeasurementEvidence {
  const { phase, evidenceJoints } = MEASUREMENT_DEFINITIONS[name];
  const jointNames = evidenceJoints.map((role) => getJointName(role, hittingHand));
  return { tMs: stroke.swing[`${phase}Ms`], jointNames, focusJointName: jointNames[0] };
}
