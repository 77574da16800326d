import type { Angle, Hand, ShotTypeId } from '../catalog/types';
import type { HiddenMetric, Measurements, MetricReading } from '../metrics/types';
import type { StrokeReading, StrokeRequest } from '../stroke/types';

export interface JointSummary {
  hittingHand: Hand;
  isTwoHanded: boolean;
  measurements: Measurements;
}

/** Body of POST /reports. Nothing else leaves the phone. */
export interface ReportRequest {
  shotTypeId: ShotTypeId;
  angle: Angle;
  trimLengthMs: number;
  readings: MetricReading[];
  hidden: HiddenMetric[];
  jointSummary: JointSummary;
}

export interface ReportIssue {
  faultId: string | null;
  text: string;
}

export interface ReportText {
  working: string[];
  issues: ReportIssue[];
  fixSteps: string[];
  drill: string;
}

/** Response of POST /reports. */
export interface WrittenReport extends ReportText {
  modelVersion: string;
}

export interface Report extends WrittenReport {
  hidden: HiddenMetric[];
}

/** One analyzed stroke: what the player declared and what was read. */
export interface MeasuredStroke {
  request: StrokeRequest;
  stroke: StrokeReading;
}
