import { AnalysisError } from './AnalysisError';
import { findAngleMismatch } from './findAngleMismatch';
import { isTwoHandedSwing } from './isTwoHandedSwing';
import type { LocatedSwing } from './locateSwing';
import type { SetupMismatch, StrokeReading, StrokeRequest } from './types';
import type { Hand } from '../catalog/types';
import type { MeasurementContext } from '../metrics/computeMeasurement';
import { computeMetricReadings } from '../metrics/computeMetricReadings';
import { estimateCamera } from '../metrics/estimateCamera';
import { findVisibilityCause } from '../metrics/jointVisibility';
import { createStrokeMotion } from '../metrics/strokeMotion';
import type { PoseTrack } from '../pose/types';
import { findPhaseFrames, findPhases } from '../swing/findPhases';
import { getOppositeHand } from '../swing/jointRoles';
import { getForwardAzimuthRad } from '../swing/netAzimuth';

/** A two-handed stroke has two hitting arms, and from the ball's side the dominant one is hidden. */
function selectMeasuredArm(track: PoseTrack, swingingHand: Hand, isTwoHanded: boolean): Hand {
  const otherHand = getOppositeHand(swingingHand);
  const isArmVisible = (hand: Hand): boolean =>
    !findVisibilityCause('extension', track.frames, hand);
  return isTwoHanded && !isArmVisible(swingingHand) && isArmVisible(otherHand)
    ? otherHand
    : swingingHand;
}

function createMeasurementContext(
  track: PoseTrack,
  { setup, contactSelection }: StrokeRequest,
  { selected, swingingHand }: LocatedSwing
): MeasurementContext {
  const timing = findPhases(selected, setup.shotTypeId);
  const isTwoHanded = isTwoHandedSwing(selected, setup);
  const motion = createStrokeMotion(selected, selectMeasuredArm(track, swingingHand, isTwoHanded));
  const camera = estimateCamera(motion, timing, selected.timeScale);
  const setupMismatch: SetupMismatch | null =
    swingingHand === setup.hittingHand
      ? findAngleMismatch(setup.angle, selected)
      : { field: 'hittingHand', suggestedValue: swingingHand };

  return {
    setup,
    swing: selected,
    camera,
    setupMismatch,
    isSecondHandUndeclared: isTwoHanded && !setup.isTwoHanded,
    isContactConfirmed: contactSelection?.kind === 'frame',
    view: {
      ...timing,
      motion,
      hittingHand: swingingHand,
      timeScale: selected.timeScale,
      forwardAzimuthRad: getForwardAzimuthRad(selected),
      rollRad: camera.rollRad,
      drift: { x: 0, y: 0 },
    },
  };
}

/** Measures the selected swing. Throws an AnalysisError when all seven metrics are hidden. */
export function readStroke(
  track: PoseTrack,
  request: StrokeRequest,
  located: LocatedSwing
): StrokeReading {
  const { shotTypeId, angle } = request.setup;
  const context = createMeasurementContext(track, request, located);
  const { setupMismatch } = context;
  const metrics = computeMetricReadings(track.frames, context);

  if (!metrics.readings.some(({ visible }) => visible)) {
    throw setupMismatch
      ? new AnalysisError('setup_mismatch', `The pose contradicts ${setupMismatch.field}.`, {
          details: { setupMismatch },
        })
      : new AnalysisError('insufficient_visibility', 'All seven metrics are hidden.');
  }

  const netSide = Math.cos(located.selected.declaredAzimuthRad) > 0 ? 'right' : 'left';
  return {
    swing: findPhaseFrames(located.selected, shotTypeId),
    detectedSwings: located.candidates.map((candidate) => findPhaseFrames(candidate, shotTypeId)),
    netDirection: angle === 'side' ? netSide : null,
    ...metrics,
    setupMismatch,
  };
}
