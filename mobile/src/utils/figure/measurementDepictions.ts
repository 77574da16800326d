import type { FaultRule } from '@sideon/core/catalog/faultRules';
import type { MeasurementName } from '@sideon/core/metrics/types';
import type { Phase } from '@sideon/core/swing/types';

import type { FigurePose, Point, Skeleton } from './types';
import { addVectors, scaleVector } from './vector';

type JointSelector = (skeleton: Skeleton<Point>) => Point;

/** Returns the changes that turn a sound posture into the fault. */
type Deviation = (pose: FigurePose, rule: FaultRule) => Partial<FigurePose>;

interface MeasurementDepiction extends Partial<Record<FaultRule['direction'], Deviation>> {
  focus: JointSelector[];
  /** A reference line through a joint, taken at startPhase if there is one. */
  guide?: { axis: 'vertical' | 'horizontal'; through: JointSelector };
  /** For a measurement of movement: the phase in which the movement starts. */
  startPhase?: Phase;
  /** Changes to the sound posture that both figures need to show the measurement. */
  emphasis?: Partial<FigurePose>;
}

const getWrist: JointSelector = (skeleton) => skeleton.hittingArm.end;
const getElbow: JointSelector = (skeleton) => skeleton.hittingArm.middle;
const getOffWrist: JointSelector = (skeleton) => skeleton.offArm.end;
const getHead: JointSelector = (skeleton) => skeleton.head;
const getNeck: JointSelector = (skeleton) => skeleton.neck;
const getPelvis: JointSelector = (skeleton) => skeleton.pelvis;
const getLeadKnee: JointSelector = (skeleton) => skeleton.leadLeg.middle;
const getLeadAnkle: JointSelector = (skeleton) => skeleton.leadLeg.end;
const getTrailAnkle: JointSelector = (skeleton) => skeleton.trailLeg.end;
const getChest: JointSelector = ({ neck, pelvis }) => ({
  x: (2 * neck.x + pelvis.x) / 3,
  y: (2 * neck.y + pelvis.y) / 3,
});
const getMidStance: JointSelector = ({ leadLeg, trailLeg }) => ({
  x: (leadLeg.end.x + trailLeg.end.x) / 2,
  y: 0,
});

const HIP_VERTICAL = { axis: 'vertical', through: getPelvis } as const;
const SHOULDER_LEVEL = { axis: 'horizontal', through: getNeck } as const;

const STRAIGHT_LEGS = { kneeFlexionDeg: 0, hipShift: 0, trailFootLift: 0, shoulderTurnDeg: 0 };
const WEIGHT_BACK = {
  hipShift: -0.34,
  kneeFlexionDeg: 4,
  forwardLeanDeg: -14,
  leadFootLift: 0.08,
  trailFootLift: 0,
};

/** Where the wrist is when the ball gets past the contact point depends on the ball's height. */
function getLateContact(pose: FigurePose): Partial<FigurePose> {
  if (isArmOverhead(pose)) {
    return { wristTarget: [-0.6, 0.92, 0.15], forwardLeanDeg: -14, shoulderTurnDeg: 30 };
  }
  const forwardLeanDeg = pose.forwardLeanDeg / 2;
  const isBallAtChest = pose.wristTarget[1] > -0.3;
  if (isBallAtChest) {
    return {
      wristTarget: [0.22, -0.48, 0.1],
      elbowDirection: [-1, -0.2, 0],
      paddleBias: [0.2, 0.7, 0],
      forwardLeanDeg,
    };
  }
  return {
    wristTarget: [pose.isBackhand ? -0.5 : -0.22, -0.98, 0.2],
    elbowDirection: [pose.isBackhand ? 1 : -1, -0.2, 0],
    paddleBias: [-0.5, 0, 0],
    forwardLeanDeg,
  };
}

function isArmOverhead(pose: FigurePose): boolean {
  return pose.wristTarget[1] > 0.5;
}

