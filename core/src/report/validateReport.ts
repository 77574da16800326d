import { z } from 'zod';

import { detectFaults } from './detectFaults';
import { findMentionedMetrics, hasBannedPhrase } from './textRules';
import type { ReportRequest, ReportText, WrittenReport } from './types';
import { getHiddenMetrics, getVisibleJointSummary } from './visibility';

/** About twice the longest catalog text. */
export const MAX_TEXT_LENGTH = 450;
export const MAX_MODEL_VERSION_LENGTH = 200;
/** Limit of each of the lists working, issues and fixSteps. */
export const MAX_ITEM_COUNT = 3;

const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);

// Unknown keys are dropped, not rejected, so a later server release can add a field.
const reportSchema = z.object({
  working: z.array(textSchema).min(1).max(MAX_ITEM_COUNT),
  issues: z
    .array(z.object({ faultId: z.string().nullable(), text: textSchema }))
    .max(MAX_ITEM_COUNT),
  fixSteps: z.array(textSchema).min(1).max(MAX_ITEM_COUNT),
  drill: textSchema,
  modelVersion: z.string().min(1).max(MAX_MODEL_VERSION_LENGTH),
});

export type ReportViolation = 'schema' | 'banned_phrase' | 'hidden_metric' | 'findings_mismatch';

export type ReportValidation =
  { isValid: true; report: WrittenReport } | { isValid: false; violation: ReportViolation };

/** Checks a response body against the request it answers, and names the first violation. */
export function validateReport(body: unknown, request: ReportRequest): ReportValidation {
  const { success, data: report } = reportSchema.safeParse(body);
  if (!success) {
    return { isValid: false, violation: 'schema' };
  }

  const texts = listReportTexts(report);
  if (texts.some(hasBannedPhrase)) {
    return { isValid: false, violation: 'banned_phrase' };
  }

  const hiddenMetrics = getHiddenMetrics(request);
  if (texts.some((text) => findMentionedMetrics(text, hiddenMetrics).length > 0)) {
    return { isValid: false, violation: 'hidden_metric' };
  }

  const { shotTypeId, angle } = request;
  const { issueFaultIds } = detectFaults(shotTypeId, angle, getVisibleJointSummary(request));
  const hasSameFindings =
    report.issues.length === issueFaultIds.length &&
    report.issues.every(({ faultId }, index) => faultId === issueFaultIds[index]);
  if (!hasSameFindings) {
    return { isValid: false, violation: 'findings_mismatch' };
  }

  return { isValid: true, report };
}

function listReportTexts({ working, issues, fixSteps, drill }: ReportText): string[] {
  return [...working, ...issues.map(({ text }) => text), ...fixSteps, drill];
}
