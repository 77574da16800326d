import { getFault } from '@sideon/core/catalog/catalog';
import { getFaultRule } from '@sideon/core/catalog/faultRules';
import type { Fault, Metric } from '@sideon/core/catalog/types';
import {
  getMeasurementEvidence,
  type MeasurementEvidence,
} from '@sideon/core/metrics/getMeasurementEvidence';
import type { HiddenMetric } from '@sideon/core/metrics/types';
import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import { buildReportRequest } from '@sideon/core/report/buildReportRequest';
import type { ReportIssue, ReportText } from '@sideon/core/report/types';

import type { AnalysisResult } from '~/services/analysis/types';

export interface FaultEvidence extends MeasurementEvidence {
  /** What to look at in that frame. */
  label: string;
}

export interface IssueFinding {
  text: string;
  /** Null when the issue names no Library fault. */
  source: { fault: Fault; evidence: FaultEvidence } | null;
}

export interface Findings extends Omit<ReportText, 'issues'> {
  issues: IssueFinding[];
  hidden: HiddenMetric[];
}

/** What the phone found by itself, with the Library's fix for each fault. */
function buildDeviceText({ request, stroke }: AnalysisResult): ReportText {
  const draft = buildReportDraft(buildReportRequest(request, stroke));
  const libraryFixes = draft.issues.flatMap(({ faultId }) =>
    faultId === null ? [] : [getFault(faultId).howToFix]
  );
  return libraryFixes.length > 0 ? { ...draft, fixSteps: libraryFixes } : draft;
}

function getIssueFinding({ faultId, text }: ReportIssue, result: AnalysisResult): IssueFinding {
  if (faultId === null) {
    return { text, source: null };
  }
  const fault = getFault(faultId);
  const evidence = getMeasurementEvidence(
    getFaultRule(faultId).measurement,
    result.stroke,
    result.request.setup.hittingHand
  );
  return { text, source: { fault, evidence: { ...evidence, label: fault.evidenceLabel } } };
}

/** The written report, or the phone's own findings while the result has none. */
export function getFindings(result: AnalysisResult): Findings {
  const { working, issues, fixSteps, drill } = result.report ?? buildDeviceText(result);
  return {
    working,
    issues: issues.map((issue) => getIssueFinding(issue, result)),
    fixSteps,
    drill,
    hidden: result.stroke.hidden,
  };
}

/** Hidden legs conceal three metrics at once, and their reason should be read only once. */
export function groupByReason(hidden: HiddenMetric[]): { reason: string; metrics: Metric[] }[] {
  return [...new Set(hidden.map(({ reason }) => reason))].map((reason) => ({
    reason,
    metrics: hidden.filter((entry) => entry.reason === reason).map(({ metric }) => metric),
  }));
}
