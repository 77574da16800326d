import type { ReportIssue } from '@sideon/core/report/types';
import type { StrokeRequest } from '@sideon/core/stroke/types';

import type { Analysis, ReportSummary } from './types';

/** The setup comes from the report's own request, because a re-run may have changed the analysis. */
export function createReportSummary(
  analysis: Pick<Analysis, 'id' | 'createdAt'>,
  request: StrokeRequest,
  issues: ReportIssue[]
): ReportSummary {
  return {
    analysisId: analysis.id,
    createdAt: analysis.createdAt,
    shotTypeId: request.setup.shotTypeId,
    angle: request.setup.angle,
    faultIds: issues.flatMap((issue) => issue.faultId ?? []),
  };
}
