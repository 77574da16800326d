import type { CameraEstimate } from './estimateCamera';
import { getMetricsHiddenByAngle } from './getMetricsHiddenByAngle';
import { findJointCause } from './jointVisibility';
import { MEASUREMENT_DEFINITIONS } from './measurementDefinitions';
import { MEASUREMENT_FORMULAS } from './measurementFormulas';
import { getTimeFromContact, type StrokeView } from './strokeView';
import type { HiddenCause, MeasurementName, MeasurementResult } from './types';
import { getFaultRulesForShot, getThresholdExcess, type FaultRule } from '../catalog/faultRules';
import { interpolateAzimuths } from '../math/geometry';
import type { SetupMismatch, StrokeSetup } from '../stroke/types';
import { isSquareView } from '../swing/netAzimuth';
import type { SwingCandidate } from '../swing/types';

/** The rest of the gaze's angle to the declared direction is the player's head, not the camera. */
const GAZE_YAW_FRACTION = 2 / 3;
/** A value that the ground's drift changes by more margins than this mostly measures the camera. */
const MAX_DRIFT_MARGIN_COUNT = 3;
/** One frame at 30 fps. */
const CONTACT_ERROR_MS = 33;

export interface MeasurementContext {
  setup: StrokeSetup;
  /** The stroke as the declared angle and a still camera imply. */
  view: StrokeView;
  swing: SwingCandidate;
  camera: CameraEstimate;
  setupMismatch: SetupMismatch | null;
  /** True when the pose shows both hands on the paddle and setup.isTwoHanded is false. */
  isSecondHandUndeclared: boolean;
  /** True when the player chose the contact frame. */
  isContactConfirmed: boolean;
}

/** Other readings of the same frames that the pose cannot rule out. */
function listAlternativeViews(context: MeasurementContext): StrokeView[] {
  const { view, swing, camera, isContactConfirmed } = context;
  const contactErrorsMs = isContactConfirmed ? [] : [-CONTACT_ERROR_MS, CONTACT_ERROR_MS];
  const gazeAzimuthRad = interpolateAzimuths(
    view.forwardAzimuthRad,
    swing.netAzimuthRad,
    GAZE_YAW_FRACTION
  );
  return [
    { ...view, forwardAzimuthRad: gazeAzimuthRad },
    ...camera.alternativeRollsRad.map((rollRad) => ({ ...view, rollRad })),
    ...contactErrorsMs.map((errorMs) => ({
      ...view,
      contactMs: getTimeFromContact(view, errorMs),
    })),
  ];
}

/** Returns a cause when the grip, or a plausible camera or contact error, would reverse a finding. */
function findUncertaintyCause(
  name: MeasurementName,
  value: number,
  context: MeasurementContext
): HiddenCause | null {
  const { setup, view, camera, isSecondHandUndeclared } = context;
  const rules = getFaultRulesForShot(setup.shotTypeId).filter(
    ({ measurement }) => measurement === name
  );
  if (rules.length === 0) {
    return null;
  }

  const { margin } = MEASUREMENT_DEFINITIONS[name];
  const isFaultPresent = (rule: FaultRule, isTwoHanded: boolean): boolean =>
    (getThresholdExcess(rule, value, isTwoHanded) ?? 0) > margin;
  if (
    isSecondHandUndeclared &&
    rules.some((rule) => isFaultPresent(rule, false) && !isFaultPresent(rule, true))
  ) {
    return 'wrong_grip';
  }

  const measure = MEASUREMENT_FORMULAS[name];
  const getExcess = (rule: FaultRule, measuredValue: number): number =>
    getThresholdExcess(rule, measuredValue, setup.isTwoHanded) ?? 0;
  const decidedRules = rules.filter((rule) => Math.abs(getExcess(rule, value)) > margin);
  const isFindingReversed = (otherValue: number): boolean =>
    decidedRules.some((rule) => getExcess(rule, value) * getExcess(rule, otherValue) < 0);

  const driftCorrectedValue = measure({ ...view, drift: camera.drift });
  if (
    isFindingReversed(driftCorrectedValue) ||
    Math.abs(driftCorrectedValue - value) > MAX_DRIFT_MARGIN_COUNT * margin
  ) {
    return 'camera_motion';
  }
  return listAlternativeViews(context).map(measure).some(isFindingReversed) ? 'ambiguous' : null;
}

function findSetupCause(name: MeasurementName, context: MeasurementContext): HiddenCause | null {
  const { setup, swing, setupMismatch } = context;
  const { metric, angles, needsSquareView, evidenceJoints } = MEASUREMENT_DEFINITIONS[name];
  if (!angles.includes(setup.angle)) {
    return 'angle';
  }
  if (setupMismatch?.field === 'hittingHand' && evidenceJoints.some((role) => /wrist/.test(role))) {
    return 'wrong_hand';
  }
  if (
    setupMismatch?.field === 'angle' &&
    (needsSquareView || getMetricsHiddenByAngle(setupMismatch.suggestedValue).includes(metric))
  ) {
    return 'wrong_angle';
  }
  if (needsSquareView && !isSquareView(swing)) {
    return 'oblique_view';
  }
  return null;
}

function findMissingDataCause(name: MeasurementName, view: StrokeView): HiddenCause {
  const { phase, evidenceJoints } = MEASUREMENT_DEFINITIONS[name];
  const { frames } = view.motion;
  const phaseMs = view[`${phase}Ms`];
  if (phaseMs < frames[0].tMs) {
    return 'clip_starts_late';
  }
  if (phaseMs > frames[frames.length - 1].tMs) {
    return 'clip_ends_early';
  }
  return findJointCause(frames, evidenceJoints, view.motion.measuredArm);
}

export function computeMeasurement(
  name: MeasurementName,
  context: MeasurementContext
): MeasurementResult {
  const setupCause = findSetupCause(name, context);
  if (setupCause) {
    return { value: null, cause: setupCause };
  }
  const value = MEASUREMENT_FORMULAS[name](context.view);
  if (!Number.isFinite(value)) {
    return { value: null, cause: findMissingDataCause(name, context.view) };
  }
  const uncertaintyCause = findUncertaintyCause(name, value, context);
  return uncertaintyCause
    ? { value: null, cause: uncertaintyCause }
    : { value: Math.round(value * 1000) / 1000, cause: null };
}
