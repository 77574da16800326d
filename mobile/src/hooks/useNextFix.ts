import { getFault, getShotType } from '@sideon/core/catalog/catalog';
import type { Fault } from '@sideon/core/catalog/types';
import { selectKeepCue } from '@sideon/core/report/buildReportDraft';
import { buildReportRequest } from '@sideon/core/report/buildReportRequest';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import { useCallback } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { useAnalysisStore } from './useStores';

import type { AnalysisResult } from '~/services/analysis/types';

export interface NextFix {
  analysisId: string;
  setup: StrokeSetup;
  /** Null when the report found no issue. */
  fault: Fault | null;
  fixStep: string;
  drill: string;
  drillSummary: string;
}

function createNextFix({ analysisId, request, stroke, report }: AnalysisResult): NextFix | null {
  if (report === null) {
    return null;
  }
  const { setup } = request;
  const faultId = report.issues.at(0)?.faultId;
  const fault = faultId ? getFault(faultId) : null;
  return {
    analysisId,
    setup,
    fault,
    fixStep:
      report.issues.length > 0
        ? report.fixSteps[0]
        : selectKeepCue(buildReportRequest(request, stroke)),
    drill: report.drill,
    drillSummary: (fault ?? getShotType(setup.shotTypeId)).drillSummary,
  };
}

/** Returns the first fix and the drill of the latest report; null while there is none. */
export function useNextFix(): NextFix | null {
  const latestSummary = useAnalysisStore((state) => state.reportSummaries.at(0));
  const loadResults = useAnalysisStore((state) => state.loadResults);

  const loadNextFix = useCallback(async () => {
    if (latestSummary === undefined) {
      return null;
    }
    const { completed } = await loadResults(latestSummary.analysisId);
    return completed && createNextFix(completed);
  }, [latestSummary, loadResults]);
  const nextFix = useAsyncValue(loadNextFix);

  return nextFix.status === 'ready' ? nextFix.value : null;
}
