import type { CameraEstimate } from './estimateCamera';
import { getMetricsHiddenByAngle } from './getMetricsHiddenByAngle';
import { findJointCause } from './jointVisibility';
import { MEASUREMENT_DEFINITIONS } from './measurementDefinitions';
import { MEASUREMENT_FORMULAS } from './measurementFormulas';
import { getTimeFromContact, type StrokeView } from './strokeView';
import type { HiddenCause, MeasurementName, MeasurementResult } from './types';
import { getFaultRulesForShot, getThresholdExcess } from '../catalog/faultRules';
import type { SetupMismatch, StrokeSetup } from '../stroke/types';
import { interpolateAzimuths } from '../swing/geometry';
import { isSquareView } from '../swing/netAzimuth';
import type { SwingCandidate } from '../swing/types';

/** The rest of the gaze's angle to the declared direction is the player's head, not the camera. */
const GAZE_YAW_FRACTION = 2 / 3;
/** One frame at 30 fps. */
const CONTACT_ERROR_MS = 33;

export interface MeasurementContext {
  setup: StrokeSetup;
  /** The stroke as the declared angle and a still camera imply. */
  view: StrokeView;
  swing: SwingCandidate;
  camera: CameraEstimate;
  setupMismatch: SetupMismatch | null;
  /** True when the player chose the contact frame. */
  isContactConfirmed: boolean;
}

interface AlternativeView {
  view: StrokeView;
  cause: HiddenCause;
}

/** Other readings of the same frames that the pose cannot rule out. */
function listAlternativeViews(context: MeasurementContext): AlternativeView[] {
  const { view, swing, camera, isContactConfirmed } = context;
  const contactErrorsMs = isContactConfirmed ? [] : [-CONTACT_ERROR_MS, CONTACT_ERROR_MS];
  const changes: Partial<StrokeView>[] = [
    {
      forwardAzimuthRad: interpolateAzimuths(
        view.forwardAzimuthRad,
        swing.netAzimuthRad,
        GAZE_YAW_FRACTION
      ),
    },
    ...camera.alternativeRollsRad.map((rollRad) => ({ rollRad })),
    ...contactErrorsMs.map((errorMs) => ({ contactMs: getTimeFromContact(view, errorMs) })),
  ];
  return [
    { view: { ...view, drift: camera.drift }, cause: 'camera_motion' },
    ...changes.map((change) => ({ view: { ...view, ...change }, cause: 'ambiguous' as const })),
  ];
}

/** A finding must hold in every alternative view. Returns the cause of the first that reverses it. */
function findReversalCause(
  name: MeasurementName,
  value: number,
  context: MeasurementContext
): HiddenCause | null {
  const { shotTypeId, isTwoHanded } = context.setup;
  const rules = getFaultRulesForShot(shotTypeId).filter(({ measurement }) => measurement === name);
  for (const rule of rules) {
    const excess = getThresholdExcess(rule, value, isTwoHanded) ?? 0;
    if (Math.abs(excess) <= MEASUREMENT_DEFINITIONS[name].margin) {
      continue;
    }
    const reversal = listAlternativeViews(context).find(({ view }) => {
      const otherExcess = getThresholdExcess(rule, MEASUREMENT_FORMULAS[name](view), isTwoHanded);
      return otherExcess !== null && otherExcess * excess < 0;
    });
    if (reversal) {
      return reversal.cause;
    }
  }
  return null;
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
  return findJointCause(frames, evidenceJoints, view.hittingHand);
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
  const reversalCause = findReversalCause(name, value, context);
  return reversalCause
    ? { value: null, cause: reversalCause }
    : { value: Math.round(value * 1000) / 1000, cause: null };
}
