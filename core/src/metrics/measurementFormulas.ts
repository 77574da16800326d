import {
  measureElbowFlexionAtContactDeg,
  measureKneeFlexionDeg,
  measureShoulderTurnDeg,
} from './jointAngles';
import {
  getDisplacement,
  getOffset,
  getTimeFromContact,
  sampleInterval,
  type CourtVector,
  type StrokeView,
} from './strokeView';
import type { MeasurementName } from './types';
import { toDegrees } from '../math/geometry';
import { getMedian } from '../math/statistics';

/** Real-time half-width of the ready phase, and of the interval in which the head should be still. */
const HALF_WINDOW_MS = 150;
/** Real-time offsets from contact between which the free hand points at a lob. */
const OFF_HAND_START_MS = -800;
const OFF_HAND_END_MS = -300;

function getWristOffset(view: StrokeView, tMs: number): CourtVector {
  return getOffset(view, 'hips', 'hitting_wrist', tMs);
}

function getAnkleSeparation(view: StrokeView): CourtVector {
  return getOffset(view, 'hitting_ankle', 'off_ankle', view.contactMs);
}

function getTrunkLeanDeg(view: StrokeView, axis: 'forward' | 'lateral'): number {
  const trunk = getOffset(view, 'hips', 'shoulders', view.contactMs);
  return toDegrees(Math.atan2(trunk[axis], trunk.up));
}

/** Each formula returns a value that is not finite when a joint that it needs is invisible. */
export const MEASUREMENT_FORMULAS: Record<MeasurementName, (view: StrokeView) => number> = {
  stanceWidthAtContact: (view) => Math.abs(getAnkleSeparation(view).lateral),

  strideLengthAtContact: (view) => Math.abs(getAnkleSeparation(view).forward),

  kneeFlexionAtContactDeg: measureKneeFlexionDeg,

  wristHeightAtReady(view) {
    const halfWindowMs = HALF_WINDOW_MS * view.timeScale;
    return getMedian(
      sampleInterval(
        view,
        view.readyMs - halfWindowMs,
        view.readyMs + halfWindowMs,
        (tMs) => getWristOffset(view, tMs).up
      )
    );
  },

  shoulderTurnAtBackswingDeg: measureShoulderTurnDeg,

  hipForwardDisplacement: (view) =>
    getDisplacement(view, 'hips', view.backswingMs, view.finishMs).forward,

  trunkForwardOffsetAtContact: (view) =>
    (getOffset(view, 'ankles', 'hips', view.contactMs).forward +
      getOffset(view, 'ankles', 'shoulders', view.contactMs).forward) /
    2,

  wristForwardOffsetAtContact: (view) => getWristOffset(view, view.contactMs).forward,

  wristHeightAtContact: (view) => getWristOffset(view, view.contactMs).up,

  wristSideReachAtContact: (view) => Math.abs(getWristOffset(view, view.contactMs).lateral),

  wristRearwardOffsetAtBackswing: (view) => -getWristOffset(view, view.backswingMs).forward,

  elbowFlexionAtContactDeg: measureElbowFlexionAtContactDeg,

  elbowHeightAtContact(view) {
    const elbow = getOffset(view, 'hitting_shoulder', 'hitting_elbow', view.contactMs);
    const wrist = getOffset(view, 'hitting_shoulder', 'hitting_wrist', view.contactMs);
    // A ball met above the shoulder requires the elbow to rise with it.
    return elbow.up - Math.max(0, wrist.up);
  },

  trunkLeanForwardAtContactDeg: (view) => getTrunkLeanDeg(view, 'forward'),

  trunkLeanSideAtContactDeg: (view) => Math.abs(getTrunkLeanDeg(view, 'lateral')),

  headVerticalDisplacement: (view) =>
    getDisplacement(
      view,
      'head',
      getTimeFromContact(view, -HALF_WINDOW_MS),
      getTimeFromContact(view, HALF_WINDOW_MS)
    ).up,

  offHandHeightAtBackswing: (view) =>
    Math.max(
      ...sampleInterval(
        view,
        getTimeFromContact(view, OFF_HAND_START_MS),
        getTimeFromContact(view, OFF_HAND_END_MS),
        (tMs) => getOffset(view, 'hips', 'off_wrist', tMs).up
      )
    ),

  wristReachAfterContact: (view) =>
    Math.max(
      ...sampleInterval(
        view,
        view.contactMs,
        view.finishMs,
        (tMs) => getOffset(view, 'shoulders', 'hitting_wrist', tMs).forward
      )
    ),

  wristHeightAtFinish: (view) => getWristOffset(view, view.finishMs).up,

  wristLateralOffsetAtFinish: (view) =>
    getOffset(view, 'shoulders', 'hitting_wrist', view.finishMs).lateral,
};
