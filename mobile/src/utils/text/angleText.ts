import { getShotType } from '@sideon/core/catalog/catalog';
import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import type { Angle, ShotTypeId } from '@sideon/core/catalog/types';
import { getMetricsHiddenByAngle } from '@sideon/core/metrics/getMetricsHiddenByAngle';

export const ANGLE_PHRASES: Record<Angle, string> = {
  side: 'from the side',
  front: 'from the front',
  behind: 'from behind',
};

/** Returns "a", "a or b", or "a, b or c". Hermes has no Intl.ListFormat. */
function joinAlternatives(items: string[]): string {
  return items.join(', ').replace(/, ([^,]*)$/, ' or $1');
}

/** Says what the camera angle will hide, and which angle is best for the shot. */
export function describeAngleCoverage(shotTypeId: ShotTypeId, angle: Angle): string {
  const { name, bestAngle } = getShotType(shotTypeId);
  const shotName = name.toLowerCase();
  const hiddenNames = getMetricsHiddenByAngle(angle).map((metric) =>
    METRIC_LABELS[metric].toLowerCase()
  );
  if (hiddenNames.length === 0) {
    return `We can read all seven parts of your ${shotName} ${ANGLE_PHRASES[angle]}.`;
  }
  return (
    `We can't see your ${joinAlternatives(hiddenNames)} ${ANGLE_PHRASES[angle]}. ` +
    `Your ${shotName} shows best ${ANGLE_PHRASES[bestAngle]}.`
  );
}
