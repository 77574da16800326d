import type { StrokeSetup } from '@sideon/core/stroke/types';

import { useAnalysisStore } from './useStores';

import type { Analysis, ReportSummary } from '~/services/analysis/types';

interface ComparableAnalyses {
  /** The other reports of the same shot and angle, newest first. */
  summaries: ReportSummary[];
  /** The newest of them that was filmed before this analysis. */
  previous: ReportSummary | undefined;
}

export function useComparableAnalyses(analysis: Analysis, setup: StrokeSetup): ComparableAnalyses {
  const summaries = useAnalysisStore((state) => state.reportSummaries).filter(
    ({ analysisId, shotTypeId, angle }) =>
      analysisId !== analysis.id && shotTypeId === setup.shotTypeId && angle === setup.angle
  );
  return { summaries, previous: summaries.find(({ createdAt }) => createdAt < analysis.createdAt) };
}
