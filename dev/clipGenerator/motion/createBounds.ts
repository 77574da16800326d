import { getFaultRulesForShot, type FaultRule } from '@sideon/core/catalog/faultRules';
import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import type { MeasurementName } from '@sideon/core/metrics/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { MeasurementBound } from './fitSwingStyle';

/** Distance from its threshold, in margins, at which a fault is clearly absent. */
const ABSENT_MARGIN_COUNT = 1.5;
/** Showing a requested fault takes priority over everything else. */
const SECONDARY_WEIGHT = 0.1;

export interface FaultOptions extends Pick<StrokeSetup, 'shotTypeId' | 'isTwoHanded'> {
  faultIds: readonly string[];
  /** Distance of each requested fault past its threshold, in margins. */
  faultSeverity: number;
  /** Defaults to the app's margins. */
  margins?: Record<MeasurementName, number>;
}

/** At the limit of its reach the wrist cannot follow its path, and loses its speed at contact. */
const UNLOCKED_ELBOW: MeasurementBound = {
  getValue: (measurements) => measurements.elbowFlexionAtContactDeg,
  direction: 'above',
  limit: 24,
  unit: 8,
  weight: SECONDARY_WEIGHT,
};

/** Every shot but the overhead is met below the shoulder. */
const WRIST_BELOW_SHOULDER: MeasurementBound = {
  getValue: (measurements) => measurements.wristHeightAtContact,
  direction: 'below',
  limit: 0.65,
  unit: 0.1,
  weight: SECONDARY_WEIGHT,
};

/** However late the contact, the wrist swings forward into it and ends in front of the body. */
const LATE_CONTACT_BOUNDS: MeasurementBound[] = [
  {
    getValue: (measurements) =>
      measurements.wristRearwardOffsetAtBackswing + measurements.wristForwardOffsetAtContact,
    direction: 'above',
    limit: 0.4,
    unit: 0.1,
    weight: SECONDARY_WEIGHT,
  },
  {
    getValue: (measurements) => measurements.wristReachAfterContact,
    direction: 'above',
    limit: 0.5,
    unit: 0.1,
    weight: SECONDARY_WEIGHT,
  },
];

/** Returns the bounds within which a swing is plausible and has exactly the requested faults. */
export function createBounds(options: FaultOptions): MeasurementBound[] {
  const { shotTypeId, faultIds } = options;
  const rules = getFaultRulesForShot(shotTypeId);
  const unknownFaultId = faultIds.find((id) => !rules.some((rule) => rule.faultId === id));
  if (unknownFaultId) {
    throw new Error(`faultId "${unknownFaultId}" is not a fault of shotTypeId "${shotTypeId}".`);
  }

  const isLate = rules.some(
    ({ faultId, measurement }) =>
      measurement === 'wristForwardOffsetAtContact' && faultIds.includes(faultId)
  );
  // A dink or a volley that is met beside the body cannot also start in front of it.
  const compatibleRules = rules.filter(
    ({ faultId, measurement }) =>
      !isLate || measurement !== 'wristRearwardOffsetAtBackswing' || faultIds.includes(faultId)
  );
  return [
    ...compatibleRules.flatMap((rule) => createRuleBound(rule, options) ?? []),
    UNLOCKED_ELBOW,
    ...(shotTypeId === 'overhead' ? [] : [WRIST_BELOW_SHOULDER]),
    ...(isLate ? LATE_CONTACT_BOUNDS : []),
  ];
}

function createRuleBound(rule: FaultRule, options: FaultOptions): MeasurementBound | null {
  const { faultId, measurement, direction } = rule;
  const threshold = options.isTwoHanded ? rule.twoHandedThreshold : rule.threshold;
  if (threshold === null) {
    return null;
  }
  const isPresent = options.faultIds.includes(faultId);
  const isAbove = (direction === 'above') === isPresent;
  const margin = options.margins?.[measurement] ?? MEASUREMENT_DEFINITIONS[measurement].margin;
  const clearance = margin * (isPresent ? options.faultSeverity : ABSENT_MARGIN_COUNT);
  return {
    getValue: (measurements) => measurements[measurement],
    direction: isAbove ? 'above' : 'below',
    limit: isAbove ? threshold + clearance : threshold - clearance,
    unit: margin,
    weight: isPresent ? 1 : SECONDARY_WEIGHT,
  };
}
