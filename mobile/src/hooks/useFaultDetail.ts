import { getFault } from '@sideon/core/catalog/catalog';
import type { Fault } from '@sideon/core/catalog/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import { useAnalysisStore, useSettingsStore } from './useStores';

import type { Analysis } from '~/services/analysis/types';

interface FaultDetail {
  fault: Fault;
  /** The setup that would reveal the fault in this player's stroke. */
  revealingSetup: StrokeSetup;
  /** The player's analyses whose report names the fault, newest first. */
  analyses: Analysis[];
}

export function useFaultDetail(faultId: string): FaultDetail {
  const fault = getFault(faultId);
  const lastSetup = useSettingsStore((state) => state.settings.lastSetup);
  const analyses = useAnalysisStore((state) => state.analyses);
  const reportSummaries = useAnalysisStore((state) => state.reportSummaries);

  const analysisIds = new Set(
    reportSummaries
      .filter((summary) => summary.faultIds.includes(faultId))
      .map((summary) => summary.analysisId)
  );
  return {
    fault,
    revealingSetup: {
      shotTypeId: fault.shotTypeId,
      angle: fault.revealingAngle,
      hittingHand: lastSetup.hittingHand,
      isTwoHanded: lastSetup.isTwoHanded && fault.shotTypeId === lastSetup.shotTypeId,
    },
    analyses: analyses.filter((analysis) => analysisIds.has(analysis.id)),
  };
}
