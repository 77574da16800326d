import type { MeasurementName } from './types';
import { ANGLES, type Angle, type Metric } from '../catalog/types';
import { ANKLES, HIPS, HITTING_ARM, SHOULDERS, type JointRole } from '../swing/jointRoles';
import type { Phase } from '../swing/types';

export interface MeasurementDefinition {
  metric: Metric;
  /** Phase whose frame shows the measurement. */
  phase: Phase;
  /** Camera angles from which the measurement can be read. */
  angles: readonly Angle[];
  /** True for a length along or across the court, which an oblique camera mixes up. */
  needsSquareView: boolean;
  /** Measurement error. A value closer than this to a threshold yields neither issue nor praise. */
  margin: number;
  /** Joints to highlight in that frame; the first one is the focus. */
  evidenceJoints: readonly JointRole[];
}

export const MEASUREMENT_DEFINITIONS: Record<MeasurementName, MeasurementDefinition> = {
  stanceWidthAtContact: {
    metric: 'stance',
    phase: 'contact',
    angles: ['front', 'behind'],
    needsSquareView: true,
    margin: 0.11,
    evidenceJoints: ANKLES,
  },
  strideLengthAtContact: {
    metric: 'stance',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.1,
    evidenceJoints: ANKLES,
  },
  kneeFlexionAtContactDeg: {
    metric: 'stance',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: false,
    margin: 8,
    evidenceJoints: ['hitting_knee', 'off_knee', ...HIPS, ...ANKLES],
  },
  wristHeightAtReady: {
    metric: 'stance',
    phase: 'ready',
    angles: ['side', 'front'],
    needsSquareView: false,
    margin: 0.08,
    evidenceJoints: HITTING_ARM,
  },
  shoulderTurnAtBackswingDeg: {
    metric: 'shoulder_turn',
    phase: 'backswing',
    angles: ['side', 'front'],
    needsSquareView: false,
    margin: 12,
    evidenceJoints: SHOULDERS,
  },
  hipForwardDisplacement: {
    metric: 'weight_transfer',
    phase: 'finish',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.08,
    evidenceJoints: [...HIPS, ...ANKLES],
  },
  trunkForwardOffsetAtContact: {
    metric: 'weight_transfer',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.08,
    evidenceJoints: [...HIPS, ...SHOULDERS, ...ANKLES],
  },
  wristForwardOffsetAtContact: {
    metric: 'contact_point',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.12,
    evidenceJoints: HITTING_ARM,
  },
  wristHeightAtContact: {
    metric: 'contact_point',
    phase: 'contact',
    angles: ['side', 'front'],
    needsSquareView: false,
    margin: 0.12,
    evidenceJoints: HITTING_ARM,
  },
  wristSideReachAtContact: {
    metric: 'contact_point',
    phase: 'contact',
    angles: ['front'],
    needsSquareView: true,
    margin: 0.12,
    evidenceJoints: HITTING_ARM,
  },
  wristRearwardOffsetAtBackswing: {
    metric: 'extension',
    phase: 'backswing',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.1,
    evidenceJoints: HITTING_ARM,
  },
  elbowFlexionAtContactDeg: {
    metric: 'extension',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: false,
    margin: 22,
    evidenceJoints: ['hitting_elbow', 'hitting_shoulder', 'hitting_wrist'],
  },
  elbowHeightAtContact: {
    metric: 'extension',
    phase: 'contact',
    angles: ['front', 'behind'],
    needsSquareView: false,
    margin: 0.08,
    evidenceJoints: ['hitting_elbow', 'hitting_shoulder', 'hitting_wrist'],
  },
  trunkLeanForwardAtContactDeg: {
    metric: 'balance',
    phase: 'contact',
    angles: ['side'],
    needsSquareView: true,
    margin: 4,
    evidenceJoints: [...SHOULDERS, ...HIPS],
  },
  trunkLeanSideAtContactDeg: {
    metric: 'balance',
    phase: 'contact',
    angles: ['front', 'behind'],
    needsSquareView: true,
    margin: 3,
    evidenceJoints: [...SHOULDERS, ...HIPS],
  },
  headVerticalDisplacement: {
    metric: 'balance',
    phase: 'contact',
    angles: ANGLES,
    needsSquareView: false,
    margin: 0.05,
    evidenceJoints: ['nose'],
  },
  offHandHeightAtBackswing: {
    metric: 'balance',
    phase: 'backswing',
    angles: ANGLES,
    needsSquareView: false,
    margin: 0.1,
    evidenceJoints: ['off_wrist', 'off_elbow', 'off_shoulder'],
  },
  wristReachAfterContact: {
    metric: 'follow_through',
    phase: 'finish',
    angles: ['side'],
    needsSquareView: true,
    margin: 0.08,
    evidenceJoints: HITTING_ARM,
  },
  wristHeightAtFinish: {
    metric: 'follow_through',
    phase: 'finish',
    angles: ANGLES,
    needsSquareView: false,
    margin: 0.1,
    evidenceJoints: HITTING_ARM,
  },
  wristLateralOffsetAtFinish: {
    metric: 'follow_through',
    phase: 'finish',
    angles: ['front'],
    needsSquareView: true,
    margin: 0.12,
    evidenceJoints: HITTING_ARM,
  },
};