/** How each measurement is illustrated, with a deviation for each direction that has a fault. */
export const MEASUREMENT_DEPICTIONS: Record<MeasurementName, MeasurementDepiction> = {
  stanceWidthAtContact: {
    focus: [getLeadAnkle, getTrailAnkle],
    emphasis: { stride: 0, trailFootLift: 0 },
    below: () => ({ stanceWidth: 0.3, kneeFlexionDeg: 25 }),
  },
  strideLengthAtContact: {
    focus: [getLeadAnkle, getTrailAnkle],
    below: () => ({ stride: 0.35, stanceWidth: 0.5, hipShift: 0, trailFootLift: 0 }),
  },
  kneeFlexionAtContactDeg: {
    focus: [getLeadKnee],
    below: (pose) => ({
      ...STRAIGHT_LEGS,
      stride: pose.stride * 0.6,
      forwardLeanDeg: pose.forwardLeanDeg * 1.3,
    }),
  },
  wristHeightAtReady: {
    focus: [getWrist],
    guide: { axis: 'horizontal', through: getPelvis },
    below: () => ({
      wristTarget: [0.2, -1.1, 0.1],
      paddleBias: [0.3, -0.3, 0],
      offWristTarget: [-0.1, -1.1, 0],
    }),
  },
  shoulderTurnAtBackswingDeg: {
    focus: [getChest],
    below: (pose) => ({
      shoulderTurnDeg: -4,
      stride: pose.stride * 0.4,
      offWristTarget: [0.3, -1, -0.1],
    }),
  },
  hipForwardDisplacement: {
    focus: [getPelvis],
    guide: HIP_VERTICAL,
    startPhase: 'backswing',
    emphasis: { travel: 0.15 },
    // A negative threshold marks travel away from the net; a positive one, too little toward it.
    below: (_pose, rule) =>
      rule.threshold < 0
        ? { ...WEIGHT_BACK, travel: -0.4, leadFootLift: 0.25 }
        : { travel: 0, hipShift: -0.15, forwardLeanDeg: 0, trailFootLift: 0 },
    above: () => ({
      travel: 0.9,
      hipShift: 0.4,
      trailFootLift: 0.85,
      kneeFlexionDeg: 35,
      forwardLeanDeg: 30,
      wristTarget: [0.6, -0.1, 0],
    }),
  },
  trunkForwardOffsetAtContact: {
    focus: [getPelvis],
    guide: { axis: 'vertical', through: getMidStance },
    emphasis: { hipShift: 0.3, kneeFlexionDeg: 14 },
    below: () => WEIGHT_BACK,
  },
  wristForwardOffsetAtContact: {
    focus: [getWrist],
    guide: HIP_VERTICAL,
    below: getLateContact,
  },
  wristHeightAtContact: {
    focus: [getWrist],
    guide: { axis: 'horizontal', through: getHead },
    below: () => ({ wristTarget: [0.7, -0.05, 0.2], elbowDirection: [0, -1, 0], trailFootLift: 0 }),
  },
  wristSideReachAtContact: {
    focus: [getWrist],
    guide: HIP_VERTICAL,
    below: () => ({ wristTarget: [0.3, -0.92, -0.08], paddleBias: [-0.6, 0, 0.5] }),
    above: () => ({ wristTarget: [0.1, -0.35, 1.1], sideLeanDeg: 14, paddleBias: [0, 0, 0] }),
  },
  wristRearwardOffsetAtBackswing: {
    focus: [getWrist],
    guide: HIP_VERTICAL,
    above: (pose) => ({
      wristTarget: [
        Math.min(pose.wristTarget[0] - 0.85, -0.85),
        pose.wristTarget[1] / 2 + 0.15,
        0.1,
      ],
      elbowDirection: [-0.3, -1, 0],
      paddleBias: [-0.2, 0.4, 0],
      shoulderTurnDeg: Math.max(pose.shoulderTurnDeg, 50),
    }),
  },
  elbowFlexionAtContactDeg: {
    focus: [getElbow],
    above: (pose) => ({
      wristTarget: addVectors(scaleVector(pose.wristTarget, 0.55), [0.1, 0, 0]),
    }),
  },
  elbowHeightAtContact: {
    focus: [getElbow],
    guide: SHOULDER_LEVEL,
    above: (pose) => {
      const inward = pose.isBackhand ? 1 : -1;
      return {
        wristTarget: [0.3, -0.45, -0.2 * inward],
        elbowDirection: [0, 1, -inward],
        paddleBias: [-0.3, 0, 0.5 * inward],
      };
    },
  },
  trunkLeanForwardAtContactDeg: {
    focus: [getChest],
    guide: HIP_VERTICAL,
    below: () => ({ forwardLeanDeg: -22, hipShift: -0.15, kneeFlexionDeg: 20, trailFootLift: 0 }),
    above: () => ({ forwardLeanDeg: 78, kneeFlexionDeg: 20, wristTarget: [0.5, -0.95, 0.1] }),
  },
  trunkLeanSideAtContactDeg: {
    focus: [getChest],
    guide: HIP_VERTICAL,
    above: (pose) => ({ sideLeanDeg: isArmOverhead(pose) ? -40 : 40, leadFootLift: 0.12 }),
  },
  headVerticalDisplacement: {
    focus: [getHead],
    guide: { axis: 'horizontal', through: getHead },
    startPhase: 'contact',
    above: () => ({ ...STRAIGHT_LEGS, stride: 0.8, stanceWidth: 0.5, forwardLeanDeg: 8 }),
  },
  offHandHeightAtBackswing: {
    focus: [getOffWrist],
    guide: SHOULDER_LEVEL,
    below: () => ({ offWristTarget: [0.4, -1.02, 0] }),
  },
  wristReachAfterContact: {
    focus: [getWrist],
    guide: { axis: 'vertical', through: getNeck },
    below: () => ({
      wristTarget: [0.42, -0.8, 0.2],
      elbowDirection: [-1, -0.3, 0],
      paddleBias: [0.3, 0, 0],
      shoulderTurnDeg: 20,
    }),
  },
  wristHeightAtFinish: {
    focus: [getWrist],
    guide: SHOULDER_LEVEL,
    below: () => ({ wristTarget: [0.5, -0.9, 0.1], paddleBias: [0.3, 0, 0] }),
  },
  wristLateralOffsetAtFinish: {
    focus: [getWrist],
    guide: { axis: 'vertical', through: getNeck },
    below: () => ({ wristTarget: [0.4, -0.3, 0.6], paddleBias: [0, 0.3, 0.5] }),
    above: () => ({ wristTarget: [0.3, -0.2, -1.05], paddleBias: [0, 0.3, -0.5] }),
  },
};
