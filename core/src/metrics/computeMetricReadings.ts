import { computeMeasurement, type MeasurementContext } from './computeMeasurement';
import { getHiddenReason } from './getHiddenReason';
import { getMetricsHiddenByAngle } from './getMetricsHiddenByAngle';
import { findVisibilityCause } from './jointVisibility';
import { MEASUREMENT_DEFINITIONS } from './measurementDefinitions';
import {
  MEASUREMENT_NAMES,
  type HiddenCause,
  type MeasurementName,
  type MeasurementResult,
  type Measurements,
  type MetricReading,
} from './types';
import { getFaultRulesForShot } from '../catalog/faultRules';
import { METRICS, type Metric } from '../catalog/types';
import type { PoseFrame } from '../pose/types';
import type { StrokeReading } from '../stroke/types';

/** Causes that the player can remove by placing the phone or correcting the setup. */
const SETUP_CAUSES: readonly (HiddenCause | null)[] = [
  'wrong_hand',
  'wrong_grip',
  'wrong_angle',
  'oblique_view',
  'camera_motion',
];

type NamedResult = MeasurementResult & { name: MeasurementName };

interface MetricResult {
  reading: MetricReading;
  /** Empty for a hidden metric. */
  results: NamedResult[];
}

/** A metric is hidden when nothing of it is readable, or nothing by which this shot is judged. */
function findResultCause(results: NamedResult[], context: MeasurementContext): HiddenCause | null {
  const rules = getFaultRulesForShot(context.setup.shotTypeId);
  const resultsWithRules = results.filter(({ name }) =>
    rules.some(({ measurement }) => measurement === name)
  );
  if (
    resultsWithRules.length > 0 &&
    resultsWithRules.every(({ cause }) => SETUP_CAUSES.includes(cause))
  ) {
    return resultsWithRules[0].cause;
  }
  return results.every(({ value }) => value === null) ? results[0].cause : null;
}

function hideMetric(metric: Metric, cause: HiddenCause, context: MeasurementContext): MetricResult {
  const note = getHiddenReason(metric, cause, context.setup.angle);
  return { reading: { metric, visible: false, value: null, note }, results: [] };
}

function readMetric(
  metric: Metric,
  windowFrames: readonly PoseFrame[],
  context: MeasurementContext
): MetricResult {
  const { angle } = context.setup;
  if (getMetricsHiddenByAngle(angle).includes(metric)) {
    return hideMetric(metric, 'angle', context);
  }

  const results = MEASUREMENT_NAMES.filter((name) => {
    const definition = MEASUREMENT_DEFINITIONS[name];
    return definition.metric === metric && definition.angles.includes(angle);
  }).map((name) => ({ name, ...computeMeasurement(name, context) }));
  const cause =
    findVisibilityCause(metric, windowFrames, context.view.motion.measuredArm) ??
    findResultCause(results, context);
  if (cause) {
    return hideMetric(metric, cause, context);
  }

  const [primary] = results.filter(({ value }) => value !== null);
  const unit = primary.name.endsWith('Deg') ? 'degrees' : 'torso lengths';
  const note = `${primary.name}, in ${unit}`;
  return { reading: { metric, visible: true, value: primary.value, note }, results };
}

/** Every measurement of a hidden metric is null, so that no finding can rest on one. */
export function computeMetricReadings(
  windowFrames: readonly PoseFrame[],
  context: MeasurementContext
): Pick<StrokeReading, 'measurements' | 'readings' | 'hidden'> {
  const metricResults = METRICS.map((metric) => readMetric(metric, windowFrames, context));
  const readings = metricResults.map(({ reading }) => reading);
  const values = new Map(
    metricResults.flatMap(({ results }) => results).map(({ name, value }) => [name, value])
  );
  return {
    measurements: Object.fromEntries(
      MEASUREMENT_NAMES.map((name) => [name, values.get(name) ?? null])
    ) as Measurements,
    readings,
    hidden: readings
      .filter(({ visible }) => !visible)
      .map(({ metric, note }) => ({ metric, reason: note })),
  };
}
