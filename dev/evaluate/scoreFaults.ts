import { getFault } from '@sideon/core/catalog/catalog';
import { getFaultRulesForShot, getThresholdExcess } from '@sideon/core/catalog/faultRules';
import { getPercentile } from '@sideon/core/math/statistics';
import { MEASUREMENT_DEFINITIONS } from '@sideon/core/metrics/measurementDefinitions';
import { MEASUREMENT_NAMES, type MeasurementName } from '@sideon/core/metrics/types';
import { evaluateFault } from '@sideon/core/report/detectFaults';

import type { MocapCase } from './mocapCases';
import type { ClipOutcome } from './openClipAnalyzer';
import { countRatio, type Ratio } from './ratio';
import { REFERENCE_MARGINS } from './referenceMargins';

/** A fault is clear when its 3D value is past the threshold by this many reference margins. */
const CLEAR_FAULT_MARGIN_COUNT = 2;

/** The analysis of a clip whose 3D values are known. */
export type ReferenceResult = Pick<MocapCase, 'setup' | 'trueMeasurements'> &
  Pick<ClipOutcome, 'stroke'>;

/** One rule applied to one clip. */
interface RuleOutcome {
  measurement: MeasurementName;
  isFound: boolean;
  isTrue: boolean;
  /** Clear in 3D, and filmed from the angle that reveals it. */
  isClear: boolean;
}

export interface FaultScores {
  /** Faults found that are absent in 3D, of all faults found. */
  falseFaults: Ratio;
  /** Clear faults found, of all clear faults. A failed analysis finds none. */
  detectedFaults: Ratio;
}

export interface MeasurementScores extends FaultScores {
  name: MeasurementName;
  margin: number;
  /** Clips in which it was read, of those filmed from one of its angles. */
  readClips: Ratio;
  /** Absolute error against 3D; null when it was never read. */
  medianError: number | null;
  p90Error: number | null;
}

function listRuleOutcomes({ setup, trueMeasurements, stroke }: ReferenceResult): RuleOutcome[] {
  return getFaultRulesForShot(setup.shotTypeId).map((rule) => {
    const { faultId, measurement } = rule;
    const trueValue = trueMeasurements[measurement] ?? NaN;
    const trueExcess = getThresholdExcess(rule, trueValue, setup.isTwoHanded) ?? -Infinity;
    const verdict =
      stroke &&
      evaluateFault(faultId, setup.angle, { ...setup, measurements: stroke.measurements });
    return {
      measurement,
      isFound: verdict === 'present',
      isTrue: trueExcess > 0,
      isClear:
        trueExcess >= CLEAR_FAULT_MARGIN_COUNT * REFERENCE_MARGINS[measurement] &&
        getFault(faultId).revealingAngle === setup.angle,
    };
  });
}

function scoreOutcomes(outcomes: RuleOutcome[]): FaultScores {
  return {
    falseFaults: countRatio(
      outcomes.filter(({ isFound }) => isFound),
      ({ isTrue }) => !isTrue
    ),
    detectedFaults: countRatio(
      outcomes.filter(({ isClear }) => isClear),
      ({ isFound }) => isFound
    ),
  };
}

export function scoreFaults(results: readonly ReferenceResult[]): FaultScores {
  return scoreOutcomes(results.flatMap(listRuleOutcomes));
}

export function scoreMeasurements(results: readonly ReferenceResult[]): MeasurementScores[] {
  const outcomes = results.flatMap(listRuleOutcomes);
  return MEASUREMENT_NAMES.map((name) => {
    const { angles, margin } = MEASUREMENT_DEFINITIONS[name];
    const applicableResults = results.filter(({ setup }) => angles.includes(setup.angle));
    const errors = applicableResults
      .map(({ stroke, trueMeasurements }) =>
        Math.abs((stroke?.measurements[name] ?? NaN) - (trueMeasurements[name] ?? NaN))
      )
      .filter(Number.isFinite);
    return {
      name,
      margin,
      readClips: { count: errors.length, total: applicableResults.length },
      medianError: errors.length > 0 ? getPercentile(errors, 0.5) : null,
      p90Error: errors.length > 0 ? getPercentile(errors, 0.9) : null,
      ...scoreOutcomes(outcomes.filter(({ measurement }) => measurement === name)),
    };
  });
}
