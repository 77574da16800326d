import { useAnalysisStore } from './useStores';

import type { Analysis } from '~/services/analysis/types';

/** Returns undefined once the analysis has been deleted. */
export function useAnalysis(analysisId: string): Analysis | undefined {
  return useAnalysisStore((state) => state.analyses.find(({ id }) => id === analysisId));
}
