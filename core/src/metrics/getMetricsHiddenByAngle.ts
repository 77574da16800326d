import { MEASUREMENT_DEFINITIONS } from './measurementDefinitions';
import { METRICS, type Angle, type Metric } from '../catalog/types';

/** Returns the metrics that have no measurement from this angle, however clear the clip is. */
export function getMetricsHiddenByAngle(angle: Angle): Metric[] {
  const definitions = Object.values(MEASUREMENT_DEFINITIONS);
  return METRICS.filter(
    (metric) =>
      !definitions.some(
        (definition) => definition.metric === metric && definition.angles.includes(angle)
      )
  );
}
