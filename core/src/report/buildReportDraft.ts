import { detectFaults, evaluateFault } from './detectFaults';
import type { ReportRequest, ReportText } from './types';
import { MAX_ITEM_COUNT } from './validateReport';
import { getHiddenMetrics, getVisibleJointSummary } from './visibility';
import { getFault, getFaultsForShot, getShotType } from '../catalog/catalog';
import { getFaultRule } from '../catalog/faultRules';
import type { Fault, ShotType } from '../catalog/types';

/** Builds the report from catalog text alone. No string of the request appears in the result. */
export function buildReportDraft(request: ReportRequest): ReportText {
  const { shotTypeId, angle } = request;
  const shotType = getShotType(shotTypeId);
  const { issueFaultIds } = detectFaults(shotTypeId, angle, getVisibleJointSummary(request));
  const issueFaults = issueFaultIds.map(getFault);
  const praisedFaults = selectPraisedFaults(request);
  const working =
    praisedFaults.length > 0
      ? praisedFaults.map(({ praise }) => praise)
      : [buildNeutralWorkingText(shotType)];

  if (issueFaults.length === 0) {
    const fixSteps = [`${buildNoIssueText(request)} ${selectKeepCue(request)}`];
    return { working, issues: [], fixSteps, drill: shotType.drill };
  }

  const [firstFault] = issueFaults;
  return {
    working,
    issues: issueFaults.map(({ id, observation }) => ({ faultId: id, text: observation })),
    fixSteps:
      issueFaults.length === 1
        ? [firstFault.fixCue, firstFault.followUpCue]
        : issueFaults.map(({ fixCue }) => fixCue),
    drill: firstFault.drill,
  };
}

/** Returns what to keep doing. It names only what was clearly sound, never a part that was unseen. */
export function selectKeepCue(request: ReportRequest): string {
  const praisedFaults = selectPraisedFaults(request);
  return (praisedFaults.length > 0 ? praisedFaults[0] : getShotType(request.shotTypeId)).keepCue;
}

/** Returns the clearly absent faults that nothing else casts doubt on, one for each metric. */
function selectPraisedFaults(request: ReportRequest): Fault[] {
  const jointSummary = getVisibleJointSummary(request);
  const findings = getFaultsForShot(request.shotTypeId).map((fault) => ({
    fault,
    measurement: getFaultRule(fault.id).measurement,
    verdict: evaluateFault(fault.id, request.angle, jointSummary),
  }));
  const faultyMetrics = findings
    .filter(({ verdict }) => verdict === 'present')
    .map(({ fault }) => fault.metric);
  // A measurement can have a threshold at each end, and praise needs it clear of both.
  const uncertainMeasurements = findings
    .filter(({ verdict }) => verdict === 'uncertain')
    .map(({ measurement }) => measurement);
  const absentFaults = findings
    .filter(
      ({ fault, measurement, verdict }) =>
        verdict === 'absent' &&
        !faultyMetrics.includes(fault.metric) &&
        !uncertainMeasurements.includes(measurement)
    )
    .map(({ fault }) => fault);

  return absentFaults
    .filter((fault) => absentFaults.find(({ metric }) => metric === fault.metric) === fault)
    .slice(0, MAX_ITEM_COUNT);
}

function buildNeutralWorkingText(shotType: ShotType): string {
  return `You have your ${shotType.name.toLowerCase()} on film, which gives you something to compare the next one with.`;
}

function buildNoIssueText(request: ReportRequest): string {
  return getHiddenMetrics(request).length > 0
    ? 'No clear issues in what the camera could see.'
    : 'No clear issues this time.';
}
