import { getFault } from '@sideon/core/catalog/catalog';
import { getFaultRule } from '@sideon/core/catalog/faultRules';
import { METRICS, type Angle, type Metric, type ShotTypeId } from '@sideon/core/catalog/types';
import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import { MEASUREMENT_NAMES, type Measurements } from '@sideon/core/metrics/types';
import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import type { MeasuredStroke, ReportRequest, WrittenReport } from '@sideon/core/report/types';

/** Distance past the threshold on the faulty side, in margins. */
const MARGIN_COUNTS = { present: 1.5, uncertain: 0, absent: -1.5 };

export type Verdict = keyof typeof MARGIN_COUNTS;

interface RequestOptions {
  shotTypeId?: ShotTypeId;
  angle?: Angle;
  /** Measurements that are not listed are null. */
  measurements?: Partial<Measurements>;
  hiddenMetrics?: Metric[];
}

export function buildRequest({
  shotTypeId = 'dink',
  angle = 'side',
  measurements = {},
  hiddenMetrics = [],
}: RequestOptions = {}): ReportRequest {
  const nullMeasurements = Object.fromEntries(MEASUREMENT_NAMES.map((name) => [name, null]));
  return {
    shotTypeId,
    angle,
    trimLengthMs: 4_000,
    readings: METRICS.map((metric) => ({
      metric,
      visible: !hiddenMetrics.includes(metric),
      value: null,
      note: '',
    })),
    hidden: hiddenMetrics.map((metric) => ({ metric, reason: 'Out of the picture.' })),
    jointSummary: {
      hittingHand: 'right',
      isTwoHanded: false,
      measurements: { ...nullMeasurements, ...measurements } as Measurements,
    },
  };
}

/** Builds a request in which each fault has its verdict, filmed from the first fault's angle. */
export function buildRequestWithVerdicts(
  verdictsByFaultId: Record<string, Verdict>,
  options: RequestOptions = {}
): ReportRequest {
  const { shotTypeId, revealingAngle } = getFault(Object.keys(verdictsByFaultId)[0]);
  const entries = Object.entries(verdictsByFaultId).map(([faultId, verdict]) => {
    const { measurement, direction, threshold } = getFaultRule(faultId);
    const offset = MARGIN_COUNTS[verdict] * MEASUREMENT_DEFINITIONS[measurement].margin;
    return [measurement, direction === 'above' ? threshold + offset : threshold - offset];
  });
  return buildRequest({
    shotTypeId,
    angle: revealingAngle,
    measurements: Object.fromEntries(entries),
    ...options,
  });
}

export function buildValidReport(request: ReportRequest): WrittenReport {
  return { ...buildReportDraft(request), modelVersion: 'test-model' };
}

/** The inverse of buildReportRequest. */
export function buildMeasuredStroke(request: ReportRequest): MeasuredStroke {
  const { shotTypeId, angle, trimLengthMs, readings, hidden } = request;
  const { hittingHand, isTwoHanded, measurements } = request.jointSummary;
  const swing = { readyMs: 1_000, backswingMs: 1_400, contactMs: 1_800, finishMs: 2_200 };
  return {
    request: {
      setup: { shotTypeId, angle, hittingHand, isTwoHanded },
      window: { startMs: 500, endMs: 500 + trimLengthMs },
      playerPoint: null,
      contactSelection: null,
    },
    stroke: {
      swing,
      detectedSwings: [swing],
      netDirection: 'right',
      measurements,
      readings,
      hidden,
      setupMismatch: null,
    },
  };
}
