import { buildReportRequest } from './buildReportRequest';
import { CHANGE_TEXTS } from './changeTexts';
import { evaluateFault } from './detectFaults';
import type { JointSummary, MeasuredStroke } from './types';
import { getVisibleJointSummary } from './visibility';
import { getFaultRulesForShot } from '../catalog/faultRules';
import { METRICS, type Angle, type Metric, type ShotTypeId } from '../catalog/types';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';
import { MEASUREMENT_NAMES, type MeasurementName } from '../metrics/types';

/**
 * A metric has several measurements and shows the one whose outcome comes first here, so an
 * improvement never conceals a regression. 'changed' is a difference that no fault calls better or
 * worse.
 */
const OUTCOMES_BY_PRIORITY = ['worsened', 'improved', 'changed', 'unchanged', 'hidden'] as const;
export type ComparisonOutcome = (typeof OUTCOMES_BY_PRIORITY)[number];

export interface MetricComparison {
  metric: Metric;
  outcome: ComparisonOutcome;
  text: string;
}

interface StrokePair {
  shotTypeId: ShotTypeId;
  angle: Angle;
  earlier: JointSummary;
  later: JointSummary;
}

/** Returns one comparison for each metric. Throws unless the shot and the angle are the same. */
export function compareStrokes(earlier: MeasuredStroke, later: MeasuredStroke): MetricComparison[] {
  const earlierRequest = buildReportRequest(earlier.request, earlier.stroke);
  const laterRequest = buildReportRequest(later.request, later.stroke);
  const { shotTypeId, angle } = laterRequest;
  if (earlierRequest.shotTypeId !== shotTypeId || earlierRequest.angle !== angle) {
    throw new Error(
      `Cannot compare ${earlierRequest.shotTypeId}/${earlierRequest.angle} with ${shotTypeId}/${angle}: shotTypeId and angle must be equal`
    );
  }

  const pair: StrokePair = {
    shotTypeId,
    angle,
    earlier: getVisibleJointSummary(earlierRequest),
    later: getVisibleJointSummary(laterRequest),
  };
  return METRICS.map((metric) => compareMetric(metric, pair));
}

function compareMetric(metric: Metric, pair: StrokePair): MetricComparison {
  const names = MEASUREMENT_NAMES.filter((name) => MEASUREMENT_DEFINITIONS[name].metric === metric);
  const comparisons = names
    .map((name) => compareMeasurement(name, pair))
    .filter((comparison) => comparison !== null)
    .sort(
      (first, second) =>
        OUTCOMES_BY_PRIORITY.indexOf(first.outcome) - OUTCOMES_BY_PRIORITY.indexOf(second.outcome)
    );
  if (comparisons.length > 0) {
    return comparisons[0];
  }

  const isReadableInEither = names.some(
    (name) => pair.earlier.measurements[name] !== null || pair.later.measurements[name] !== null
  );
  const text = isReadableInEither ? 'Hidden in one of the two clips.' : 'Hidden in both clips.';
  return { metric, outcome: 'hidden', text };
}

/** Returns null unless the measurement was read in both strokes. */
function compareMeasurement(name: MeasurementName, pair: StrokePair): MetricComparison | null {
  const { metric, margin } = MEASUREMENT_DEFINITIONS[name];
  const earlierValue = pair.earlier.measurements[name];
  const laterValue = pair.later.measurements[name];
  if (earlierValue === null || laterValue === null) {
    return null;
  }

  // Each value can be off by the margin, in opposite directions.
  if (Math.abs(laterValue - earlierValue) <= 2 * margin) {
    return { metric, outcome: 'unchanged', text: 'No clear change.' };
  }

  const isIncrease = laterValue > earlierValue;
  return {
    metric,
    outcome: classifyChange(name, isIncrease, pair),
    text: isIncrease ? CHANGE_TEXTS[name].increase : CHANGE_TEXTS[name].decrease,
  };
}

/** A change is worse if it ends in a clear fault, and better if it moves away from a possible one. */
function classifyChange(
  name: MeasurementName,
  isIncrease: boolean,
  { shotTypeId, angle, earlier, later }: StrokePair
): ComparisonOutcome {
  const rules = getFaultRulesForShot(shotTypeId).filter(({ measurement }) => measurement === name);
  const changeDirection = isIncrease ? 'above' : 'below';

  const isWorse = rules.some(
    ({ faultId, direction }) =>
      direction === changeDirection && evaluateFault(faultId, angle, later) === 'present'
  );
  if (isWorse) {
    return 'worsened';
  }

  const isBetter = rules.some(
    ({ faultId, direction }) =>
      direction !== changeDirection &&
      ['present', 'uncertain'].includes(evaluateFault(faultId, angle, earlier))
  );
  return isBetter ? 'improved' : 'changed';
}
