import type { JointSummary, ReportRequest } from './types';
import { METRICS, type Metric } from '../catalog/types';
import { getMetricsHiddenByAngle } from '../metrics/getMetricsHiddenByAngle';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';
import { MEASUREMENT_NAMES } from '../metrics/types';

/** A metric counts as hidden if the hidden list, its reading or the camera angle says so. */
export function getHiddenMetrics({ angle, hidden, readings }: ReportRequest): Metric[] {
  const hiddenMetrics = new Set([
    ...hidden.map(({ metric }) => metric),
    ...readings.filter(({ visible }) => !visible).map(({ metric }) => metric),
    ...getMetricsHiddenByAngle(angle),
  ]);
  return METRICS.filter((metric) => hiddenMetrics.has(metric));
}

/** Returns the joint summary with null for every measurement of a hidden metric. */
export function getVisibleJointSummary(request: ReportRequest): JointSummary {
  const hiddenMetrics = getHiddenMetrics(request);
  const measurements = { ...request.jointSummary.measurements };
  for (const name of MEASUREMENT_NAMES) {
    if (hiddenMetrics.includes(MEASUREMENT_DEFINITIONS[name].metric)) {
      measurements[name] = null;
    }
  }
  return { ...request.jointSummary, measurements };
}
