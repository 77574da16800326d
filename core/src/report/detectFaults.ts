import type { JointSummary } from './types';
import { getFaultRule, getFaultRulesForShot, getThresholdExcess } from '../catalog/faultRules';
import type { Angle, ShotTypeId } from '../catalog/types';
import { MEASUREMENT_DEFINITIONS } from '../metrics/measurementDefinitions';

const MAX_ISSUE_COUNT = 3;

/** 'uncertain' means that the value is within the measurement's margin of the threshold. */
export type FaultVerdict = 'present' | 'absent' | 'uncertain' | 'unreadable';

export interface DetectedFaults {
  /** Faults to report, in rank order: at most three, and at most one for each metric. */
  issueFaultIds: string[];
  /** Faults that are clearly absent, in rank order. */
  absentFaultIds: string[];
}

export function evaluateFault(
  faultId: string,
  angle: Angle,
  jointSummary: JointSummary
): FaultVerdict {
  const rule = getFaultRule(faultId);
  const { angles, margin } = MEASUREMENT_DEFINITIONS[rule.measurement];
  const value = jointSummary.measurements[rule.measurement];
  const excess = value === null ? null : getThresholdExcess(rule, value, jointSummary.isTwoHanded);
  if (excess === null || !angles.includes(angle)) {
    return 'unreadable';
  }
  if (excess > margin) {
    return 'present';
  }
  return excess < -margin ? 'absent' : 'uncertain';
}

export function detectFaults(
  shotTypeId: ShotTypeId,
  angle: Angle,
  jointSummary: JointSummary
): DetectedFaults {
  const findings = getFaultRulesForShot(shotTypeId).map(({ faultId, measurement }) => ({
    faultId,
    metric: MEASUREMENT_DEFINITIONS[measurement].metric,
    verdict: evaluateFault(faultId, angle, jointSummary),
  }));
  const presentFaults = findings.filter(({ verdict }) => verdict === 'present');
  const issues = presentFaults
    .filter((fault) => presentFaults.find(({ metric }) => metric === fault.metric) === fault)
    .slice(0, MAX_ISSUE_COUNT);

  return {
    issueFaultIds: issues.map(({ faultId }) => faultId),
    absentFaultIds: findings
      .filter(({ verdict }) => verdict === 'absent')
      .map(({ faultId }) => faultId),
  };
}
