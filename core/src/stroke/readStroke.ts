import { AnalysisError } from './AnalysisError';
import { findAngleMismatch } from './findAngleMismatch';
import type { LocatedSwing } from './locateSwing';
import type { SetupMismatch, StrokeReading, StrokeRequest } from './types';
import { type MeasurementContext } from '../metrics/computeMeasurement';
import { computeMetricReadings } from '../metrics/computeMetricReadings';
import { estimateCamera } from '../metrics/estimateCamera';
import { createStrokeMotion } from '../metrics/strokeMotion';
import type { PoseTrack } from '../pose/types';
import { findPhaseFrames, findPhases } from '../swing/findPhases';
import { getForwardAzimuthRad } from '../swing/netAzimuth';

export function createMeasurementContext(
  { setup, contactSelection }: StrokeRequest,
  { selected, swingingHand }: LocatedSwing
): MeasurementContext {
  const timing = findPhases(selected, setup.shotTypeId);
  const motion = createStrokeMotion(selected, swingingHand);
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
  const context = createMeasurementContext(request, located);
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
