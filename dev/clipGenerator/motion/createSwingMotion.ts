import { getFaultRulesForShot } from '@sideon/core/catalog/faultRules';
import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import type { MeasurementName } from '@sideon/core/metrics/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import { animateSwing } from './animateSwing';
import { fitSwingStyle, type MeasurementBound } from './fitSwingStyle';
import { measureSwing } from './measureSwing';
import { mirrorMotion } from './skeleton';
import { SWING_STYLES, TWO_HANDED_BACKHAND_STYLE } from './swingStyles';
import type { Motion } from './types';

/** Distance from its threshold, in margins, at which a fault is clearly absent. */
const ABSENT_MARGIN_COUNT = 1.5;
/** Showing a requested fault takes priority over keeping the rest of the swing clearly sound. */
const ABSENT_WEIGHT = 0.1;

/** At the limit of its reach the wrist cannot follow its path, and loses its speed at contact. */
const UNLOCKED_ELBOW: MeasurementBound = {
  measurement: 'elbowFlexionAtContactDeg',
  direction: 'above',
  limit: 24,
  unit: 8,
  weight: ABSENT_WEIGHT,
};

/** Every shot but the overhead is met below the shoulder. */
const WRIST_BELOW_SHOULDER: MeasurementBound = {
  measurement: 'wristHeightAtContact',
  direction: 'below',
  limit: 0.65,
  unit: 0.1,
  weight: ABSENT_WEIGHT,
};

export interface SwingOptions extends Omit<StrokeSetup, 'angle'> {
  faultIds: readonly string[];
  /** Distance of each requested fault past its threshold, in margins. */
  faultSeverity: number;
  /** Defaults to the app's margins. */
  margins?: Record<MeasurementName, number>;
  contactTimesMs: readonly number[];
}

/** Returns a swing that clearly shows the faults in `faultIds` and none of the shot's others. */
export function createSwingMotion(options: SwingOptions): Motion {
  const { shotTypeId, hittingHand, isTwoHanded, contactTimesMs } = options;
  const style = fitSwingStyle(
    isTwoHanded ? TWO_HANDED_BACKHAND_STYLE : SWING_STYLES[shotTypeId],
    [
      ...createBounds(options),
      UNLOCKED_ELBOW,
      ...(shotTypeId === 'overhead' ? [] : [WRIST_BELOW_SHOULDER]),
    ],
    (candidate) =>
      measureSwing(
        animateSwing(candidate, isTwoHanded, contactTimesMs),
        { shotTypeId, hittingHand: 'right' },
        contactTimesMs[0]
      ).measurements
  );
  const motion = animateSwing(style, isTwoHanded, contactTimesMs);
  return hittingHand === 'right' ? motion : mirrorMotion(motion);
}

function createBounds(options: SwingOptions): MeasurementBound[] {
  const { shotTypeId, isTwoHanded, faultIds, faultSeverity } = options;
  const rules = getFaultRulesForShot(shotTypeId);
  const unknownFaultId = faultIds.find((id) => !rules.some((rule) => rule.faultId === id));
  if (unknownFaultId) {
    throw new Error(`faultId "${unknownFaultId}" is not a fault of shotTypeId "${shotTypeId}".`);
  }

  return rules.flatMap(({ faultId, measurement, direction, ...rule }) => {
    const threshold = isTwoHanded ? rule.twoHandedThreshold : rule.threshold;
    if (threshold === null) {
      return [];
    }
    const isPresent = faultIds.includes(faultId);
    const isAbove = (direction === 'above') === isPresent;
    const margin = options.margins?.[measurement] ?? MEASUREMENT_DEFINITIONS[measurement].margin;
    const clearance = margin * (isPresent ? faultSeverity : ABSENT_MARGIN_COUNT);
    return {
      measurement,
      direction: isAbove ? 'above' : 'below',
      limit: isAbove ? threshold + clearance : threshold - clearance,
      unit: margin,
      weight: isPresent ? 1 : ABSENT_WEIGHT,
    };
  });
}
