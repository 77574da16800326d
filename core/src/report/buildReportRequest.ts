import type { ReportRequest } from './types';
import type { StrokeReading, StrokeRequest } from '../stroke/types';

/** Copies fields by name, so that a field added to a stored type cannot leave the phone unnoticed. */
export function buildReportRequest(request: StrokeRequest, stroke: StrokeReading): ReportRequest {
  const { setup, window } = request;
  return {
    shotTypeId: setup.shotTypeId,
    angle: setup.angle,
    trimLengthMs: Math.round(window.endMs - window.startMs),
    readings: stroke.readings.map(({ metric, visible, value, note }) => ({
      metric,
      visible,
      value,
      note,
    })),
    hidden: stroke.hidden.map(({ metric, reason }) => ({ metric, reason })),
    jointSummary: {
      hittingHand: setup.hittingHand,
      isTwoHanded: setup.isTwoHanded,
      measurements: stroke.measurements,
    },
  };
}
