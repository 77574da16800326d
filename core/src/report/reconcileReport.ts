import { buildReportDraft } from './buildReportDraft';
import type { ReportRequest } from './types';
import { validateReport, type ReportValidation } from './validateReport';

/** modelVersion of a report whose text is entirely the catalog's. */
export const DRAFT_MODEL_VERSION = 'sideon-draft';

/**
 * The phone's check of a response: validateReport, made safe across releases.
 *
 * A server on another release can have other thresholds, and then no retry would ever agree with
 * the phone. The phone's findings are the ones its overlay points at, so a report that is valid
 * except for its findings is replaced by the phone's own draft.
 */
export function reconcileReport(body: unknown, request: ReportRequest): ReportValidation {
  const validation = validateReport(body, request);
  if (validation.isValid || validation.violation !== 'findings_mismatch') {
    return validation;
  }
  return {
    isValid: true,
    report: { ...buildReportDraft(request), modelVersion: DRAFT_MODEL_VERSION },
  };
}
